// Shorthand for the tests of a goal's figures. Weeks start on Monday, and today is Thursday 10 June 2027.
import { addDays } from "../rules/days";
import { effortOf, lifetimeOf } from "../rules/effort";
import { measureOf } from "../rules/measure";
import { paceOf } from "../rules/pace";
import { checkIn, checkInRun, goal, TODAY } from "./records";

export const MONDAY = "2027-06-07";

export const madeOn = (day) => ({ createdAt: `${day}T12:00:00.000Z` });

/** A goal that was made on 1 January, unless `fields` say otherwise. */
export const resolution = (fields) =>
  goal("g", { ...madeOn("2027-01-01"), ...fields });

export const on = (...dates) => dates.map((date) => checkIn("g", date));

/** Check-ins from { day: amount }. */
export const amounts = (byDay) =>
  Object.entries(byDay).map(([date, amount]) => checkIn("g", date, { amount }));

/** That many check-ins in each of the weeks that lead up to this one. */
export const weeksOf = (...counts) =>
  counts.flatMap((count, index) =>
    checkInRun(
      "g",
      addDays(MONDAY, 7 * (index - counts.length) + count - 1),
      count,
    ),
  );

export const paused = (from, to, kind = "time_off") => ({
  pauses: [{ from, to, kind }],
});

export const figures = (
  fields,
  checkIns,
  today = TODAY,
  completedOn = undefined,
) => {
  const effort = effortOf(resolution(fields), checkIns, today, 1, completedOn);
  return { ...effort, ...lifetimeOf(effort) };
};

/** A goal, its measure and its effort, as the rules of pace take them. */
export const standing = (fields, checkIns, today, subGoals = []) => {
  const goal = resolution(fields);
  return [
    goal,
    measureOf(goal, checkIns, subGoals, today),
    figures(fields, checkIns, today),
  ];
};

export const pace = (...state) => paceOf(...standing(...state));
