export const useDeviceLanguages = () => navigator.languages;

/** expo-localization never finds the first weekday in a browser, so Intl is asked directly. */
export const useDeviceWeekStart = () => {
  try {
    return new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7;
  } catch {
    // Not every browser has week data, and Chromium on Linux can report "en-US@posix".
    return null;
  }
};

export const deviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export { localDayOf as dayOnDevice } from "../rules/days";
