// A pause is { from, to }, both days included. Time off has both. A goal is set aside while its
// last pause has no `to`. A goal's pauses are kept oldest first, and never overlap.
import { addDays, daysBetween, earliest, latest } from "./days";
import { descending } from "./lists";
import { isCompleted } from "./progress";
import { requireActiveGoal, requireGoal } from "./goals";
import { Refusal } from "./refusal";
import { fieldProblems, refuseAny } from "./validation";

export const pausesOf = (goal) => goal.pauses ?? [];

export const pauseOn = (goal, date) =>
  pausesOf(goal).find(({ from, to }) => from <= date && (!to || date <= to));

/** The day since which an active goal is set aside, or undefined. */
export const setAsideSince = (goal) =>
  isCompleted(goal) ? undefined : pausesOf(goal).find(({ to }) => !to)?.from;

export const hasTimeOffAhead = (goal, today) =>
  pausesOf(goal).some(({ to }) => Boolean(to) && to > today);

export const isSetAside = (goal) => Boolean(setAsideSince(goal));

/**
 * Whether a pause merges with an `earlier` one. Pauses that overlap always merge. Time off also
 * merges with time off that ended the day before. A pause with no end does not, so that the goal
 * keeps the day on which it was set aside.
 */
const runsInto = (earlier, { from, to }) =>
  !earlier.to || daysBetween(earlier.to, from) <= (to ? 1 : 0);

/** Adds a pause to a list of them, and merges those that then run together. */
export const withPause = (pauses, added) => {
  const merged = [];
  const sorted = [...pauses, added].sort((a, b) => descending(b.from, a.from));
  for (const { from, to = null } of sorted) {
    const previous = merged[merged.length - 1];
    if (!previous || !runsInto(previous, { from, to }))
      merged.push({ from, to });
    else previous.to = previous.to && to ? latest(previous.to, to) : null;
  }
  return merged;
};

/**
 * The goal's pauses once it is no longer set aside: the pause with no end now ends yesterday, or is
 * removed if it began today or later.
 */
export const resumedPauses = (goal, today) =>
  pausesOf(goal)
    .map(({ from, to }) => ({ from, to: to ?? addDays(today, -1) }))
    .filter(({ from, to }) => from <= to);

/** The goal is set aside from today. That pause takes the place of any time off from today on. */
export const setAside = (records, { id }, { today, now }) => {
  const goal = requireActiveGoal(records, id);
  if (isSetAside(goal)) return {};
  const yesterday = addDays(today, -1);
  const past = pausesOf(goal)
    .filter(({ from }) => from < today)
    .map(({ from, to }) => ({ from, to: earliest(to, yesterday) }));
  const pauses = [...past, { from: today, to: null }];
  return { put: { goals: [{ ...goal, pauses, updatedAt: now }] } };
};

export const resumeGoal = (records, { id }, { today, now }) => {
  const goal = requireActiveGoal(records, id);
  if (!isSetAside(goal)) return {};
  const pauses = resumedPauses(goal, today);
  return { put: { goals: [{ ...goal, pauses, updatedAt: now }] } };
};

export const timeOffProblems = (days) => {
  const problems = {};
  for (const name of ["from", "to"]) {
    const { date } = fieldProblems("checkIns", { date: days[name] });
    if (date) problems[name] = date;
  }
  if (!problems.from && !problems.to && days.to < days.from)
    problems.to = { reason: "lastBeforeFirst" };
  return problems;
};

const pausesWithout = (goal, removed) => {
  const others = pausesOf(goal).filter(
    ({ from, to }) => from !== removed.from || to !== removed.to,
  );
  if (others.length === pausesOf(goal).length)
    throw new Refusal("changedSince");
  return others;
};

/** Gives each of the goals time off between two days. */
export const addTimeOff = (records, { goalIds, from, to }, { now }) => {
  refuseAny(timeOffProblems({ from, to }));
  const goals = goalIds.map((id) => {
    const goal = requireActiveGoal(records, id);
    const pauses = withPause(pausesOf(goal), { from, to });
    return { ...goal, pauses, updatedAt: now };
  });
  return { put: { goals } };
};

/** The pause of a set-aside goal may stay without a last day, but it cannot begin in the future. */
export const editedPauseProblems = (pause, { from, to }, today) => {
  if (pause.to || to !== null) return timeOffProblems({ from, to });
  const problems = timeOffProblems({ from, to: today });
  return problems.to ? { from: { reason: "futureSetAside" } } : problems;
};

export const editPause = (records, { id, pause, from, to }, { today, now }) => {
  refuseAny(editedPauseProblems(pause, { from, to }, today));
  const goal = requireGoal(records, id);
  const pauses = withPause(pausesWithout(goal, pause), { from, to });
  return { put: { goals: [{ ...goal, pauses, updatedAt: now }] } };
};

export const removePause = (records, { id, pause }, { now }) => {
  const goal = requireGoal(records, id);
  const pauses = pausesWithout(goal, pause);
  return { put: { goals: [{ ...goal, pauses, updatedAt: now }] } };
};
