import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import { moveSubGoal } from "../../redux/thunks/subGoals";
import { isCompleted } from "../../rules/progress";
import { useAction } from "../hooks/useAction";
import { layout } from "../ui/layout";
import SortableList from "../ui/SortableList";
import GoalHistory from "./GoalHistory";
import GoalMilestones from "./GoalMilestones";
import GoalTop from "./GoalTop";
import SubGoalInput from "./SubGoalInput";
import SubGoalRow from "./SubGoalRow";

/** A goal's page. It is one list, of sub-goals, so that hundreds of them scroll and drag. */
const GoalBody = ({ goal, scroller, onAllDone }) => {
  const [revealed, setRevealed] = useState(null);
  const run = useAction((thunk) => thunk, {
    onDone: (outcome) => outcome?.finished && onAllDone(),
  });
  // Ids alone, so that a tick redraws its own row and the ring, and not the list.
  const ids = useSelector(
    (state) => selectSubGoals(state, goal.id).map(({ id }) => id),
    shallowEqual,
  );

  const isActive = !isCompleted(goal);

  return (
    <SortableList
      ref={scroller}
      ids={ids}
      revealed={revealed}
      onMove={(id, targetId) => run(moveSubGoal({ id, targetId }))}
      renderRow={(id) => (
        <SubGoalRow id={id} isReadOnly={!isActive} run={run} />
      )}

      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <GoalTop goalId={goal.id} hasSubGoals={ids.length > 0} />
      }
      ListFooterComponent={
        <>
          {isActive && (
            <SubGoalInput
              goalId={goal.id}
              onAdded={({ addedId }) => setRevealed({ id: addedId })}
            />
          )}
          <GoalHistory goal={goal} />
          <GoalMilestones goalId={goal.id} />
        </>
      }
    />
  );
};

export default GoalBody;
