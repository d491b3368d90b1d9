// expo-localization never finds the first weekday in a browser, so Intl is asked directly.
const firstDayIn = (tag) => {
  try {
    return new Intl.Locale(tag).getWeekInfo().firstDay % 7;
  } catch {
    // Not every browser has week data, and Chromium on Linux can report "en-US@posix".
    return null;
  }
};

export const useDeviceLocale = () => ({
  tags: navigator.languages,
  weekStart: firstDayIn(navigator.language),
});
