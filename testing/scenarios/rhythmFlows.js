import { weekdayOf } from "../../rules/days";
import { checkInRun, goal, TODAY, weekly } from "../records";

const YESTERDAY = "2027-06-09";

/** Check-ins on those `weekdays` of the whole `weeks` before this one. Today is a Thursday. */
const gymDays = (weeks, weekdays) =>
  checkInRun("Gym", "2027-06-05", 7 * weeks).filter(({ date }) =>
    weekdays.includes(weekdayOf(date)),
  );

/** How often, the first weekday, and the edges of the day. */
export const rhythmFlows = (user) => {
  test.each([
    ["from-now", "20 weeks", "100%", "0 of 2 this week"],
    ["from-start", "0 weeks", "0%", "0 of 3 this week"],
  ])(
    "raising two a week to three, %s, leaves %s and %s",
    async (choice, streak, kept, thisWeek) => {
      await user.start({
        data: {
          goals: [goal("Gym", weekly(2))],
          checkIns: gymDays(20, [1, 4]),
        },
      });
      await user.openGoal("Gym");
      await user.tap("edit-goal");
      await user.doubleTap("per-week", "per-week");
      await user.doubleTap("weekday-1", "weekday-1");
      await user.counts("from-start", 0);
      await user.tap("times-more");
      await user.findsChecked("from-now", true);
      await user.tap(choice);
      await user.tap("save");
      await user.reads("goal-period", thisWeek);
      await user.openGoal("Gym");
      await user.reads("period-streak", streak);
      await user.reads("kept-percent", kept);
      await user.counts(
        { text: "Before: 2 days a week" },
        choice === "from-now" ? 1 : 0,
      );
    },
  );

  test("seven weekdays are refused in the form, which keeps them", async () => {
    await user.start();
    await user.tapText("Gym three days a week");
    for (const weekday of [0, 2, 4, 6]) await user.tap(`weekday-${weekday}`);
    await user.tap("save");
    await user.sees("Choose from 1 to 6 days.");
    await user.tap("weekday-4");
    await user.tap("save");
    await user.reads("goal-period", "0 of 6 this week");
  });

  test.each([
    ["Keep their weeks", /^22 weeks$/],
    ["Count again", /^[01] weeks?$/],
  ])(
    "a first weekday that would lower a streak asks, and %s leaves %s",
    async (answer, streak) => {
      // These are a Sunday and the next day, every fortnight: one in each week that starts on Monday.
      const checkIns = checkInRun("Gym", "2027-06-07", 142).filter(
        (_, index) => index % 14 < 2,
      );
      await user.start({
        data: {
          goals: [goal("Gym", weekly(1))],
          checkIns,
          settings: { weekStart: 1 },
        },
      });
      await user.reads("goal-period-streak", "22 weeks");
      await user.choose("weekStart", "Sunday");
      await user.reads("dialog", /Change these goals' weeks too\?\s*Gym/);
      await user.tapText(answer);
      await user.tap("tab-goals");
      await user.reads("goal-period-streak", streak);
    },
  );

  test("a goal that is not due is left out of the banner, and still takes a tap", async () => {
    await user.start({
      data: {
        goals: [goal("Read"), goal("Gym", { order: 1, ...weekly(2, [1, 5]) })],
        checkIns: checkInRun("Read", TODAY, 1),
      },
    });
    await user.reads("today-banner", "Thursday, all done: 1 of 1");
    await user.tapLabel("Check in, not due today: Gym");
    await user.reads("today-banner", "Thursday, all done: 2 of 2");
  });

  test("at 00:20 three goals are checked for yesterday in four taps", async () => {
    await user.start({
      now: `${TODAY}T00:20:00Z`,
      data: { goals: ["a", "b", "c"].map((id) => goal(id)) },
    });
    await user.tap("yesterday");
    for (const index of [0, 1, 2]) await user.tap({ id: "day-check", index });
    await user.hasStored(({ checkIns }) =>
      expect(checkIns.map(({ date }) => date)).toEqual([
        YESTERDAY,
        YESTERDAY,
        YESTERDAY,
      ]),
    );
  });

  test("until 04:00 local time, a check-in's toast offers to move it to yesterday", async () => {
    await user.start({
      zone: "Europe/Berlin",
      now: `${TODAY}T01:50:00Z`,
      data: { goals: [goal("Gym"), goal("Read", { order: 1 })] },
    });
    await user.tap("goal-check");
    await user.reads("toast", /Gym\s*Checked in for Thursday/);
    await user.tapText("Move to Wednesday");
    await user.tapText("Checked in for Wednesday");
    expect((await user.stored()).checkIns).toMatchObject([{ date: YESTERDAY }]);
    await user.returnAt(`${TODAY}T02:00:00Z`);
    await user.tapLabel("Check in: Read");
    await user.findsChecked("goal-check", false, true);
    await user.counts("toast", 0);
  });
};
