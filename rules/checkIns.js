import { WINDOW_DAYS } from "../constants/limits";
import { addDays, yearOf } from "./days";
import { checkInsOf, isSetAside, requireGoal, setAside } from "./goals";
import { inOrder } from "./lists";
import { isCompleted } from "./progress";
import { refuseAny, tidyText } from "./validation";
import { activeGoals } from "./years";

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

/** Why a goal's check-in on `date` cannot be added or edited, or null. */
export const checkInProblem = (goal, date, today) =>
  isCompleted(goal) ? { reason: "goalCompleted" } : dayProblem(date, today);

/** Why one cannot be removed, or null. One that a wrong clock put in the future can be. */
export const removalProblem = (goal, date, today) =>
  date > today ? null : checkInProblem(goal, date, today);

export const findCheckIn = (records, goalId, date) =>
  checkInsOf(records, goalId).find((checkIn) => checkIn.date === date);

const put = (checkIn) => ({ put: { checkIns: [checkIn] } });

/** One that `resumes`, from the goal's own page, also ends its being set aside. */
const added = (records, { goalId, date, resumes }, context, fields) => {
  const checkIn = {
    id: context.newId(),
    goalId,
    date,
    createdAt: context.now,
    ...fields,
  };
  const resumed =
    resumes && setAside(records, { id: goalId, on: null }, context).put;
  return { put: { checkIns: [checkIn], ...resumed } };
};

/** The tap reverses what was `shown`, which another browser tab may have done already. */
export const toggleCheckIn = (records, input, context) => {
  const { goalId, date } = input;
  const { today, shown } = context;
  const goal = requireGoal(records, goalId);
  const stored = findCheckIn(records, goalId, date);
  if (findCheckIn(shown, goalId, date)) {
    refuseAny([removalProblem(goal, date, today)]);
    return stored ? { remove: { checkIns: [stored] } } : {};
  }
  refuseAny([checkInProblem(goal, date, today)]);
  return stored ? {} : added(records, input, context);
};

/** Undo. If the day was checked again meanwhile, only the note comes back. */
export const restoreCheckIn = (records, undone) => {
  requireGoal(records, undone.goalId);
  const stored = findCheckIn(records, undone.goalId, undone.date);
  if (!stored) return put(undone);
  return stored.note ? {} : put({ ...stored, note: undone.note });
};

/** A note on an unchecked day checks it in. */
export const setCheckInNote = (records, input, context) => {
  const { goalId, date } = input;
  refuseAny([
    checkInProblem(requireGoal(records, goalId), date, context.today),
  ]);
  const stored = findCheckIn(records, goalId, date);
  const note = tidyText(input.note);
  return stored
    ? put({ ...stored, note })
    : added(records, input, context, { note });
};

/** A day's rows: every goal checked on it and, unless set aside, the active goals of its year and today's Active list. */
export const checkInRows = (records, date, today, held = []) => {
  const running = new Set(activeGoals(records, yearOf(today), today, held));
  return inOrder(records.goals)
    .map((goal) => ({ goal, checkIn: findCheckIn(records, goal.id, date) }))
    .filter(
      ({ goal, checkIn }) =>
        checkIn ||
        held.some((row) => row.goalId === goal.id && row.date === date) ||
        (!isCompleted(goal) &&
          !isSetAside(goal) &&
          (running.has(goal) || goal.year === yearOf(date))),
    );
};
