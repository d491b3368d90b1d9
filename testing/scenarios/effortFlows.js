import { addDays, weekdayOf } from "../../rules/days";
import {
  checkIn,
  checkInRun,
  entry,
  goal,
  star,
  subGoal,
  TODAY,
  weekly,
} from "../records";

const YESTERDAY = "2027-06-09";
const run = (lastDay, length, fields) => ({
  goals: [goal("Run", fields)],
  checkIns: checkInRun("Run", lastDay, length),
});

/** Mondays, Wednesdays and Fridays for `weeks` whole weeks, and this week's two so far. Today is a Thursday. */
const threeAWeek = (weeks) => {
  const { goals, checkIns } = run(YESTERDAY, 7 * weeks + 3, weekly(3));
  return {
    goals,
    checkIns: checkIns.filter(({ date }) =>
      [1, 3, 5].includes(weekdayOf(date)),
    ),
  };
};

/** The card, the weekly aim and the goal's page. */
export const effortFlows = (user) => {
  const cells = (counts) =>
    user.eventually(async () => {
      const drawn = {};
      for (const state of Object.keys(counts)) {
        const [{ path = "" } = {}] = await user.find({
          id: `cells-${state}`,
          within: "year-map",
        });
        drawn[state] = path.split("M").length - 1;
      }
      expect(drawn).toEqual(counts);
    });

  test("a card shows its week, its percent and its sub-goals, and one tap mends a run", async () => {
    const subGoals = ["a", "b", "c"].map((title, order) =>
      subGoal("Run", title, { order, done: order === 0 }),
    );
    await user.start({ data: { ...run("2027-06-08", 79), subGoals } });
    await user.reads("goal-card", /33%.*0 days.*1 of 3/s);
    await user.counts("recent-kept", 5);
    await user.counts("recent-missed", 1);
    await user.counts("all-done", 0);
    await user.tap("goal-check");
    await user.counts("all-done", 1);
    await user.reads("goal-rescue", "Did it yesterday? Makes 81 days");
    await user.doubleTap("goal-rescue", "goal-check");
    await user.reads("goal-streak", "81 days");
    await user.counts("goal-rescue", 0);
    await user.tapText("Undo");
    await user.reads("goal-streak", "1 day");
    await user.counts("goal-rescue", 1);
  });

  test("a weekly aim leads with its week, and its rest days are no misses", async () => {
    await user.start({ data: threeAWeek(9) });
    await user.reads("goal-period", "2 of 3 this week");
    await user.reads("goal-period-streak", "9 weeks");
    await user.counts("goal-streak", 0);
    await user.counts("recent-kept", 0);
    await user.tap("goal-check");
    await user.reads("goal-period", "Done this week");
    await user.reads("today-banner", "Thursday, all done: 1 of 1");
    await user.returnAt("2027-06-12T12:00:00Z");
    await user.reads("today-banner", "Saturday, nothing is due");
    await user.counts("goal-rescue", 0);
    await user.openGoal("Run");
    await user.reads("period-streak", "10 weeks");
    await user.reads("kept-percent", "100%");
    await user.counts("best-streak", 0);
    await user.hears(
      "year-map",
      "2027, 30 check-ins, 0 achievements, 1 landmark",
    );
    await cells({ kept: 29, missed: 0 });
  });

  test("the page leads with its figures, prints a long title once, and maps each of its years", async () => {
    const title = "Meditate for ten quiet minutes before breakfast";
    const data = run(YESTERDAY, 72, { title });
    data.checkIns.push(checkIn("Run", "2026-06-10"));
    await user.start({
      data: { ...data, achievements: [star("Run", "2027-05-01")] },
    });
    await user.openGoal(title);
    await user.reads("total-check-ins", "73 check-ins");
    await user.reads("kept-percent", "20%");
    await user.reads("best-streak", "72 days");
    await user.counts({ text: "New best" }, 0);
    await user.counts({ text: title }, 1);
    await user.hears(
      "year-map",
      "2027, 72 check-ins, 1 achievement, 2 landmarks",
    );
    await cells({ kept: 69, missed: 88 });
    await user.counts("map-stars", 1);
    await user.tap("year-previous");
    await cells({ kept: 1, missed: 204 });
    await user.tapText("All check-ins");
    await user.reads({ id: "history-row", index: 0 }, /June 9, 2027/);
  });

  test("Along the way lists what happened, newest first, and each row opens", async () => {
    await user.start({
      data: {
        goals: [goal("Run")],
        subGoals: [
          subGoal("Run", "Shoes", {
            done: true,
            doneAt: "2027-06-03T12:00:00Z",
          }),
        ],
        checkIns: [
          checkIn("Run", "2027-06-02", { note: "Rain" }),
          checkIn("Run", YESTERDAY),
        ],
        achievements: [star("Run", "2027-06-04", { note: "First 5k" })],
        diary: [
          entry("2027-06-01", "Began", { goalIds: ["Run"] }),
          entry(TODAY, "Other"),
        ],
      },
    });
    await user.openGoal("Run");
    await user.reads("story-row", /First 5k/, /Shoes/, /Rain/, /Began/);
    const opened = [
      ["milestone-note", "First 5k"],
      [{ text: "Shoes" }, "Shoes"],
      [{ text: "Rain" }, "Rain"],
      ["diary-text", "Began"],
    ];
    for (const [index, shown] of opened.entries()) {
      await user.tap({ id: "story-row", index });
      await user.counts("story-row", 0);
      await user.reads(...shown);
      await user.tap("back");
    }
  });

  test("Add several takes a list or a count as one change, names a line that is too long, and has Undo", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openGoal("Run");
    await user.tap("add-several");
    await user.type("several-text", `Shoes\n\n${"x".repeat(101)}`);
    await user.tap("save");
    await user.sees("Line 3 is too long: use at most 100 characters.");
    await user.type("several-text", "Shoes\n\n5k\n");
    await user.tap("save");
    await user.reads("sub-goal-check", "Shoes", "5k");
    await user.tap("add-several");
    await user.type("several-text", "Book");
    await user.type("several-count", "24");
    await user.tap("save");
    await user.sees("0 of 26");
    await user.reads({ id: "sub-goal-check", index: 2 }, "Book 1");
    await user.tapText("Undo");
    await user.reads("sub-goal-check", "Shoes", "5k");
  });

  test("many finished sub-goals are folded, and one ticked now stays in place", async () => {
    const subGoals = Array.from({ length: 12 }, (_, order) =>
      subGoal("Run", `Book ${order + 1}`, { order, done: order < 9 }),
    );
    await user.start({ data: { goals: [goal("Run")], subGoals } });
    await user.openGoal("Run");
    await user.tap("sub-goal-check");
    await user.reads("ring-percent", "83%");
    await user.reads("sub-goal-check", "Book 10", "Book 11", "Book 12");
    await user.tapText("Finished (10)");
    await user.reads({ id: "sub-goal-check", index: 0 }, "Book 1");
  });

  test("a goal set aside leaves the count and the day's rows, until Resume or a check-in on its page", async () => {
    const data = run(addDays(TODAY, -40), 5);
    await user.start({
      data: { ...data, goals: [...data.goals, goal("Swim", { order: 1 })] },
    });
    await user.openGoal("Run");
    await user.doubleTap("set-aside", "resume-below");
    await user.tap("check-in-today");
    await user.tap("set-aside");
    await user.tap("back");
    await user.reads("today-banner", "Thursday, 0 of 1 checked in");
    await user.openDay(addDays(TODAY, 1));
    await user.counts("day-check", 1);
    await user.tap("back");
    await user.tap("tab-goals");
    await user.tapText("Set aside (1)");
    await user.tapText("Resume");
    await user.reads("today-banner", "Thursday, 1 of 2 checked in");
    expect((await user.stored()).achievements).toEqual([]);
  });
};
