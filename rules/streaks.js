// Runs of days and runs of weeks are the same thing here: `kept` is a set of day numbers,
// or of the numbers of the weeks that met their aim.

const runFrom = (kept, start, step) => {
  let length = 0;
  while (kept.has(start + length * step)) length += 1;
  return length;
};

export const runEndingOn = (kept, last) => runFrom(kept, last, -1);

export const bestRun = (kept, exceptEndingOn) => {
  let best = 0;
  for (const unit of kept)
    if (unit !== exceptEndingOn && !kept.has(unit + 1))
      best = Math.max(best, runEndingOn(kept, unit));
  return best;
};

/** The current run ends `now`, or just before while `now` is not kept yet. It `isRecord` once it has passed an earlier best. */
export const streakOf = (kept, now) => {
  const end = kept.has(now) ? now : now - 1;
  const [current, other] = [runEndingOn(kept, end), bestRun(kept, end)];
  return {
    current,
    best: Math.max(current, other),
    isRecord: other > 0 && current > other,
  };
};

/**
 * The percent kept from `first` to `last`. Those two may be partial, so they count only if
 * kept, and null means that nothing counts yet. Rounding never hides a miss or a kept one.
 */
export const keptPercent = (kept, first, last) => {
  const partial = [...new Set([first, last])].filter((unit) => !kept.has(unit));
  const span = last - first + 1 - partial.length;
  if (!span) return null;
  const percent = (kept.size * 100) / span;
  return percent % 100
    ? Math.min(99, Math.max(1, Math.round(percent)))
    : percent;
};

/** The highest of `landmarks` that keeping `unit` has newly reached, with the unit that it falls on. */
export const landmarkReached = (kept, unit, landmarks) => {
  const [before, after] = [-1, 1].map((step) =>
    runFrom(kept, unit + step, step),
  );
  const length = landmarks
    .filter(
      (mark) => mark > Math.max(before, after) && mark <= before + 1 + after,
    )
    .pop();
  return length && { length, unit: unit - before + length - 1 };
};
