// The ways out of a damaged or crowded store, each followed to a working app.
import * as fc from "fast-check";
import { addDays } from "../rules/days";
import { readBackup } from "../storage/backupFile";
import { CHANGES, DATA, OTHER, skipPauses } from "../testing/changes";
import { plainForm, plainRead, version1Store } from "../testing/plainStore";
import {
  entry,
  goal,
  readBack,
  records,
  storeWith,
  TODAY,
} from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { PLATFORMS } from "../testing/storeStandIn";
import {
  backUp,
  eraseAndRestore,
  replaceAllData,
  unlock,
} from "./thunks/backup";
import { deleteEntry } from "./thunks/diary";
import { deleteGoal, saveGoal } from "./thunks/goals";

skipPauses();

const WORDS = { recoveredTitle: "Recovered", weekStart: 0 };
const LISTS = ["goals", "subGoals", "checkIns", "achievements", "diary"];
const idsOf = (data) => LISTS.flatMap((list) => data[list].map(({ id }) => id));
const keyWith = (disk, text) =>
  disk.entries().find(([, value]) => value.includes(text));

/** The file, and the records that Restore takes from it. */
const backupFrom = async (app) => {
  expect(
    (await app.run(backUp(WORDS, async () => true))).error,
  ).toBeUndefined();
  return {
    file: JSON.parse(app.world.shared),
    ...readBackup(app.world.shared, () => "new"),
  };
};

const expectWorking = async (app, disk) => {
  const fields = { title: "Next", color: "#123456" };
  expect((await app.run(saveGoal({ fields }))).error).toBeUndefined();
  expect((await readBack(disk)).damaged).toEqual([]);
};

/** Backup holds all but `atRisk`, and so does the store after Unlock. */
const expectRecovery = async (disk, atRisk) => {
  const app = await openApp(disk);
  const kept = expect.arrayContaining(idsOf(DATA).filter((id) => !atRisk(id)));
  const backup = await backupFrom(app);
  expect(idsOf(backup.records)).toEqual(kept);
  expect((await app.run(unlock(WORDS))).error).toBeUndefined();
  await expectWorking(app, disk);
  expect(idsOf(await readBack(disk))).toEqual(kept);
  return backup;
};

const longDiary = (days) =>
  records({
    goals: [goal("a")],
    diary: Array.from({ length: days }, (_, day) =>
      entry(addDays(TODAY, -day), `${day} `.padEnd(4000, "x"), {
        goalIds: ["a"],
      }),
    ),
  });

