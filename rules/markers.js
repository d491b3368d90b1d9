// What the calendar shows of a range of days. A range is the text that its days
// begin with: a year ("2027"), a month ("2027-06") or one day ("2027-06-10").
import { isCompletion } from "./achievements";
import { checkInsOf } from "./goals";
import { isLandmark } from "./landmarks";
import { groupBy, inOrder, newestFirst } from "./lists";

const MAX_DOTS = 10;
const DOTS_BESIDE_MORE = 7;
const MAX_STARS = 2;
const FOLDED_LEGEND_ROWS = 5;

export const hasBegun = (range, today) => range <= today.slice(0, range.length);

/** The dated `records` of a range, newest first. */
export const recordsIn = (records, range) =>
  newestFirst(records.filter(({ date }) => date.startsWith(range)));

/** Every goal in its order, with what it has in the range: its check-ins up to today, its achievements, and whether it `hasTicks`. */
export const activityIn = (records, range, today) => {
  const achievementsByGoal = groupBy(
    recordsIn(records.achievements, range),
    ({ goalId }) => goalId,
  );
  const tickedIds = new Set(
    recordsIn(records.ticks, range).map(({ goalId }) => goalId),
  );
  // Comparing is quicker than `startsWith`, and this runs over every check-in. "~" sorts after any day.
  const afterRange = `${range}~`;
  const isCounted = ({ date }) =>
    date >= range && date < afterRange && date <= today;
  return inOrder(records.goals).map((goal) => ({
    goal,
    checkIns: checkInsOf(records, goal.id).filter(isCounted),
    achievements: achievementsByGoal.get(goal.id) ?? [],
    hasTicks: tickedIds.has(goal.id),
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
  landmarkCount: 0,
  isFinish: false,
  pen: false,
});

/** The range's `stars` (achievements and landmarks) and each day's marker, for all goals or for the goal `chosenId`. */
export const calendarOf = (records, activity, range, chosenId) => {
  const isShown = (goalId) => !chosenId || goalId === chosenId;
  const stars = records.stars.filter(({ goalId }) => isShown(goalId));

  const markers = {};
  const markerOn = (date) => {
    markers[date] ??= emptyMarker();
    return markers[date];
  };
  for (const { goal, checkIns } of activity) {
    if (!isShown(goal.id)) continue;
    for (const { date } of checkIns) markerOn(date).dots.push(goal.color);
  }
  for (const star of stars) {
    const marker = markerOn(star.date);
    if (isLandmark(star)) marker.landmarkCount += 1;
    else marker.achievementCount += 1;
    if (isCompletion(star)) marker.isFinish = true;
  }
  // The diary is null until it has been read.
  for (const { date, goalIds } of records.diary ?? []) {
    const isLinked = !chosenId || goalIds.includes(chosenId);
    if (isLinked && date.startsWith(range)) markerOn(date).pen = true;
  }
  return { stars, markers };
};

export const countDots = (markers) =>
  Object.values(markers).reduce((sum, { dots }) => sum + dots.length, 0);

/**
 * What a day's cell draws. If its dots or solid stars do not fit, "+N" replaces the last ones. Its
 * landmarks share one outlined star, if there is room for it.
 */
export const fitMarkers = ({ dots, achievementCount, landmarkCount }) => {
  const shownDots =
    dots.length > MAX_DOTS ? dots.slice(0, DOTS_BESIDE_MORE) : dots;
  const shownStars = achievementCount > MAX_STARS ? 1 : achievementCount;
  return {
    dots: shownDots,
    moreDots: dots.length - shownDots.length,
    stars: shownStars,
    moreStars: achievementCount - shownStars,
    hasOutline: landmarkCount > 0 && achievementCount < MAX_STARS,
  };
};

/** The rows that a folded legend shows: the first few and the chosen goal's. A single row is not worth folding away. */
export const foldLegend = (legend, chosenId) => {
  const shown = legend.filter(
    ({ goal }, index) => index < FOLDED_LEGEND_ROWS || goal.id === chosenId,
  );
  return legend.length - shown.length > 1 ? shown : legend;
};
