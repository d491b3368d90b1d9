import { entry, goal, TODAY } from "../testing/records";
import {
  deleteEntry,
  firstLine,
  moveEntry,
  saveEntry,
  unlinkedEntries,
} from "./diary";

const context = { now: "2027-06-10T18:00:00.000Z", newId: () => "new" };
const saved = entry(TODAY, "Saved", { mood: 2 });
const records = {
  goals: [goal("Run")],
  diary: [saved, entry("2027-06-01", "Other")],
  drafts: [{ date: "2027-06-02" }, { date: TODAY }],
};

const editorOf = (date, text, changed) => {
  const opened = { date, text, mood: null, goalIds: [] };
  return { opened, fields: { ...opened, ...changed } };
};

test("a new entry is trimmed, and links only goals that exist", () => {
  const editor = editorOf("2027-06-09", "", {
    text: " Ran \n",
    goalIds: ["Run", "Deleted"],
  });
  expect(saveEntry(records, editor, context).put.diary).toMatchObject([
    { id: "new", date: "2027-06-09", text: "Ran", goalIds: ["Run"] },
  ]);
});

test("an edit saves only the fields that it changed", () => {
  const editor = editorOf(TODAY, "Saved", { text: "Edited" });
  expect(saveEntry(records, editor, context).put.diary).toEqual([
    { ...saved, text: "Edited", updatedAt: context.now },
  ]);
});

test.each([
  ["required", "Saved", " \u200B"],
  ["tooLong", "Saved", "x".repeat(5001)],
  ["entryChanged", "An older text", "Mine"],
])("a save is refused as %s", (reason, opened, text) => {
  const editor = editorOf(TODAY, opened, { text });
  expect(() => saveEntry(records, editor, context)).toThrow(reason);
});

describe("a move", () => {
  const editor = editorOf(TODAY, "Saved", { text: "Edited" });
  const moveTo = (to) => moveEntry(records, { editor, to }, context);

  test.each(["2027-06-03", "2028-01-01", TODAY])(
    "to %s keeps the entry's id and saves its changes",
    (date) => {
      expect(moveTo(date).put.diary).toEqual([
        { ...saved, date, text: "Edited", updatedAt: context.now },
      ]);
    },
  );

  test.each([
    ["2027-06-01", "dateTaken"],
    ["2027-06-02", "dateHasDraft"],
    ["0027-06-03", "earlyDate"],
    ["", "invalidDate"],
    [null, "invalidDate"],
  ])("to %j is refused as %s", (date, reason) => {
    expect(() => moveTo(date)).toThrow(reason);
  });
});

test("a delete removes one day's entry", () => {
  expect(deleteEntry(records, { date: TODAY })).toEqual({
    remove: { diary: [saved] },
  });
});

test("only entries that link a deleted goal are rewritten", () => {
  const diary = [
    entry(TODAY, "a", { goalIds: ["Run", "Deleted"] }),
    entry("2027-06-01", "b", { goalIds: ["Run"] }),
  ];
  expect(unlinkedEntries(diary, records.goals)).toEqual([
    { ...diary[0], goalIds: ["Run"] },
  ]);
});

test("the first line passes over blank ones", () => {
  expect(firstLine("\n\n One\r\nTwo")).toBe("One");
});
