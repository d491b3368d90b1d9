import * as fc from "fast-check";
import { shifted } from "../testing/plainEffort";
import { plainResult } from "../testing/plainYear";
import { checkIn, goal, storeWith, subGoal } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectYearResult, selectYearTotals } from "./selectors/calendar";

// Every history lies around a New Year, and some of it after today.
const day = fc.nat(120).map((days) => shifted("2027-11-01", days));
const amount = fc.nat(5000).map((hundredths) => hundredths / 100);

const rhythm = fc.oneof(
  fc.constantFrom({ per: "day" }, { per: "any" }),
  fc.integer({ min: 1, max: 6 }).map((times) => ({ per: "week", times })),
  fc.integer({ min: 1, max: 20 }).map((times) => ({ per: "month", times })),
);

const rhythms = fc
  .tuple(rhythm, fc.option(rhythm, { freq: 2 }), day)
  .map(([first, second, from]) =>
    second
      ? [
          { from: null, ...first },
          { from, ...second },
        ]
      : [{ from: null, ...first }],
  );

const pause = fc
  .tuple(day, fc.nat(20))
  .map(([from, days]) => ({ from, to: shifted(from, days) }));

const count = fc
  .tuple(fc.constantFrom("km", null), amount)
  .map(([unit, before]) => ({ target: 500, unit, before }));

const tick = fc.oneof(
  fc.constantFrom({ done: false }, { done: true }),
  day.map((date) => ({ done: true, doneAt: `${date}T12:00:00.000Z` })),
);

const seldom = (arbitrary, otherwise) =>
  fc.oneof(arbitrary, { arbitrary: fc.constant(otherwise), weight: 4 });

const history = fc.record({
  today: day,
  weekStart: fc.nat(6),
  fields: fc.record({
    rhythms,
    pauses: fc.array(pause, { maxLength: 1 }),
    count: seldom(count, null),
  }),
  ticks: seldom(fc.array(tick), []),
  checked: fc.uniqueArray(fc.tuple(day, fc.option(amount)), {
    selector: ([date]) => date,
    maxLength: 80,
    size: "max",
  }),
});

test("a goal's year and the year's check-ins equal a plain recount", () =>
  fc.assert(
    fc.asyncProperty(
      history,
      async ({ today, weekStart, fields, ticks, checked }) => {
        const run = goal("Run", fields);
        const checkIns = checked.map(([date, value]) =>
          checkIn("Run", date, { amount: value }),
        );
        const subGoals = ticks.map((state, order) =>
          subGoal("Run", `Part ${order}`, { ...state, order }),
        );
        const store = await storeWith(
          { goals: [run], checkIns, subGoals, settings: { weekStart } },
          "ios",
        );
        const state = (await openApp(store, { today })).getState();

        for (const year of [2026, 2027, 2028]) {
          expect(selectYearResult(state, run, year)).toEqual(
            plainResult(
              { goal: run, checkIns, subGoals },
              year,
              today,
              weekStart,
            ),
          );
          const inYear = checkIns.filter(
            ({ date }) => date.startsWith(String(year)) && date <= today,
          );
          expect(selectYearTotals(state, year).checkIns).toBe(inYear.length);
        }
      },
    ),
    { seed: 2028, numRuns: 400 },
  ));
