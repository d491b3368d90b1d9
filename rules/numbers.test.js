import * as fc from "fast-check";
import { readCount } from "./goalForm";
import { groupingMarkOf, readDayAmount, readNumber } from "./numbers";

describe.each([".", ","])("where the grouping mark is %j", (mark) => {
  test.each([
    ["2,5", 2.5],
    ["2.5", 2.5],
    [".5", 0.5],
    ["12.", 12],
    [" 007 ", 7],
    ["0", 0],
    ["", null],
    ["१२", 12],
    ["١٢", 12],
    ["۱۲", 12],
    ["১২", 12],
    ["๑๒", 12],
    ["１２．５", 12.5],
    ["\u200F١٬٢٣٤٫٥", 1234.5],
    ["1,234.56", 1234.56],
    ["1.234,56", 1234.56],
    ["1\u202F234", 1234],
    ["1'234", 1234],
    ["1,00,000", 100000],
    ["1.000.000", 1000000],
    ["1’234.5", 1234.5],
    ["２。５", 2.5],
    ["٢،٥", 2.5],
    ["999999999", 999999999],
  ])("%j is %s", (text, value) => {
    expect(readNumber(text, mark)).toEqual({ value });
  });

  test.each([
    ...[
      "-1",
      "1e3",
      "5 km",
      "5:30",
      ".",
      "1,2,3",
      "1 2",
      "1..2",
      "½",
      "5²",
      "Infinity",
    ].map((text) => [text, "notNumber"]),
    ...["0.125", "0,500", "1,0000", "1234.567", "٢١٫٠٩٧"].map((text) => [
      text,
      "unclearMark",
    ]),
    ["1,000.125", "tooManyDecimals"],
    ["1000000000", "numberTooLarge"],
    ["9".repeat(400), "numberTooLarge"],
  ])("%j is refused: %s", (text, reason) => {
    expect(readNumber(text, mark).problem.reason).toBe(reason);
  });
});

test.each([
  ["en", "21,097", 21097],
  ["de", "21.097", 21097],
  ["en", "1.000", "unclearMark"],
  ["de", "1,000", "unclearMark"],
  ["fr", "21.097", "unclearMark"],
  ["ru", "21.097", "unclearMark"],
  ["fr", "1,000", "unclearMark"],
  ["zh", "1,0000", "unclearMark"],
])(
  "a lone mark before three digits must be the language's own grouping: in %s, %j gives %s",
  (tag, text, expected) => {
    const { value, problem } = readNumber(
      text,
      groupingMarkOf(new Intl.NumberFormat(tag).format),
    );
    expect(value ?? problem.reason).toBe(expected);
  },
);

test.each([
  ["5", "3.5", 8.5, []],
  ["0.1", "0.2", 0.3, []],
  ["", "3", 3, []],
  ["", "", null, []],
  ["x", "3", undefined, ["amount"]],
  ["5", "-3", undefined, ["added"]],
  ["999999999", "1", undefined, ["added"]],
])("%j so far and %j added make %s", (amount, added, ...expected) => {
  const { value, problems } = readDayAmount({ amount, added }, ",");
  expect([value, Object.keys(problems)]).toEqual(expected);
});

test("whatever a language writes, it reads back", () =>
  fc.assert(
    fc.property(
      fc.constantFrom(
        "en",
        "en-IN",
        "en-ZA",
        "es",
        "es-MX",
        "de",
        "de-CH",
        "fr",
        "ru",
        "ar-EG",
        "ar-MA",
        "he",
        "hi",
        "ja",
      ),
      fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 99_999_999_900 })),
      (tag, hundredths) => {
        const { format } = new Intl.NumberFormat(tag);
        const value = hundredths / 100;
        expect(readNumber(format(value), groupingMarkOf(format))).toEqual({
          value,
        });
      },
    ),
    { seed: 2027, numRuns: 500 },
  ));

test.each([
  [["1,000", " km ", ""], { target: 1000, unit: "km", before: 0 }, []],
  [["31", "", "4"], { target: 31, unit: null, before: 4 }, []],
  [["", "", ""], null, []],
  [["0", "", ""], null, ["target"]],
  [["5", "thirteen long", "x"], null, ["unit", "before"]],
])(
  "the form reads %j as the count %j",
  ([target, unit, before], count, faulty) => {
    const read = readCount({ target, unit, before }, ",");
    expect([read.count, Object.keys(read.problems)]).toEqual([count, faulty]);
  },
);
