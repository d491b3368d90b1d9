import { useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";
import { isCompletion } from "../../rules/achievements";
import { isLandmark } from "../../rules/landmarks";
import EventRow from "../goals/EventRow";
import { useGoalName } from "../goals/useGoalName";
import { useMarkLandmark } from "../goals/useMarkLandmark";
import { useLocale } from "../providers/contexts";

const LandmarkRow = ({ star, goalName, date }) => {
  const { say } = useLocale();
  const mark = useMarkLandmark();
  return (
    <EventRow
      testID="landmark-row"
      kind="landmark"
      title={goalName}
      detail={say(star.message, star.values)}
      date={date}
      onPress={() => mark(star)}
    />
  );
};

/** If an achievement has no goal, its note or its kind is the title. */
const AchievementRow = ({ star, goalName, ...row }) => {
  const { t, listOf } = useLocale();
  const { note } = star;
  const isFinish = isCompletion(star);
  // A milestone that has a goal and a note needs no word for its kind.
  const isDescribed = Boolean(goalName && note);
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
      {...row}
    />
  );
};

/** An achievement or a landmark, under its goal's name. The other props go to an achievement's row. */
const StarRow = ({ star, isDated, ...row }) => {
  const { format } = useLocale();
  const goal = useSelector((state) => selectGoal(state, star.goalId));
  const goalName = useGoalName(goal);
  const date = isDated && format.day(star.date, "dayMonth");
  return isLandmark(star) ? (
    <LandmarkRow star={star} goalName={goalName} date={date} />
  ) : (
    <AchievementRow star={star} goalName={goalName} date={date} {...row} />
  );
};

export default StarRow;
