// Plain recounts of the calendar, for property tests.
import {
  selectCalendar,
  selectMonthLegend,
  selectYearTotals,
} from "../redux/selectors/calendar";
import { plainPeriods } from "./plainEffort";

const isYear = (range) => range.length === 4;

/** What the app shows of a month or a year, in the form that `recount` gives. */
export const shownOn = (state, range) => {
  const { markers } = selectCalendar(state, range);
  if (isYear(range))
    return { markers, totals: selectYearTotals(state, Number(range)) };
  const legend = selectMonthLegend(state, range).map(({ goal, checkIns }) => [
    goal.id,
    checkIns.length,
  ]);
  return { markers, legend };
};

const isCompletedIn = ({ year, doneOn }, range) =>
  Boolean(doneOn) &&
  (year === Number(range) ||
    (year < Number(range) && doneOn.startsWith(range)));

/** `model` maps each goal's id to { year, color, days: a Set, milestones: days, doneOn }. */
export const recount = (model, range, chosenId) => {
  const isInRange = (day) => day.startsWith(range);
  const markers = {};
  const markerOn = (day) => {
    markers[day] ??= {
      dots: [],
      achievementCount: 0,
      isFinish: false,
      pen: false,
    };
    return markers[day];
  };
  const legend = [];
  const totals = { checkIns: 0, achievements: 0, completed: 0 };

  for (const [id, goal] of model) {
    const days = [...goal.days].filter(isInRange);
    const starredDays = [...goal.milestones, goal.doneOn]
      .filter(Boolean)
      .filter(isInRange);
    if (days.length > 0 || starredDays.length > 0 || id === chosenId)
      legend.push([id, days.length]);
    if (isYear(range) && isCompletedIn(goal, range)) totals.completed += 1;
    if (chosenId && id !== chosenId) continue;

    for (const day of days) markerOn(day).dots.push(goal.color);
    for (const day of starredDays) markerOn(day).achievementCount += 1;
    if (goal.doneOn && isInRange(goal.doneOn))
      markerOn(goal.doneOn).isFinish = true;
    totals.checkIns += days.length;
    totals.achievements += starredDays.length;
  }
  return isYear(range) ? { markers, totals } : { markers, legend };
};

/** An active goal's year in its own terms, from its check-ins and sub-goals. */
export const plainResult = (
  { goal, checkIns, subGoals },
  year,
  today,
  weekStart,
) => {
  const [lastDay] = [today, `${year}-12-31`].sort();
  const counted = checkIns.filter(({ date }) => date <= lastDay);

  if (goal.count) {
    const { target, unit, before } = goal.count;
    let sum = before;
    for (const { amount } of counted) sum += unit ? (amount ?? 0) : 1;
    return { kind: "count", done: Number(sum.toFixed(2)), total: target, unit };
  }

  if (subGoals.length > 0) {
    const ticked = subGoals.filter(
      ({ done, doneAt }) =>
        done && (!doneAt || Number(doneAt.slice(0, 4)) <= year),
    );
    return { kind: "subGoals", done: ticked.length, total: subGoals.length };
  }

  const isInYear = (day) => day.startsWith(String(year));
  const checked = new Set(
    checkIns.map(({ date }) => date).filter((date) => date <= today),
  );
  const { per } = goal.rhythms.findLast(
    ({ from }) => from === null || from <= lastDay,
  );
  const periods =
    per === "any" ? [] : plainPeriods(goal, checked, today, weekStart, per);
  const verdicts = periods
    .filter(({ days }) => days.filter(isInYear).length > days.length / 2)
    .map(({ verdict }) => verdict)
    .filter((verdict) => verdict !== "passed");
  if (verdicts.length === 0)
    return { kind: "checkIns", done: [...checked].filter(isInYear).length };
  const met = verdicts.filter((verdict) => verdict === "met");
  return { kind: "periods", done: met.length, total: verdicts.length, per };
};
