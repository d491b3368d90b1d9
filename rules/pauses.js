// A pause is { from, to, kind }, both days included. It is time off, being set aside, or the days on
// which a reopened goal stood completed. A goal is set aside while one of its pauses has no `to`.
// Pauses are kept oldest first. Only time off merges, with time off, and no pause removes another.
import { addDays, daysBetween, latest } from "./days";
import { requireActiveGoal, requireGoal } from "./goals";
import { descending } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { pauseKindOf } from "./shapes";
import { fieldProblems, refuseAny } from "./validation";

export const pausesOf = (goal) =>
  (goal.pauses ?? []).map((pause) => ({
    from: pause.from,
    to: pause.to ?? null,
    kind: pauseKindOf(pause),
  }));

export const isTimeOff = ({ kind }) => kind === "time_off";

/** Of the pauses that hold `date` and have a last day, this gives the one that ends last. */
export const pauseOn = (goal, date) =>
  pausesOf(goal)
    .filter(({ from, to }) => to && from <= date && date <= to)
    .sort((a, b) => descending(a.to, b.to))[0];

/** The day since which an active goal is set aside, or undefined. */
export const setAsideSince = (goal) =>
  isCompleted(goal) ? undefined : goal.pauses?.find(({ to }) => !to)?.from;

export const isSetAside = (goal) => Boolean(setAsideSince(goal));

/** Adds a pause to a list of them. Time off merges with time off that it overlaps or touches. */
export const withPause = (pauses, added) => {
  const merged = [];
  const sorted = [...pauses, added].sort((a, b) => descending(b.from, a.from));
  for (const pause of sorted) {
    const earlier = isTimeOff(pause) && merged.filter(isTimeOff).pop();
    if (earlier && daysBetween(earlier.to, pause.from) <= 1)
      earlier.to = latest(earlier.to, pause.to);
    else merged.push({ ...pause });
  }
  return merged;
};

/**
 * The goal's pauses once it is no longer set aside: the pause with no end now ends yesterday, or is
 * removed if it began today or later.
 */
export const resumedPauses = (goal, today) =>
  pausesOf(goal)
    .map((pause) => ({ ...pause, to: pause.to ?? addDays(today, -1) }))
    .filter(({ from, to }) => from <= to);

/** The change that gives each of `goals` the pauses `pausesFor(goal)`. */
const changePauses = (goals, pausesFor, now) => {
  const changed = goals.map((goal) => ({
    ...goal,
    pauses: pausesFor(goal),
    updatedAt: now,
  }));
  return { put: { goals: changed } };
};

export const setAside = (records, { id }, { today, now }) => {
  const goal = requireActiveGoal(records, id);
  if (isSetAside(goal)) return {};
  const pause = { from: today, to: null, kind: "set_aside" };
  return changePauses([goal], () => withPause(pausesOf(goal), pause), now);
};

export const resumeGoal = (records, { id }, { today, now }) => {
  const goal = requireActiveGoal(records, id);
  if (!isSetAside(goal)) return {};
  return changePauses([goal], () => resumedPauses(goal, today), now);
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

/** The goal's time off that already holds every day between `from` and `to`, if any. */
const timeOffAround = (goal, { from, to }) =>
  pausesOf(goal).find(
    (pause) => isTimeOff(pause) && pause.from <= from && to <= pause.to,
  );

/** Gives time off between two days to each of the goals that does not have it yet. */
export const addTimeOff = (records, { goalIds, from, to }, { now }) => {
  refuseAny(timeOffProblems({ from, to }));
  const pause = { from, to, kind: "time_off" };
  const goals = goalIds
    .map((id) => requireActiveGoal(records, id))
    .filter((goal) => !timeOffAround(goal, pause));
  if (goals.length === 0) throw new Refusal("alreadyTimeOff");
  return changePauses(goals, (goal) => withPause(pausesOf(goal), pause), now);
};

const isSamePause = (a, b) =>
  a.from === b.from && a.to === b.to && a.kind === b.kind;

export const hasPause = (goal, pause) =>
  pausesOf(goal).some((own) => isSamePause(own, pause));

/** The time off that all of `goals` have, if the new `days` lie within it and are fewer. */
export const timeOffToShorten = (goals, days) => {
  const pause = timeOffAround(goals[0], days);
  if (!pause || (pause.from === days.from && pause.to === days.to)) return null;
  return goals.every((goal) => hasPause(goal, pause)) ? pause : null;
};

const pausesWithout = (goal, pause) => {
  if (!hasPause(goal, pause)) throw new Refusal("changedSince");
  return pausesOf(goal).filter((own) => !isSamePause(own, pause));
};

/** The pause of a set-aside goal may stay without a last day, but it cannot begin in the future. */
export const editedPauseProblems = (pause, { from, to }, today) => {
  if (pause.to || to !== null) return timeOffProblems({ from, to });
  const problems = timeOffProblems({ from, to: today });
  return problems.to ? { from: { reason: "futureSetAside" } } : problems;
};

/** Gives new days to a `pause` that each of the goals has. */
export const editPause = (records, input, { today, now }) => {
  const { goalIds, pause, from, to } = input;
  refuseAny(editedPauseProblems(pause, { from, to }, today));
  const edited = { ...pause, from, to };
  if (isSamePause(edited, pause)) return {};
  return changePauses(
    goalIds.map((id) => requireGoal(records, id)),
    (goal) => withPause(pausesWithout(goal, pause), edited),
    now,
  );
};

export const removePause = (records, { goalIds, pause }, { now }) =>
  changePauses(
    goalIds.map((id) => requireGoal(records, id)),
    (goal) => pausesWithout(goal, pause),
    now,
  );
