import { useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";
import { isCompletion } from "../../rules/achievements";
import { useLocale } from "../providers/contexts";
import Row from "../ui/Row";
import StarTile from "./StarTile";

/** An achievement with no goal shows by its note. */
const AchievementRow = ({ achievement, ...row }) => {
  const { t } = useLocale();
  const goal = useSelector((state) => selectGoal(state, achievement.goalId));
  const kind = t(
    isCompletion(achievement) ? "completion.star" : "milestone.name",
  );
  const [title, detail] = [goal?.title, achievement.note, kind].filter(Boolean);
  return (
    <Row
      testID="achievement-row"
      leading={<StarTile />}
      title={title}
      titleLines={0}
      detail={detail}
      {...row}
    />
  );
};

export default AchievementRow;
