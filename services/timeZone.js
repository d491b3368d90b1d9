import { getCalendars } from "expo-localization";
import { localDayOf, zonedDayOf } from "../rules/days";

/**
 * Hermes caches the time zone and React Native never resets it (facebook/hermes
 * issue 1751), so after a flight `Date` stays in the old zone. The system's own
 * zone decides, and `Date` only where Intl does not know that zone's name.
 */
export const dayOnDevice = (instant) => {
  try {
    return (
      zonedDayOf(instant, getCalendars()[0].timeZone) ?? localDayOf(instant)
    );
  } catch {
    return localDayOf(instant);
  }
};
