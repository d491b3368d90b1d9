// Which year's list a goal is on.
import { firstDayOfYear, yearOf } from "./days";
import { checkInsOf } from "./goals";
import { inOrder } from "./lists";
import { finishedSubGoals, isCompleted } from "./progress";

export const NOTHING_TAKEN_BACK = { checkIns: [], subGoals: [] };

/**
 * A test of whether an older goal carries over into `year`. Check-ins and ticks that were just
 * `takenBack` still count, so that no card leaves under the finger.
 */
const carriesInto = (year, records, today, takenBack) => {
  const since = firstDayOfYear(year - 1);
  const isRecent = ({ date }) => date >= since && date <= today;
  const ticks = finishedSubGoals([...records.subGoals, ...takenBack.subGoals]);
  const touched = new Set(
    [...ticks, ...takenBack.checkIns]
      .filter(isRecent)
      .map(({ goalId }) => goalId),
  );
  return (goal) =>
    goal.year >= year - 1 ||
    (Boolean(goal.targetDate) && goal.targetDate >= since) ||
    touched.has(goal.id) ||
    checkInsOf(records, goal.id).some(isRecent);
};

/**
 * A year's Active list, set-aside goals included. Its own goals come first. In the current year
 * and later ones, they are followed by the older goals that carry over.
 */
export const activeGoals = (
  records,
  year,
  today,
  takenBack = NOTHING_TAKEN_BACK,
) => {
  const active = inOrder(records.goals.filter((goal) => !isCompleted(goal)));
  const own = active.filter((goal) => goal.year === year);
  const older = active.filter((goal) => goal.year < year);
  if (year < yearOf(today) || older.length === 0) return own;
  return [
    ...own,
    ...older.filter(carriesInto(year, records, today, takenBack)),
  ];
};

/**
 * The id of the goal whose place the goal `id` takes when it is dropped on `targetId`. The list has
 * two sections, the year's own goals and those carried over, and a goal stops at the edge of its
 * own.
 */
export const dropTarget = (listed, year, id, targetId) => {
  const own = listed
    .filter((goal) => goal.year === year)
    .map((goal) => goal.id);
  const carried = listed
    .filter((goal) => goal.year < year)
    .map((goal) => goal.id);
  if (own.includes(id) === own.includes(targetId)) return targetId;
  return own.includes(id) ? own[own.length - 1] : carried[0];
};

export const filterYears = (goals, today, shownYear) =>
  [
    ...new Set([
      yearOf(today),
      yearOf(today) + 1,
      shownYear,
      ...goals.map(({ year }) => year),
    ]),
  ].sort((a, b) => b - a);

export const isTargetOutsideYear = ({ targetDate, year }) =>
  Boolean(targetDate) && yearOf(targetDate) !== year;
