// The ways out of a full store, on every platform's AsyncStorage.
import * as fc from "fast-check";
import { addDays } from "../rules/days";
import { CHANGES, DATA, OTHER, skipWaits } from "../testing/changes";
import { plainForm, plainRead } from "../testing/plainStore";
import { entry, readBack, storeWith, TODAY } from "../testing/records";
import {
  backupFrom,
  expectWorking,
  longDiary,
  WORDS,
} from "../testing/storeChecks";
import { openApp } from "../testing/storeHarness";
import { PLATFORMS } from "../testing/storeStandIn";
import { replaceAllData, undoRestore } from "./thunks/backup";
import { deleteEntry } from "./thunks/diary";
import { deleteGoal } from "./thunks/goals";

skipWaits();

const restore = (backup) => replaceAllData(backup, WORDS);
const eraseAndRestore = (backup) =>
  replaceAllData(backup, WORDS, { erasesFirst: true });

describe.each(PLATFORMS)("on %s", (platform) => {
  const openWithRoom = async (data, room) => {
    const disk = await storeWith(data, platform);
    disk.leaveRoom(room);
    const app = await openApp(disk);
    const refusalTo = async (thunk) => (await app.run(thunk)).error?.reason;
    return { disk, app, refusalTo };
  };

  test("every entry can be deleted, whoever takes the room that frees", async () => {
    const data = longDiary(20);
    const { disk, app, refusalTo } = await openWithRoom(data, 0);
    for (const { date } of data.diary) {
      disk.leaveRoom(0);
      expect(await refusalTo(deleteEntry({ date }))).toBeUndefined();
    }
    await expectWorking(app, disk);
  });

  test.each(["delete check-in", "delete sub-goal"])(
    "%s can be undone, again and again",
    async (name) => {
      const { disk, app, refusalTo } = await openWithRoom(DATA, 0);
      for (let round = 0; round < 3; round += 1) {
        const { toast } = await app.run(CHANGES[name][0]());
        disk.leaveRoom(0);
        expect(await refusalTo(toast.undo)).toBeUndefined();
        expect(plainRead(disk)).toBe(plainForm(DATA));
      }
      expect(await refusalTo(CHANGES["add goal"][0]())).toBe("storeFull");
    },
  );

  test("a restore of a small file can be undone", async () => {
    const { disk, app, refusalTo } = await openWithRoom(longDiary(100), 0);
    await app.run(restore({ records: OTHER }));
    expect(plainRead(disk)).toBe(plainForm(OTHER));
    expect(await refusalTo(undoRestore(WORDS))).toBeUndefined();
    expect(plainRead(disk)).toBe(plainForm(longDiary(100)));
    expect(await refusalTo(deleteEntry({ date: TODAY }))).toBeUndefined();
  });

  test("a file that would fit only by spending the reserve is refused", async () => {
    const { disk, refusalTo } = await openWithRoom(DATA, 100_000);
    expect(await refusalTo(restore({ records: longDiary(53) }))).toBe(
      "restoreTooLarge",
    );
    expect(plainRead(disk)).toBe(plainForm(DATA));
  });

  test("a store over half full restores its own backup by erasing first, and refuses one that could never fit", async () => {
    const { disk, app, refusalTo } = await openWithRoom(longDiary(100), 20_000);
    const backup = await backupFrom(app);
    const before = plainRead(disk);
    const tooLarge = { records: longDiary(160) };
    expect(await refusalTo(restore(backup))).toBe("restoreNeedsErase");
    expect(await refusalTo(restore(tooLarge))).toBe("restoreTooLarge");
    expect(await refusalTo(eraseAndRestore(tooLarge))).toBe("storeFull");
    expect(plainRead(disk)).toBe(before);
    await app.run(deleteEntry({ date: TODAY }));
    expect(await refusalTo(eraseAndRestore(backup))).toBeUndefined();
    expect(plainRead(disk)).toBe(before);
    await expectWorking(app, disk);
  });

  test("no run of saves, restores and Undos leaves a store that refuses a delete", () => {
    const step = fc.tuple(
      fc.constantFrom("save", "restore", "undo"),
      fc.integer({ min: 1, max: 70 }),
    );
    const neverStuck = async (room, steps) => {
      const { app, refusalTo } = await openWithRoom(longDiary(10), room);
      let day = TODAY;
      for (const [kind, size] of steps) {
        if (kind === "save") {
          for (let saved = 0; saved < size; saved += 1) {
            day = addDays(day, 1);
            await app.run(() =>
              app.repository.put("diary", entry(day, "x".repeat(4000))),
            );
          }
        } else {
          const backup = { records: longDiary(size) };
          const { error } = await app.run(restore(backup));
          if (error) await app.run(eraseAndRestore(backup));
          else if (kind === "undo") await app.dispatch(undoRestore(WORDS));
        }
        const [first] = app.getState().records.diary;
        if (first) expect(await refusalTo(deleteEntry(first))).toBeUndefined();
      }
    };
    return fc.assert(
      fc.asyncProperty(
        fc.nat(150_000),
        fc.array(step, { minLength: 3 }),
        neverStuck,
      ),
      { seed: 2027, numRuns: 25 },
    );
  });
});

test("deleting a linked goal rewrites the diary once, however long that is", async () => {
  const disk = await storeWith(longDiary(400));
  const app = await openApp(disk);
  const onRecords = jest.fn();
  app.repository.onRecords(onRecords);
  await app.run(deleteGoal({ id: "a" }));
  const { diary } = await readBack(disk);
  expect(diary.flatMap(({ goalIds }) => goalIds)).toEqual([]);
  expect(onRecords).toHaveBeenCalledTimes(2);
});
