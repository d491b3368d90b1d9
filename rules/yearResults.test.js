import { amounts, figures, resolution } from "../testing/figures";
import { checkInRun, subGoal } from "../testing/records";
import { fromNowOn } from "./rhythms";
import { yearResult } from "./yearResults";

const TODAY = "2027-12-27";
const resultIn = (year, fields, checkIns, subGoals = []) =>
  yearResult(
    resolution(fields),
    checkIns,
    subGoals,
    figures(fields, checkIns, TODAY),
    year,
    TODAY,
  );

test("each year has its own amounts, and the goal's own year has the figure that they start from", () => {
  const fields = {
    year: 2026,
    count: { target: 1000, unit: "km", before: 70 },
  };
  const runs = amounts({ "2026-05-01": 900, "2027-01-02": 6, "2027-01-03": 7 });
  expect([resultIn(2026, fields, runs), resultIn(2027, fields, runs)]).toEqual([
    { kind: "sum", total: 970, unit: "km", target: 1000, percent: 97 },
    { kind: "sum", total: 13, unit: "km" },
  ]);
});

test("a weight's year runs from the figure that it began with to its last", () => {
  const fields = {
    year: 2026,
    count: { kind: "latest", before: 88, target: 80 },
  };
  const weights = amounts({
    "2026-05-01": 86,
    "2026-12-01": 84,
    "2027-03-01": 81.4,
  });
  expect([
    resultIn(2026, fields, weights),
    resultIn(2027, fields, weights),
  ]).toMatchObject([
    { from: 88, total: 84 },
    { from: 84, total: 81.4 },
  ]);
});

test("a sub-goal counts in the year of its tick", () => {
  const books = ["2026-05-01", "2026-06-01", "2027-01-02", null].map((doneOn) =>
    subGoal("g", doneOn, { done: Boolean(doneOn), doneOn }),
  );
  expect(
    [2026, 2027].map((year) => resultIn(year, { year: 2026 }, [], books)),
  ).toEqual([
    { kind: "subGoals", total: 2, target: 4, percent: 50 },
    { kind: "subGoals", total: 1 },
  ]);
});

test("a daily goal that goes weekly on 20 December has both units in its year, and keeps its streak", () => {
  const fields = {
    rhythms: fromNowOn({}, { per: "week", times: 3 }, "2027-12-20"),
  };
  const checkIns = checkInRun("g", "2027-12-22", 356).filter(
    (_, index) => index % 30 !== 10,
  );
  expect(resultIn(2027, fields, checkIns).tallies).toEqual([
    { per: "day", met: 341, judged: 353 },
    { per: "week", met: 1, judged: 1 },
  ]);
  expect(figures(fields, checkIns, TODAY).streak).toBe(52);
});
