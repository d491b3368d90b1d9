// The fixtures are what released versions wrote. They never change, and every later release must open them.
import { readFileSync } from "node:fs";
import { asideSince, goal, readBack, sorted, weekly } from "../testing/records";
import { createStoreStandIn, PLATFORMS } from "../testing/storeStandIn";
import { editorOn } from "../rules/drafts";
import { readBackup } from "./backupFile";
import { MIGRATIONS } from "./migrations";
import { createRepository } from "./repository";
import { ROOT_KEY } from "./root";

const fixture = (name) =>
  readFileSync(require.resolve(`./fixtures/${name}.json`));

const storeOf = async (version, platform) => {
  const store = createStoreStandIn(platform);
  await store.multiSet(
    Object.entries(JSON.parse(fixture(`store-v${version}`))),
  );
  return store;
};

describe.each([1, 2, 3, 4])("version %i", (version) => {
  const file = fixture(`backup-v${version}`);
  const {
    format,
    schemaVersion,
    exportedAt,
    drafts = [],
    ...stored
  } = JSON.parse(file);
  const goals = stored.goals.map(({ daysPerWeek, setAsideOn, ...rest }) => ({
    ...rest,
    ...(daysPerWeek && weekly(daysPerWeek)),
    ...(setAsideOn && asideSince(setAsideOn)),
  }));
  const whole = { ...stored, goals };

  test("a backup opens whole", () => {
    expect([format, schemaVersion]).toEqual(["resolution-backup", version]);
    expect(readBackup(file)).toEqual({ records: whole, drafts, exportedAt });
  });

  test.each(PLATFORMS)(
    "a device store opens whole on %s with its draft, 95%% full or not, and takes a change",
    async (platform) => {
      const store = await storeOf(version, platform);
      const crowded = store.copy();
      crowded.leaveRoom(Math.floor(crowded.used() / 19));
      await createRepository(crowded).tidyUp();
      const opened = await createRepository(crowded).listAll();
      expect(sorted(opened)).toMatchObject({ ...sorted(whole), damaged: [] });
      expect(editorOn(opened, "2027-06-10", "2027-07-01").fields.text).toBe(
        "Not saved yet",
      );

      await createRepository(store).put("goals", goal("new"));
      expect(await readBack(store)).toMatchObject(
        sorted({ ...whole, goals: [...goals, goal("new")] }),
      );
    },
  );

  test("a change marks the store as version 4, which the app of version 3 leaves untouched", async () => {
    const store = await storeOf(version);
    await createRepository(store).put("local", { id: "notice" });
    expect(JSON.parse(await store.getItem(ROOT_KEY)).version).toBe(4);

    const before = store.entries();
    const migrations = { 1: MIGRATIONS[1], 2: MIGRATIONS[2] };
    const older = createRepository(store, { migrations });
    await older.tidyUp();
    await expect(older.put("goals", goal("new"))).rejects.toThrow("storeNewer");
    await expect(older.unlock({})).rejects.toThrow("storeNewer");
    expect(store.entries()).toEqual(before);
  });
});
