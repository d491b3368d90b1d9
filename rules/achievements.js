import {
  addDays,
  daysBetween,
  earliest,
  localDayOf,
  noonOf,
  yearOf,
} from "./days";
import { ownedBy, requireGoal, requireRecord } from "./goals";
import { descending } from "./lists";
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

/** The days on which the goal stood completed become a pause, so that they are not misses. */
export const reopenGoal = (records, { id }, { today, now }) => {
  const goal = requireGoal(records, id);
  if (!isCompleted(goal)) return {};
  const completions = ownedBy(records.achievements, id).filter(isCompletion);
  const from = completions[0]?.date ?? today;
  let pauses = resumedPauses(goal, today);
  if (from < today)
    pauses = withPause(pauses, { from, to: addDays(today, -1) });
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

/**
 * Only the fields being saved are checked, so a restored achievement with no goal or with an odd
 * date can still be edited.
 */
export const achievementProblems = (fields, today) => ({
  ...(fields.date &&
    fields.date > today && { date: { reason: "futureMilestone" } }),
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
  refuseAny(achievementProblems(fields, today));
  const stored = id
    ? requireRecord(records.achievements, id)
    : { id: newId(), type: "milestone" };
  const achievement = { ...stored, ...fields };
  const goal = achievement.goalId && requireGoal(records, achievement.goalId);
  const isMoved =
    goal && isCompletion(achievement) && achievement.date !== stored.date;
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
