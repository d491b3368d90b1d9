import * as fc from "fast-check";
import { addDays, monthOf } from "../rules/days";
import { goal, readBack, storeWith, subGoal, TODAY } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectMonthMarkers } from "./selectors/calendar";
import {
  completeGoal,
  reopenGoal,
  saveAchievement,
} from "./thunks/achievements";
import { toggleCheckIn } from "./thunks/checkIns";
import { deleteGoal } from "./thunks/goals";
import { toggleSubGoal } from "./thunks/subGoals";

const COLORS = { a: "#AA0000", b: "#00BB00", c: "#0000CC" };
const IDS = Object.keys(COLORS);

// Each action gives its thunk, and what it does to a plain model of the goal when it is saved.
const ACTIONS = {
  checkIn: (id, date) => [
    toggleCheckIn({ goalId: id, date }),
    (it) => it.doneOn || it.days.delete(date) || it.days.add(date),
  ],
  tick: (id) => [
    toggleSubGoal({ id: `${id}/step` }),
    (it) => it.doneOn || (it.isTicked = !it.isTicked),
  ],
  complete: (id, _date, today) => [
    completeGoal({ id }),
    (it) => (it.doneOn ??= today),
  ],
  reopen: (id) => [reopenGoal({ id }), (it) => (it.doneOn = null)],
  milestone: (id, date) => [
    saveAchievement({ fields: { goalId: id, date, note: "" } }),
    (it) => it.milestones.push(date),
  ],
  delete: (id) => [deleteGoal({ id }), (_it, model) => model.delete(id)],
};

const KINDS =
  "checkIn checkIn checkIn tick complete complete reopen milestone undo undo nextDay restart".split(
    " ",
  );

const step = fc.record({
  kind: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...KINDS) },
    { weight: 1, arbitrary: fc.constant("delete") },
  ),
  id: fc.constantFrom(...IDS),
  daysAgo: fc.nat(7),
  failsAt: fc.option(fc.nat(3), { freq: 2 }),
});

const plainMarkers = (model, month) => {
  const markers = {};
  const at = (day) =>
    day.startsWith(month)
      ? (markers[day] ??= { dots: [], stars: 0, pen: false })
      : { dots: [] };
  for (const [id, { days, milestones, doneOn }] of model) {
    for (const day of days) at(day).dots.push(COLORS[id]);
    for (const day of [...milestones, ...(doneOn ? [doneOn] : [])])
      at(day).stars += 1;
  }
  return markers;
};

const expectAgreement = async (app, disk, model) => {
  const stored = await readBack(disk);
  expect(stored.goals.map(({ id }) => id)).toEqual([...model.keys()]);
  for (const { id, status, completedAt } of stored.goals) {
    const { doneOn, isTicked } = model.get(id);
    const stars = stored.achievements.filter(
      ({ goalId, type }) => goalId === id && type === "goal_completed",
    );
    expect([
      status,
      completedAt?.slice(0, 10),
      stars.map(({ date }) => date),
    ]).toEqual(
      doneOn ? ["completed", doneOn, [doneOn]] : ["active", undefined, []],
    );
    expect(stored.subGoals.find(({ goalId }) => goalId === id).done).toBe(
      isTicked,
    );
  }
  expect(
    [...stored.subGoals, ...stored.checkIns, ...stored.achievements].filter(
      ({ goalId }) => !model.has(goalId),
    ),
  ).toEqual([]);
  for (const month of new Set([
    monthOf(app.world.today),
    monthOf(addDays(app.world.today, -7)),
  ])) {
    expect(selectMonthMarkers(app.getState(), month)).toEqual(
      plainMarkers(model, month),
    );
  }
};

test("stars, records and markers agree after every step of a random life", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("ios", "android", "web"),
      fc.array(step, { minLength: 30, maxLength: 60 }),
      async (platform, steps) => {
        const goals = IDS.map((id, order) =>
          goal(id, { order, color: COLORS[id] }),
        );
        const disk = await storeWith(
          { goals, subGoals: IDS.map((id) => subGoal(id, "step")) },
          platform,
        );
        const model = new Map(
          IDS.map((id) => [
            id,
            { days: new Set(), milestones: [], doneOn: null, isTicked: false },
          ]),
        );
        let app = await openApp(disk);
        let undo = null;

        for (const [index, { kind, id, daysAgo, failsAt }] of steps.entries()) {
          const { today } = app.world;
          const offered = undo;
          undo = null;
          if (kind === "nextDay") app.world.today = addDays(today, 1 + daysAgo);
          else if (kind === "restart") {
            disk.restart();
            app = await openApp(disk, { today, idPrefix: `run${index}` });
          } else if (kind === "undo") {
            if (offered && !(await app.run(offered.thunk)).error)
              offered.it.doneOn = offered.doneOn;
          } else {
            const [thunk, apply] = ACTIONS[kind](
              id,
              addDays(today, -daysAgo),
              today,
            );
            const it = model.get(id);
            const doneOn = it?.doneOn;
            if (failsAt !== null) disk.failAt(failsAt, "reject");
            const { error, toast } = await app.run(thunk);
            if (!error && it) apply(it, model);
            disk.heal();
            if (it && it.doneOn !== doneOn)
              undo = { thunk: toast.undo, it, doneOn };
          }
          await expectAgreement(app, disk, model);
        }
      },
    ),
    { seed: 2027, numRuns: 60 },
  ));

test("three quick taps on Mark complete make one star and one celebration", async () => {
  const disk = await storeWith({ goals: [goal("a")] });
  const app = await openApp(disk);
  const outcomes = await Promise.all(
    [1, 2, 3].map(() => app.run(completeGoal({ id: "a" }))),
  );
  expect((await readBack(disk)).achievements).toMatchObject([{ date: TODAY }]);
  expect(outcomes.filter(({ toast }) => toast)).toHaveLength(1);
});
