// A stand-in for expo-notifications, written from its JavaScript, Swift and Kotlin source.
// Its state is `device.notifications`.
import { Platform } from "react-native";
import { device } from "./device";

const IOS_LIMIT = 64;

const isIos = Platform.OS === "ios";

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };

const reachChannels = () => {
  const { channels, channelError } = device.notifications;
  if (channelError) throw channelError;
  return channels;
};

/** A channel that exists takes a new name, but keeps its importance and its vibration. */
export const setNotificationChannelAsync = async (id, { name, ...options }) => {
  if (isIos) return null;
  const channels = reachChannels();
  channels.set(id, {
    enableVibrate: false,
    ...options,
    ...channels.get(id),
    name,
  });
  return channels.get(id);
};

export const getNotificationChannelAsync = async (id) =>
  reachChannels().get(id) ?? null;

export const deleteNotificationChannelAsync = async (id) => {
  reachChannels().delete(id);
};

export const getPermissionsAsync = async () => {
  const { permission } = device.notifications;
  const beforeAsking = isIos ? "undetermined" : "denied";
  return {
    status: permission === "unasked" ? beforeAsking : permission,
    granted: permission === "granted",
    canAskAgain: permission !== "denied",
  };
};

export const requestPermissionsAsync = async () => {
  const system = device.notifications;
  if (system.permission === "unasked") {
    system.timesAsked += 1;
    system.permission = system.answer;
  }
  return getPermissionsAsync();
};

const reachSystem = async () => {
  const system = device.notifications;
  await system.delay;
  if (system.error) throw system.error;
  return system;
};

export const scheduleNotificationAsync = async (request) => {
  const system = await reachSystem();
  const { scheduled } = system;
  const { identifier, trigger } = request;
  const isPast = trigger.type === "date" && trigger.date <= Date.now();
  if (trigger.type === "calendar" && !isIos)
    throw new Error("Trigger of type: calendar is not supported on Android.");
  if (isPast && isIos) throw new Error("Failed to schedule notification");

  system.timesScheduled += 1;
  scheduled.delete(identifier);
  const isDropped = isPast || (isIos && scheduled.size >= IOS_LIMIT);
  if (!isDropped) scheduled.set(identifier, { ...request });
  return identifier;
};

export const cancelScheduledNotificationAsync = async (identifier) => {
  const system = await reachSystem();
  system.scheduled.delete(identifier);
};

export const getAllScheduledNotificationsAsync = async () => [
  ...device.notifications.scheduled.values(),
];

export const getPresentedNotificationsAsync = async () =>
  [...device.notifications.tray.values()].map((request) => ({ request }));

export const dismissNotificationAsync = async (identifier) => {
  const system = await reachSystem();
  system.tray.delete(identifier);
};

/** A tap from before the listener was added, such as the one that started the app, is not repeated. */
export const addNotificationResponseReceivedListener = (listener) => {
  const { tapListeners } = device.notifications;
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
};
