// A day-by-day recount of a goal's figures, for property tests. It shares no code with the app.

export const shifted = (day, days) =>
  new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);

const weekdayOf = (day) => new Date(day).getUTCDay();

const runLengths = (flags) =>
  flags
    .map(Number)
    .join("")
    .split("0")
    .map((run) => run.length);

const rhythmOn = ({ rhythms = [] }, day) =>
  rhythms.findLast(({ from }) => from === null || from <= day) ?? {
    per: "day",
  };

const isPaused = ({ pauses = [] }, day) =>
  pauses.some(({ from, to }) => from <= day && (to === null || day <= to));

const beginsPeriod = (day, per, weekStart) => {
  if (per === "week") return weekdayOf(day) === weekStart;
  return per === "month" ? day.endsWith("-01") : true;
};

/** The whole periods ({ days, count, verdict }) from the first check-in to today. `checked` holds no later day. */
export const plainPeriods = (goal, checked, today, weekStart, per) => {
  const [first = today] = [...checked].sort();
  let day = first;
  while (!beginsPeriod(day, per, weekStart)) day = shifted(day, -1);
  const periods = [];
  for (
    ;
    day <= today || !beginsPeriod(day, per, weekStart);
    day = shifted(day, 1)
  ) {
    if (beginsPeriod(day, per, weekStart)) periods.push([]);
    periods.at(-1).push(day);
  }

  return periods.map((days) => {
    const count = days.filter((each) => checked.has(each)).length;
    const changes = days.filter((each) =>
      goal.rhythms?.some(({ from }) => from === each),
    );
    const isMet = [...days, ...changes.map((each) => shifted(each, -1))]
      .map((each) => rhythmOn(goal, each))
      .some((rhythm) => rhythm.per === per && count >= (rhythm.times ?? 1));
    const isPassed =
      changes.length > 0 ||
      days.some(
        (each) =>
          each === first ||
          each === today ||
          isPaused(goal, each) ||
          rhythmOn(goal, each).per !== per,
      );
    if (isMet) return { days, count, verdict: "met" };
    return { days, count, verdict: isPassed ? "passed" : "missed" };
  });
};

const shareOf = (flags) => {
  const kept = flags.filter(Boolean).length;
  if (!flags.length) return null;
  if (kept === flags.length) return 100;
  return (
    kept && Math.min(99, Math.max(1, Math.round((100 * kept) / flags.length)))
  );
};

export const plainEffort = (goal, allChecked, today, weekStart) => {
  const checked = new Set([...allChecked].filter((day) => day <= today));
  const { per, times, weekdays = [] } = rhythmOn(goal, today);
  const days = plainPeriods(goal, checked, today, weekStart, "day");
  const dayFlags = days.map(({ count }) => count);
  const dayStreak = runLengths(
    checked.has(today) ? dayFlags : dayFlags.slice(0, -1),
  ).at(-1);
  const bestDayStreak = Math.max(...runLengths(dayFlags));

  const periods =
    per === "any" ? [] : plainPeriods(goal, checked, today, weekStart, per);
  const judged = periods
    .filter(({ verdict }) => verdict !== "passed")
    .map(({ verdict }) => verdict === "met");
  const now = periods.at(-1);
  const isWanted = () =>
    now.count < times &&
    (weekdays.includes(weekdayOf(today)) ||
      times - now.count >= now.days.filter((day) => day >= today).length);
  const isDue = !isPaused(goal, today) && (times ? isWanted() : per === "day");

  return {
    checkIns: checked.size,
    dayStreak,
    bestDayStreak,
    streak: times ? runLengths(judged).at(-1) : dayStreak,
    bestStreak: times ? Math.max(...runLengths(judged)) : bestDayStreak,
    keptPercent: checked.size && shareOf(judged),
    thisPeriod: times ? { done: now.count, total: times } : null,
    missedDays: days
      .filter(({ verdict }) => verdict === "missed")
      .map((period) => period.days[0]),
    banner: {
      done: Number(checked.has(today)),
      total: Number(isDue || checked.has(today)),
    },
  };
};
