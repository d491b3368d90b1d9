// Upgrades, tried with one more version than there is.
import { DATA } from "../testing/changes";
import { version1Store } from "../testing/plainStore";
import { backupOf, goal, NOW } from "../testing/records";
import { readBackup, writeBackup } from "./backupFile";
import { latestVersion, MIGRATIONS } from "./migrations";
import { createRepository } from "./repository";

const NEXT = latestVersion() + 1;
const migrations = {
  ...MIGRATIONS,
  [NEXT - 1]: { goals: (old) => ({ description: "added", ...old }) },
};
const open = (store) => createRepository(store, { migrations });
const upgraded = [{ description: "added" }, { description: "added" }];

test("an old store opens upgraded with no write, so a full disk changes nothing, and its backup is of the new version", async () => {
  const store = await version1Store(DATA);
  store.leaveRoom(0);
  const stored = await open(store).listAll();
  expect(JSON.parse(writeBackup(stored, NOW, migrations))).toMatchObject({
    schemaVersion: NEXT,
    goals: upgraded,
    diary: DATA.diary,
  });
  expect(store.written).toBe(0);
});

test("a damaged page neither blocks the upgrade nor is written over by it", async () => {
  const store = await version1Store(DATA);
  const [key] = store.entries().find(([, text]) => text.includes("long long"));
  await store.setItem(key, '[{"text":"long lo');
  await open(store).put("goals", goal("c", { description: "own" }));
  expect(await open(store).listAll()).toMatchObject({
    goals: [...upgraded, { description: "own" }],
    damaged: ["diary"],
  });
  expect(await store.getItem(key)).toBe('[{"text":"long lo');
});

test("a store that a newer version has written is left alone, even by Restore, until that version opens it", async () => {
  const store = await version1Store(DATA);
  await open(store).put("goals", goal("c"));
  const before = store.entries();
  const older = createRepository(store);
  for (const change of [older.put("goals", goal("d")), older.replaceAll(DATA)])
    await expect(change).rejects.toMatchObject({ reason: "storeNewer" });
  expect(store.entries()).toEqual(before);
  expect(await open(store).list("goals")).toHaveLength(3);
});

test("an old backup goes through the steps after its version, and a current one through none", () => {
  const goalsOf = (schemaVersion) =>
    readBackup(
      Buffer.from(JSON.stringify({ ...backupOf(DATA), schemaVersion })),
      null,
      migrations,
    ).records.goals;
  expect(goalsOf(1)).toMatchObject(upgraded);
  expect(goalsOf(NEXT)).toEqual(DATA.goals);
});
