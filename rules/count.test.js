import * as fc from "fast-check";
import { shifted } from "../testing/plainEffort";
import { checkIn, goal, subGoal, TODAY } from "../testing/records";
import { countMeasure, lastAmount, subGoalMeasure, totalWith } from "./count";
import { chartPoints, hasPace, paceDays, paceOf, plannedWeekly } from "./pace";
import { progressPercent } from "./progress";

const YEAR = { first: "2027-01-01", last: "2027-12-31" };
const measureOf = (count, ...amounts) =>
  countMeasure(
    count,
    amounts.map((amount, ago) =>
      checkIn("g", shifted(TODAY, -ago), { amount }),
    ),
    TODAY,
  );

test.each([
  [{ target: 6, unit: "km" }, [3, 3], 6, 100],
  [{ target: 6, unit: "km" }, [0.1, 0.2], 0.3, 5],
  [{ target: 6, unit: "km", before: 5 }, [undefined, null, 4], 9, 100],
  [{ target: 1000, unit: "km" }, [999.99], 999.99, 99],
  [{ target: 8, before: 1 }, [7, null, 0], 4, 50],
])(
  "the count %j with the amounts %j totals %d, or %i percent",
  (count, amounts, total, percent) => {
    const measure = measureOf(count, ...amounts);
    expect([measure.total, progressPercent(goal("g"), [], measure)]).toEqual([
      total,
      percent,
    ]);
  },
);

test("with sub-goals, the percent is theirs", () => {
  expect(
    progressPercent(
      goal("g"),
      [subGoal("g", "a")],
      measureOf({ target: 1 }, 1),
    ),
  ).toBe(0);
});

test("the dialog offers the latest amount, and a correction replaces that day's", () => {
  const measure = measureOf({ target: 50, unit: "km" }, null, 4, 7);
  expect([lastAmount(measure), totalWith(measure, "2027-06-09", 0.1)]).toEqual([
    4, 7.1,
  ]);
});

test("pace is for a count, or for ten sub-goals with a target date", () => {
  const dated = { targetDate: TODAY };
  expect([
    hasPace({ count: {} }, []),
    hasPace(dated, Array(10)),
    hasPace(dated, Array(9)),
    hasPace({}, Array(10)),
  ]).toEqual([true, true, false, false]);
});

test.each([
  [{}, null, TODAY, "2027-12-31"],
  [{ targetDate: "2028-02-01" }, "2027-06-05", "2027-06-05", "2028-02-01"],
  [{ year: 2028 }, "2027-06-05", "2028-01-01", "2028-12-31"],
])(
  "the line of %j, first checked on %s, runs from %s to %s",
  (fields, firstCheckIn, first, last) => {
    expect(paceDays(goal("g", fields), firstCheckIn)).toEqual({ first, last });
  },
);

test("350 of 1,000 km on 27 April is 32 ahead, and 19 a week gets there", () => {
  expect(
    paceOf(
      { total: 350, target: 1000, before: 0, unit: "km" },
      YEAR,
      "2027-04-27",
    ),
  ).toEqual({ lead: 32, left: 650, weekly: 19 });
});

test.each([
  ["every day so far", 10, 30, 7],
  ["one day missed", 9, 30, null],
  ["well ahead", 10, 14, 2],
  ["one to go", 10, 11, null],
])(
  "the weekly need of a June count with no unit: %s",
  (_name, done, target, weekly) => {
    const measure = measureOf({ target }, ...Array(done).fill(null));
    expect(
      paceOf(measure, { first: "2027-06-01", last: "2027-06-30" }, TODAY)
        .weekly,
    ).toBe(weekly);
  },
);

test("6 of 24 sub-goals on 27 April is 1 behind", () => {
  const books = Array.from({ length: 24 }, (_, index) =>
    subGoal(
      "g",
      index,
      index < 6 && { done: true, doneAt: "2027-02-01T12:00:00Z" },
    ),
  );
  expect(paceOf(subGoalMeasure(books), YEAR, "2027-04-27").lead).toBe(-1);
});

test.each([
  [1000, 0, 19],
  [100, 0, 1.9],
  [8, 0, 0.15],
  [8, 8, null],
])(
  "%d in a year, with %d done, is about %s a week",
  (target, before, weekly) => {
    expect(plannedWeekly({ target, before }, YEAR)).toBe(weekly);
  },
);

test("the total, the percent, the pace and the chart equal a plain recount in whole hundredths", () =>
  fc.assert(
    fc.property(
      fc.record({
        target: fc.integer({ min: 1, max: 900_000 }),
        before: fc.nat(50_000),
        unit: fc.constantFrom("km", null),
        amounts: fc.array(fc.option(fc.nat(9000)), {
          maxLength: 200,
          size: "max",
        }),
        length: fc.integer({ min: 1, max: 400 }),
        elapsed: fc.integer({ min: -3, max: 300 }),
      }),
      ({ target, before, unit, amounts, length, elapsed }) => {
        const days = {
          first: "2027-11-01",
          last: shifted("2027-11-01", length - 1),
        };
        const today = shifted(days.first, elapsed);
        const checkIns = amounts.map((amount, index) =>
          checkIn("g", shifted(days.first, 2 * index - 4), {
            amount: amount && amount / 100,
          }),
        );
        let total = before;
        amounts.forEach((amount, index) => {
          if (checkIns[index].date <= today)
            total += unit ? (amount ?? 0) : 100;
        });

        const measure = countMeasure(
          { target: target / 100, before: before / 100, unit },
          checkIns,
          today,
        );
        expect(measure.total).toBe(total / 100);
        const percent = progressPercent(goal("g"), [], measure);
        expect(percent).toBe(
          total >= target
            ? 100
            : Math.min(99, Math.round((100 * total) / target)),
        );
        const pace = paceOf(measure, days, today);
        if (elapsed < 0 || elapsed >= length) return expect(pace).toBeNull();

        const gap =
          BigInt((total - before) * length) -
          BigInt((target - before) * elapsed);
        expect(pace.lead).toBe(Number(gap / BigInt(100 * length)));
        const tonight = chartPoints(measure, days, today).at(-1);
        return expect(tonight).toEqual({
          share: (elapsed + 1) / length,
          total: total / 100,
        });
      },
    ),
    { seed: 2027, numRuns: 300 },
  ));
