import { amounts } from "../testing/figures";
import { chartPoints } from "./chartPoints";
import { dayNumber } from "./days";
import { countMeasure } from "./measure";

const totalsOf = (count) => {
  const checkIns = amounts({ "2027-06-02": 87, "2027-06-04": 86 });
  const measure = countMeasure(count, checkIns, "2027-06-06");
  const days = {
    first: dayNumber("2027-06-01"),
    last: dayNumber("2027-06-30"),
  };
  return chartPoints(measure, days, dayNumber("2027-06-06")).map(
    ({ total }) => total,
  );
};

test("the chart of amounts that add up stays level between check-ins", () => {
  expect(totalsOf({ target: 1000, unit: "km" })).toEqual([
    0, 0, 87, 87, 173, 173, 173,
  ]);
});

test("the chart of a weight joins its check-ins, from the start until today", () => {
  expect(totalsOf({ target: 80, before: 88, kind: "latest" })).toEqual([
    88, 87, 86, 86,
  ]);
});