describe.each(PLATFORMS)("on %s", (platform) => {
  test.each([storeWith, version1Store])(
    "no one key, lost or cut short, costs more than its own records (%p)",
    async (build) => {
      const base = await build(DATA, platform);
      for (const [key, text] of base.entries()) {
        const atRisk = (id) => text.includes(`"id":"${id}"`);
        for (const rest of [
          null,
          "",
          text.slice(0, text.trim().length * 0.6),
        ]) {
          const disk = base.copy();
          await (rest === null
            ? disk.multiRemove([key])
            : disk.setItem(key, rest));
          await expectRecovery(disk, atRisk);
        }
      }
    },
  );

  test("every entry can be deleted from a full store, whoever takes the room that frees", async () => {
    const data = longDiary(20);
    const disk = await storeWith(data, platform);
    const app = await openApp(disk);
    for (const { date } of data.diary) {
      disk.leaveRoom(0);
      expect((await app.run(deleteEntry({ date }))).error).toBeUndefined();
    }
    await expectWorking(app, disk);
  });

  test("a store over half full restores its own backup by erasing first, and refuses one that could never fit", async () => {
    const disk = await storeWith(longDiary(100), platform);
    disk.leaveRoom(20_000);
    const app = await openApp(disk);
    const backup = await backupFrom(app);
    const before = plainRead(disk);
    const tooLarge = { records: longDiary(160) };
    expect((await app.run(replaceAllData(backup, WORDS))).error.reason).toBe(
      "restoreNeedsErase",
    );
    expect((await app.run(replaceAllData(tooLarge, WORDS))).error.reason).toBe(
      "restoreTooLarge",
    );
    expect((await app.run(eraseAndRestore(tooLarge))).error.reason).toBe(
      "storeFull",
    );
    expect(plainRead(disk)).toBe(before);
    await app.run(deleteEntry({ date: TODAY }));
    expect((await app.run(eraseAndRestore(backup))).error).toBeUndefined();
    expect(plainRead(disk)).toBe(before);
    await expectWorking(app, disk);
  });

  test("one bad character in a full store costs one entry, whose text outlasts Unlock and Restore until a backup has it", async () => {
    const disk = await storeWith(longDiary(100), platform);
    const [key, text] = keyWith(disk, '"text":"42 ');
    await disk.setItem(key, text.replace('"text":"42 ', '"text";"42 '));
    disk.leaveRoom(0);
    const app = await openApp(disk);
    expect((await app.run(deleteEntry({ date: TODAY }))).error.reason).toBe(
      "partDamaged",
    );
    await app.run(unlock(WORDS));
    expect((await readBack(disk)).diary).toHaveLength(99);
    await app.run(replaceAllData({ records: OTHER }, WORDS));
    const { file } = await backupFrom(app);
    expect(file.unreadable).toEqual([
      { part: "diary", text: expect.stringContaining("42 xxx") },
    ]);
    expect((await backupFrom(app)).file.unreadable).toBeUndefined();
  });

  test("a read that fails again after a restart can be given up, and only then", async () => {
    const disk = await storeWith(DATA, platform);
    const [key] = keyWith(disk, "a/2027-06-09");
    const broken = {
      ...disk,
      getItem: (it) =>
        it === key ? Promise.reject(new Error("bad block")) : disk.getItem(it),
      multiGet: (keys) =>
        Promise.all(keys.map(async (it) => [it, await broken.getItem(it)])),
    };
    let note = "";
    const notes = { take: () => note, leave: (text) => (note = text) };
    const first = await openApp(broken, { notes });
    expect((await first.run(unlock(WORDS))).error.reason).toBe(
      "storeUnreadable",
    );
    const second = await openApp(broken, { notes });
    expect((await second.run(CHANGES.tick[0]())).error.reason).toBe(
      "storeStillUnreadable",
    );
    await second.run(unlock(WORDS));
    await expectWorking(second, disk);
  });
});

test("after any one-bit change to any key, Backup makes a file that restores, and the app works again", async () => {
  const base = await storeWith(DATA);
  const keys = base.entries().filter(([key]) => !key.includes("reserve"));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...keys),
      fc.nat(),
      fc.nat(6),
      async ([key, text], place, bit) => {
        const at = place % text.trim().length;
        const flipped = String.fromCharCode(text.charCodeAt(at) ^ (1 << bit));
        const disk = base.copy();
        await disk.setItem(
          key,
          text.slice(0, at) + flipped + text.slice(at + 1),
        );
        // The record that was hit, and its neighbour if the hit was between the two.
        const near = text.slice(
          Math.max(0, text.lastIndexOf('{"id"', Math.max(0, at - 7))),
          at + 150,
        );
        await expectRecovery(disk, (id) => near.includes(`"id":"${id}"`));
      },
    ),
    { seed: 2027, numRuns: 400 },
  );
});

test("a stored date of 2026-06-91 goes into the file as raw text, and the file restores", async () => {
  const disk = await storeWith(DATA);
  const [key, text] = keyWith(disk, "a/2027-06-09");
  await disk.setItem(
    key,
    text.replace('"date":"2027-06-01"', '"date":"2026-06-91"'),
  );
  const { file } = await expectRecovery(disk, (id) => id === "a/2027-06-01");
  expect(file.unreadable).toEqual([
    { part: "checkIns", text: expect.stringContaining("2026-06-91") },
  ]);
});

test("Undo of a restore brings back everything, and a restored file counts as the last backup", async () => {
  const disk = await storeWith(DATA);
  const app = await openApp(disk);
  const exportedAt = "2027-01-02T03:04:05Z";
  const { toast } = await app.run(
    replaceAllData({ records: OTHER, exportedAt }, WORDS),
  );
  expect(app.getState().records.settings.lastBackupAt).toBe(exportedAt);
  await app.run(toast.undo);
  expect(plainRead(disk)).toBe(plainForm(DATA));
});

test("deleting a linked goal rewrites the diary once, however long that is", async () => {
  const disk = (await storeWith(longDiary(400))).copy();
  const app = await openApp(disk);
  let commits = 0;
  app.repository.onRecords(() => (commits += 1));
  await app.run(deleteGoal({ id: "a" }));
  expect([
    commits,
    (await readBack(disk)).diary.flatMap((it) => it.goalIds),
  ]).toEqual([2, []]);
});
