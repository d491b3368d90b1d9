import {
  asideSince,
  checkIn,
  checkInRun,
  goal,
  readBack,
  star,
  storeWith,
  subGoal,
  TODAY,
} from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { completeGoal, reopenGoal } from "./thunks/achievements";
import { saveCheckIn, toggleCheckIn } from "./thunks/checkIns";
import { startAgain } from "./thunks/goals";
import { toggleSubGoal } from "./thunks/subGoals";

const YESTERDAY = "2027-06-09";
const check = (date, more) => toggleCheckIn({ goalId: "a", date, ...more });

const appWith = async (fields, lists) => {
  const disk = await storeWith({ goals: [goal("a", fields)], ...lists });
  return { ...(await openApp(disk)), stored: () => readBack(disk) };
};

test("Undo of Start again is refused once the copy has a check-in", async () => {
  const app = await appWith({ year: 2026, count: { target: 9 } });
  const { toast } = await app.run(startAgain({ id: "a" }));
  await app.run(
    saveCheckIn({ goalId: "id-1", date: TODAY, fields: { note: "Mine" } }),
  );
  expect(toast.stillHolds(app.getState().records)).toBe(false);
  expect((await app.run(toast.undo)).error.reason).toBe("changedSince");
  expect((await app.stored()).checkIns).toMatchObject([{ note: "Mine" }]);
});

test("Undo of a completion leaves a set-aside goal set aside", async () => {
  const app = await appWith(asideSince("2027-05-01"));
  const before = await app.stored();
  await app.run((await app.run(completeGoal({ id: "a" }))).toast.undo);
  expect(await app.stored()).toEqual(before);
});

test("Undo of Reopen is refused once the goal has a new check-in", async () => {
  const app = await appWith();
  await app.run(completeGoal({ id: "a" }));
  const { toast } = await app.run(reopenGoal({ id: "a" }));
  await app.run(check(TODAY));
  expect((await app.run(toast.undo)).error.reason).toBe("changedSince");
});

test("three quick taps on Mark complete make one star and one celebration", async () => {
  const app = await appWith();
  const outcomes = await Promise.all(
    [1, 2, 3].map(() => app.run(completeGoal({ id: "a" }))),
  );
  expect((await app.stored()).achievements).toMatchObject([{ date: TODAY }]);
  expect(outcomes.filter(({ toast }) => toast)).toHaveLength(1);
});

test("a streak is offered a star beside another on its day, and not once it is broken", async () => {
  const app = await appWith(
    {},
    {
      checkIns: checkInRun("a", YESTERDAY, 6),
      achievements: [star("a", TODAY)],
    },
  );
  const { toast } = await app.run(check(TODAY));
  expect(toast).toMatchObject({ message: "inARow.days", values: { count: 7 } });
  await app.run(check("2027-06-06"));
  expect((await app.run(toast.offer.thunkOf("7 days"))).error.reason).toBe(
    "changedSince",
  );
});

test("a double tap brings the same check-in and the same tick back", async () => {
  const app = await appWith(
    {},
    {
      checkIns: [checkIn("a", TODAY, { note: "Rain", amount: 2.5 })],
      subGoals: [
        subGoal("a", "one", { done: true, doneAt: "2027-02-01T09:00:00Z" }),
      ],
    },
  );
  const before = await app.stored();
  await Promise.all(
    [
      check(TODAY),
      check(TODAY),
      toggleSubGoal({ id: "a/one" }),
      toggleSubGoal({ id: "a/one" }),
    ].map(app.run),
  );
  expect(await app.stored()).toEqual(before);
});

test.each([
  ["today, from its page", TODAY, true, "aside.resumed", YESTERDAY],
  ["yesterday, from its page", YESTERDAY, true, undefined, null],
  ["today, from elsewhere", TODAY, false, undefined, null],
])(
  "a set-aside goal is checked in %s",
  async (_name, date, isOnGoalPage, message, to) => {
    const app = await appWith(asideSince("2027-05-01"));
    const { toast } = await app.run(check(date, { isOnGoalPage }));
    expect([
      toast?.message,
      (await app.stored()).goals[0].pauses[0].to,
    ]).toEqual([message, to]);
  },
);

test("in the small hours a check-in moves to yesterday with its amount, and today can then be checked afresh", async () => {
  const app = await appWith();
  app.world.isSmallHours = true;
  const { toast } = await app.run(
    saveCheckIn({ goalId: "a", date: TODAY, fields: { amount: 5 } }),
  );
  await app.run(toast.offer.thunkOf());
  expect((await app.run(check(TODAY))).toast).toBeUndefined();
  const { checkIns } = await app.stored();
  expect(checkIns.map(({ date, amount }) => [date, amount])).toEqual([
    [YESTERDAY, 5],
    [TODAY, undefined],
  ]);
});

test("a note can be corrected at any age, but cannot check an old day in", async () => {
  const app = await appWith(
    {},
    { checkIns: [checkIn("a", "2020-01-01", { amount: 3 })] },
  );
  const note = (date) =>
    app.run(saveCheckIn({ goalId: "a", date, fields: { note: " Snow " } }));
  await note("2020-01-01");
  expect((await note("2020-01-02")).error.reason).toBe("outsideWindow");
  expect((await app.stored()).checkIns).toMatchObject([
    { note: "Snow", amount: 3 },
  ]);
});
