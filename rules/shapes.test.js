import { checkIn, goal, monthly, TODAY, weekly } from "../testing/records";
import { faultyField } from "./shapes";

const daily = (from) => ({ from, per: "day" });
const pause = (from, to) => ({
  from: `2027-06-0${from}`,
  to: to && `2027-06-0${to}`,
});

test.each([
  { rhythms: null, pauses: null, count: null },
  { rhythms: [{ per: "any" }, daily("2027-01-01"), daily("2027-01-02")] },
  weekly(6, [0, 1, 2, 3, 4, 6]),
  monthly(20),
  { pauses: [pause(1, 1), pause(2, 3), pause(4)] },
  { pauses: [pause(1), pause(3, 4), { ...pause(4, 5), kind: "completed" }] },
  { count: { target: 0, before: 900, kind: "latest" } },
  { count: { target: 0.01 } },
  { count: { target: 999_999_999, unit: "🏃".repeat(12), before: 1.15 } },
])("a goal may have %j", (fields) => {
  expect(faultyField("goals", goal("a", fields))).toBeUndefined();
});

test.each([
  { rhythms: {} },
  { rhythms: [null] },
  { rhythms: [daily(TODAY)] },
  { rhythms: [daily(null), daily(null)] },
  { rhythms: [daily(null), daily(TODAY), daily(TODAY)] },
  weekly(7),
  weekly(1, [7]),
  monthly(21),
  { pauses: [pause(2, 1)] },
  { pauses: [pause(1, 3), pause(3, 4)] },
  { pauses: [pause(1), pause(3)] },
  { pauses: [pause(3, 4), pause(1)] },
  { pauses: [{ ...pause(1), kind: "time_off" }] },
  { pauses: [{ ...pause(1, 2), kind: "holiday" }] },
  { count: { target: 80, kind: "latest" } },
  { count: { target: 80, before: 80, kind: "latest" } },
  { count: { target: 80, kind: "mean" } },
  { weekStart: 7 },
  { startDate: "2027-02-30" },
  { count: 5 },
  { count: { target: 0 } },
  { count: { target: "5" } },
  { count: { target: 5, unit: "x".repeat(13) } },
  { count: { target: 5, before: -1 } },
])("a goal may not have %j", (fields) => {
  expect(faultyField("goals", goal("a", fields))).toBe(Object.keys(fields)[0]);
});

test.each([-1, 0.001, 1e9, "5"])("an amount may not be %j", (amount) => {
  expect(faultyField("checkIns", checkIn("a", TODAY, { amount }))).toBe(
    "amount",
  );
});
