// The ways out of a damaged store, each followed to a working app.
import * as fc from "fast-check";
import { DATA, OTHER, skipWaits } from "../testing/changes";
import { version1Store } from "../testing/plainStore";
import { readBack, storeWith, TODAY } from "../testing/records";
import {
  backupFrom,
  expectWorking,
  longDiary,
  WORDS,
} from "../testing/storeChecks";
import { openApp } from "../testing/storeHarness";
import { damage, PLATFORMS } from "../testing/storeStandIn";
import {
  discardDamagedText,
  replaceAllData,
  undoRestore,
  unlock,
} from "./thunks/backup";
import { deleteEntry } from "./thunks/diary";

skipWaits();

const LISTS = ["goals", "subGoals", "checkIns", "achievements", "diary"];
const idsOf = (data) => LISTS.flatMap((list) => data[list].map(({ id }) => id));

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

  test("one bad character in a full store costs one entry, whose text goes into every backup until it is discarded", async () => {
    const disk = await storeWith(longDiary(100), platform);
    await damage(disk, '"text":"42 ', (text) =>
      text.replace('"text":"42 ', '"text";"42 '),
    );
    disk.leaveRoom(0);
    const app = await openApp(disk);
    const { error } = await app.run(deleteEntry({ date: TODAY }));
    expect(error.reason).toBe("partDamaged");

    const expectTextInBackup = async () =>
      expect((await backupFrom(app)).file.unreadable).toEqual([
        { part: "diary", text: expect.stringContaining("42 xxx") },
      ]);
    await expectTextInBackup();
    await app.dispatch(unlock(WORDS));
    expect((await readBack(disk)).diary).toHaveLength(99);
    await expectTextInBackup();
    await app.dispatch(replaceAllData({ records: OTHER }, WORDS));
    await expectTextInBackup();
    await app.dispatch(undoRestore(WORDS));
    await expectTextInBackup();
    await app.dispatch(
      replaceAllData({ records: OTHER }, WORDS, { erasesFirst: true }),
    );
    await expectTextInBackup();

    await app.dispatch(discardDamagedText(app.getState().records.unreadable));
    expect((await backupFrom(app)).file.unreadable).toBeUndefined();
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
  await damage(disk, "a/2027-06-09", (text) =>
    text.replace('"date":"2027-06-01"', '"date":"2026-06-91"'),
  );
  const { file } = await expectRecovery(disk, (id) => id === "a/2027-06-01");
  expect(file.unreadable).toEqual([
    { part: "checkIns", text: expect.stringContaining("2026-06-91") },
  ]);
});
