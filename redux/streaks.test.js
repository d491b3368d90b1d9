import * as fc from "fast-check";
import { zonedDayOf } from "../rules/days";
import { goal, storeWith } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectEffort, selectLifetime } from "./selectors/checkIns";
import { toggleCheckIn } from "./thunks/checkIns";
import { readToday } from "./thunks/perform";

const ZONES = [
  "UTC",
  "Europe/Berlin",
  "America/Santiago",
  "Asia/Kolkata",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const STARTS = [
  "2027-03-25",
  "2027-10-28",
  "2027-12-28",
  "2028-02-26",
  "2027-09-02",
];
const MINUTE = 60_000;

// The plain count shares no date code with the app.
const plainDay = (time, timeZone) =>
  new Intl.DateTimeFormat("sv-SE", { timeZone }).format(time);
const before = (day, days) =>
  plainDay(Date.parse(day) - days * 1440 * MINUTE, "UTC");
const plainRun = (checked, day) =>
  checked.has(day) ? 1 + plainRun(checked, before(day, 1)) : 0;

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      daysAgo: fc.integer({ min: -1, max: 9 }),
      taps: fc.integer({ min: 1, max: 3 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ minutes: fc.integer({ min: -600, max: 2400 }) }),
  },
  { weight: 1, arbitrary: fc.record({ zone: fc.constantFrom(...ZONES) }) },
);

test("streaks equal a day-by-day count through check-ins, undos, quick taps, clock changes and flights", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...STARTS),
      fc.array(step, { minLength: 20, maxLength: 50 }),
      async (start, steps) => {
        const app = await openApp(await storeWith({ goals: [goal("g")] }));
        const checked = new Set();
        let [time, zone] = [Date.parse(start), "UTC"];
        for (const { daysAgo, taps, minutes = 0, zone: flownTo } of steps) {
          [time, zone] = [time + minutes * MINUTE, flownTo ?? zone];
          app.world.today = zonedDayOf(new Date(time), zone);
          const today = plainDay(time, zone);
          if (taps) {
            const date = before(today, daysAgo);
            await Promise.all(
              Array.from({ length: taps }, () =>
                app.run(toggleCheckIn({ goalId: "g", date })),
              ),
            );
            // Of the taps on a future day, the first removes what is there and the rest are refused.
            if (daysAgo < 0) checked.delete(date);
            else if (daysAgo <= 7 && taps % 2 && !checked.delete(date))
              checked.add(date);
          } else app.dispatch(readToday());

          const state = app.getState();
          expect(state.records.checkIns.get("g")?.length ?? 0).toBe(
            checked.size,
          );
          const current = selectEffort(state, goal("g")).streak;
          const best = selectLifetime(state, goal("g")).bestStreak;
          expect(current).toBe(
            plainRun(checked, checked.has(today) ? today : before(today, 1)),
          );
          expect(best).toBe(
            Math.max(
              0,
              ...[...checked]
                .filter((day) => day <= today)
                .map((day) => plainRun(checked, day)),
            ),
          );
        }
      },
    ),
    { seed: 2027, numRuns: 40 },
  ));
