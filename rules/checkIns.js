import { WINDOW_DAYS } from "../constants/limits";
import { addDays, firstDayOfYear, yearOf } from "./days";
import { checkInsOf, requireGoal } from "./goals";
import { inOrder } from "./lists";
import { takesAmounts } from "./measure";
import { resumeGoal, setAsideSince } from "./pauses";
import { isCompleted } from "./progress";
import { refuseAny, tidyText } from "./validation";
import { activeGoals, NOTHING_TAKEN_BACK } from "./years";

/** The days open to check-ins, oldest first. */
export const windowDays = (today) =>
  Array.from({ length: WINDOW_DAYS + 1 }, (_, index) =>
    addDays(today, index - WINDOW_DAYS),
  );

/** Why a day takes no check-ins, or null. */
export const dayProblem = (date, today) => {
  if (date > today) return { reason: "futureDay" };
  return date < addDays(today, -WINDOW_DAYS)
    ? { reason: "outsideWindow" }
    : null;
};

/** Why a goal's check-in on `date` cannot be added, or null. */
export const checkInProblem = (goal, date, today) =>
  isCompleted(goal) ? { reason: "goalCompleted" } : dayProblem(date, today);

/**
 * Why a goal's check-in on `date` cannot be removed, or null. A check-in that a wrong clock put in
 * the future can always be removed.
 */
export const removalProblem = (goal, date, today) =>
  date > today ? null : checkInProblem(goal, date, today);

export const findCheckIn = (records, goalId, date) =>
  checkInsOf(records, goalId).find((checkIn) => checkIn.date === date);

/** The goal's check-in for `date` that the user unchecked today, if any. The latest one wins. */
export const findTakenBack = (takenBack, goalId, date) =>
  takenBack.checkIns.find(
    (checkIn) => checkIn.goalId === goalId && checkIn.date === date,
  );

/**
 * Whether a tap on a goal's day opens its amount, as it does on a checked day too. A day that was
 * just unchecked gets its old amount back instead.
 */
export const asksForAmount = (records, goal, date, today, takenBack) => {
  if (!takesAmounts(goal)) return false;
  if (findCheckIn(records, goal.id, date))
    return !removalProblem(goal, date, today);
  return (
    !checkInProblem(goal, date, today) &&
    !findTakenBack(takenBack, goal.id, date)
  );
};

/**
 * A goal's history begins at its first check-in. If that comes before the goal's year, the goal
 * gets 1 January as its start date, so that the days on which it is not yet due are not misses.
 */
const keepStart = (records, goal, { today, now }) => {
  const isEarly = goal.year > yearOf(today) && !goal.startDate;
  if (!isEarly || checkInsOf(records, goal.id).length > 0) return {};
  const startDate = firstDayOfYear(goal.year);
  if (goal.targetDate && goal.targetDate < startDate) return {};
  return { put: { goals: [{ ...goal, startDate, updatedAt: now }] } };
};

/**
 * Checking a day that was just unchecked brings the same record back. Checking in today from a
 * set-aside goal's page (`isOnGoalPage`) resumes the goal.
 */
const addCheckIn = (
  records,
  { goalId, date, isOnGoalPage },
  context,
  fields,
) => {
  const { today, now, newId, takenBack } = context;
  const goal = requireGoal(records, goalId);
  refuseAny([checkInProblem(goal, date, today)]);
  const checkIn = findTakenBack(takenBack, goalId, date) ?? {
    id: newId(),
    goalId,
    date,
    createdAt: now,
  };
  const { put } =
    isOnGoalPage && date === today && setAsideSince(goal)
      ? resumeGoal(records, { id: goalId }, context)
      : keepStart(records, goal, context);
  return { put: { checkIns: [{ ...checkIn, ...fields }], ...put } };
};

/**
 * Checks the day if the screen had `shown` it unchecked, and unchecks it otherwise. If another
 * browser tab has already done the same, nothing changes.
 */
export const toggleCheckIn = (records, input, context) => {
  const { goalId, date } = input;
  const { today, shown } = context;
  const stored = findCheckIn(records, goalId, date);
  if (!findCheckIn(shown, goalId, date))
    return stored ? {} : addCheckIn(records, input, context);
  refuseAny([removalProblem(requireGoal(records, goalId), date, today)]);
  return stored ? { remove: { checkIns: [stored] } } : {};
};

/** Saves the `fields` (note, amount) of a check-in of any age, on a completed goal too. An unchecked day is checked in with them. */
export const saveCheckIn = (records, input, context) => {
  const { goalId, date } = input;
  const fields = { ...input.fields };
  if ("note" in fields) fields.note = tidyText(fields.note);
  const stored = findCheckIn(records, goalId, date);
  return stored
    ? { put: { checkIns: [{ ...stored, ...fields }] } }
    : addCheckIn(records, input, context, fields);
};

/** Moves a check-in, with its note and amount, to the day before. */
export const moveToDayBefore = (records, checkIn, { today, newId }) => {
  const date = addDays(checkIn.date, -1);
  refuseAny([
    checkInProblem(requireGoal(records, checkIn.goalId), date, today),
  ]);
  return {
    put: { checkIns: [{ ...checkIn, id: newId(), date }] },
    remove: { checkIns: [checkIn] },
  };
};

/**
 * The goals that a day's page offers for a check-in: the active goals of that day's year and those
 * on today's Active list, unless they were set aside by that day. If goals of different years share
 * a title, the goal of that day's year hides the others.
 */
const goalsOfferedOn = (records, date, today, takenBack) => {
  const year = yearOf(date);
  const listed = new Set(activeGoals(records, yearOf(today), today, takenBack));
  const candidates = records.goals.filter((goal) => {
    const since = setAsideSince(goal);
    if (isCompleted(goal) || (since && since <= date)) return false;
    return goal.year === year || listed.has(goal);
  });
  const ownTitles = new Set(
    candidates.filter((goal) => goal.year === year).map(({ title }) => title),
  );
  return candidates.filter(
    (goal) => goal.year === year || !ownTitles.has(goal.title),
  );
};

/**
 * The rows of a day's page, each { goal, checkIn }. A goal has a row if it is offered on that day,
 * is checked on it, or was just unchecked on it.
 */
export const checkInRows = (
  records,
  date,
  today,
  takenBack = NOTHING_TAKEN_BACK,
) => {
  const offered = new Set(goalsOfferedOn(records, date, today, takenBack));
  return inOrder(records.goals)
    .map((goal) => ({ goal, checkIn: findCheckIn(records, goal.id, date) }))
    .filter(
      ({ goal, checkIn }) =>
        checkIn || offered.has(goal) || findTakenBack(takenBack, goal.id, date),
    );
};
