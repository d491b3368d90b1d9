import { useDispatch, useStore } from "react-redux";
import { toggleCheckIn } from "../../redux/thunks/checkIns";
import { readToday } from "../../redux/thunks/perform";
import { asksForAmount } from "../../rules/checkIns";
import { useAction } from "../hooks/useAction";
import { useDialog } from "../providers/contexts";
import CheckInDialog from "./CheckInDialog";
import { useFinishOffer } from "./useFinishOffer";

/**
 * The one way to check `goal` in. `toggle(date)` checks or unchecks a day, and `edit(date)` opens
 * its note and amount. The day is today by default, and is fixed at the tap, so that a Retry after
 * midnight saves to the same day. "Did it yesterday?" also gives `toggle` the origin
 * { isRescue: true }.
 */
export const useCheckIn = (goal, { isOnGoalPage } = {}) => {
  const dispatch = useDispatch();
  const store = useStore();
  const ask = useDialog();
  const offerFinish = useFinishOffer(goal);
  const inputFor = (date, origin) => ({
    goalId: goal.id,
    date: date ?? dispatch(readToday()),
    isOnGoalPage,
    ...origin,
  });
  const run = useAction(toggleCheckIn, {
    about: goal.title,
    onDone: offerFinish,
  });

  const openDialog = async (input) =>
    offerFinish(await ask(CheckInDialog, { goal, input }));
  const edit = (date) => openDialog(inputFor(date));

  const toggle = (date, origin) => {
    const input = inputFor(date, origin);
    const { records, today, view } = store.getState();
    return asksForAmount(records, goal, input.date, today, view.takenBack)
      ? openDialog(input)
      : run(input);
  };

  return { toggle, edit };
};
