import * as fc from "fast-check";
import { addDays } from "../rules/days";
import { anyCheckIns, anyGoal, HISTORY_TODAY } from "../testing/histories";
import {
  checkInRun,
  goal,
  star,
  storeWith,
  subGoal,
  TODAY,
} from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectStars } from "./selectors/calendar";
import { selectLandmarks } from "./selectors/story";
import { saveCheckIn, toggleCheckIn } from "./thunks/checkIns";
import { toggleSubGoal } from "./thunks/subGoals";

const open = async (data, today) => openApp(await storeWith(data), { today });
const toggle = (app, date) => app.run(toggleCheckIn({ goalId: "g", date }));

test("filling in a day, and unchecking and checking another, leave one landmark of 7 days", async () => {
  const app = await open({
    goals: [goal("g")],
    checkIns: checkInRun("g", TODAY, 7),
  });
  expect((await toggle(app, "2027-06-03")).toast).toBeUndefined();
  await toggle(app, "2027-06-06");
  expect(selectStars(app.getState(), "2027")).toEqual([]);
  expect((await toggle(app, "2027-06-06")).toast).toMatchObject({
    message: "inARow.days",
    values: { count: 7 },
  });
  expect(selectStars(app.getState(), "2027")).toMatchObject([
    { type: "landmark", date: "2027-06-09" },
  ]);
  expect(app.getState().records.achievements).toEqual([]);
});

test("a check-in that is moved to yesterday names the landmark that it then makes", async () => {
  const app = await open({
    goals: [goal("g")],
    checkIns: checkInRun("g", "2027-06-08", 6),
  });
  app.world.isSmallHours = true;
  const { toast } = await toggle(app, TODAY);
  expect((await app.run(toast.offer.thunk)).toast.moreLines).toMatchObject([
    { date: "2027-06-09", values: { count: 7 } },
  ]);
});

test("a tick's landmark is on the calendar of a goal that has no check-ins", async () => {
  const subGoals = Array.from({ length: 10 }, (_, index) =>
    subGoal("g", `${index}`, { done: index < 2 }),
  );
  const app = await open({ goals: [goal("g")], subGoals });
  expect((await app.run(toggleSubGoal({ id: "g/5" }))).toast.message).toBe(
    "quarters.1",
  );
  expect(selectStars(app.getState(), TODAY)).toHaveLength(1);
});

test("landmarks depend on the records alone, and not on the order in which they were made", () =>
  fc.assert(
    fc.asyncProperty(
      anyGoal,
      anyCheckIns,
      fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7]),
      fc.nat(7),
      async (made, all, daysAgo, slip) => {
        const dayAt = (ago) => addDays(HISTORY_TODAY, -ago);
        const older = all.filter(({ date }) => date < dayAt(7));
        const landmarksAfter = async (checkIns, order, slips) => {
          const goals = [{ ...made, count: { target: 1500, unit: "km" } }];
          const app = await open({ goals, checkIns }, HISTORY_TODAY);
          for (const ago of order)
            await app.dispatch(
              saveCheckIn({
                goalId: "g",
                date: dayAt(ago),
                fields: { amount: 30 * ago },
              }),
            );
          for (const ago of slips) await toggle(app, dayAt(ago));
          const state = app.getState();
          return selectLandmarks(state, state.records.goals[0]);
        };
        expect(await landmarksAfter(older, daysAgo, [slip, slip])).toEqual(
          await landmarksAfter(
            [...older].reverse(),
            [...daysAgo].sort().reverse(),
            [],
          ),
        );
      },
    ),
    { seed: 2027, numRuns: 60 },
  ));

test("a year lists its achievements before its landmarks", async () => {
  const app = await open({
    goals: [goal("g")],
    checkIns: checkInRun("g", TODAY, 30),
    achievements: [star("g", "2027-01-16")],
  });
  expect(selectStars(app.getState(), "2027").map(({ date }) => date)).toEqual([
    "2027-01-16",
    TODAY,
    "2027-05-18",
  ]);
});
