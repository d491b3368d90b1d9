import {
  checkIn,
  entry,
  goal,
  NOW,
  readBack,
  star,
  storeWith,
  TODAY,
} from "../testing/records";
import { createRepository } from "./repository";

const YESTERDAY = "2027-06-09";
const completion = (goalId, date) =>
  star(goalId, date, { type: "goal_completed" });
const CHECKED = checkIn("a", TODAY);
const DATA = {
  goals: [
    goal("a"),
    goal("b"),
    goal("done", { status: "completed", completedAt: NOW }),
  ],
  checkIns: [CHECKED],
  achievements: [completion("done", TODAY)],
  diary: [entry(YESTERDAY, "First"), entry(TODAY, "Second")],
};

test.each(
  Object.entries({
    "a second check-in on a day": { checkIns: [{ ...CHECKED, id: "new" }] },
    "two new check-ins on a day": {
      checkIns: [checkIn("b", TODAY), checkIn("b", TODAY, { id: "new" })],
    },
    "a new goal's check-in with the id of another goal's": {
      goals: [goal("copy")],
      checkIns: [checkIn("copy", YESTERDAY, { id: CHECKED.id })],
    },
    "a second entry on a day": { diary: [entry(TODAY, "More", { id: "new" })] },
    "an entry moved onto another": {
      diary: [{ ...DATA.diary[0], date: TODAY }],
    },
    "a second completion": { achievements: [completion("done", YESTERDAY)] },
    "a completion of an active goal": {
      achievements: [completion("a", TODAY)],
    },
    "a reopened goal that keeps its completion": { goals: [goal("done")] },
  }),
)("%s is refused, and nothing is written", async (_name, put) => {
  const store = await storeWith(DATA);
  const before = store.entries();
  const saving = createRepository(store).batch(() => ({ put }));
  await expect(saving).rejects.toMatchObject({ reason: "changedSince" });
  expect(store.entries()).toEqual(before);
});

test("a record of the wrong shape is refused", async () => {
  const repository = createRepository(await storeWith(DATA));
  await expect(
    repository.put("checkIns", checkIn("a", "2027-02-30")),
  ).rejects.toMatchObject({ reason: "invalidDate" });
});

test.each([
  ["to another goal under a new id", { id: "new", goalId: "b" }],
  ["to another goal under its own id", { goalId: "b" }],
  ["to yesterday under a new id", { id: "new", date: YESTERDAY }],
  ["to yesterday under its own id", { date: YESTERDAY }],
  ["to a new id on its own day", { id: "new" }],
])(
  "one change moves a check-in %s, and another moves it back",
  async (_name, fields) => {
    const store = await storeWith(DATA);
    const repository = createRepository(store);
    const moved = { ...CHECKED, ...fields };
    for (const [from, to] of [
      [CHECKED, moved],
      [moved, CHECKED],
    ]) {
      await repository.batch(() => ({
        put: { checkIns: [to] },
        remove: { checkIns: [from] },
      }));
      expect(await readBack(store)).toMatchObject({
        checkIns: [to],
        damaged: [],
      });
    }
  },
);

test("a clash that is already stored does not stop another goal's check-in", async () => {
  const checkIns = [CHECKED, { ...CHECKED, id: "twin" }];
  const repository = createRepository(await storeWith({ ...DATA, checkIns }));
  await repository.put("checkIns", checkIn("b", TODAY));
  expect(await repository.list("checkIns")).toEqual([
    ...checkIns,
    checkIn("b", TODAY),
  ]);
});
