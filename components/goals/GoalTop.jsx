import { memo } from "react";
import { useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";
import { isCompleted } from "../../rules/progress";
import { useLocale } from "../providers/contexts";
import SectionTitle from "../ui/SectionTitle";
import CompletedBanner from "./CompletedBanner";
import GoalSummary from "./GoalSummary";
import WeekStrip from "./WeekStrip";

/** What stands above a goal's sub-goals. */
const GoalTop = ({ goalId, hasSubGoals }) => {
  const { t } = useLocale();
  const goal = useSelector((state) => selectGoal(state, goalId));
  if (!goal) return null;

  const isActive = !isCompleted(goal);
  return (
    <>
      {!isActive && <CompletedBanner goalId={goalId} />}
      <GoalSummary goal={goal} />
      {isActive && <WeekStrip goal={goal} />}
      {(isActive || hasSubGoals) && (
        <SectionTitle>{t("subGoals.title")}</SectionTitle>
      )}
    </>
  );
};

export default memo(GoalTop);
