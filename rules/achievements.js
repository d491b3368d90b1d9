import { daysBetween, earliest, localDayOf, noonOf, yearOf } from "./days";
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
          setAsideOn: null,
          updatedAt: now,
        },
      ],
      achievements: [earlier?.star ?? completionStar(newId(), id, today)],
    },
  };
};

/** Undo of a completion gives `setAsideOn`, as it was. */
export const reopenGoal = (records, { id, setAsideOn = null }, { now }) => {
  const goal = requireGoal(records, id);
  if (!isCompleted(goal)) return {};
  return {
    put: {
      goals: [
        {
          ...goal,
          status: "active",
          completedAt: null,
          setAsideOn,
          updatedAt: now,
        },
      ],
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

/** With no `id`, a new milestone. A completion that moves takes its goal's `completedAt` along. */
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
  early: goal.targetDate > date ? daysBetween(date, goal.targetDate) : 0,
});

export const deleteMilestone = (records, { id }) => ({
  remove: {
    achievements: records.achievements.filter(
      (star) => star.id === id && !isCompletion(star),
    ),
  },
});
