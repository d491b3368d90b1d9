import { addMonths } from "../../rules/days";
import { selectMonth } from "../selectors/calendar";
import { monthChosen } from "../slices/calendar";

/** Turns the calendar on by some months, or back if `months` is negative. */
export const turnMonth = (months) => (dispatch, getState) =>
  dispatch(monthChosen(addMonths(selectMonth(getState()), months)));
