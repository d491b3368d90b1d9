import { amounts } from "../testing/figures";
import { checkIn, goal, subGoal, TODAY } from "../testing/records";
import { shortAmount } from "./amounts";
import { addDays } from "./days";
import {
  countMeasure,
  isOverdue,
  lastAmount,
  measureOf,
  measureWith,
  progressPercent,
  seriesOf,
} from "./measure";

/** The amounts are listed newest first. */
const counted = (count, ...numbers) =>
  countMeasure(
    count,
    numbers.map((amount, ago) =>
      checkIn("g", addDays(TODAY, -ago), { amount }),
    ),
    TODAY,
  );
const latest = (before, target) => ({ kind: "latest", before, target });
const ticked = (done, total) =>
  Array.from({ length: total }, (_, index) =>
    subGoal("g", index, { done: index < done }),
  );

test.each([
  [{ target: 6, unit: "km" }, [3, 3], 6, 100, 0],
  [{ target: 6, unit: "km" }, [0.1, 0.2], 0.3, 5, 5.7],
  [{ target: 6, unit: "km", before: 5 }, [undefined, null, 4], 9, 100, 0],
  [{ target: 1000, unit: "km" }, [999.99], 999.99, 99, 0.01],
  [{ target: 8, before: 1 }, [7, null, 0], 4, 50, 4],
  [latest(88, 80), [], 88, 0, 8],
  [latest(88, 80), [86], 86, 25, 6],
  [latest(88, 80), [89.5, 86], 89.5, 0, 9.5],
  [latest(88, 80), [79.9], 79.9, 100, 0],
  [latest(88, 80), [80.01, 79], 80.01, 99, 0.01],
  [latest(70, 80), [70.5], 70.5, 5, 9.5],
  [latest(70, 80), [72.5], 72.5, 25, 7.5],
  [latest(0, 5000), [null, 600, 900], 600, 12, 4400],
  [latest(900, 0), [0, 300], 0, 100, 0],
])(
  "the count %j with the amounts %j stands at %d, or %i percent, with %d left",
  (count, numbers, ...expected) => {
    const measure = counted(count, ...numbers);
    expect([
      measure.total,
      progressPercent(goal("g"), measure),
      measure.left,
    ]).toEqual(expected);
  },
);

test.each([
  [0, 0, "active", 0],
  [0, 0, "completed", 100],
  [1, 4, "completed", 100],
  [2, 3, "active", 67],
  [23, 40, "active", 58],
  [199, 200, "active", 100],
])(
  "%i of %i sub-goals on an %s goal is %i percent",
  (done, total, status, percent) => {
    const stored = goal("g", { status });
    expect(
      progressPercent(
        stored,
        measureOf(stored, [], ticked(done, total), TODAY),
      ),
    ).toBe(percent);
  },
);

test.each([0, 1])(
  "a count keeps its percent with %i of 1 sub-goals done",
  (done) => {
    const stored = goal("g", {
      count: { target: 5000, unit: "£", before: 4440 },
    });
    expect(
      progressPercent(stored, measureOf(stored, [], ticked(done, 1), TODAY)),
    ).toBe(89);
  },
);

test("a reached count is never overdue, but finished sub-goals are, as the spec says", () => {
  const count = { target: 50_000, unit: "words" };
  const late = goal("g", { targetDate: "2027-06-09" });
  expect([
    isOverdue({ ...late, count }, counted(count, 51_000), TODAY),
    isOverdue({ ...late, count }, counted(count, 49_000), TODAY),
    isOverdue(late, measureOf(late, [], ticked(1, 1), TODAY), TODAY),
  ]).toEqual([false, true, true]);
});

test("the last amount may be 0, and a correction replaces that day's amount", () => {
  const measure = counted({ target: 50, unit: "km" }, null, 0, 7);
  expect([
    lastAmount(measure.steps),
    measureWith(measure, "2027-06-08", 0.1).total,
  ]).toEqual([0, 0.1]);
  expect(measureWith(counted(latest(88, 80), 85), "2027-06-08", 87).total).toBe(
    85,
  );
});

test.each([
  [{ target: 9, unit: "km", before: 1 }, [3, 3, 6]],
  [latest(1, 9), [2, 2, 3]],
])(
  "the series of %j runs by date, whatever the order of its check-ins",
  (count, totals) => {
    const checkIns = amounts({
      "2027-06-03": 3,
      "2027-06-01": 2,
      "2027-06-02": null,
    });
    expect(seriesOf(countMeasure(count, checkIns, TODAY))).toEqual(
      totals.map((total, index) => ({ date: `2027-06-0${index + 1}`, total })),
    );
  },
);

test.each([
  [84.25, 84.25, "ones"],
  [1234.56, 1235, "ones"],
  [45_508, 45.5, "thousands"],
  [999_999, 1, "millions"],
  [1_500_000, 1.5, "millions"],
])("%d in few digits is %d %s", (amount, figure, scale) => {
  expect(shortAmount(amount)).toEqual({ figure, scale });
});
