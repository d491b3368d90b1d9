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

export const completionStar = (id, goalId, date) => ({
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
  const star = completionStar(newId(), id, today);
  return { put: { goals: [completed], achievements: [star] } };
};

/** The days on which the goal stood completed become a pause, so that they are no misses. */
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

/** The day each completed goal was completed on, by goal id. It is the achievement's date, so travel never moves it. */
export const completionDays = (achievements) =>
  new Map(
    achievements.filter(isCompletion).map(({ goalId, date }) => [goalId, date]),
  );

/** The completed goals with their dates, newest first. A year's list has its own goals and the older ones finished in it. */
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

/** Only the fields being saved are judged: a stored star keeps a missing goal or an odd date that it came with. */
export const achievementProblems = (fields, today) => ({
  ...(fields.date &&
    fields.date > today && { date: { reason: "futureMilestone" } }),
  ...fieldProblems("achievements", fields),
  ...(fields.goalId === null && { goalId: { reason: "chooseGoal" } }),
});

/** With no `id` this makes a new milestone. A completion that moves takes its goal's `completedAt` along. */
export const saveAchievement = (
  records,
  { id, fields },
  { today, now, newId },
) => {
  refuseAny(achievementProblems(fields, today));
  const stored = id
    ? requireRecord(records.achievements, id)
    : { id: newId(), type: "milestone" };
  const star = { ...stored, ...fields };
  const goal = star.goalId && requireGoal(records, star.goalId);
  const isMoved = goal && isCompletion(star) && star.date !== stored.date;
  const completedAt = star.date === today ? now : noonOf(star.date);
  return {
    put: {
      achievements: [{ ...star, note: tidyText(star.note) }],
      ...(isMoved && { goals: [{ ...goal, completedAt, updatedAt: now }] }),
    },
  };
};

/** How a goal completed on `date` went: the days that it took, both ends counted, and those left before its target. */
export const finishOf = (goal, date, firstCheckIn) => ({
  took:
    1 +
    daysBetween(earliest(localDayOf(goal.createdAt), firstCheckIn, date), date),
  early: goal.targetDate ? Math.max(0, daysBetween(date, goal.targetDate)) : 0,
});

/** A goal's completion goes only by reopening the goal. A restored completion with no goal can be deleted. */
export const isDeletable = (achievement) =>
  !isCompletion(achievement) || !achievement.goalId;

export const deleteAchievement = (records, { id }) => ({
  remove: {
    achievements: records.achievements.filter(
      (achievement) => achievement.id === id && isDeletable(achievement),
    ),
  },
});
