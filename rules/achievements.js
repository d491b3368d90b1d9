import { yearOf } from "./days";
import { ownedBy, requireGoal, requireRecord } from "./goals";
import { descending } from "./lists";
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

/** `earlier` ({ completedAt, star }) is a completion that was reopened, to bring back as it was. */
export const completeGoal = (
  records,
  { id, earlier },
  { today, now, newId },
) => {
  const goal = requireGoal(records, id);
  if (isCompleted(goal)) return {};
  return {
    put: {
      goals: [
        {
          ...goal,
          status: "completed",
          completedAt: earlier?.completedAt ?? now,
          updatedAt: now,
        },
      ],
      achievements: [earlier?.star ?? completionStar(newId(), id, today)],
    },
  };
};

export const reopenGoal = (records, { id }, { now }) => {
  const goal = requireGoal(records, id);
  if (!isCompleted(goal)) return {};
  return {
    put: {
      goals: [{ ...goal, status: "active", completedAt: null, updatedAt: now }],
    },
    remove: {
      achievements: ownedBy(records.achievements, id).filter(isCompletion),
    },
  };
};

/** The day each completed goal was completed on, by goal id. It is the star's, so travel never moves it. */
export const completionDays = (achievements) =>
  new Map(
    achievements.filter(isCompletion).map(({ goalId, date }) => [goalId, date]),
  );

/** Newest first. A year's list has its own goals and the older ones finished in it. */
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
        descending(a.date, b.date) ||
        descending(a.goal.completedAt, b.goal.completedAt),
    );

/** Only the fields being saved are judged: a stored star keeps a missing goal or an odd date that it came with. */
export const achievementProblems = (fields, today) => ({
  ...(fields.date > today && { date: { reason: "futureMilestone" } }),
  ...fieldProblems("achievements", fields),
  ...(fields.goalId === null && { goalId: { reason: "chooseGoal" } }),
});

/** With no `id`, a new milestone. */
export const saveAchievement = (records, { id, fields }, { today, newId }) => {
  refuseAny(achievementProblems(fields, today));
  const stored = id
    ? requireRecord(records.achievements, id)
    : { id: newId(), type: "milestone" };
  const star = { ...stored, ...fields };
  if (star.goalId) requireGoal(records, star.goalId);
  return { put: { achievements: [{ ...star, note: tidyText(star.note) }] } };
};

export const deleteMilestone = (records, { id }) => ({
  remove: {
    achievements: records.achievements.filter(
      (star) => star.id === id && !isCompletion(star),
    ),
  },
});
