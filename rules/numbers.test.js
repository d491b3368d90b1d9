import * as fc from "fast-check";
import { readCount } from "./goalForm";
import { decimalMarkOf, readNumber } from "./numbers";

describe.each([".", ","])("where the decimal mark is %j", (mark) => {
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
    ["0,500", 0.5],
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
    ["0.125", "tooManyDecimals"],
    ["1000000000", "numberTooLarge"],
    ["9".repeat(400), "numberTooLarge"],
  ])("%j is refused: %s", (text, reason) => {
    expect(readNumber(text, mark).problem.reason).toBe(reason);
  });
});

test("the language decides where the text could be either", () => {
  const read = (text) => [".", ","].map((mark) => readNumber(text, mark).value);
  expect([read("1,000"), read("1.000")]).toEqual([
    [1000, 1],
    [1, 1000],
  ]);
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
        expect(readNumber(format(value), decimalMarkOf(format))).toEqual({
          value,
        });
      },
    ),
    { seed: 2027, numRuns: 500 },
  ));

test.each([
  [["1,000", " km ", ""], { target: 1000, unit: "km", before: 0 }, []],
  [["31", "", "4"], { target: 31, unit: null, before: 4 }, []],
  [["", "km", "x"], null, []],
  [["0", "", ""], null, ["target"]],
  [["5", "thirteen long", "x"], null, ["unit", "before"]],
])(
  "the form reads %j as the count %j",
  ([target, unit, before], count, faulty) => {
    const read = readCount({ target, unit, before }, ".");
    expect([read.count, Object.keys(read.problems)]).toEqual([count, faulty]);
  },
);
