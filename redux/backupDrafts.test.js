import { editorOn } from "../rules/drafts";
import { skipWaits } from "../testing/changes";
import { entry, goal, readBack, storeWith, TODAY } from "../testing/records";
import { backupFrom, WORDS } from "../testing/storeChecks";
import { openApp } from "../testing/storeHarness";
import { selectEditorRecords } from "./selectors/diary";
import { replaceAllData, undoRestore } from "./thunks/backup";
import { keepDraft, saveEntry } from "./thunks/diary";
import { deleteGoal } from "./thunks/goals";
import { openRecords } from "./thunks/lifecycle";

skipWaits();

const openPhone = async (data = {}) => {
  const disk = await storeWith(data);
  const app = await openApp(disk);
  await app.run(openRecords(["diary"]));
  const editor = () =>
    editorOn(selectEditorRecords(app.getState()), TODAY, TODAY);
  const keep = (typed) => {
    const { opened, fields } = editor();
    const changed = { opened, fields: { ...fields, ...typed } };
    return app.dispatch(keepDraft({ dates: [TODAY], editor: changed }));
  };
  const restore = (backup) => app.dispatch(replaceAllData(backup, WORDS));
  return { ...app, disk, editor, keep, restore };
};

test("an unsaved edit moves to a new phone, and can be saved there", async () => {
  const old = await openPhone({
    goals: [goal("a")],
    diary: [entry(TODAY, "Saved")],
  });
  const typed = { text: "Saved, and more", mood: 4, goalIds: ["a"] };
  await old.keep(typed);
  const phone = await openPhone();
  await phone.restore(await backupFrom(old));
  expect(await readBack(phone.disk)).toMatchObject({
    diary: [{ text: "Saved" }],
    local: [{ fields: typed }],
  });
  await phone.dispatch(saveEntry(phone.editor()));
  expect(await readBack(phone.disk)).toMatchObject({
    diary: [typed],
    local: [],
  });
});

test.each([
  ["Mine", "Theirs", "Mine\n\nTheirs"],
  ["Mine ", " One\n\nTwo\n", "Mine\n\nOne\n\nTwo"],
  ["Same ", "Same", "Same "],
  ["I will run", "ill", "I will run\n\nill"],
  ["Mine", "Theirs\n\nMine", "Theirs\n\nMine"],
  ["", "Theirs", "Theirs"],
])(
  "%j on the device and %j in the file give %j, however often the file is restored",
  async (own, inFile, text) => {
    const old = await openPhone({ diary: [entry(TODAY, "Saved")] });
    await old.keep({ text: inFile, mood: 1 });
    const backup = await backupFrom(old);
    const phone = await openPhone();
    await phone.keep({ text: own, mood: 5 });
    for (let round = 0; round < 2; round += 1) {
      await phone.restore(backup);
      expect(phone.editor().fields).toMatchObject({ text, mood: 5 });
    }
    await phone.dispatch(undoRestore(WORDS));
    expect((await readBack(phone.disk)).local).toMatchObject([
      { fields: { text } },
    ]);
  },
);

test("a draft that a full store refused is backed up, and is joined on Restore", async () => {
  const phone = await openPhone();
  await phone.keep({ text: "Old" });
  const first = await backupFrom(phone);
  phone.disk.leaveRoom(0);
  expect(await phone.keep({ text: "Not stored" })).toBe(false);
  expect((await backupFrom(phone)).drafts).toMatchObject([
    { text: "Not stored" },
  ]);
  phone.disk.leaveRoom(100_000);
  await phone.restore(first);
  expect((await readBack(phone.disk)).local).toMatchObject([
    { fields: { text: "Not stored\n\nOld" } },
  ]);
  expect(phone.getState().unstoredDrafts).toEqual([]);
});

test("a draft that no store can take does not stop its backup from restoring", async () => {
  const old = await openPhone({ goals: [goal("a")] });
  await old.keep({ text: "x".repeat(700_000) });
  const phone = await openPhone();
  expect(await phone.restore(await backupFrom(old))).toEqual({
    areDraftsStored: false,
  });
  expect((await readBack(phone.disk)).goals).toEqual([goal("a")]);
  expect(phone.editor().fields.text).toHaveLength(700_000);
});

test("a draft's dead link and damaged mood stay out of the backup", async () => {
  const phone = await openPhone({ goals: [goal("a")] });
  await phone.keep({ text: "Kept", mood: 9, goalIds: ["a"] });
  await phone.run(deleteGoal({ id: "a" }));
  expect((await backupFrom(phone)).drafts).toEqual([
    { date: TODAY, text: "Kept", mood: null, goalIds: [] },
  ]);
});
