import { checkInRun, entry, goal, star, subGoal, TODAY } from "../records";

const steps = (goalId, ...titles) =>
  titles.map((title, order) => subGoal(goalId, title, { order }));

const DATA = {
  goals: ["Run", "Read", "Swim"].map((id, order) => goal(id, { order })),
  subGoals: [
    subGoal("Run", "Shoes", { done: true }),
    subGoal("Run", "5k", { order: 1 }),
  ],
  checkIns: ["Read", "Swim"].flatMap((id) => checkInRun(id, TODAY, 8)),
  achievements: [star("Run", "2027-06-01", { note: "First lap" })],
  diary: [entry("2027-06-05", "Rainy")],
};

/** Double taps, Undo and Retry. */
export const slips = (user) => {
  const keepsCheckIns = async () =>
    expect((await user.stored()).checkIns).toHaveLength(16);

  test("a double tap on a card or a day takes no check-in from the next screen", async () => {
    await user.start({ data: DATA });
    await user.doubleTap({ text: "Read" }, "strip-2027-06-06");
    await user.reads("current-streak", "8 days");
    await user.tap("back");
    await user.tap("tab-calendar");
    await user.doubleTap("day-2027-06-05", { id: "day-check", index: 1 });
    await user.findsChecked("day-check", false, true, true);
    await keepsCheckIns();
  });

  test("a double tap on Delete or Save does nothing to the page behind, and the question names the goal", async () => {
    await user.start({ data: DATA });
    await user.openGoal("Run");
    await user.tapText("Mark achievement");
    await user.doubleTap("save", "mark-complete");
    await user.tap("toast");
    await user.counts("check-in-today", 1);
    await user.tap("delete");
    await user.reads("dialog", /Delete this goal\?\s*Run/);
    await user.doubleTap("confirm", "goal-check");
    await user.findsChecked("goal-check", true, true);
    await keepsCheckIns();
  });

  test("a double tap answers no question unseen, and ticks nothing under a dialog", async () => {
    await user.start({ data: DATA });
    await user.openGoal("Run");
    await user.tapLabel("Rename or delete: 5k");
    await user.doubleTap({ text: "Cancel" }, "sub-goal-check");
    await user.findsChecked("sub-goal-check", true, false);
    await user.doubleTap({ label: "5k" }, "confirm");
    await user.sees("Mark goal complete?");
    expect(
      (await user.stored()).goals.map(({ status }) => status),
    ).not.toContain("completed");
  });

  test("a second tap on the same control acts at once", async () => {
    await user.start({ data: DATA });
    await user.tap("tab-calendar");
    await user.doubleTap("month-next", "month-next");
    await user.reads("month-name", "August 2027");
  });

  test("removing a past check-in offers Undo in a toast that names the goal and takes its own taps", async () => {
    await user.start({ data: DATA });
    const before = await user.stored();
    await user.openGoal("Read");
    await user.tap("strip-2027-06-06");
    await user.reads("toast", /Read\s*Check-in removed: Jun 6, 2027/);
    await user.doubleTap({ text: "Undo" }, "check-in-today");
    await user.reads("current-streak", "8 days");
    expect(await user.stored()).toEqual(before);
    await user.tap("strip-2027-06-06");
    await user.doubleTap({ text: /Check-in removed/ }, "check-in-today");
    await user.counts("toast", 0);
    await user.reads("current-streak", "4 days");
  });

  test("two sub-goals deleted in a row both come back", async () => {
    await user.start({
      data: { goals: [goal("Run")], subGoals: steps("Run", "a", "b", "c") },
    });
    await user.openGoal("Run");
    for (const title of ["a", "b"]) {
      await user.tapLabel(`Rename or delete: ${title}`);
      await user.tapText("Delete");
    }
    for (const title of ["b", "a"]) {
      await user.reads("toast", new RegExp(`Sub-goal deleted: ${title}`));
      await user.tapText("Undo");
    }
    await user.reads("sub-goal-check", "a", "b", "c");
  });

  test("deleting the last unticked sub-goal offers to complete the goal", async () => {
    await user.start({ data: DATA });
    await user.openGoal("Run");
    await user.tapLabel("Rename or delete: 5k");
    await user.tapText("Delete");
    await user.sees("Mark goal complete?");
  });

  test.each([
    ["diary", "tab-diary", "diary-row"],
    ["achievements", "tab-calendar", "day-2027-06-01", "achievement-row"],
  ])(
    "Retry of a failed delete from %s closes the form too",
    async (list, ...path) => {
      await user.start({ data: DATA });
      for (const step of path) await user.tap(step);
      await user.tap("delete");
      await user.breakStore("writes");
      await user.tap("confirm");
      await user.reads("toast", /Couldn't save/);
      await user.breakStore(null);
      await user.tapText("Retry");
      await user.counts("save", 0);
      expect((await user.stored())[list]).toEqual([]);
    },
  );

  test("Retry adds the corrected sub-goal, and goes when its page does", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openGoal("Run");
    const failToAdd = async (title) => {
      await user.type("sub-goal-input", title);
      await user.breakStore("writes");
      await user.enter("sub-goal-input");
      await user.reads("toast", /Couldn't save/);
      await user.reads("sub-goal-input", title);
      await user.breakStore(null);
    };
    await failToAdd("Shose");
    await user.type("sub-goal-input", "Shoes");
    await user.tapText("Retry");
    await user.reads("sub-goal-check", "Shoes");
    await user.reads("sub-goal-input", "");
    await failToAdd("Socks");
    await user.tap("back");
    await user.counts("toast", 0);
  });

  test("Retry after midnight checks the day that was tapped", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.counts("goal-check", 1);
    await user.breakStore("writes");
    await user.tap("goal-check");
    await user.reads("toast", /Run\s*Couldn't save/);
    await user.breakStore(null);
    await user.returnAt("2027-06-11T00:01:00Z");
    await user.tapText("Retry");
    await user.hasStored(({ checkIns }) =>
      expect(checkIns).toMatchObject([{ date: TODAY }]),
    );
  });

  test("a half-typed sub-goal waits through an edit of its goal, with no question", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openGoal("Run");
    await user.type("sub-goal-input", "Sho");
    await user.tap("edit-goal");
    await user.type("goal-title-input", "\u200B");
    await user.tap("save");
    await user.sees("This can't be empty.");
    await user.type("goal-title-input", "Run far");
    await user.tap("save");
    await user.openGoal("Run far");
    await user.reads("sub-goal-input", "Sho");
  });

  test("Mark achievement leads to a first goal, and refuses the year 27", async () => {
    await user.start();
    await user.tap("tab-settings");
    await user.tapText("Mark achievement");
    await user.tapText("Add");
    await user.type("goal-title-input", "Run");
    await user.tap("save");
    await user.openGoal("Run");
    await user.tapText("Mark achievement");
    await user.pickDate("milestone-date", "0027-06-01");
    await user.tap("save");
    await user.sees("Check the year: write all four digits.");
    expect((await user.stored()).achievements).toEqual([]);
  });

  test.each([
    ["2027-06-11", /future day/],
    ["2027-06-02", /today and the 7 days before/],
  ])("%s says at its top why it takes no check-in", async (day, reason) => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openDay(day);
    await user.reads("day-closed", reason);
    await user.tap("day-check");
    await user.reads("toast", reason);
  });

  test("Restore's refusal and the year list are gone after a change of tab", async () => {
    await user.start();
    await user.tap("year-filter");
    await user.sees("2028");
    await user.tapLabel("Close");
    await user.counts({ text: "2028" }, 0);
    await user.tap("year-filter");
    await user.restore("milk");
    await user.counts("restore-error", 1);
    await user.tap("tab-goals");
    await user.counts({ text: "2028" }, 0);
    await user.tap("tab-settings");
    await user.counts("restore-error", 0);
  });
};
