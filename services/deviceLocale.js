import { getCalendars, useCalendars, useLocales } from "expo-localization";
import { localDayOf, zonedDayOf } from "../rules/days";

/** Language tags, best first. */
export const useDeviceLanguages = () =>
  useLocales().map(({ languageTag }) => languageTag);

/**
 * The device's first weekday, or null if it does not say. Sunday is 0 here, and 1 in the library.
 */
export const useDeviceWeekStart = () => {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? firstWeekday - 1 : null;
};

export const deviceTimeZone = () => getCalendars()[0].timeZone;

/** The phone's 12- or 24-hour switch, as Intl names it. */
export const deviceHourCycle = () =>
  getCalendars()[0].uses24hourClock ? "h23" : "h12";

/**
 * Hermes caches the time zone and React Native never resets it (facebook/hermes issue 1751), so
 * after a flight `Date` stays in the old zone. So the day comes from the system's own zone. `Date`
 * is used only where Intl does not know that zone's name.
 */
export const dayOnDevice = (instant) => {
  try {
    return zonedDayOf(instant, deviceTimeZone()) ?? localDayOf(instant);
  } catch {
    return localDayOf(instant);
  }
};
