import { WINDOW_DAYS } from "../constants/limits";
import { addDays, yearOf } from "./days";
import { activeGoals, checkInsOf, requireActiveGoal } from "./goals";
import { inOrder } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { refuseAny, tidyText } from "./validation";

/** The days open to check-ins, oldest first. */
export const windowDays = (today) =>
  Array.from({ length: WINDOW_DAYS + 1 }, (_, index) =>
    addDays(today, index - WINDOW_DAYS),
  );

/** Why a goal's check-in on `date` cannot be added, edited or undone, or null. */
export const checkInProblem = (goal, date, today) => {
  if (isCompleted(goal)) return { reason: "goalCompleted" };
  if (date > today) return { reason: "futureDay" };
  return date < addDays(today, -WINDOW_DAYS)
    ? { reason: "outsideWindow" }
    : null;
};

export const findCheckIn = (records, goalId, date) =>
  checkInsOf(records, goalId).find((checkIn) => checkIn.date === date);

const findEditable = (records, goalId, date, today) => {
  refuseAny([checkInProblem(requireActiveGoal(records, goalId), date, today)]);
  return findCheckIn(records, goalId, date);
};

/** `undone` is a check-in that was removed, to bring back whole. */
export const addCheckIn = (
  records,
  { goalId, date, undone },
  { today, now, newId },
) => {
  const existing = findEditable(records, goalId, date, today);
  if (existing && (existing.note || !undone)) return {};
  const checkIn = existing
    ? { ...existing, note: undone.note }
    : (undone ?? { id: newId(), goalId, date, createdAt: now });
  return { put: { checkIns: [checkIn] } };
};

export const removeCheckIn = (records, { goalId, date }, { today }) => {
  const existing = findEditable(records, goalId, date, today);
  return existing ? { remove: { checkIns: [existing] } } : {};
};

export const setCheckInNote = (records, { goalId, date, note }, { today }) => {
  const existing = findEditable(records, goalId, date, today);
  if (!existing) throw new Refusal("gone");
  return { put: { checkIns: [{ ...existing, note: tidyText(note) }] } };
};

/** A day's rows: every goal checked on it, the active goals of its year and today's Active list. */
export const checkInRows = (records, date, today) => {
  const running = new Set(activeGoals(records, yearOf(today), today));
  return inOrder(records.goals)
    .map((goal) => ({ goal, checkIn: findCheckIn(records, goal.id, date) }))
    .filter(
      ({ goal, checkIn }) =>
        checkIn ||
        running.has(goal) ||
        (!isCompleted(goal) && goal.year === yearOf(date)),
    );
};
