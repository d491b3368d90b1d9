// Which year's list a goal is on, and starting a goal again in a later year.
import { addYears, firstDayOfYear, lastDayOfYear, yearOf } from "./days";
import { checkInsOf, freshGoalFields, ownedBy, requireGoal } from "./goals";
import { inOrder } from "./lists";
import { isSetAside, setAside } from "./pauses";
import { finishedSubGoals, isCompleted } from "./progress";
import { fromTheStart, rhythmOn } from "./rhythms";

export const NOTHING_TAKEN_BACK = { checkIns: [], subGoals: [] };

/**
 * A test of whether an older goal carries over into `year`. Check-ins and ticks that were just
 * `takenBack` still count, so that no card leaves under the finger.
 */
const carriesInto = (year, records, today, takenBack) => {
  const since = firstDayOfYear(year - 1);
  const isRecent = ({ date }) => date >= since && date <= today;
  const ticks = finishedSubGoals([...records.subGoals, ...takenBack.subGoals]);
  const touched = new Set(
    [...ticks, ...takenBack.checkIns]
      .filter(isRecent)
      .map(({ goalId }) => goalId),
  );
  return (goal) =>
    goal.year >= year - 1 ||
    (Boolean(goal.targetDate) && goal.targetDate >= since) ||
    touched.has(goal.id) ||
    checkInsOf(records, goal.id).some(isRecent);
};

/**
 * A year's Active list, set-aside goals included. Its own goals come first. In the current year
 * and later ones, they are followed by the older goals that carry over.
 */
export const activeGoals = (
  records,
  year,
  today,
  takenBack = NOTHING_TAKEN_BACK,
) => {
  const active = inOrder(records.goals.filter((goal) => !isCompleted(goal)));
  const own = active.filter((goal) => goal.year === year);
  const older = active.filter((goal) => goal.year < year);
  if (year < yearOf(today) || older.length === 0) return own;
  return [
    ...own,
    ...older.filter(carriesInto(year, records, today, takenBack)),
  ];
};

/**
 * The id of the goal whose place the goal `id` takes when it is dropped on `targetId`. The list has
 * two sections, the year's own goals and those carried over, and a goal stops at the edge of its
 * own.
 */
export const dropTarget = (listed, year, id, targetId) => {
  const own = listed
    .filter((goal) => goal.year === year)
    .map((goal) => goal.id);
  const carried = listed
    .filter((goal) => goal.year < year)
    .map((goal) => goal.id);
  if (own.includes(id) === own.includes(targetId)) return targetId;
  return own.includes(id) ? own[own.length - 1] : carried[0];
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

/**
 * An earlier year's goal can start again if it has ended or has something to reset, unless this
 * year has a goal with the same title. A running habit just goes on, and keeps its streak.
 */
export const canStartAgain = (records, goal, today) => {
  const thisYear = yearOf(today);
  if (goal.year >= thisYear) return false;
  const isTitleTaken = records.goals.some(
    ({ year, title }) =>
      year === thisYear && title.trim() === goal.title.trim(),
  );
  const hasEnded = isCompleted(goal) || isSetAside(goal);
  const hasProgress =
    Boolean(goal.count) || ownedBy(records.subGoals, goal.id).length > 0;
  return !isTitleTaken && (hasEnded || hasProgress);
};

/** The target date moves by as many years as the goal does, or to 31 December if that day is past. */
const movedTarget = ({ targetDate, year }, today) => {
  if (!targetDate) return null;
  const moved = addYears(targetDate, yearOf(today) - year);
  return moved < today ? lastDayOfYear(yearOf(today)) : moved;
};

/** Copies a goal into this year, and sets an active original aside. The copy is the change's first goal. */
export const startAgain = (records, { id }, context) => {
  const { today, newId } = context;
  const old = requireGoal(records, id);
  if (!canStartAgain(records, old, today)) return {};
  const copy = {
    ...old,
    ...freshGoalFields(records, context),
    year: yearOf(today),
    targetDate: movedTarget(old, today),
    rhythms: fromTheStart(rhythmOn(old, today)),
    count: old.count ? { ...old.count, before: 0 } : null,
  };
  const aside = isCompleted(old) ? {} : setAside(records, { id }, context);
  return {
    put: {
      goals: [copy, ...(aside.put?.goals ?? [])],
      subGoals: inOrder(ownedBy(records.subGoals, id)).map(
        (subGoal, order) => ({
          ...subGoal,
          id: newId(),
          goalId: copy.id,
          done: false,
          doneAt: null,
          order,
        }),
      ),
    },
  };
};
