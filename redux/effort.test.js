import * as fc from "fast-check";
import { dayNumber } from "../rules/days";
import { dayState, effortOf, lifetimeOf } from "../rules/effort";
import { withPause } from "../rules/pauses";
import { periodsBetween } from "../rules/periods";
import { fromNowOn } from "../rules/rhythms";
import { plainEffort, shifted } from "../testing/plainEffort";
import { checkIn, goal, storeWith } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import {
  selectDueToday,
  selectEffort,
  selectLifetime,
} from "./selectors/checkIns";
import { localeLoaded } from "./slices/locale";
import { toggleCheckIn } from "./thunks/checkIns";
import { saveGoal } from "./thunks/goals";
import { addTimeOff } from "./thunks/pauses";
import { readToday } from "./thunks/perform";

const START = "2027-12-22";
const PAST_DAYS = 130;
const WEEK_STARTS = [0, 1, 2, 3, 4, 5, 6];

const anyRhythm = fc.oneof(
  fc.constantFrom({ per: "day" }, { per: "day" }, { per: "any" }),
  fc.integer({ min: 1, max: 6 }).map((times) => ({ per: "week", times })),
  fc
    .subarray(WEEK_STARTS, { minLength: 1, maxLength: 6 })
    .map((weekdays) => ({ per: "week", times: weekdays.length, weekdays })),
  fc.integer({ min: 1, max: 20 }).map((times) => ({ per: "month", times })),
);
const anyDay = fc
  .noBias(fc.integer({ min: -PAST_DAYS, max: 20 }))
  .map((days) => shifted(START, days));
const anyPause = fc
  .tuple(anyDay, fc.nat(12))
  .map(([from, days]) => ({ from, to: shifted(from, days) }));

/** A goal with changes of rhythm and pauses, and its checked days, of which the last few are still to come. */
const anyHistory = fc
  .record({
    first: anyRhythm,
    changes: fc.uniqueArray(fc.tuple(anyDay, anyRhythm), {
      maxLength: 3,
      selector: ([day]) => day,
    }),
    pauses: fc.array(anyPause, { maxLength: 3 }),
    rolls: fc.array(fc.noBias(fc.nat(6)), {
      minLength: PAST_DAYS,
      maxLength: PAST_DAYS,
    }),
    zeal: fc.nat(5),
  })
  .map(({ first, changes, pauses, rolls, zeal }) => {
    const days = rolls.flatMap((roll, index) =>
      roll <= zeal ? shifted(START, 5 - index) : [],
    );
    const rhythms = [[null, first], ...[...changes].sort()].map(
      ([from, rhythm]) => ({ from, ...rhythm }),
    );
    return {
      stored: goal("g", { rhythms, pauses: pauses.reduce(withPause, []) }),
      checkIns: days.map((day) => checkIn("g", day)),
    };
  });

const anyStep = fc.oneof(
  { weight: 6, arbitrary: fc.record({ daysAgo: fc.nat(7) }) },
  {
    weight: 4,
    arbitrary: fc.record({ days: fc.integer({ min: -4, max: 9 }) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ rhythm: anyRhythm, keepsPast: fc.boolean() }),
  },
  { weight: 1, arbitrary: fc.record({ pause: anyPause }) },
);

const shownFigures = (state) => {
  const [stored] = state.records.goals;
  const effort = selectEffort(state, stored);
  const days = Array.from({ length: 2 * PAST_DAYS }, (_, index) =>
    shifted(START, index - PAST_DAYS),
  );
  return {
    ...effort,
    ...selectLifetime(state, stored),
    missedDays: days.filter(
      (day) => dayState(effort, dayNumber(day)) === "missed",
    ),
    banner: selectDueToday(state),
  };
};

test("every figure equals a day-by-day recount, over mixed rhythms, pauses, first weekdays and a New Year", () =>
  fc.assert(
    fc.asyncProperty(
      anyHistory,
      fc.array(fc.tuple(anyStep, fc.constantFrom(...WEEK_STARTS)), {
        minLength: 15,
        maxLength: 20,
      }),
      async ({ stored, checkIns }, steps) => {
        const checked = new Set(checkIns.map(({ date }) => date));
        const data = {
          goals: [stored],
          checkIns,
          settings: { weekStart: null },
        };
        const app = await openApp(await storeWith(data), { today: START });

        for (const [
          { daysAgo, days = 0, rhythm, keepsPast, pause },
          weekStart,
        ] of steps) {
          const today = shifted(app.world.today, days);
          app.world.today = today;
          app.dispatch(readToday());
          app.dispatch(localeLoaded({ usualWeekStart: weekStart }));
          if (rhythm)
            await app.dispatch(saveGoal({ id: "g", rhythm, keepsPast }));
          if (pause)
            await app.dispatch(addTimeOff({ goalIds: ["g"], ...pause }));
          if (daysAgo !== undefined) {
            const date = shifted(today, -daysAgo);
            await app.dispatch(toggleCheckIn({ goalId: "g", date }));
            if (!checked.delete(date)) checked.add(date);
          }
          const state = app.getState();
          expect(shownFigures(state)).toMatchObject(
            plainEffort(state.records.goals[0], checked, today, weekStart),
          );
        }
      },
    ),
    { seed: 2027, numRuns: 120 },
  ));

test("a change from now on leaves the verdict of each earlier day, week and month as it was", () =>
  fc.assert(
    fc.property(
      anyHistory,
      anyRhythm,
      fc.nat(6),
      ({ stored, checkIns }, rhythm, weekStart) => {
        const earlierPeriods = (version) => {
          const effort = effortOf(version, checkIns, START, weekStart);
          return ["day", "week", "month"].map((per) =>
            periodsBetween(effort, per, effort.first, effort.end).filter(
              ({ last }) => last < effort.end,
            ),
          );
        };
        const changed = {
          ...stored,
          rhythms: fromNowOn(stored, rhythm, START),
        };
        expect(earlierPeriods(changed)).toEqual(earlierPeriods(stored));
      },
    ),
    { seed: 2027, numRuns: 200 },
  ));

test("adding a pause never shortens a week or month streak, and leaves the day streak alone", () =>
  fc.assert(
    fc.property(
      anyHistory,
      anyPause,
      fc.nat(6),
      ({ stored, checkIns }, pause, weekStart) => {
        const paused = { ...stored, pauses: withPause(stored.pauses, pause) };
        const [before, after] = [stored, paused].map((version) =>
          effortOf(version, checkIns, START, weekStart),
        );
        expect(after.streak).toBeGreaterThanOrEqual(before.streak);
        expect(lifetimeOf(after).bestStreak).toBeGreaterThanOrEqual(
          lifetimeOf(before).bestStreak,
        );
        expect(after.dayStreak).toBe(before.dayStreak);
      },
    ),
    { seed: 2027, numRuns: 400 },
  ));
