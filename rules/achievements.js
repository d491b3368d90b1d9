import {
  addDays,
  daysBetween,
  earliest,
  firstDayOfYear,
  latest,
  localDayOf,
  noonOf,
  yearOf,
} from "./days";
import { checkInsOf, ownedBy, requireGoal, requireRecord } from "./goals";
import { descending, newestFirst } from "./lists";
import { resumedPauses, withPause } from "./pauses";
import { isCompleted } from "./progress";
import { fieldProblems, refuseAny, tidyText } from "./validation";

export const isCompletion = (achievement) =>
  achievement.type === "goal_completed";

export const newCompletion = (id, goalId, date) => ({
  id,
  goalId,
  type: "goal_completed",
  date,
  note: null,
});

/** Completing a goal that is set aside also ends that pause. */
export const completeGoal = (records, { id }, { today, now, newId }) => {
  const goal = requireGoal(records, id);
  if (isCompleted(goal)) return {};
  const completed = {
    ...goal,
    status: "completed",
    completedAt: now,
    pauses: resumedPauses(goal, today),
    updatedAt: now,
  };
  const completion = newCompletion(newId(), id, today);
  return { put: { goals: [completed], achievements: [completion] } };
};

/**
 * The days on which the goal stood completed become a pause, so that they are not misses. A
 * completion can be moved back, so the pause never begins until after the latest check-in.
 */
export const reopenGoal = (records, { id }, { today, now }) => {
  const goal = requireGoal(records, id);
  if (!isCompleted(goal)) return {};
  const completions = ownedBy(records.achievements, id).filter(isCompletion);
  const lastChecked = newestFirst(checkInsOf(records, id)).find(
    ({ date }) => date <= today,
  );
  const from = latest(
    completions[0]?.date ?? today,
    lastChecked && addDays(lastChecked.date, 1),
  );
  const to = addDays(today, -1);
  let pauses = resumedPauses(goal, today);
  if (from <= to) pauses = withPause(pauses, { from, to, kind: "completed" });
  const reopened = {
    ...goal,
    status: "active",
    completedAt: null,
    pauses,
    updatedAt: now,
  };
  return { put: { goals: [reopened] }, remove: { achievements: completions } };
};

/**
 * Each completed goal's day of completion, by goal id. The day comes from the achievement and not
 * from `completedAt`, so travel never moves it.
 */
export const completionDays = (achievements) =>
  new Map(
    achievements.filter(isCompletion).map(({ goalId, date }) => [goalId, date]),
  );

/**
 * The completed goals with their dates, newest first. With a `year`, the list has that year's
 * goals, and the older goals that were completed in that year.
 */
export const completedGoals = (goals, days, year) =>
  goals
    .filter(isCompleted)
    .map((goal) => ({ goal, date: days.get(goal.id) }))
    .filter(
      ({ goal, date }) =>
        !year ||
        goal.year === year ||
        (goal.year < year && date && yearOf(date) === year),
    )
    .sort(
      (a, b) =>
        descending(a.date ?? "", b.date ?? "") ||
        descending(a.goal.completedAt ?? "", b.goal.completedAt ?? ""),
    );

/** A goal's completion cannot lie before both its year and its making. */
const earliestCompletionOf = ({ year, createdAt }) =>
  earliest(firstDayOfYear(year), localDayOf(createdAt));

const dateProblems = (date, today, completedGoal) => {
  if (date > today) return { date: { reason: "futureMilestone" } };
  const day = completedGoal && earliestCompletionOf(completedGoal);
  if (day && date < day)
    return { date: { reason: "earlyCompletion", values: { day } } };
  return {};
};

/**
 * Only the fields being saved are checked, so a restored achievement with no goal or with an odd
 * date can still be edited. For a completion, `completedGoal` is its goal.
 */
export const achievementProblems = (fields, today, completedGoal) => ({
  ...(fields.date && dateProblems(fields.date, today, completedGoal)),
  ...fieldProblems("achievements", fields),
  ...(fields.goalId === null && { goalId: { reason: "chooseGoal" } }),
});

/**
 * With no `id` this makes a new milestone. Moving a completion to another day also moves its goal's
 * `completedAt`.
 */
export const saveAchievement = (
  records,
  { id, fields },
  { today, now, newId },
) => {
  if (id && Object.keys(fields).length === 0) return {};
  const stored = id
    ? requireRecord(records.achievements, id)
    : { id: newId(), type: "milestone" };
  const achievement = { ...stored, ...fields };
  const goal = achievement.goalId && requireGoal(records, achievement.goalId);
  const completedGoal = isCompletion(achievement) && goal;
  refuseAny(achievementProblems(fields, today, completedGoal));
  const isMoved = completedGoal && achievement.date !== stored.date;
  const completedAt =
    achievement.date === today ? now : noonOf(achievement.date);
  return {
    put: {
      achievements: [{ ...achievement, note: tidyText(achievement.note) }],
      ...(isMoved && { goals: [{ ...goal, completedAt, updatedAt: now }] }),
    },
  };
};

/**
 * For a goal completed on `date`, gives how many days it `took`, counting the first and the last,
 * and how many days `early` it was for its target date.
 */
export const finishOf = (goal, date, firstCheckIn) => ({
  took:
    1 +
    daysBetween(earliest(localDayOf(goal.createdAt), firstCheckIn, date), date),
  early: goal.targetDate ? Math.max(0, daysBetween(date, goal.targetDate)) : 0,
});

/**
 * Only reopening a goal removes its completion. A restored completion with no goal can be deleted.
 */
export const isDeletable = (achievement) =>
  !isCompletion(achievement) || !achievement.goalId;

export const deleteAchievement = (records, { id }) => ({
  remove: {
    achievements: records.achievements.filter(
      (achievement) => achievement.id === id && isDeletable(achievement),
    ),
  },
});
