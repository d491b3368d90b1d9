// Local notifications. Nothing here asks for a push token, so the library makes no network call.
import { Linking, Platform } from "react-native";
import { deviceTimeZone } from "./deviceLocale";
import { logFault } from "./log";

const CHANNEL_ID = "reminder";

const loadLibrary = () => import("expo-notifications");

/** Creates or renames Android's channel, and resolves with it. iOS and Android 7 have none. */
const saveChannel = async (library, name) => {
  if (Platform.OS !== "android") return null;
  return library.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: library.AndroidImportance.DEFAULT,
  });
};

/**
 * A repeating trigger cannot skip a day, so each day has its own trigger. On iOS a trigger follows
 * the local clock into another zone. Android has only fixed instants.
 */
const triggerOf = ({ day, time, instant }) => {
  if (Platform.OS === "android")
    return { type: "date", date: instant, channelId: CHANNEL_ID };
  const [year, month, dayOfMonth] = day.split("-").map(Number);
  const [hour, minute] = time.split(":").map(Number);
  return { type: "calendar", year, month, day: dayOfMonth, hour, minute };
};

/** A request replaces an earlier one with its identifier, so no day sounds twice. */
const requestOf = (reminder) => ({
  identifier: `reminder-${reminder.day}`,
  content: { title: reminder.title, body: reminder.body, sound: true },
  trigger: triggerOf(reminder),
});

const identifiersOf = (requests) =>
  new Set(requests.map(({ identifier }) => identifier));

export const reminders = {
  timeZone: deviceTimeZone,

  /** Shows the system's question, if the system still allows asking. */
  async askPermission(channelName) {
    const library = await loadLibrary();
    // Android asks only once a channel exists, and reports "denied" before it has ever asked.
    await saveChannel(library, channelName);
    const { status, canAskAgain } = await library.getPermissionsAsync();
    if (status === "granted" || !canAskAgain) return;
    await library.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },

  /** On Android the user can turn off the channel alone, and the permission then still reads "granted". */
  async isAllowed(channelName) {
    const library = await loadLibrary();
    const channel = await saveChannel(library, channelName);
    if (channel?.importance === library.AndroidImportance.NONE) return false;
    const { status } = await library.getPermissionsAsync();
    return status === "granted";
  },

  /**
   * Opens the system's settings. If the app has never asked for permission, as on a new phone, iOS
   * has no switch for it there, so the app asks instead.
   */
  async openSettings(channelName) {
    const library = await loadLibrary();
    const { status } = await library.getPermissionsAsync();
    if (status === "undetermined") await reminders.askPermission(channelName);
    else await Linking.openSettings();
  },

  /**
   * Returns the function that makes the system hold exactly a plan's reminders. Its first call
   * sends them all, because after a force stop Android still lists alarms that it has lost.
   * Later calls send only what has changed.
   */
  createScheduler() {
    const sent = new Map();
    return async (plan) => {
      const library = await loadLibrary();
      const requests = plan.map(requestOf);
      const wanted = identifiersOf(requests);
      const listed = identifiersOf(
        await library.getAllScheduledNotificationsAsync(),
      );
      for (const identifier of listed) {
        if (!wanted.has(identifier))
          await library.cancelScheduledNotificationAsync(identifier);
      }
      for (const request of requests) {
        const { identifier } = request;
        const json = JSON.stringify(request);
        if (listed.has(identifier) && sent.get(identifier) === json) continue;
        await library.scheduleNotificationAsync(request);
        sent.set(identifier, json);
      }
    };
  },

  /** Calls `listener` when the user taps a reminder. Returns the function that stops. */
  onTap(listener) {
    const subscribing = loadLibrary()
      .then((library) =>
        library.addNotificationResponseReceivedListener(listener),
      )
      .catch(logFault);
    return () => {
      subscribing.then((subscription) => subscription?.remove());
    };
  },
};
