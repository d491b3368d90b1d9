import * as fc from "fast-check";
import { addDays, monthOf } from "../rules/days";
import { recount, shownOn } from "../testing/plainYear";
import { goal, readBack, storeWith, subGoal } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectCompletion, selectSubGoals } from "./selectors/goals";
import { goalChosen } from "./slices/calendar";
import {
  completeGoal,
  reopenGoal,
  saveAchievement,
} from "./thunks/achievements";
import { toggleCheckIn } from "./thunks/checkIns";
import { deleteGoal, startAgain } from "./thunks/goals";
import { resumeGoal, setAside } from "./thunks/pauses";
import { readToday } from "./thunks/perform";
import { toggleSubGoal } from "./thunks/subGoals";

const COLORS = { a: "#AA0000", b: "#00BB00", c: "#0000CC" };
const START = "2027-12-22";
const fresh = (title, year) => ({
  title,
  year,
  color: COLORS[title],
  days: new Set(),
  milestones: [],
  doneOn: null,
  asideOn: null,
  isTicked: false,
});

// Each action gives its thunk, and what it does to a plain model when it is saved.
const ACTIONS = {
  checkIn: ({ id, it, date, today }) => [
    toggleCheckIn({ goalId: id, date, isOnGoalPage: true }),
    () => {
      if (it.days.delete(date)) return;
      it.days.add(date);
      if (date === today) it.asideOn = null;
    },
  ],
  tick: ({ id, it, state }) => [
    toggleSubGoal(selectSubGoals(state, id)[0]),
    () => {
      it.isTicked = !it.isTicked;
    },
  ],
  complete: ({ id, it, today }) => [
    completeGoal({ id }),
    () => Object.assign(it, { doneOn: it.doneOn ?? today, asideOn: null }),
  ],
  reopen: ({ id, it }) => [
    reopenGoal({ id }),
    () => {
      it.doneOn = null;
    },
  ],
  move: ({ id, it, date, state }) =>
    it.doneOn && [
      saveAchievement({ id: selectCompletion(state, id).id, fields: { date } }),
      () => {
        it.doneOn = date;
      },
    ],
  milestone: ({ id, it, date }) => [
    saveAchievement({ fields: { goalId: id, date } }),
    () => it.milestones.push(date),
  ],
  aside: ({ id, it, today }) => [
    setAside({ id }),
    () => {
      it.asideOn ??= today;
    },
  ],
  resume: ({ id, it }) => [
    resumeGoal({ id }),
    () => {
      it.asideOn = null;
    },
  ],
  again: ({ id, it, today, model }) => [
    startAgain({ id }),
    ({ records }) => {
      const year = Number(today.slice(0, 4));
      if (
        [...model.values()].some(
          (other) => other.title === it.title && other.year === year,
        )
      )
        return;
      const copy = fresh(it.title, year);
      model.set(records.goals.at(-1).id, copy);
      if (it.doneOn || it.asideOn) return;
      it.asideOn = `${year}-01-01`;
      for (const day of it.days)
        if (day >= it.asideOn && it.days.delete(day)) copy.days.add(day);
    },
  ],
  delete: ({ id, model }) =>
    model.size > 1 && [deleteGoal({ id }), () => model.delete(id)],
};

const KINDS =
  "checkIn checkIn checkIn checkIn tick complete complete reopen move move milestone aside resume again undo undo undo nextDay restart".split(
    " ",
  );

const step = fc.record({
  kind: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...KINDS) },
    { weight: 1, arbitrary: fc.constant("delete") },
  ),
  pick: fc.nat(11),
  daysAgo: fc.nat(7),
  failsAt: fc.option(fc.nat(3), { freq: 2 }),
});

const expectAgreement = async (app, disk, model, picked) => {
  const { goals, subGoals, checkIns, achievements } = await readBack(disk);
  const stored = goals.map(({ id, status, completedAt, pauses }) => [
    id,
    status,
    completedAt?.slice(0, 10) ?? null,
    achievements
      .filter((it) => it.goalId === id && it.type === "goal_completed")
      .map(({ date }) => date),
    pauses?.find(({ to }) => !to)?.from ?? null,
    subGoals.find(({ goalId }) => goalId === id).done,
  ]);
  const modelled = [...model].map(([id, { doneOn, asideOn, isTicked }]) => [
    id,
    doneOn ? "completed" : "active",
    doneOn,
    doneOn ? [doneOn] : [],
    asideOn,
    isTicked,
  ]);
  expect(stored.sort()).toEqual(modelled.sort());
  expect(
    [...subGoals, ...checkIns, ...achievements].filter(
      ({ goalId }) => !model.has(goalId),
    ),
  ).toEqual([]);

  const { today } = app.world;
  for (const chosenId of [null, picked]) {
    app.dispatch(goalChosen(chosenId));
    for (const period of new Set([
      monthOf(today),
      monthOf(addDays(today, -7)),
      "2027",
      "2028",
    ])) {
      expect(shownOn(app.getState(), period)).toEqual(
        recount(model, period, model.has(chosenId) ? chosenId : null),
      );
    }
  }
};

test("stars, records, markers, the legend and the year's totals agree after every step of a random life", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("ios", "android", "web"),
      fc.array(step, { minLength: 40, maxLength: 60 }),
      async (platform, steps) => {
        let model = new Map([
          ["a", fresh("a", 2026)],
          ["b", fresh("b", 2027)],
          ["c", fresh("c", 2027)],
        ]);
        const goals = [...model].map(([id, { year, color }], order) =>
          goal(id, { year, color, order }),
        );
        const disk = await storeWith(
          { goals, subGoals: goals.map(({ id }) => subGoal(id, "step")) },
          platform,
        );
        let app = await openApp(disk, { today: START });
        let undo = null;

        for (const [
          index,
          { kind, pick, daysAgo, failsAt },
        ] of steps.entries()) {
          const { today } = app.world;
          const [id, it] = [...model][pick % model.size];
          const offered = undo;
          undo = null;
          if (kind === "nextDay") {
            app.world.today = addDays(today, 1 + daysAgo);
            app.dispatch(readToday());
          } else if (kind === "restart") {
            disk.restart();
            app = await openApp(disk, { today, idPrefix: `run${index}` });
          } else if (kind === "undo") {
            if (offered && !(await app.run(offered.thunk)).error)
              model = offered.before;
          } else {
            const date = addDays(today, -daysAgo);
            const [thunk, apply] =
              ACTIONS[kind]({
                id,
                it,
                date,
                today,
                model,
                state: app.getState(),
              }) || [];
            if (!thunk) continue;
            const before = new Map(
              [...model].map(([key, was]) => [
                key,
                {
                  ...was,
                  days: new Set(was.days),
                  milestones: [...was.milestones],
                },
              ]),
            );
            if (failsAt !== null) disk.failAt(failsAt, "reject");
            const { error, toast } = await app.run(thunk);
            if (!error) apply(app.getState());
            else if (failsAt === null)
              expect([error.reason, Boolean(it.doneOn)]).toEqual([
                "goalCompleted",
                true,
              ]);
            disk.heal();
            undo = toast?.undo && { thunk: toast.undo, before };
          }
          await expectAgreement(app, disk, model, id);
        }
      },
    ),
    { seed: 2027, numRuns: 30 },
  ));
