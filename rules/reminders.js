// The daily reminder. Its time is kept in `local`, which belongs to the device and is in no backup.
import { REMINDER_PLAN_DAYS } from "../constants/limits";
import { addDays, dayNumber } from "./days";
import { isDueOn } from "./effort";
import { dismissalOf } from "./notices";
import { instantOf, isTime } from "./times";

const SETTING_ID = "reminder-time";

const isSetting = ({ id }) => id === SETTING_ID;

/** The reminder's time of day, or null while it is off. */
export const reminderTimeOf = ({ local }) => {
  const setting = local.find(isSetting);
  return setting && isTime(setting.time) ? setting.time : null;
};

/** Someone who has turned the reminder on is never offered it again. */
export const setReminderTime = (_records, time, { today }) => ({
  put: { local: [{ id: SETTING_ID, time }, dismissalOf("reminder", today)] },
});

/** Turning the reminder off keeps its record, with no time, until the system's reminders are cancelled. */
export const unsetReminderTime = () => ({
  put: { local: [{ id: SETTING_ID, time: null }] },
});

export const isCancellingDue = ({ local }) =>
  local.find(isSetting)?.time === null;

export const removeReminderSetting = (records) =>
  isCancellingDue(records)
    ? { remove: { local: records.local.filter(isSetting) } }
    : {};

const countStillDue = (efforts, day) =>
  efforts.filter((effort) => isDueOn(effort, day) && !effort.days.has(day))
    .length;

/**
 * The reminders from today on, as the records stand. Each is { day, time, instant, count, hasPassed },
 * where `count` goals are due and unchecked. Today's stays in the plan after its time, since it may
 * be late or lie in the tray. `effortsOn(day)` gives the efforts of that day's Active list.
 */
export const planReminders = (effortsOn, { today, now, time, timeZone }) => {
  const plan = [];
  for (let ahead = 0; ahead < REMINDER_PLAN_DAYS; ahead += 1) {
    const day = addDays(today, ahead);
    const count = countStillDue(effortsOn(day), dayNumber(day));
    if (count === 0) continue;
    const instant = instantOf(day, time, timeZone);
    const hasPassed = instant <= Date.parse(now);
    plan.push({ day, time, instant, count, hasPassed });
  }
  return plan;
};
