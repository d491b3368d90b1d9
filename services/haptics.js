import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from "expo-haptics";

// A device with no motor is no reason to show an error after a good save.
const ignore = () => {};

export const haptics = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
