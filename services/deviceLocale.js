import { getCalendars, useCalendars, useLocales } from "expo-localization";
import { localDayOf, zonedDayOf } from "../rules/days";

/** Language tags, best first. */
export const useDeviceLanguages = () =>
  useLocales().map(({ languageTag }) => languageTag);

/** 0 is Sunday, where the library has 1. Null when the device does not say. */
export const useDeviceWeekStart = () => {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? firstWeekday - 1 : null;
};

export const deviceTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the time zone and React Native never resets it (facebook/hermes
 * issue 1751), so after a flight `Date` stays in the old zone. The system's own
 * zone decides, and `Date` only where Intl does not know that zone's name.
 */
export const dayOnDevice = (instant) => {
  try {
    return zonedDayOf(instant, deviceTimeZone()) ?? localDayOf(instant);
  } catch {
    return localDayOf(instant);
  }
};
