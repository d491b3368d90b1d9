import * as fc from "fast-check";
import {
  checkIn,
  checkInRun,
  entry,
  goal,
  readBack,
  sorted,
  storeWith,
  TODAY,
} from "../testing/records";
import { addDays } from "../rules/days";
import { atEveryStep } from "../testing/changes";
import { createStoreStandIn, PLATFORMS } from "../testing/storeStandIn";
import { latestVersion } from "./migrations";
import { ROOT_KEY } from "./root";
import { createRepository } from "./repository";

const DATA = {
  goals: [goal("a")],
  checkIns: checkInRun("a", TODAY, 1000),
  diary: [entry(TODAY, "Dear diary")],
};
const keyWith = (store, text) =>
  store.entries().find(([, value]) => value.includes(text))[0];
const reasonOf = (promise) =>
  promise.then(
    () => "saved",
    ({ reason }) => reason,
  );

test("random puts and removes leave what a Map would hold, in small pages and with none left over", () => {
  const change = fc.array(
    fc.record({ id: fc.nat(60), size: fc.option(fc.nat(200), { freq: 3 }) }),
    { maxLength: 12 },
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(change, { minLength: 5, maxLength: 15 }),
      async (changes) => {
        const store = createStoreStandIn("ios");
        const repository = createRepository(store);
        const model = new Map();
        for (const edits of changes) {
          const [put, remove] = [[], []];
          for (const [id, size] of new Map(
            edits.map((edit) => [edit.id, edit.size]),
          )) {
            const record = checkIn(`goal${id % 3}`, addDays(TODAY, id), {
              id: String(id).padEnd(id * 150, "x"),
              note: "x".repeat(size),
            });
            (size === null ? remove : put).push(record);
            if (size === null) model.delete(record.id);
            else model.set(record.id, record);
          }
          await repository.batch(() => ({
            put: { checkIns: put },
            remove: { checkIns: remove },
          }));
        }
        const expected = sorted({ checkIns: [...model.values()] });
        expect(sorted({ checkIns: await repository.list("checkIns") })).toEqual(
          expected,
        );
        expect((await readBack(store)).checkIns).toEqual(expected.checkIns);
        const pages = store.entries().filter(([key]) => key.includes(":page:"));
        expect(pages.filter(([, text]) => text.length > 32_001)).toEqual([]);
        expect(pages.flatMap(([, text]) => JSON.parse(text))).toHaveLength(
          model.size,
        );
      },
    ),
    { seed: 2027, numRuns: 60 },
  );
});

test("pages that a failed change left behind go with the next one", async () => {
  for (const step of [0, 1, 2]) {
    const store = await storeWith(DATA);
    const repository = createRepository(store);
    await repository.put("goals", goal("b"));
    const count = store.entries().length;
    store.failAt(step, "crash");
    await reasonOf(repository.put("goals", goal("c")));
    store.heal();
    await repository.put("goals", goal("d"));
    expect(store.entries()).toHaveLength(count);
  }
});

test.each(PLATFORMS)(
  "on %s, the pages of a killed change go at the next start, and do not return if the root is then lost",
  async (platform) => {
    const base = await storeWith(DATA, platform);
    const steps = await atEveryStep(async (step) => {
      const store = base.copy();
      store.failAt(step, "crash");
      await reasonOf(
        createRepository(store).batch(() => ({
          put: { goals: [goal("b")] },
          remove: { diary: DATA.diary },
        })),
      );
      const wasKilled = store.hasFired();
      store.restart();
      const afterKill = await readBack(store);
      await createRepository(store).tidyUp();
      await store.multiRemove([ROOT_KEY]);
      expect(await readBack(store)).toEqual(afterKill);
      return wasKilled;
    });
    expect(steps).toBeGreaterThan(2);
  },
);

