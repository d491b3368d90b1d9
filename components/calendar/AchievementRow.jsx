import { useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";
import { isCompletion } from "../../rules/achievements";
import EventRow from "../goals/EventRow";
import { useGoalName } from "../goals/useGoalName";
import { useLocale } from "../providers/contexts";

/** An achievement under its goal's name. If it has no goal, its note or its kind is the title. */
const AchievementRow = ({ achievement, isDated, ...row }) => {
  const { t, format, listOf } = useLocale();
  const goal = useSelector((state) => selectGoal(state, achievement.goalId));
  const goalName = useGoalName(goal);
  const { note, date } = achievement;
  const isFinish = isCompletion(achievement);
  // A milestone that has a goal and a note needs no word for its kind.
  const isDescribed = Boolean(goal && note);
  const texts = isFinish
    ? [goalName, t("completion.star"), note]
    : [goalName, note, !isDescribed && t("milestone.name")];
  const [title, ...details] = texts.filter(Boolean);
  return (
    <EventRow
      testID="achievement-row"
      kind={isFinish ? "completion" : "milestone"}
      title={title}
      titleLines={0}
      detail={listOf(details)}
      date={isDated && format.day(date, "dayMonth")}
      {...row}
    />
  );
};

export default AchievementRow;
