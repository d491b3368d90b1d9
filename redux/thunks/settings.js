import { dismiss } from "../../rules/notices";
import {
  removeReminderSetting,
  setReminderTime,
  unsetReminderTime,
} from "../../rules/reminders";
import { perform } from "./perform";

const withSettings = ({ settings }, changed) => ({
  put: { settings: [{ ...settings, ...changed }] },
});

export const changeSettings = (changed) => perform(withSettings, changed);

export const dismissNotice = (id) => perform(dismiss, id);

export const turnReminderOn = (time) => perform(setReminderTime, time);

export const turnReminderOff = () => perform(unsetReminderTime);

export const finishTurningReminderOff = () => perform(removeReminderSetting);
