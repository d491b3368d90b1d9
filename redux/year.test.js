import * as fc from "fast-check";
import { sumOf } from "../rules/lists";
import { historyBetween, isMet, isMissed } from "../rules/periods";
import {
  anyCheckIns,
  anyGoal,
  anyWeekday,
  HISTORY_TODAY as TODAY,
} from "../testing/histories";
import { storeWith } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectYearResult, selectYearTotals } from "./selectors/calendar";
import { selectEffort } from "./selectors/checkIns";

const YEARS = [2026, 2027, 2028, 2029];
const RUNS = { seed: 2028, numRuns: 150 };

const stateWith = async (stored, checkIns, weekStart = 1) => {
  const store = await storeWith({
    goals: [stored],
    checkIns,
    settings: { weekStart },
  });
  return (await openApp(store, { today: TODAY })).getState();
};

test("a year has its own check-ins and amounts, and no others", () =>
  fc.assert(
    fc.asyncProperty(
      anyGoal,
      anyCheckIns,
      fc.nat(99),
      async (made, checkIns, before) => {
        const stored = { ...made, count: { target: 500, unit: "km", before } };
        const state = await stateWith(stored, checkIns);
        for (const year of YEARS) {
          const own = checkIns.filter(
            ({ date }) => date.startsWith(String(year)) && date <= TODAY,
          );
          expect(selectYearTotals(state, year).checkIns).toBe(own.length);
          expect(selectYearResult(state, stored, year).total).toBe(
            sumOf(own, ({ amount }) => amount) +
              (year === stored.year ? before : 0),
          );
        }
      },
    ),
    RUNS,
  ));

test("each met or missed period is in exactly one year", () =>
  fc.assert(
    fc.asyncProperty(
      anyGoal,
      anyCheckIns,
      anyWeekday,
      async (stored, checkIns, weekStart) => {
        const state = await stateWith(stored, checkIns, weekStart);
        const history = historyBetween(
          selectEffort(state, stored),
          0,
          Infinity,
        );
        const tallies = YEARS.flatMap(
          (year) => selectYearResult(state, stored, year).tallies ?? [],
        );
        expect([
          sumOf(tallies, ({ met }) => met),
          sumOf(tallies, ({ met, judged }) => judged - met),
        ]).toEqual([
          history.filter(isMet).length,
          history.filter(isMissed).length,
        ]);
      },
    ),
    RUNS,
  ));
