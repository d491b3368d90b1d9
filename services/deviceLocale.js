import { useCalendars, useLocales } from "expo-localization";

/** The device's languages, best first, and its first weekday (0 is Sunday) or null. */
export const useDeviceLocale = () => {
  const [{ firstWeekday }] = useCalendars();
  return {
    tags: useLocales().map(({ languageTag }) => languageTag),
    weekStart: firstWeekday ? firstWeekday - 1 : null,
  };
};
