import { CHANGES, DATA, OTHER, skipWaits } from "../testing/changes";
import { plainForm, plainRead } from "../testing/plainStore";
import { goal, readBack, records, storeWith, weekly } from "../testing/records";
import { backupFrom, WORDS } from "../testing/storeChecks";
import { openApp } from "../testing/storeHarness";
import { damage } from "../testing/storeStandIn";
import { selectLastRestore } from "./slices/restores";
import {
  replaceAllData,
  undoRestore,
  whileAllUnchanged,
} from "./thunks/backup";

skipWaits();

const restore = (data, options) =>
  replaceAllData({ records: data }, WORDS, options);

test("a restored file counts as the last backup, and Undo brings back everything, even after a backup", async () => {
  const disk = await storeWith(DATA);
  const app = await openApp(disk);
  const exportedAt = "2027-01-02T03:04:05Z";
  await app.run(replaceAllData({ records: OTHER, exportedAt }, WORDS));
  expect(app.getState().records.settings.lastBackupAt).toBe(exportedAt);
  await backupFrom(app);
  await app.run(undoRestore(WORDS));
  expect(plainRead(disk)).toBe(plainForm(DATA));
});

test.each(Object.keys(CHANGES))(
  "after %s, an Undo of a restore that was agreed earlier erases nothing",
  async (name) => {
    const disk = await storeWith({});
    const app = await openApp(disk);
    await app.run(restore(DATA));
    const stillHolds = whileAllUnchanged(app.getState().records);
    await app.run(CHANGES[name][0]());
    const changed = plainRead(disk);
    const { error } = await app.run(undoRestore(WORDS, { stillHolds }));
    expect(error.reason).toBe("changedSince");
    expect(plainRead(disk)).toBe(changed);
    expect(selectLastRestore(app.getState())).toBeDefined();
  },
);

test("backing up first does not stop the restore of a store with an older weekly goal", async () => {
  const disk = await storeWith({ goals: [goal("Gym", weekly(3))] });
  const app = await openApp(disk);
  await app.repository.listAll();
  const stillHolds = whileAllUnchanged(app.getState().records);
  await backupFrom(app);
  await app.dispatch(restore(OTHER, { stillHolds }));
  expect(plainRead(disk)).toBe(plainForm(OTHER));
});

test("two wrong restores in a row are undone one after the other", async () => {
  const disk = await storeWith(OTHER);
  const app = await openApp(disk);
  await app.run(restore(DATA));
  await app.run(restore(records()));
  await app.run(undoRestore(WORDS));
  expect(plainRead(disk)).toBe(plainForm(DATA));
  await app.run(undoRestore(WORDS));
  expect(plainRead(disk)).toBe(plainForm(OTHER));
  expect(selectLastRestore(app.getState())).toBeUndefined();
});

test("an Undo that could not be saved can be tried again", async () => {
  const disk = await storeWith(DATA);
  const app = await openApp(disk);
  await app.run(restore(OTHER));
  disk.failAt(0, "reject");
  expect((await app.run(undoRestore(WORDS))).error.reason).toBe("saveFailed");
  await app.run(undoRestore(WORDS));
  expect(plainRead(disk)).toBe(plainForm(DATA));
});

describe("what belongs to the device", () => {
  const draft = { id: "draft", fields: { text: "Not saved yet" } };
  const reminder = { id: "reminder", time: "20:00" };

  test("is left alone by Restore, by its Undo and by erasing first", async () => {
    const disk = await storeWith(DATA);
    const app = await openApp(disk);
    await app.repository.put("local", draft);
    await app.run(restore(OTHER));
    await app.repository.put("local", reminder);
    await app.dispatch(undoRestore(WORDS));
    await app.dispatch(restore(OTHER, { erasesFirst: true }));
    expect((await readBack(disk)).local).toEqual([draft, reminder]);
  });

  test("is unlocked by Restore if it is damaged, with its text kept", async () => {
    const disk = await storeWith({ ...DATA, local: [draft, reminder] });
    await damage(disk, "Not saved", (text) => text.replace('"text":', "text"));
    await (await openApp(disk)).run(restore(OTHER));
    expect(await readBack(disk)).toMatchObject({
      damaged: [],
      local: [reminder],
      unreadable: [{ text: expect.stringContaining("Not saved yet") }],
    });
  });
});
