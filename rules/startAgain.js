// "Start again" copies an earlier year's goal into this year.
import {
  addYears,
  earliest,
  firstDayOfYear,
  lastDayOfYear,
  latest,
  yearOf,
} from "./days";
import { checkInsOf, freshGoalFields, ownedBy, requireGoal } from "./goals";
import { inOrder } from "./lists";
import { isLatest } from "./measure";
import { isSetAside, pausesOf } from "./pauses";
import { isCompleted } from "./progress";
import { fromTheStart, rhythmOn } from "./rhythms";
import { UNTICKED } from "./subGoals";

const isRunning = (goal) => !isCompleted(goal) && !isSetAside(goal);

/**
 * An earlier year's goal can start again if it has ended or has something to reset, unless this
 * year has a goal with the same title. A running habit just goes on, and so does a running goal
 * whose target date is still to come. A weight or a balance has no zero to start from.
 */
export const canStartAgain = (records, goal, today) => {
  const thisYear = yearOf(today);
  if (goal.year >= thisYear || (goal.count && isLatest(goal.count)))
    return false;
  const isTitleTaken = records.goals.some(
    ({ year, title }) =>
      year === thisYear && title.trim() === goal.title.trim(),
  );
  if (isTitleTaken) return false;
  if (!isRunning(goal)) return true;
  if (goal.targetDate && goal.targetDate >= today) return false;
  return Boolean(goal.count) || ownedBy(records.subGoals, goal.id).length > 0;
};

/** Dates in the old goal's year move into this one. A target date that would be past becomes 31 December. */
const movedDates = (old, today) => {
  const year = yearOf(today);
  const moved = (date) =>
    date && yearOf(date) === old.year ? addYears(date, year - old.year) : date;
  let targetDate = moved(old.targetDate ?? null);
  if (targetDate && targetDate < today) targetDate = lastDayOfYear(year);

  const start = moved(old.startDate);
  const keepsStart =
    start && yearOf(start) >= year && (!targetDate || start <= targetDate);
  return { startDate: keepsStart ? start : null, targetDate };
};

/** The goal's pauses, cut in two at the start of `year`. */
const pausesAround = (goal, year) => {
  const pauses = pausesOf(goal);
  return {
    earlier: pauses
      .filter(({ from }) => yearOf(from) < year)
      .map((pause) => ({
        ...pause,
        to: earliest(pause.to, lastDayOfYear(year - 1)),
      })),
    later: pauses
      .filter(({ to }) => yearOf(to) >= year)
      .map((pause) => ({
        ...pause,
        from: latest(pause.from, firstDayOfYear(year)),
      })),
  };
};

/**
 * The copy is the change's first goal. A running old goal is set aside from 1 January, and hands
 * the copy this year's check-ins and pauses.
 */
export const startAgain = (records, { id }, context) => {
  const { today, now, newId } = context;
  const old = requireGoal(records, id);
  if (!canStartAgain(records, old, today)) return {};
  const year = yearOf(today);
  const copy = {
    ...old,
    ...freshGoalFields(records, context),
    ...movedDates(old, today),
    year,
    rhythms: fromTheStart(rhythmOn(old, today)),
    count: old.count ? { ...old.count, before: 0 } : null,
  };
  const forCopy = (record) => ({ ...record, id: newId(), goalId: copy.id });
  const subGoals = inOrder(ownedBy(records.subGoals, id)).map(
    (subGoal, order) => ({ ...forCopy(subGoal), ...UNTICKED, order }),
  );
  if (!isRunning(old)) return { put: { goals: [copy], subGoals } };

  const { earlier, later } = pausesAround(old, year);
  const aside = { from: firstDayOfYear(year), to: null, kind: "set_aside" };
  const handed = checkInsOf(records, id).filter(
    ({ date }) => yearOf(date) >= year,
  );
  const goals = [
    { ...copy, pauses: later },
    { ...old, pauses: [...earlier, aside], updatedAt: now },
  ];
  return {
    put: { goals, subGoals, checkIns: handed.map(forCopy) },
    remove: { checkIns: handed },
  };
};
