import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { completionAgreed } from "../../redux/slices/view";
import { FINISH_TESTS } from "../../rules/finish";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../providers/contexts";

const BODIES = {
  target: "completion.targetBody",
  subGoals: "completion.offerBody",
};

/**
 * Gives a function that takes a thunk's outcome, and asks "Mark goal complete?" if the outcome has
 * `finished` (see rules/finish.js). On a yes, the goal's own page completes it and celebrates (see
 * useCompletion.js).
 */
export const useFinishOffer = (goal) => {
  const navigation = useNavigation();
  const store = useStore();
  const ask = useDialog();
  const { t } = useLocale();

  return async (outcome) => {
    const reason = outcome?.finished;
    if (!reason) return;
    const isWanted = await ask(ConfirmDialog, {
      title: t("completion.offerTitle"),
      subject: goal.title,
      body: t(BODIES[reason]),
      cancel: t("completion.notYet"),
      confirm: t("completion.mark"),
      stillHolds: (records) =>
        FINISH_TESTS[reason](records, goal.id, store.getState().today),
    });
    if (!isWanted) return;
    store.dispatch(completionAgreed(goal.id));
    navigation.navigate("GoalDetail", { id: goal.id });
  };
};
