import * as fc from "fast-check";
import { checkInRun, goal, TODAY } from "../testing/records";
import { isDamaged, parsePage } from "./parsePage";

const NESTED = {
  title: 'Run "far" },{"id":"x"} \\',
  rhythms: [
    { from: null, per: "week", times: 2 },
    { weekdays: [1, 3, 5], from: "2027-03-01", per: "week", times: 3 },
  ],
  pauses: [
    { from: "2027-02-15", to: "2027-02-28" },
    { to: null, from: "2027-11-02" },
  ],
  count: { target: 1000, unit: "{", before: 0 },
};

// The second goal's id is not its first field.
const GOALS = [
  goal("a", NESTED),
  { ...NESTED, ...goal("b", NESTED) },
  goal("c", NESTED),
];
const TEXTS = GOALS.map((it) => JSON.stringify(it));
const PAGE = JSON.stringify(GOALS);

/** The goals that lie wholly outside the characters from `start` up to `end`. */
const goalsOutside = (start, end) =>
  GOALS.filter((_goal, index) => {
    const from = PAGE.indexOf(TEXTS[index]);
    return from >= end || from + TEXTS[index].length <= start;
  });

test("a whole page is not damaged", () => {
  expect(parsePage("goals", 1, PAGE)).toEqual({ id: 1, records: GOALS });
});

test("a page cut at any character is damaged, and keeps every record before the cut", () => {
  for (let length = 0; length < PAGE.length; length += 1) {
    const page = parsePage("goals", 1, PAGE.slice(0, length));
    expect(isDamaged(page)).toBe(true);
    expect(page.records).toEqual(goalsOutside(length, PAGE.length));
  }
});

test("damage anywhere among nested lists costs only the records that it touches", () => {
  const garbage = fc.string({
    unit: fc.constantFrom(...'{}[]",:\\x'),
    maxLength: 3,
  });
  fc.assert(
    fc.property(fc.nat(PAGE.length - 1), fc.nat(5), garbage, (at, cut, put) => {
      const text = PAGE.slice(0, at) + put + PAGE.slice(at + cut);
      expect(parsePage("goals", 1, text).records).toEqual(
        expect.arrayContaining(goalsOutside(at, at + cut)),
      );
    }),
    { seed: 2027, numRuns: 5000 },
  );
});

test("a damaged goal's text is kept in one piece", () => {
  const broken = TEXTS[1].replace('"pauses":', '"pauses";');
  expect(parsePage("goals", 1, `[${TEXTS[0]},${broken},${TEXTS[2]}]`)).toEqual({
    id: 1,
    records: [GOALS[0], GOALS[2]],
    damagedTexts: [broken],
  });
});

test.each([0, 1, 2, 3])(
  "check-in %i is the damaged one if it names another goal than the rest of its page",
  (index) => {
    const checkIns = checkInRun("a", TODAY, 4);
    checkIns[index].goalId = "b";
    expect(
      parsePage("checkIns", 1, JSON.stringify(checkIns)).damagedTexts,
    ).toEqual([JSON.stringify(checkIns[index])]);
  },
);