test("a field that no shape declares is refused, unless the store has it already", async () => {
  const odd = goal("odd", { descriptiom: "One bit has changed" });
  const store = await storeWith({ goals: [odd] });
  const repository = createRepository(store);
  await expect(
    repository.put("goals", goal("b", { icon: "star" })),
  ).rejects.toMatchObject({
    reason: "unknownField",
    values: { where: "goals.icon" },
  });
  await repository.put("goals", { ...odd, title: "Edited", icon: undefined });
  await repository.put("local", { id: "reminder", time: "20:00" });
  expect(await readBack(store)).toMatchObject({
    goals: [{ ...odd, title: "Edited" }],
    local: [{ time: "20:00" }],
  });
});

test("a check-in leaves every other list the same object", async () => {
  const checkIns = [checkIn("a", TODAY), checkIn("b", TODAY)];
  const repository = createRepository(await storeWith({ ...DATA, checkIns }));
  const before = await repository.open();
  expect(await repository.open()).toBe(before);
  await repository.put("checkIns", checkIn("a", "2027-06-11"));
  const after = await repository.open();
  expect(after.checkIns.get("a")).toHaveLength(2);
  expect(after.checkIns.get("b")).toBe(before.checkIns.get("b"));
  expect(after.goals).toBe(before.goals);
});

test("list, get, put and remove work on one record", async () => {
  const repository = createRepository(createStoreStandIn());
  await repository.put("goals", goal("a"));
  await repository.put("goals", goal("b"));
  await repository.remove("goals", "a");
  expect([
    await repository.list("goals"),
    await repository.get("goals", "a"),
  ]).toEqual([[goal("b")], undefined]);
});

test("the first write carries the format version, in a root too long for iOS to inline", async () => {
  const store = createStoreStandIn();
  await createRepository(store).put("goals", goal("a"));
  const root = await store.getItem(ROOT_KEY);
  expect([JSON.parse(root).version, root.length > 1024]).toEqual([
    latestVersion(),
    true,
  ]);
});

test("opening reads no diary and writes nothing, and a check-in writes one page", async () => {
  const seeded = await storeWith(DATA);
  const store = seeded.copy();
  const repository = createRepository(store);
  expect((await repository.open()).diary).toBeNull();
  await repository.tidyUp();
  expect(store.readKeys).not.toContain(keyWith(seeded, "Dear diary"));
  expect(store.written).toBe(0);
  await repository.put("checkIns", checkIn("a", "2027-06-11"));
  expect(store.written).toBeLessThan(34_000);
});

test("an entry saved while the diary is still being read joins the stored ones", async () => {
  const store = await storeWith(DATA);
  const slow = {
    ...store,
    multiGet: (keys) =>
      new Promise((resolve) => setTimeout(resolve, 20)).then(() =>
        store.multiGet(keys),
      ),
  };
  const repository = createRepository(slow);
  await Promise.all([
    repository.open(["diary"]),
    repository.put("diary", entry("2027-06-11", "Next")),
  ]);
  expect((await readBack(store)).diary).toHaveLength(2);
});

test.each(["", "{", "{}", "[]", "[null]", '"text"'])(
  "a page holding %j locks its own collection only",
  async (text) => {
    const store = await storeWith(DATA);
    const key = keyWith(store, "Dear diary");
    await store.setItem(key, text);
    const repository = createRepository(store);
    expect(
      await reasonOf(repository.put("diary", entry("2027-06-11", "Next"))),
    ).toBe("partDamaged");
    expect(await reasonOf(repository.put("goals", goal("b")))).toBe("saved");
    expect(await store.getItem(key)).toBe(text);
  },
);

test("with the root lost, a page that a cut-short change had replaced is set apart, not counted twice", async () => {
  const store = await storeWith(DATA);
  const key = keyWith(store, '"title"');
  const old = await store.getItem(key);
  await createRepository(store).put("goals", goal("a", { title: "Newer" }));
  await store.setItem(key, old);
  await store.multiRemove([ROOT_KEY]);
  expect(await readBack(store)).toMatchObject({
    goals: [{ title: "Newer" }],
    unreadable: [{ text: old.slice(1, -1) }],
  });
});

test("a record that Android could not read back is refused", async () => {
  const repository = createRepository(createStoreStandIn("android"));
  expect(
    await reasonOf(
      repository.put("goals", goal("語".repeat(700_000), { title: "Long id" })),
    ),
  ).toBe("recordTooLarge");
});
