import { useDeferredValue } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import { moveSubGoal } from "../../redux/thunks/subGoals";
import { isCompleted } from "../../rules/progress";
import { useLocale } from "../providers/contexts";
import DragList from "../ui/DragList";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import SortableList from "../ui/SortableList";
import CompletedBanner from "./CompletedBanner";
import GoalHistory from "./GoalHistory";
import GoalMilestones from "./GoalMilestones";
import GoalSummary from "./GoalSummary";
import SubGoalInput from "./SubGoalInput";
import SubGoalRow from "./SubGoalRow";
import WeekStrip from "./WeekStrip";

/** A goal's page. It is one list, of sub-goals, so that hundreds of them scroll and drag. */
const GoalBody = ({ goal, scroller, onAllDone }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  // Ids alone, so that a tick redraws its own row and the ring, and not the list.
  const ids = useSelector(
    (state) => selectSubGoals(state, goal.id).map(({ id }) => id),
    shallowEqual,
  );
  // The top of the page is drawn first. The history and the rows' buttons follow it.
  const settled = useDeferredValue(goal, null);
  const isActive = !isCompleted(goal);

  return (
    <SortableList
      ref={scroller}
      DragList={DragList}
      data={ids}
      onMove={(id, targetId) => dispatch(moveSubGoal({ id, targetId }))}
      renderRow={(id) => (
        <SubGoalRow
          id={id}
          isReadOnly={isCompleted(settled ?? goal)}
          onAllDone={onAllDone}
        />
      )}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <>
          {!isActive && <CompletedBanner goalId={goal.id} />}
          <GoalSummary goal={goal} />
          {isActive && <WeekStrip goalId={goal.id} />}
          {(isActive || ids.length > 0) && (
            <SectionTitle>{t("subGoals.title")}</SectionTitle>
          )}
        </>
      }
      ListFooterComponent={
        <>
          {isActive && <SubGoalInput goalId={goal.id} />}
          {settled && <GoalHistory goal={settled} />}
          {settled && <GoalMilestones goalId={goal.id} />}
        </>
      }
    />
  );
};

export default GoalBody;
