import { plannedTitles } from "./subGoals";

const plan = (text, count = "") => plannedTitles({ text, count }, String);

test.each([
  ["\uFEFF a \r\n\r\nb\r\u200B\nc", "", ["a", "b", "c"]],
  ["- [ ] a\n- [x] b\n• c", "", ["a", "b", "c"]],
  ["- 5 kg\nRun", "", ["- 5 kg", "Run"]],
  ...[" 2 ", "٢", "۲", "२", "２"].map((count) => [
    "Book",
    count,
    ["Book 1", "Book 2"],
  ]),
])("%j with the count %j is %j", (text, count, titles) => {
  expect(plan(text, count)).toEqual({ titles, problems: {} });
});

test.each([
  [" \n", "", { text: { reason: "required" } }],
  [
    `a\n\n${"x".repeat(101)}`,
    "",
    { text: { reason: "lineTooLong", values: { line: 3 } } },
  ],
  ["x".repeat(98), "10", { text: { reason: "lineTooLong" } }],
  ["a\n".repeat(1001), "", { text: { reason: "tooMany" } }],
  ["a\nb", "2", { count: { reason: "countWithList" } }],
  ...["0", "1001", "2.5", "-1", "1e2", "two"].map((count) => [
    "a",
    count,
    { count: { reason: "badCount" } },
  ]),
])("refusal %#", (text, count, problems) => {
  expect(plan(text, count)).toMatchObject({ titles: [], problems });
});
