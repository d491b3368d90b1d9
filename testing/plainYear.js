// Plain recounts of the calendar, for property tests.
import {
  selectCalendar,
  selectMonthLegend,
  selectYearTotals,
} from "../redux/selectors/calendar";
import { isLandmark } from "../rules/landmarks";

const isYear = (range) => range.length === 4;

/** What the app shows of a month or a year, without its landmarks, in the form that `recount` gives. */
export const shownOn = (state, range) => {
  const calendar = selectCalendar(state, range);
  const markers = {};
  for (const [day, { landmarkCount, ...marker }] of Object.entries(
    calendar.markers,
  ))
    markers[day] = marker;
  if (isYear(range)) {
    const { stars, ...totals } = selectYearTotals(state, Number(range));
    totals.achievements = stars - calendar.stars.filter(isLandmark).length;
    return { markers, totals };
  }
  const legend = selectMonthLegend(state, range).map(({ goal, checkIns }) => [
    goal.id,
    checkIns.length,
  ]);
  return { markers, legend };
};

/** `model` maps each goal's id to { year, color, days: a Set, milestones: days, doneOn }. */
export const recount = (model, range, chosenId) => {
  const isInRange = (day) => day.startsWith(range);
  const markers = {};
  const markerOn = (day) => {
    markers[day] ??= {
      dots: [],
      achievementCount: 0,
      isFinish: false,
      pen: false,
    };
    return markers[day];
  };
  const legend = [];
  const totals = { checkIns: 0, achievements: 0, completed: 0 };

  for (const [id, goal] of model) {
    const days = [...goal.days].filter(isInRange);
    const starredDays = [...goal.milestones, goal.doneOn]
      .filter(Boolean)
      .filter(isInRange);
    if (days.length > 0 || starredDays.length > 0 || id === chosenId)
      legend.push([id, days.length]);
    if (chosenId && id !== chosenId) continue;

    for (const day of days) markerOn(day).dots.push(goal.color);
    for (const day of starredDays) markerOn(day).achievementCount += 1;
    if (goal.doneOn && isInRange(goal.doneOn)) {
      markerOn(goal.doneOn).isFinish = true;
      totals.completed += 1;
    }
    totals.checkIns += days.length;
    totals.achievements += starredDays.length;
  }
  return isYear(range) ? { markers, totals } : { markers, legend };
};
