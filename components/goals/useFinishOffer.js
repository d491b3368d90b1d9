import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { finishReasons } from "../../rules/news";
import { useDialog } from "../providers/contexts";
import FinishDialog from "./FinishDialog";

/**
 * Gives a function that takes a thunk's outcome, and asks "Mark goal complete?" if the outcome has
 * `finished`. The question closes once its reason is gone, as it is when the goal is completed.
 */
export const useFinishOffer = (goal) => {
  const navigation = useNavigation();
  const store = useStore();
  const ask = useDialog();

  return (outcome) => {
    const reason = outcome?.finished;
    if (!reason) return;
    const stillHolds = (records) =>
      finishReasons(records, goal.id, store.getState().today).includes(reason);
    ask(FinishDialog, { goal, reason, navigation, stillHolds });
  };
};
