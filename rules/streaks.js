// The day streak: consecutive days with a check-in, whatever the goal's rhythm and pauses.
// `days` is a set of day numbers.

/** How many days in a row are checked from `start`, going back (`step` -1) or forward (1). */
export const runFrom = (days, start, step) => {
  let length = 0;
  while (days.has(start + length * step)) length += 1;
  return length;
};

/** The current streak ends today, or yesterday while today is not checked yet. */
export const currentRun = (days, today) =>
  runFrom(days, days.has(today) ? today : today - 1, -1);

/** The length of every run, in no particular order. */
export const runLengths = (days) => {
  const lengths = [];
  for (const day of days)
    if (!days.has(day + 1)) lengths.push(runFrom(days, day, -1));
  return lengths;
};
