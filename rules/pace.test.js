import { amounts, madeOn, on, pace, standing } from "../testing/figures";
import {
  checkInRun,
  monthly,
  subGoal,
  TODAY,
  weekly,
} from "../testing/records";
import { dayFromNumber } from "./days";
import { plannedAdvice } from "./pace";

const books = (done, total) =>
  Array.from({ length: total }, (_, index) =>
    subGoal("g", index, index < done && { done: true, doneOn: "2027-02-01" }),
  );
const KM = { count: { target: 1000, unit: "km" } };
const SAVING = { ...monthly(1), count: { target: 1200, unit: "$" } };
const paydays = (months) =>
  Array.from({ length: months }).flatMap((_, index) =>
    amounts({ [`2027-0${index + 1}-28`]: 100 }),
  );

test("pace is for a count, or for ten sub-goals with a target date", () => {
  const dated = { targetDate: TODAY };
  expect(
    [
      pace(KM, [], TODAY),
      pace(dated, [], TODAY, books(0, 10)),
      pace(dated, [], TODAY, books(0, 9)),
      pace({}, [], TODAY, books(0, 10)),
      pace(dated, [], TODAY),
    ].map(Boolean),
  ).toEqual([true, true, false, false, false]);
});

test.each([
  [madeOn(TODAY), [], TODAY, "2027-12-31"],
  [
    { ...madeOn(TODAY), targetDate: "2028-02-01" },
    on("2027-06-05"),
    "2027-06-05",
    "2028-02-01",
  ],
  [madeOn("2026-12-20"), on("2026-12-21"), "2027-01-01", "2027-12-31"],
  [{ startDate: "2027-06-01" }, on("2027-02-01"), "2027-06-01", "2027-12-31"],
])("the line of %j begins with the goal", (fields, checkIns, ...ends) => {
  const { first, last } = pace({ ...KM, ...fields }, checkIns, TODAY).days;
  expect([first, last].map(dayFromNumber)).toEqual(ends);
});

test.each([
  [350, 15, 19],
  [334, 0, 19],
  [315, 0, 20],
  [300, -15, 20],
])(
  "%i of 1,000 km in the week of 27 April has a lead of %i, and needs %i a week",
  (done, lead, amount) => {
    expect(
      pace(
        { ...KM, ...weekly(3) },
        amounts({ "2027-04-01": done }),
        "2027-04-27",
      ),
    ).toMatchObject({ lead, advice: { per: "week", amount } });
  },
);

test.each([
  ["the eve of payday", {}, 5, "2027-06-27", 0, 100],
  ["payday", {}, 6, "2027-06-28", 0, 100],
  ["a payday missed", {}, 4, "2027-06-27", -100, 115],
  [
    "a part first month, before it is met",
    madeOn("2027-01-05"),
    0,
    "2027-01-27",
    0,
    100,
  ],
  [
    "a part first month that is met",
    madeOn("2027-01-05"),
    5,
    "2027-06-27",
    0,
    100,
  ],
  [
    "a part first month that is not",
    madeOn("2027-01-30"),
    0,
    "2027-02-27",
    0,
    110,
  ],
])(
  "100 a month towards 1,200: %s",
  (_name, fields, months, today, lead, amount) => {
    expect(
      pace({ ...SAVING, ...fields }, paydays(months), today),
    ).toMatchObject({
      lead,
      advice: { per: "month", amount },
    });
  },
);

test.each([
  ["2027-12-28", "2027-12-30", 0],
  ["2027-11-28", "2027-12-31", 0],
  ["2027-12-28", "2027-12-31", -80],
])(
  "with 1,120 of 1,200 saved by %s, the lead on %s is %i",
  (paidOn, today, lead) => {
    expect(pace(SAVING, amounts({ [paidOn]: 1120 }), today).lead).toBe(lead);
  },
);

test("a November challenge has no pace outside November, and is on pace on its first morning", () => {
  const fields = {
    count: { target: 50_000, unit: "words" },
    startDate: "2027-11-01",
    targetDate: "2027-11-30",
  };
  expect(
    ["2027-10-31", "2027-11-01", "2027-11-02", "2027-12-01"].map(
      (day) => pace(fields, [], day)?.lead,
    ),
  ).toEqual([undefined, 0, -1666, undefined]);
});

test.each([
  ["every day so far", 10, 30, 7],
  ["one day missed", 9, 30, undefined],
  ["well ahead", 10, 14, 2],
  ["one to go", 10, 11, undefined],
])(
  "the weekly need of a June count with no unit: %s",
  (_name, done, target, amount) => {
    const fields = {
      count: { target },
      startDate: "2027-06-01",
      targetDate: "2027-06-30",
    };
    expect(
      pace(fields, checkInRun("g", TODAY, done), TODAY).advice?.amount,
    ).toBe(amount);
  },
);

test("6 of 24 sub-goals on 27 April is 1 behind", () => {
  expect(
    pace({ targetDate: "2027-12-31" }, [], "2027-04-27", books(6, 24)).lead,
  ).toBe(-1);
});

test.each([
  [{ target: 1000, unit: "km" }, 19],
  [{ target: 100, unit: "km" }, 1.9],
  [{ target: 80, before: 88, kind: "latest" }, 0.15],
  [{ target: 8, unit: "km", before: 8 }, undefined],
])("before its year begins, %j is about %s a week", (count, amount) => {
  const fields = { count, ...madeOn("2026-12-01") };
  expect(plannedAdvice(...standing(fields, [], "2026-12-01"))?.amount).toBe(
    amount,
  );
});
