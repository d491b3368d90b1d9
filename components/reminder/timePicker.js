import { deviceHourCycle } from "../../services/deviceLocale";

// The system's picker and Intl work with dates. Here they work in UTC, so that no time zone shifts the time.
const asDate = (time) => new Date(`2000-01-01T${time}Z`);

export const timePickerProps = (time, onPick) => ({
  mode: "time",
  timeZoneName: "UTC",
  value: asDate(time),
  onValueChange: (_event, date) => onPick(date.toISOString().slice(11, 16)),
});

export const formatTime = (time, tag) =>
  new Intl.DateTimeFormat(tag, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: deviceHourCycle(),
    timeZone: "UTC",
  }).format(asDate(time));
