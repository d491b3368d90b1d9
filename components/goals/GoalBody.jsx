import { memo, useDeferredValue } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import { moveSubGoal } from "../../redux/thunks/subGoals";
import { isCompleted } from "../../rules/progress";
import DragList from "../ui/DragList";
import { layout } from "../ui/layout";
import SortableList from "../ui/SortableList";
import GoalHistory from "./GoalHistory";
import GoalMilestones from "./GoalMilestones";
import GoalTop from "./GoalTop";
import SubGoalInput from "./SubGoalInput";
import SubGoalRow from "./SubGoalRow";

/** A goal's page. It is one list, of sub-goals, so that hundreds of them scroll and drag. */
const GoalBody = ({ goal, scroller, onAllDone }) => {
  const dispatch = useDispatch();
  // Ids alone, so that a tick redraws its own row and the ring, and not the list.
  const ids = useSelector(
    (state) => selectSubGoals(state, goal.id).map(({ id }) => id),
    shallowEqual,
  );
  // The history is drawn after the top of the page.
  const showsHistory = useDeferredValue(true, false);
  const isActive = !isCompleted(goal);

  return (
    <SortableList
      ref={scroller}
      DragList={DragList}
      data={ids}
      onMove={(id, targetId) => dispatch(moveSubGoal({ id, targetId }))}
      renderRow={(id) => (
        <SubGoalRow id={id} isReadOnly={!isActive} onAllDone={onAllDone} />
      )}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <GoalTop goalId={goal.id} hasSubGoals={ids.length > 0} />
      }
      ListFooterComponent={
        <>
          {isActive && <SubGoalInput goalId={goal.id} />}
          {showsHistory && <GoalHistory goal={goal} />}
          {showsHistory && <GoalMilestones goalId={goal.id} />}
        </>
      }
    />
  );
};

export default memo(GoalBody);
