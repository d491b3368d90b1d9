// Which year's list a goal is on.
import { localDayOf, yearOf } from "./days";
import { checkInsOf } from "./goals";
import { inOrder } from "./lists";
import { isCompleted } from "./progress";

/** `held` are check-ins and ticks just taken back. They still count, so that no card leaves under the finger. */
const stillRunning = (records, today, held) => {
  const lastYear = yearOf(today) - 1;
  const since = `${lastYear}-01-01`;
  const isRecent = ({ date }) => date >= since && date <= today;
  const ticks = records.subGoals
    .filter(({ done, doneAt }) => done && doneAt)
    .map(({ goalId, doneAt }) => ({ goalId, date: localDayOf(doneAt) }));
  const touched = new Set(
    [...ticks, ...held].filter(isRecent).map(({ goalId }) => goalId),
  );
  return (goal) =>
    goal.year >= lastYear ||
    goal.targetDate >= since ||
    touched.has(goal.id) ||
    checkInsOf(records, goal.id).some(isRecent);
};

/** A year's Active list: its own goals, then, in the current year, older ones still running. */
export const activeGoals = (records, year, today, held = []) => {
  const active = inOrder(records.goals.filter((goal) => !isCompleted(goal)));
  const older = active.filter(
    (goal) => goal.year < year && year === yearOf(today),
  );
  return [
    ...active.filter((goal) => goal.year === year),
    ...(older.length ? older.filter(stillRunning(records, today, held)) : []),
  ];
};

export const filterYears = (goals, today, shownYear) =>
  [
    ...new Set([
      yearOf(today),
      yearOf(today) + 1,
      shownYear,
      ...goals.map(({ year }) => year),
    ]),
  ].sort((a, b) => b - a);

export const isTargetOutsideYear = ({ targetDate, year }) =>
  Boolean(targetDate) && yearOf(targetDate) !== year;
