import { planSeveral, planTyped } from "./typedLists";

const plan = (text, count = "") =>
  planSeveral({ text, count }, { digits: String, groupingMark: "," });
const titlesOf = ({ planned }) =>
  planned.map(({ title, done }) => (done ? `${title} ✓` : title));

test.each([
  ["\uFEFF a \r\n\r\nb\r\u200B\nc", "", ["a", "b", "c"]],
  ["- [ ] a\n- [x] b\n• c", "", ["a", "b ✓", "c"]],
  ["- [x] Shoes\n- [ ] Race", "", ["Shoes ✓", "Race"]],
  ["Plan\n[X] Shoes\n* [ ] Race", "", ["Plan", "Shoes ✓", "Race"]],
  ["1. Shoes\n2) Race", "", ["Shoes", "Race"]],
  ["1. [x] Shoes\n1. Race", "", ["Shoes ✓", "Race"]],
  ["١. Shoes\n٢. Race", "", ["Shoes", "Race"]],
  ["1. Mai\n3. Oktober", "", ["1. Mai", "3. Oktober"]],
  ["1.5 km\n2.5 km", "", ["1.5 km", "2.5 km"]],
  ["- 5 kg\nRun", "", ["- 5 kg", "Run"]],
  ...[
    "- Dune\n- Emma\n- ",
    "• Dune\n• Emma\n•",
    "1. Dune\n2. Emma\n3.",
    "- [ ] Dune\n- [ ] Emma\n- [ ]",
    "● Dune\n\t○ Emma",
    "•Dune\n•Emma",
    "▪\uFE0F Dune\n- Emma",
  ].map((text) => [text, "", ["Dune", "Emma"]]),
  ["☐ Dune\n☑ Emma\n☑\uFE0FKim\n☐", "", ["Dune", "Emma ✓", "Kim ✓"]],
  ["Books\n• Dune", "", ["Books", "Dune"]],
  ["-5 kg\n-10 kg", "", ["-5 kg", "-10 kg"]],
  ...[" 2 ", "٢", "۲", "२", "２"].map((count) => [
    "Book",
    count,
    ["Book 1", "Book 2"],
  ]),
])("%j with the count %j is %j", (text, count, titles) => {
  expect(titlesOf(plan(text, count))).toEqual(titles);
});

test("a count is read as the app writes it", () => {
  expect(plan("Book", "1,000").planned).toHaveLength(1000);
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
  expect(plan(text, count)).toMatchObject({ planned: [], problems });
});

test.each([
  ["Shoes\n5k\r\nRace\n", ["Shoes", "5k", "Race"]],
  [" - 5 kg ", ["- 5 kg"]],
  ["- Dune\n- ", ["Dune"]],
  ["1. Mai\n", ["1. Mai"]],
])("the Add sub-goal box makes %j into %j", (text, titles) => {
  expect(titlesOf(planTyped(text))).toEqual(titles);
});
