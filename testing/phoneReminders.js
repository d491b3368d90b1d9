// What a phone does with the reminders that notificationsStandIn.js holds, and what its user does about them.
import { act, fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { device } from "./device";
import { eventually, finishPendingWork, one } from "./phoneScreen";

/**
 * What the phone's clock will show when a trigger fires, as "YYYY-MM-DD HH:MM". The Swedish locale
 * writes that format.
 */
const clockAt = ({ type, date, year, month, day, hour, minute }) => {
  const write = (instant, timeZone) =>
    new Date(instant).toLocaleString("sv", { timeZone }).slice(0, 16);
  if (type === "date") return write(date, device.zone);
  return write(Date.UTC(year, month - 1, day, hour, minute), "UTC");
};

/** The reminders that will sound, soonest first, as { at, title, body }. */
export const comingReminders = () =>
  [...device.notifications.scheduled.values()]
    .filter(({ isAlarmLost }) => !isAlarmLost)
    .map(({ trigger, content }) => ({ at: clockAt(trigger), ...content }))
    .sort((a, b) => a.at.localeCompare(b.at));

/** Waits until reminders will sound at these local times, and at no other. */
export const expectRemindersAt = (times) =>
  eventually(() =>
    expect(comingReminders().map(({ at }) => at)).toEqual(times),
  );

/**
 * Moves the clock to `time`, and delivers each reminder whose time has come. Until a test calls
 * this, such a reminder stays listed, as a late alarm does on Android.
 */
export const deliverRemindersAt = (time) => {
  jest.setSystemTime(new Date(time));
  const { scheduled, tray } = device.notifications;
  const now = clockAt({ type: "date", date: time });
  for (const [identifier, request] of scheduled) {
    if (request.isAlarmLost || clockAt(request.trigger) > now) continue;
    scheduled.delete(identifier);
    tray.set(identifier, request);
  }
};

/** The local times for which the reminders in the tray were set. */
export const timesInTray = () =>
  [...device.notifications.tray.values()].map(({ trigger }) =>
    clockAt(trigger),
  );

/** Android drops the alarms of an app that is force-stopped, but the library still lists them. */
export const forceStop = () => {
  if (Platform.OS !== "android") return;
  for (const request of device.notifications.scheduled.values())
    request.isAlarmLost = true;
};

export const tapReminder = () =>
  act(async () => {
    const { scheduled, tapListeners } = device.notifications;
    const [request] = scheduled.values();
    tapListeners.forEach((listener) => listener({ notification: { request } }));
  });

/** Answers the time picker that is open. */
export const pickTime = async (time) => {
  const picked = [{}, new Date(`2000-01-01T${time}Z`)];
  if (Platform.OS === "android") {
    await act(async () => device.datePicker.onValueChange(...picked));
  } else {
    fireEvent(await one({ id: "time-picker" }), "valueChange", ...picked);
    fireEvent.press(await one({ id: "confirm" }));
  }
  await finishPendingWork();
};

export const setReminder = async (user, time) => {
  await user.tap("tab-settings");
  await user.tap("setting-reminder");
  await pickTime(time);
  await user.findsChecked("reminder-switch", true);
};
