// Which year's list a goal is on, and starting one again in a later year.
import { addYears, yearOf } from "./days";
import {
  checkInsOf,
  deleteGoal,
  ownedBy,
  requireGoal,
  saveGoal,
  setAside,
} from "./goals";
import { inOrder } from "./lists";
import { finishedSteps, isCompleted } from "./progress";

/** `held` are check-ins and ticks just taken back. They still count, so that no card leaves under the finger. */
const stillRunning = (records, today, held) => {
  const lastYear = yearOf(today) - 1;
  const since = `${lastYear}-01-01`;
  const isRecent = ({ date }) => date >= since && date <= today;
  const ticks = finishedSteps(records.subGoals);
  const touched = new Set(
    [...ticks, ...held].filter(isRecent).map(({ goalId }) => goalId),
  );
  return (goal) =>
    goal.year >= lastYear ||
    goal.targetDate >= since ||
    touched.has(goal.id) ||
    checkInsOf(records, goal.id).some(isRecent);
};

/** A year's Active list: its own goals, then, in the current year, older ones still running. Those set aside are among them. */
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

/** An earlier year's goal, unless this year has one of its name. */
export const canStartAgain = (goals, goal, today) =>
  goal.year < yearOf(today) &&
  !goals.some(
    ({ year, title }) => year === yearOf(today) && title === goal.title.trim(),
  );

/** Puts the copy first. */
export const startAgain = (records, { id }, context) => {
  const { today, newId } = context;
  const old = requireGoal(records, id);
  if (!canStartAgain(records.goals, old, today)) return {};
  const { title, description, category, color, daysPerWeek = null } = old;
  const targetDate = old.targetDate
    ? addYears(old.targetDate, yearOf(today) - old.year)
    : null;
  const fields = {
    title,
    description,
    category,
    color,
    daysPerWeek,
    targetDate,
  };
  const [copy] = saveGoal(records, { fields }, context).put.goals;
  const aside = isCompleted(old) ? {} : setAside(records, { id }, context);
  return {
    put: {
      goals: [copy, ...(aside.put?.goals ?? [])],
      subGoals: inOrder(ownedBy(records.subGoals, id)).map((step, order) => ({
        id: newId(),
        goalId: copy.id,
        title: step.title,
        done: false,
        doneAt: null,
        order,
      })),
    },
  };
};

/** `asideId` is the old goal, if starting again set it aside. */
export const undoStartAgain = (records, { copyId, asideId }, context) => ({
  ...deleteGoal(records, { id: copyId }),
  ...(asideId && setAside(records, { id: asideId, on: null }, context)),
});
