// A weekly goal keeps its own first weekday, so that travel or a new phone never cuts its weeks again.
import { completionDays } from "./achievements";
import { effortOf, lifetimeOf } from "./effort";
import { checkInsOf, requireGoal } from "./goals";
import { indexById } from "./lists";
import { hasWeeks } from "./rhythms";

const lacksWeekStart = (goal) => goal.weekStart == null && hasWeeks(goal);

/**
 * Extends a change, so that every weekly goal without a first weekday of its own gets `weekStart`.
 * A change that only removes is left as it is, because it must fit into a full store.
 */
export const withWeekStarts = (change, { goals, damaged }, weekStart) => {
  const { put = {}, remove = {} } = change;
  const onlyRemoves = Object.values(put).every((list) => list.length === 0);
  if (onlyRemoves || damaged.includes("goals")) return change;

  const changed = put.goals ?? [];
  const touched = indexById([...changed, ...(remove.goals ?? [])]);
  const older = goals.filter(
    (goal) => lacksWeekStart(goal) && !touched.has(goal.id),
  );
  const saved = [...changed, ...older].map((goal) =>
    lacksWeekStart(goal) ? { ...goal, weekStart } : goal,
  );
  return { ...change, put: { ...put, goals: saved } };
};

/** The weekly goals whose weeks begin on another day than `weekStart`. `inForce` is for a goal with no day of its own. */
export const goalsWithOtherWeeks = (goals, weekStart, inForce = weekStart) =>
  goals.filter(
    (goal) => hasWeeks(goal) && (goal.weekStart ?? inForce) !== weekStart,
  );

const wouldLowerFigures = (records, goal, weekStart, context) => {
  const figuresOf = (version) => {
    const effort = effortOf(
      version,
      checkInsOf(records, goal.id),
      context.today,
      context.weekStart,
      completionDays(records.achievements).get(goal.id),
    );
    const { bestStreak, keptPercent } = lifetimeOf(effort);
    // A goal with no share yet has no miss either.
    return [effort.streak, bestStreak, keptPercent ?? 100];
  };
  const before = figuresOf(goal);
  const after = figuresOf({ ...goal, weekStart });
  return after.some((figure, index) => figure < before[index]);
};

/** Gives `weekStart` to the goals, whatever that does to their figures. */
export const giveWeekStart = (records, { goalIds, weekStart }, { now }) => {
  const goals = goalIds.map((id) => ({
    ...requireGoal(records, id),
    weekStart,
    updatedAt: now,
  }));
  return { put: { goals } };
};

/**
 * Saves the `choice` in Settings, which is null for the device's default and comes to `weekStart`.
 * Each weekly goal takes that day, unless it would lower the goal's streak or share.
 */
export const chooseWeekStart = (records, { choice, weekStart }, context) => {
  const goalIds = goalsWithOtherWeeks(
    records.goals,
    weekStart,
    context.weekStart,
  )
    .filter((goal) => !wouldLowerFigures(records, goal, weekStart, context))
    .map(({ id }) => id);
  // The figures cannot be trusted while some records are damaged.
  const { put } =
    records.damaged.length > 0
      ? {}
      : giveWeekStart(records, { goalIds, weekStart }, context);
  const settings = [{ ...records.settings, weekStart: choice }];
  return { put: { ...put, settings } };
};
