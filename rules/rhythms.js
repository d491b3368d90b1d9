// A rhythm says how often a goal is meant to be done: { per, times, weekdays }. `per` is "day",
// "week", "month" or "any". A goal keeps every rhythm that it has had, oldest first, each with the
// day that it applies `from`. The first one's `from` is null. A goal with no rhythms is daily.
import { MAX_TIMES } from "../constants/limits";

const ALWAYS_DAILY = [{ from: null, per: "day" }];

export const rhythmsOf = (goal) =>
  goal.rhythms?.length ? goal.rhythms : ALWAYS_DAILY;

export const hasWeeks = (goal) =>
  rhythmsOf(goal).some(({ per }) => per === "week");

/** Whether a rhythm asks for a number of days in each week or month. */
export const hasNumber = ({ per }) => per === "week" || per === "month";

/** A rhythm without its `from` day, and without any field that its kind does not use. */
export const bareRhythm = ({ per, times, weekdays }) => {
  if (!hasNumber({ per })) return { per };
  if (per === "month" || !weekdays?.length) return { per, times };
  return { per, times, weekdays: [...weekdays].sort() };
};

export const rhythmOn = (goal, date) =>
  bareRhythm(
    rhythmsOf(goal)
      .filter(({ from }) => !from || from <= date)
      .pop(),
  );

const isSameRhythm = (a, b) =>
  JSON.stringify(bareRhythm(a)) === JSON.stringify(bareRhythm(b));

/** The `rhythms` of a goal that has had `rhythm` all along. */
export const fromTheStart = (rhythm) =>
  rhythm.per === "day" ? [] : [{ from: null, ...bareRhythm(rhythm) }];

/** The goal's `rhythms` once `rhythm` applies from today. A second change on one day replaces the first. */
export const fromNowOn = (goal, rhythm, today) => {
  const earlier = rhythmsOf(goal).filter(({ from }) => !from || from < today);
  if (isSameRhythm(earlier[earlier.length - 1], rhythm)) return earlier;
  return [...earlier, { from: today, ...bareRhythm(rhythm) }];
};

/** The rhythm that the form shows when its kind is first chosen. */
export const usualRhythm = (per) =>
  bareRhythm({ per, times: per === "week" ? 3 : 1 });

/**
 * Chosen weekdays set a weekly rhythm's number. If no weekday is chosen, the number stays as it is.
 */
export const withWeekdays = (rhythm, weekdays) =>
  bareRhythm({ ...rhythm, weekdays, times: weekdays.length || rhythm.times });

export const rhythmProblem = ({ per, times }) => {
  if (!hasNumber({ per })) return null;
  const max = MAX_TIMES[per];
  return Number.isInteger(times) && times >= 1 && times <= max
    ? null
    : { reason: "badTimes", values: { max } };
};
