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
 * its note and amount. The day is today by default, and is fixed at the tap, so that Retry after
 * midnight keeps it. `origin` says where the tap came from (see redux/thunks/checkIns.js).
 */
export const useCheckIn = (goal, origin) => {
  const dispatch = useDispatch();
  const store = useStore();
  const ask = useDialog();
  const offerFinish = useFinishOffer(goal);
  const inputFor = (date) => ({
    goalId: goal.id,
    date: date ?? dispatch(readToday()),
    ...origin,
  });
  const run = useAction(toggleCheckIn, {
    about: goal.title,
    onDone: offerFinish,
  });

  const edit = async (date) =>
    offerFinish(await ask(CheckInDialog, { goal, input: inputFor(date) }));

  const toggle = (date) => {
    const input = inputFor(date);
    const { records, today, view } = store.getState();
    return asksForAmount(records, goal, input.date, today, view.takenBack)
      ? edit(input.date)
      : run(input);
  };

  return { toggle, edit };
};
