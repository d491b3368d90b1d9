import { useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";
import { isCompletion } from "../../rules/achievements";
import EventRow from "../goals/EventRow";
import { useLocale } from "../providers/contexts";

/** An achievement with no goal shows by its note. */
const AchievementRow = ({ achievement, isDated, ...row }) => {
  const { t, format, listOf } = useLocale();
  const goal = useSelector((state) => selectGoal(state, achievement.goalId));
  const { note, date } = achievement;
  const isFinish = isCompletion(achievement);
  const [title, ...details] = [
    goal?.title,
    isFinish && t("completion.star"),
    note,
    !isFinish && !(goal && note) && t("milestone.name"),
  ].filter(Boolean);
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
