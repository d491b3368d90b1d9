import { completeGoal } from "../../redux/thunks/achievements";
import { useAction } from "../hooks/useAction";

/**
 * Gives the function that completes `goal`, and then opens its page afresh to celebrate. The thunk
 * itself navigates, because completing a goal removes the control that was tapped.
 */
export const useComplete = (goal, navigation) => {
  const completeAndCelebrate = async (dispatch) => {
    const outcome = await dispatch(completeGoal(goal));
    if (outcome) {
      const { completionId } = outcome;
      navigation.navigate("GoalDetail", { id: goal.id, completionId });
    }
    return outcome;
  };
  return useAction(() => completeAndCelebrate, { about: goal.title });
};
