/** The system picker works in UTC, so that no time zone comes between it and the day. */
export const pickerProps = (day, onPick) => ({
  mode: "date",
  timeZoneName: "UTC",
  value: new Date(`${day}T12:00:00Z`),
  onValueChange: (_event, date) => onPick(date.toISOString().slice(0, 10)),
});
