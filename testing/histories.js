// Random histories of a goal, for property tests. They lie around a New Year.
import * as fc from "fast-check";
import { PAUSE_KINDS } from "../constants/choices";
import { addDays } from "../rules/days";
import { withPause } from "../rules/pauses";
import { checkIn, goal } from "./records";

export const HISTORY_TODAY = "2028-01-20";
export const PAST_DAYS = 130;

export const anyWeekday = fc.nat(6);

export const anyRhythm = fc.oneof(
  fc.constantFrom({ per: "day" }, { per: "day" }, { per: "any" }),
  fc.integer({ min: 1, max: 6 }).map((times) => ({ per: "week", times })),
  fc
    .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 6 })
    .map((weekdays) => ({ per: "week", times: weekdays.length, weekdays })),
  fc.integer({ min: 1, max: 20 }).map((times) => ({ per: "month", times })),
);

export const anyDay = fc
  .noBias(fc.integer({ min: -PAST_DAYS, max: 20 }))
  .map((days) => addDays(HISTORY_TODAY, days));

export const anyPauseOf = (...kinds) =>
  fc
    .tuple(anyDay, fc.nat(12), fc.constantFrom(...kinds))
    .map(([from, days, kind]) => ({ from, to: addDays(from, days), kind }));

/** A goal with changes of rhythm and pauses of every kind. */
export const anyGoal = fc
  .record({
    madeOn: anyDay,
    first: anyRhythm,
    changes: fc.uniqueArray(fc.tuple(anyDay, anyRhythm), {
      maxLength: 3,
      selector: ([day]) => day,
    }),
    pauses: fc.array(anyPauseOf(...PAUSE_KINDS), { maxLength: 3 }),
  })
  .map(({ madeOn, first, changes, pauses }) =>
    goal("g", {
      createdAt: `${madeOn}T12:00:00.000Z`,
      rhythms: [[null, first], ...[...changes].sort()].map(
        ([from, rhythm]) => ({ from, ...rhythm }),
      ),
      pauses: pauses.reduce(withPause, []),
    }),
  );

/** Check-ins, from sparse to nearly perfect. The last few are still to come. */
export const anyCheckIns = fc
  .tuple(
    fc.array(fc.noBias(fc.nat(19)), {
      minLength: PAST_DAYS,
      maxLength: PAST_DAYS,
    }),
    fc.noBias(fc.nat(18)),
  )
  .map(([rolls, zeal]) =>
    rolls.flatMap((roll, index) =>
      roll <= zeal
        ? checkIn("g", addDays(HISTORY_TODAY, 5 - index), { amount: roll })
        : [],
    ),
  );
