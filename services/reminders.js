// Local notifications. Nothing here asks for a push token, so the library makes no network call.
import { Linking, Platform } from "react-native";
import { deviceTimeZone } from "./deviceLocale";
import { logFault } from "./log";

const CHANNEL_ID = "daily-reminder";
// The channel of version 1.2.0 shows no banner, and Android lets no app raise a channel that exists.
const OLD_CHANNEL_ID = "reminder";

const loadLibrary = () => import("expo-notifications");

/** If the user had silenced the old channel or turned it off, the new channel keeps that choice. */
const replaceOldChannel = async (library, name) => {
  const { DEFAULT, HIGH } = library.AndroidImportance;
  const old = await library.getNotificationChannelAsync(OLD_CHANNEL_ID);
  const channel = await library.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: old && old.importance < DEFAULT ? old.importance : HIGH,
    enableVibrate: true,
  });
  await library.deleteNotificationChannelAsync(OLD_CHANNEL_ID);
  return channel;
};

/**
 * Creates or renames Android's channel, and resolves with it. iOS and Android 7 have none. Expo Go
 * rejects every call about channels, and the library then uses its own, which also shows a banner.
 */
const saveChannel = async (library, name) => {
  if (Platform.OS !== "android") return null;
  return replaceOldChannel(library, name).catch(() => null);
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

const identifierOf = ({ instant }) => `reminder-${instant}`;

/** A request replaces an earlier one with its identifier, so no reminder sounds twice. */
const requestOf = (reminder) => ({
  identifier: identifierOf(reminder),
  content: { title: reminder.title, body: reminder.body, sound: true },
  trigger: triggerOf(reminder),
});

/** Removes every reminder but the `wanted` ones, whether it is still to come or lies in the tray. */
const removeOthers = async (library, wanted, listed) => {
  for (const identifier of listed) {
    if (!wanted.includes(identifier))
      await library.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await library.getPresentedNotificationsAsync()) {
    if (!wanted.includes(request.identifier))
      await library.dismissNotificationAsync(request.identifier);
  }
};

export const reminders = {
  timeZone: deviceTimeZone,

  /** Shows the system's question, if the system still allows asking. */
  async askPermission(channelName) {
    const library = await loadLibrary();
    await saveChannel(library, channelName);
    // Android reports "denied" before it has ever asked.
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
      const scheduled = await library.getAllScheduledNotificationsAsync();
      const listed = scheduled.map(({ identifier }) => identifier);
      await removeOthers(library, plan.map(identifierOf), listed);

      // Android may yet deliver a reminder whose time has passed, but drops one that is sent again.
      const coming = plan.filter(({ hasPassed }) => !hasPassed);
      for (const request of coming.map(requestOf)) {
        const { identifier } = request;
        const json = JSON.stringify(request);
        if (listed.includes(identifier) && sent.get(identifier) === json)
          continue;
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
