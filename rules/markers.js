// What the calendar shows of a `period`: a year ("2027"), a month ("2027-06") or a day.
import { isCompletion } from "./achievements";
import { dayNumber } from "./days";
import { checkInsOf } from "./goals";
import { groupBy, inOrder, newestFirst } from "./lists";
import { bestRun } from "./streaks";

const MAX_DOTS = 10;
const DOTS_BESIDE_MORE = 7;
const MAX_STARS = 2;

export const achievementsIn = (achievements, period) =>
  newestFirst(achievements.filter(({ date }) => date.startsWith(period)));

/** The goals with a check-in or a star in the period, and any that is `chosen`, in their order: { goal, stars, dates }. */
const legendOf = (records, period, today, chosen) => {
  const starred = groupBy(
    achievementsIn(records.achievements, period),
    ({ goalId }) => goalId,
  );
  // "~" sorts after every day of the period.
  const last = today < `${period}~` ? today : `${period}~`;
  return inOrder(records.goals)
    .map((goal) => ({
      goal,
      stars: starred.get(goal.id)?.length ?? 0,
      dates: checkInsOf(records, goal.id)
        .filter(({ date }) => date >= period && date <= last)
        .map(({ date }) => date),
    }))
    .filter(
      ({ goal, dates, stars }) => dates.length || stars || goal.id === chosen,
    );
};

/**
 * The period, for all goals or the `chosen` one: its legend, its achievements, and by day its
 * markers, { dots: colours in the goals' order, stars: a count, isFinish, pen }.
 */
export const periodOf = (records, period, today, chosen) => {
  const isShown = (goalId) => !chosen || goalId === chosen;
  const legend = legendOf(records, period, today, chosen);
  const shown = legend.filter(({ goal }) => isShown(goal.id));
  const achievements = achievementsIn(records.achievements, period).filter(
    ({ goalId }) => isShown(goalId),
  );

  const markers = {};
  const on = (date) =>
    (markers[date] ??= { dots: [], stars: 0, isFinish: false, pen: false });
  for (const { goal, dates } of shown)
    for (const date of dates) on(date).dots.push(goal.color);
  for (const star of achievements) {
    on(star.date).stars += 1;
    if (isCompletion(star)) on(star.date).isFinish = true;
  }
  for (const { date, goalIds } of records.diary ?? [])
    if (date.startsWith(period) && (!chosen || goalIds.includes(chosen)))
      on(date).pen = true;
  return { legend, shown, achievements, markers };
};

/** A year's figures, from its `periodOf`. Its goals are its own and those checked or starred in it, and a run counts as far as it is inside it. */
export const yearTotals = ({ shown, achievements }, goals, year, chosen) => {
  const own = goals.filter((goal) => goal.year === year && !chosen);
  return {
    checkIns: shown.reduce((sum, { dates }) => sum + dates.length, 0),
    completed: achievements.filter((star) => isCompletion(star) && star.goalId)
      .length,
    goals: new Set([...own, ...shown.map(({ goal }) => goal)]).size,
    bestStreak: shown.reduce(
      (best, { dates }) =>
        Math.max(best, bestRun(new Set(dates.map(dayNumber)))),
      0,
    ),
  };
};

/** How each day of a year is drawn, by its number: darker the nearer it comes to the year's busiest. */
export const shadesOf = (markers, today) => {
  const counts = new Map(
    Object.entries(markers)
      .filter(([, { dots }]) => dots.length)
      .map(([date, { dots }]) => [dayNumber(date), dots.length]),
  );
  const [busiest, first] = [
    Math.max(...counts.values()),
    Math.min(...counts.keys()),
  ];
  return (day) => {
    if (counts.has(day))
      return ["some", "most", "kept"][
        Math.ceil((3 * counts.get(day)) / busiest) - 1
      ];
    // With several goals, some of them weekly, an empty day need not be a missed one.
    return day < first || day >= dayNumber(today) ? "blank" : "rest";
  };
};

/** What a cell draws. Where markers cannot fit, the last give way to "+N". */
export const fitMarkers = ({ dots, stars }) => {
  const shownDots =
    dots.length > MAX_DOTS ? dots.slice(0, DOTS_BESIDE_MORE) : dots;
  const shownStars = stars > MAX_STARS ? 1 : stars;
  return {
    dots: shownDots,
    moreDots: dots.length - shownDots.length,
    stars: shownStars,
    moreStars: stars - shownStars,
  };
};

export const emptyMarker = () => ({
  dots: [],
  stars: 0,
  isFinish: false,
  pen: false,
});
