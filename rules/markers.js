// What the calendar shows of a range of days. A range is the text that its days
// begin with: a year ("2027"), a month ("2027-06") or one day ("2027-06-10").
import { isCompletion } from "./achievements";
import { checkInsOf } from "./goals";
import { groupBy, inOrder, newestFirst } from "./lists";

const MAX_DOTS = 10;
const DOTS_BESIDE_MORE = 7;
const MAX_STARS = 2;
const FOLDED_LEGEND_ROWS = 5;

export const hasBegun = (range, today) => range <= today.slice(0, range.length);

export const achievementsIn = (achievements, range) =>
  newestFirst(achievements.filter(({ date }) => date.startsWith(range)));

/** Every goal in its order, with its check-ins up to today and its achievements in the range. */
export const activityIn = (records, range, today) => {
  const achievementsByGoal = groupBy(
    achievementsIn(records.achievements, range),
    ({ goalId }) => goalId,
  );
  // Comparing is quicker than `startsWith`, and this runs over every check-in. "~" sorts after any day.
  const afterRange = `${range}~`;
  const isCounted = ({ date }) =>
    date >= range && date < afterRange && date <= today;
  return inOrder(records.goals).map((goal) => ({
    goal,
    checkIns: checkInsOf(records, goal.id).filter(isCounted),
    achievements: achievementsByGoal.get(goal.id) ?? [],
  }));
};

export const hasActivity = ({ checkIns, achievements }) =>
  checkIns.length > 0 || achievements.length > 0;

/** A month's legend lists the goals with a check-in or an achievement in it, and the chosen one. */
export const monthLegend = (activity, chosenId) =>
  activity.filter((row) => hasActivity(row) || row.goal.id === chosenId);

/**
 * A day's marker has a colour in `dots` for each check-in. `isFinish` says that one of the day's
 * achievements is a completion, and `pen` that the day has a diary entry.
 */
export const emptyMarker = () => ({
  dots: [],
  achievementCount: 0,
  isFinish: false,
  pen: false,
});

/** The range's achievements and each day's marker, for all goals or for the goal `chosenId`. */
export const calendarOf = (records, activity, range, chosenId) => {
  const isShown = (goalId) => !chosenId || goalId === chosenId;
  const achievements = achievementsIn(records.achievements, range).filter(
    ({ goalId }) => isShown(goalId),
  );

  const markers = {};
  const markerOn = (date) => {
    markers[date] ??= emptyMarker();
    return markers[date];
  };
  for (const { goal, checkIns } of activity) {
    if (!isShown(goal.id)) continue;
    for (const { date } of checkIns) markerOn(date).dots.push(goal.color);
  }
  for (const achievement of achievements) {
    const marker = markerOn(achievement.date);
    marker.achievementCount += 1;
    if (isCompletion(achievement)) marker.isFinish = true;
  }
  // The diary is null until it has been read.
  for (const { date, goalIds } of records.diary ?? []) {
    const isLinked = !chosenId || goalIds.includes(chosenId);
    if (isLinked && date.startsWith(range)) markerOn(date).pen = true;
  }
  return { achievements, markers };
};

export const countDots = (markers) =>
  Object.values(markers).reduce((sum, { dots }) => sum + dots.length, 0);

/** What a day's cell draws. If its dots or stars do not fit, "+N" replaces the last ones. */
export const fitMarkers = ({ dots, achievementCount }) => {
  const shownDots =
    dots.length > MAX_DOTS ? dots.slice(0, DOTS_BESIDE_MORE) : dots;
  const shownStars = achievementCount > MAX_STARS ? 1 : achievementCount;
  return {
    dots: shownDots,
    moreDots: dots.length - shownDots.length,
    stars: shownStars,
    moreStars: achievementCount - shownStars,
  };
};

/** The rows that a folded legend shows: the first few and the chosen goal's. A single row is not worth folding away. */
export const foldLegend = (legend, chosenId) => {
  const shown = legend.filter(
    ({ goal }, index) => index < FOLDED_LEGEND_ROWS || goal.id === chosenId,
  );
  return legend.length - shown.length > 1 ? shown : legend;
};
