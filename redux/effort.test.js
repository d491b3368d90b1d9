// What a person relies on, whatever a goal's history. None of these tests works a figure out the app's way.
import * as fc from "fast-check";
import { addDays, dayNumber } from "../rules/days";
import { effortOf, lifetimeOf } from "../rules/effort";
import { withPause } from "../rules/pauses";
import { historyBetween, isMissed } from "../rules/periods";
import { fromNowOn } from "../rules/rhythms";
import {
  anyCheckIns,
  anyDay,
  anyGoal,
  anyPauseOf,
  anyRhythm,
  anyWeekday,
  HISTORY_TODAY as TODAY,
  PAST_DAYS,
} from "../testing/histories";
import { checkIn, goal, storeWith } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectEffort, selectLifetime } from "./selectors/checkIns";
import { localeLoaded } from "./slices/locale";
import { toggleCheckIn } from "./thunks/checkIns";
import { readToday } from "./thunks/perform";
import { changeSettings, chooseWeekStart } from "./thunks/settings";

const RUNS = { seed: 2027, numRuns: 300 };

const historyOf = (effort) => historyBetween(effort, effort.first, effort.end);

const shown = (app) => {
  const state = app.getState();
  const [stored] = state.records.goals;
  const effort = selectEffort(state, stored);
  const { bestStreak, keptPercent } = selectLifetime(state, stored);
  return {
    streak: effort.streak,
    bestStreak,
    keptPercent,
    history: historyOf(effort),
  };
};

const openInRegion = async (stored, checkIns, usualWeekStart) => {
  const data = { goals: [stored], checkIns, settings: { weekStart: null } };
  const app = await openApp(await storeWith(data), { today: TODAY });
  app.dispatch(localeLoaded({ usualWeekStart }));
  return app;
};

test("doing everything that is due, from the goal's start, never makes a miss", () =>
  fc.assert(
    fc.property(
      anyGoal,
      fc.option(anyDay, { freq: 2 }),
      anyWeekday,
      (made, startDate, weekStart) => {
        const stored = { ...made, startDate };
        const checkIns = [];
        for (let ago = PAST_DAYS; ago >= 0; ago -= 1) {
          const day = addDays(TODAY, -ago);
          if (effortOf(stored, checkIns, day, weekStart).isDue)
            checkIns.push(checkIn("g", day));
        }
        const effort = effortOf(stored, checkIns, TODAY, weekStart);
        expect(historyOf(effort).filter(isMissed)).toEqual([]);
      },
    ),
    { ...RUNS, numRuns: 200 },
  ));

test("a week or a month that is met is never due", () =>
  fc.assert(
    fc.property(anyGoal, anyCheckIns, anyDay, (stored, checkIns, day) => {
      const { thisPeriod, isDue } = effortOf(stored, checkIns, day, 1);
      expect([thisPeriod?.verdict, isDue]).not.toEqual(["met", true]);
    }),
    RUNS,
  ));

test("time off never lowers a streak, the best streak or the share kept", () =>
  fc.assert(
    fc.property(
      anyGoal,
      anyCheckIns,
      anyPauseOf("time_off"),
      anyWeekday,
      (stored, checkIns, pause, weekStart) => {
        const rested = { ...stored, pauses: withPause(stored.pauses, pause) };
        const [before, after] = [stored, rested].map((version) => {
          const effort = effortOf(version, checkIns, TODAY, weekStart);
          return { streak: effort.streak, ...lifetimeOf(effort) };
        });
        expect(after.streak).toBeGreaterThanOrEqual(before.streak);
        expect(after.bestStreak).toBeGreaterThanOrEqual(before.bestStreak);
        expect(after.bestStreak).toBeGreaterThanOrEqual(after.streak);
        expect(after.keptPercent ?? 100).toBeGreaterThanOrEqual(
          before.keptPercent ?? 0,
        );
      },
    ),
    RUNS,
  ));

test("a change from now on leaves the verdict of every finished period as it was", () =>
  fc.assert(
    fc.property(
      anyGoal,
      anyCheckIns,
      anyRhythm,
      anyWeekday,
      (stored, checkIns, rhythm, weekStart) => {
        const finishedPeriods = (version) =>
          historyOf(effortOf(version, checkIns, TODAY, weekStart)).filter(
            ({ last }) => last < dayNumber(TODAY),
          );
        const changed = {
          ...stored,
          rhythms: fromNowOn(stored, rhythm, TODAY),
        };
        expect(finishedPeriods(changed)).toEqual(finishedPeriods(stored));
      },
    ),
    RUNS,
  ));

test("once anything has been saved, the phone's region changes no verdict and no figure", () =>
  fc.assert(
    fc.asyncProperty(
      anyGoal,
      anyCheckIns,
      anyWeekday,
      anyWeekday,
      async (stored, checkIns, home, abroad) => {
        const app = await openInRegion(stored, checkIns, home);
        const atHome = shown(app);
        await app.dispatch(changeSettings({ theme: "dark" }));
        app.dispatch(localeLoaded({ usualWeekStart: abroad }));
        expect(shown(app)).toEqual(atHome);
      },
    ),
    { ...RUNS, numRuns: 100 },
  ));

test("choosing a first weekday lowers no figure unasked", () =>
  fc.assert(
    fc.asyncProperty(
      anyGoal,
      anyCheckIns,
      anyWeekday,
      anyWeekday,
      async (stored, checkIns, usual, chosen) => {
        const app = await openInRegion(stored, checkIns, usual);
        const before = shown(app);
        await app.dispatch(chooseWeekStart(chosen));
        const after = shown(app);
        expect(after.streak).toBeGreaterThanOrEqual(before.streak);
        expect(after.bestStreak).toBeGreaterThanOrEqual(before.bestStreak);
        expect(after.keptPercent ?? 100).toBeGreaterThanOrEqual(
          before.keptPercent ?? 100,
        );
      },
    ),
    { ...RUNS, numRuns: 100 },
  ));

/** The spec's streaks: consecutive checked dates that end today or yesterday, and the longest such run ever. */
const streaksOfTheSpec = (checked, today) => {
  const runEndingOn = (day) =>
    checked.has(day) ? 1 + runEndingOn(addDays(day, -1)) : 0;
  const past = [...checked].filter((day) => day <= today);
  return {
    streak: runEndingOn(today) || runEndingOn(addDays(today, -1)),
    bestStreak: Math.max(0, ...past.map(runEndingOn)),
  };
};

test("a goal with none of our additions has the spec's streak, through Reopen, back-filling and a wrong clock", () =>
  fc.assert(
    fc.asyncProperty(
      anyCheckIns,
      fc.array(anyPauseOf("completed", "set_aside"), { maxLength: 3 }),
      fc.array(fc.tuple(fc.integer({ min: -2, max: 4 }), fc.nat(7)), {
        minLength: 10,
        maxLength: 15,
      }),
      async (checkIns, pauses, taps) => {
        const stored = goal("g", { pauses: pauses.reduce(withPause, []) });
        const app = await openInRegion(stored, checkIns, 0);
        const checked = new Set(checkIns.map(({ date }) => date));
        for (const [daysLater, daysAgo] of taps) {
          app.world.today = addDays(app.world.today, daysLater);
          const date = addDays(app.dispatch(readToday()), -daysAgo);
          await app.dispatch(toggleCheckIn({ goalId: "g", date }));
          if (!checked.delete(date)) checked.add(date);
          expect(shown(app)).toMatchObject(
            streaksOfTheSpec(checked, app.world.today),
          );
        }
      },
    ),
    { ...RUNS, numRuns: 60 },
  ));
