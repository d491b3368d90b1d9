import {
  asideSince,
  checkIn,
  entry,
  goal,
  readBack,
  storeWith,
  subGoal,
  TODAY,
} from "../testing/records";
import { openApp } from "../testing/storeHarness";
import {
  completeGoal,
  reopenGoal,
  saveAchievement,
} from "./thunks/achievements";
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

test("Undo of Start again is refused once a diary entry links the copy", async () => {
  const app = await appWith({ year: 2026, count: { target: 9 } });
  const { toast } = await app.run(startAgain({ id: "a" }));
  await app.repository.put(
    "diary",
    entry(TODAY, "Afresh", { goalIds: ["id-1"] }),
  );
  expect((await app.run(toast.undo)).error.reason).toBe("changedSince");
});

test("Start again hands the copy this year's check-ins and time off, and Undo puts them back", async () => {
  const timeOff = (from, to) => ({ from, to, kind: "time_off" });
  const holiday = timeOff("2027-08-01", "2027-08-14");
  const app = await appWith(
    {
      year: 2026,
      count: { target: 900, unit: "km" },
      pauses: [timeOff("2026-12-24", "2027-01-02"), holiday],
    },
    {
      checkIns: [
        checkIn("a", "2026-12-31", { amount: 5 }),
        checkIn("a", "2027-01-01", { amount: 20, note: "Ice" }),
      ],
    },
  );
  const before = await app.stored();
  const { toast } = await app.run(startAgain({ id: "a" }));
  expect(await app.stored()).toMatchObject({
    goals: [
      {
        pauses: [
          timeOff("2026-12-24", "2026-12-31"),
          { from: "2027-01-01", to: null, kind: "set_aside" },
        ],
      },
      { pauses: [timeOff("2027-01-01", "2027-01-02"), holiday] },
    ],
    checkIns: [
      { goalId: "a", amount: 5 },
      { goalId: "id-1", amount: 20, note: "Ice" },
    ],
  });
  await app.run(toast.undo);
  expect(await app.stored()).toEqual(before);
});

test("Undo of a removal is refused once the goal is completed", async () => {
  const app = await appWith({}, { checkIns: [checkIn("a", YESTERDAY)] });
  const { toast } = await app.run(check(YESTERDAY));
  await app.run(completeGoal({ id: "a" }));
  expect((await app.run(toast.undo)).error.reason).toBe("changedSince");
});

test("a completed goal's amount can be corrected, but the goal takes no new check-in", async () => {
  const app = await appWith(
    {},
    { checkIns: [checkIn("a", YESTERDAY, { amount: 50 })] },
  );
  await app.run(completeGoal({ id: "a" }));
  const save = (date) =>
    app.run(saveCheckIn({ goalId: "a", date, fields: { amount: 5 } }));
  await save(YESTERDAY);
  expect((await save(TODAY)).error.reason).toBe("goalCompleted");
  expect((await app.stored()).checkIns).toMatchObject([{ amount: 5 }]);
});

test.each([
  ["2027-06-01", "2027-01-01", undefined],
  ["2027-06-01", "2026-12-31", "earlyCompletion"],
  ["2026-12-20", "2026-12-20", undefined],
  ["2026-12-20", "2026-12-19", "earlyCompletion"],
])(
  "a 2027 goal made on %s has its completion moved to %s: %s",
  async (madeOn, date, reason) => {
    const app = await appWith({ createdAt: `${madeOn}T12:00:00Z` });
    const { completionId } = await app.run(completeGoal({ id: "a" }));
    const { error } = await app.run(
      saveAchievement({ id: completionId, fields: { date } }),
    );
    expect(error?.reason).toBe(reason);
  },
);

test("a first check-in on next year's goal fixes its start, so the wait is no miss", async () => {
  const app = await appWith({ year: 2028 });
  await app.run(check(YESTERDAY));
  expect((await app.stored()).goals).toMatchObject([
    { startDate: "2028-01-01" },
  ]);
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
  await app.run(toast.offer.thunk);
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
