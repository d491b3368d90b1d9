import { dismiss } from "../../rules/notices";
import { isCompleted } from "../../rules/progress";
import {
  removeReminderSetting,
  setReminderTime,
  unsetReminderTime,
} from "../../rules/reminders";
import * as weeks from "../../rules/weekStart";
import { perform } from "./perform";

export const withSettings = ({ settings }, changed) => ({
  put: { settings: [{ ...settings, ...changed }] },
});

export const changeSettings = (changed) => perform(withSettings, changed);

/** The outcome has the first weekday now in force, and the active `goals` that have kept another. */
export const chooseWeekStart = (choice) => (dispatch, getState) => {
  const weekStart = choice ?? getState().locale.usualWeekStart;
  const after = (_change, { saved }) => ({
    weekStart,
    goals: weeks
      .goalsWithOtherWeeks(saved.goals, weekStart)
      .filter((goal) => !isCompleted(goal)),
  });
  return dispatch(
    perform(weeks.chooseWeekStart, { choice, weekStart }, { after }),
  );
};

export const giveWeekStart = (input) =>
  perform(weeks.giveWeekStart, input, {
    after: (_change, { withUndo }) => ({
      toast: withUndo({ message: "weeks.changed" }),
    }),
  });

export const dismissNotice = (id) => perform(dismiss, id);

export const turnReminderOn = (time) => perform(setReminderTime, time);

export const turnReminderOff = () => perform(unsetReminderTime);

export const finishTurningReminderOff = () => perform(removeReminderSetting);
