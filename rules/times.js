// A time of day is "HH:MM" on a 24-hour clock. An instant is milliseconds since 1970.
import { MS_PER_DAY, zonedDayOf } from "./days";

export const isTime = (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

const clockFormats = new Map();

const clockFormatOf = (timeZone) => {
  if (!clockFormats.has(timeZone)) {
    const options = { hour: "2-digit", minute: "2-digit", hourCycle: "h23" };
    clockFormats.set(
      timeZone,
      new Intl.DateTimeFormat("en-GB", { ...options, timeZone }),
    );
  }
  return clockFormats.get(timeZone);
};

/** How many milliseconds the clocks of a zone are ahead of UTC, at an instant on a whole minute. */
const offsetAt = (instant, timeZone) => {
  const date = new Date(instant);
  const time = clockFormatOf(timeZone).format(date);
  const offset = Date.parse(`${zonedDayOf(date, timeZone)}T${time}Z`) - instant;
  if (Number.isNaN(offset)) throw new RangeError(`Not a time: ${time}`);
  return offset;
};

const zonedInstantOf = (day, time, timeZone) => {
  const asIfUtc = Date.parse(`${day}T${time}Z`);
  const oldOffset = offsetAt(asIfUtc - MS_PER_DAY, timeZone);
  const newOffset = offsetAt(asIfUtc - oldOffset, timeZone);
  if (newOffset === oldOffset) return asIfUtc - oldOffset;

  // The clocks have changed since the day before, and may have skipped this time.
  const isSkipped = offsetAt(asIfUtc - newOffset, timeZone) !== newOffset;
  return asIfUtc - (isSkipped ? oldOffset : newOffset);
};

/**
 * The instant at which the clocks of a zone show `time` on `day`. If the clocks jump over `time`,
 * the instant is later by the length of the jump. If they show `time` twice, the instant is the
 * first of the two.
 *
 * Hermes keeps the old zone after a flight, so `Date` is used only where Intl fails.
 */
export const instantOf = (day, time, timeZone) => {
  try {
    return zonedInstantOf(day, time, timeZone);
  } catch {
    return Date.parse(`${day}T${time}`);
  }
};
