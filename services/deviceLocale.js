import { useCalendars, useLocales } from "expo-localization";

/** Language tags, best first. */
export const useDeviceLanguages = () =>
  useLocales().map(({ languageTag }) => languageTag);

/** 0 is Sunday, where the library has 1. Null when the device does not say. */
export const useDeviceWeekStart = () => {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? firstWeekday - 1 : null;
};
