import { useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import { countDone } from "../../rules/progress";
import { idsToFold, unfoldedIds } from "../../rules/subGoals";

const NONE = new Set();

/**
 * Folds a goal's finished sub-goals away. The sub-goals to fold are chosen only when the page
 * opens, when the fold is closed again and when the goal's status changes, so a sub-goal that was
 * just ticked stays put.
 */
export const useFold = (goal) => {
  const store = useStore();
  const closedFold = () => {
    const folded = idsToFold(selectSubGoals(store.getState(), goal.id));
    return { folded, status: goal.status, isOpen: false };
  };
  const [fold, setFold] = useState(closedFold);
  if (fold.status !== goal.status) setFold(closedFold());
  const { folded, isOpen } = fold;

  // The selector gives only ids, so that a tick redraws its own row and the ring, and not the list.
  const shownIds = useSelector(
    (state) =>
      unfoldedIds(selectSubGoals(state, goal.id), isOpen ? NONE : folded),
    shallowEqual,
  );
  const finished = useSelector((state) =>
    folded.size ? countDone(selectSubGoals(state, goal.id)) : 0,
  );
  const toggle = () =>
    setFold(isOpen ? closedFold() : { ...fold, isOpen: true });
  return { shownIds, finished, isOpen, toggle };
};
