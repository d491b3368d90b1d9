// Every kind of change, with a fault at every write and every read, on every platform's AsyncStorage.
import assert from "node:assert/strict";
import {
  atEveryStep,
  CHANGES,
  DATA,
  dataAfter,
  OTHER,
  skipWaits,
} from "../testing/changes";
import { plainForm, plainRead, version1Store } from "../testing/plainStore";
import { records, storeWith } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { PLATFORMS } from "../testing/storeStandIn";
import { replaceAllData } from "./thunks/backup";
import { openRecords } from "./thunks/lifecycle";
import { changeSettings } from "./thunks/settings";

skipWaits();

const KINDS = ["crash", "reject", "lostReply", "full"];
const NAMES = Object.keys(CHANGES);

const withNext = (data) => ({
  ...data,
  settings: { ...data.settings, weekStart: 3 },
});

/** A saved change must leave one of the states `after`, and a refused one a state `before`. Returns the allowed states. */
const judge = (disk, { error }, before, after) => {
  const state = plainRead(disk);
  let allowed = error ? before : after;
  if (error?.reason === "saveUnsure") allowed = [...before, ...after];
  assert.ok(
    allowed.map(plainForm).includes(state),
    `${error?.reason}: ${state}`,
  );
  return allowed;
};

/** Makes the change under the `first` fault, and another under the `second`. Resolves with how many faults struck. */
const attempt = async ({ base, before, thunkOf, after }, first, second) => {
  const disk = base.copy();
  let app = await openApp(disk);
  disk.failAt(...first);
  const possible = judge(disk, await app.run(thunkOf()), [before], [after]);
  if (!disk.hasFired()) return 0;
  if (disk.hasCrashed()) {
    disk.restart();
    app = await openApp(disk);
  }
  disk.heal();
  disk.failAt(...second);
  const outcome = await app.run(changeSettings({ weekStart: 3 }));
  judge(disk, outcome, possible, possible.map(withNext));
  assert.ok(disk.hasFired() || !outcome.error, outcome.error?.reason);
  return disk.hasFired() ? 2 : 1;
};

const tryEveryWrite = async (change, secondKinds = []) => {
  for (const kind of KINDS) {
    const steps = await atEveryStep(async (step) => {
      if (!(await attempt(change, [step, kind], [Infinity, kind])))
        return false;
      for (const secondKind of secondKinds)
        await atEveryStep(
          async (next) =>
            (await attempt(change, [step, kind], [next, secondKind])) === 2,
        );
      return true;
    });
    expect(steps).toBeGreaterThan(0);
  }
};

const changeOf = (base, name) => ({
  base,
  before: DATA,
  thunkOf: CHANGES[name][0],
  after: dataAfter(name),
});

describe.each(PLATFORMS)("on %s", (platform) => {
  test.each(NAMES)("%s is whole or absent after any fault", async (name) =>
    tryEveryWrite(changeOf(await storeWith(DATA, platform), name)),
  );

  test.each(["check in", "delete goal", "restore"])(
    "so is %s after a second fault in the next change, and as the first change to a version 1 store",
    async (name) => {
      const seconds = ["crash", "reject", "full"];
      await tryEveryWrite(
        changeOf(await storeWith(DATA, platform), name),
        seconds,
      );
      await tryEveryWrite(changeOf(await version1Store(DATA, platform), name));
    },
  );

  test("so is the first change to a new store", async () =>
    tryEveryWrite(
      {
        ...changeOf(await storeWith(null, platform), "restore"),
        before: records({ settings: { weekStart: null } }),
      },
      ["crash"],
    ));

  test.each(NAMES.filter((name) => name.startsWith("delete")))(
    "%s works on a disk that something else has filled, and stays whole through any fault there",
    async (name) => {
      const base = await storeWith(DATA, platform);
      const copy = () => {
        const disk = base.copy();
        disk.leaveRoom(0);
        return disk;
      };
      const disk = copy();
      const app = await openApp(disk);
      expect((await app.run(CHANGES.entry[0]())).error.reason).toBe(
        "storeFull",
      );
      expect((await app.run(CHANGES[name][0]())).error).toBeUndefined();
      expect(plainRead(disk)).toBe(plainForm(dataAfter(name)));
      for (const kind of ["crash", "reject"])
        await atEveryStep(async (step) => {
          const full = copy();
          const faulty = await openApp(full);
          full.failAt(step, kind);
          judge(
            full,
            await faulty.run(CHANGES[name][0]()),
            [DATA],
            [dataAfter(name)],
          );
          return full.hasFired();
        });
    },
  );

  test.each(NAMES)(
    "after a failed read, neither %s nor Restore writes anything",
    async (name) => {
      const base = await storeWith(DATA, platform);
      const reads = await atEveryStep(async (step) => {
        const disk = base.copy();
        disk.failAt(step, "read");
        const app = await openApp(disk);
        await app.run(openRecords(["diary"]));
        if (!disk.hasFired()) return false;
        await app.repository.tidyUp();
        expect((await app.run(CHANGES[name][0]())).error).toBeDefined();
        const { error } = await app.run(replaceAllData({ records: OTHER }, {}));
        expect([error.reason, disk.written, plainRead(disk)]).toEqual([
          "storeUnreadable",
          0,
          plainForm(DATA),
        ]);
        return true;
      });
      expect(reads).toBeGreaterThanOrEqual(3);
    },
  );
});

test("an error that is no refusal keeps its cause, and a word like 'successfully' is not a full disk", async () => {
  const disk = await storeWith(DATA, "ios");
  const app = await openApp(disk);
  disk.failAt(0, "reject");
  const { error } = await app.run(CHANGES.tick[0]());
  expect([error.reason, String(error.cause)]).toEqual([
    "saveFailed",
    expect.stringMatching(/successfully/),
  ]);
});

test("a record of the wrong shape is not saved", async () => {
  const disk = await storeWith(DATA);
  const { error } = await (
    await openApp(disk)
  ).run(changeSettings({ weekStart: 9 }));
  expect([error.reason, plainRead(disk)]).toEqual(["invalid", plainForm(DATA)]);
});

test("Android keeps its database when opening it fails once", async () => {
  const disk = await storeWith(DATA, "android");
  disk.failToOpenOnce();
  expect(plainRead(disk)).toBe(plainForm(DATA));
});
