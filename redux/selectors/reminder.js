import { yearOf } from "../../rules/days";
import {
  isCancellingDue,
  planReminders,
  reminderTimeOf,
} from "../../rules/reminders";
import { selectEffort } from "./checkIns";
import { selectRunningGoals } from "./goals";

/** The reminder's time of day. It is null while the reminder is off, and until the store is open. */
export const selectReminderTime = ({ records }) =>
  records ? reminderTimeOf(records) : null;

export const selectIsCancellingDue = ({ records }) =>
  records !== null && isCancellingDue(records);

export const selectReminderProblem = (state) => state.reminder.problem;

/** A plan made in December reaches into January, when the new year's goals are on the list. */
export const selectReminderPlan = (state, present) => {
  const effortsOn = (day) =>
    selectRunningGoals(state, yearOf(day)).map((goal) =>
      selectEffort(state, goal),
    );
  const time = selectReminderTime(state);
  return planReminders(effortsOn, { ...present, today: state.today, time });
};
