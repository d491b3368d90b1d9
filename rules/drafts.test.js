import { entry, TODAY } from "../testing/records";
import {
  draftsOf,
  editorOn,
  hasChanges,
  rebased,
  replaceDrafts,
  withDate,
  withLinkedGoal,
} from "./drafts";

const OTHER_DAY = "2027-06-01";
const fieldsOf = (text, date = TODAY) => ({
  date,
  text,
  mood: null,
  goalIds: [],
});
const editorOf = (opened, typed, date) => ({
  opened: fieldsOf(opened, date),
  fields: fieldsOf(typed, date),
});
const draftOf = (typed, date) => ({ id: typed, ...editorOf("", typed, date) });

test("a day opens with its draft, or else its entry, or else blank", () => {
  const diary = [entry(TODAY, "Saved")];
  const local = [{ id: "notice" }, { id: "a", ...editorOf("Saved", "Typed") }];
  const textOn = (records, date) => editorOn(records, date, TODAY).fields.text;
  expect(textOn({ diary, local }, TODAY)).toBe("Typed");
  expect(textOn({ diary, local: [] }, TODAY)).toBe("Saved");
  expect(textOn({ diary, local }, OTHER_DAY)).toBe("");
});

test.each([
  ["Old", "Mine", "Old", "Mine"],
  ["Old", "Mine", "Theirs", "Theirs\n\nMine"],
  ["", "I will run", "ill", "ill\n\nI will run"],
  ["Old", "Same ", "Same", "Same "],
  ["Old", "Old", "Theirs", "Theirs"],
  ["Old", "Mine", null, "Mine"],
])(
  "opened as %j, typed as %j and now stored as %j, the text is %j",
  (opened, typed, stored, expected) => {
    const diary = stored ? [entry(TODAY, stored)] : [];
    expect(rebased(diary, editorOf(opened, typed)).fields.text).toBe(expected);
  },
);

test("a draft from format 1 belongs to its entry's day, or to today if its date is half typed", () => {
  const saved = entry(OTHER_DAY, "Saved");
  const local = [
    { id: "a", entryId: saved.id, fields: fieldsOf("a", "2027-06-03") },
    { id: "b", entryId: null, fields: fieldsOf("b", "") },
  ];
  const drafts = draftsOf({ diary: [saved], local }, TODAY);
  expect(drafts.map(({ date }) => date)).toEqual([OTHER_DAY, TODAY]);
});

test.each([
  ["a new entry comes along to a free day", "", {}, "Typed", false],
  ["a saved entry stays on its day", "Saved", {}, "", true],
  [
    "a day's entry opens",
    "",
    { diary: [entry(OTHER_DAY, "There")] },
    "There",
    true,
  ],
  [
    "a day's draft opens",
    "",
    { local: [draftOf("There", OTHER_DAY)] },
    "There",
    true,
  ],
])("on choosing a date, %s", (_name, opened, stored, text, leavesChanges) => {
  const records = { diary: [], local: [], ...stored };
  expect(
    withDate(records, editorOf(opened, "Typed"), OTHER_DAY, TODAY),
  ).toMatchObject({
    next: { fields: { date: OTHER_DAY, text } },
    leavesChanges,
  });
});

test.each([
  ["Kept", "", "Kept", false],
  ["Kept\nTyped", "Typed", "Kept", false],
  ["Rewritten", "", undefined, true],
])(
  "when a kept draft now reads %j, a free day gets %j",
  (text, carried, stays, isAsked) => {
    const records = { diary: [], local: [draftOf("Kept")] };
    const editor = {
      ...editorOn(records, TODAY, TODAY),
      fields: fieldsOf(text),
    };
    const { next, left, leavesChanges } = withDate(
      records,
      editor,
      OTHER_DAY,
      TODAY,
    );
    expect(next.fields).toEqual(fieldsOf(carried, OTHER_DAY));
    expect([left?.fields.text, leavesChanges]).toEqual([stays, isAsked]);
  },
);

test("a goal that the app linked is no change on any date, and hides none", () => {
  const linked = withLinkedGoal(editorOf("", ""), "Run");
  const { next } = withDate({ diary: [], local: [] }, linked, OTHER_DAY, TODAY);
  expect(next.fields.goalIds).toEqual(["Run"]);
  expect([linked, next].map(hasChanges)).toEqual([false, false]);
  expect(hasChanges(withLinkedGoal(editorOf("", "Typed"), "Run"))).toBe(true);
});

test("a draft replaces its own day's alone, and an erased one leaves none", () => {
  const local = [draftOf("Old"), draftOf("Other", OTHER_DAY)];
  const keep = (editor) =>
    replaceDrafts(
      { diary: [], local },
      { dates: [TODAY], editors: [editor] },
      { today: TODAY, newId: () => "New" },
    );
  const remove = { local: [{ ...local[0], date: TODAY }] };
  expect(keep(editorOf("", "New"))).toEqual({
    put: { local: [draftOf("New")] },
    remove,
  });
  expect(keep(editorOf("", ""))).toEqual({ put: { local: [] }, remove });
});
