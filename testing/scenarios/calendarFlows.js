import { checkIn, entry, goal, star, subGoal, TODAY } from "../records";

const completed = {
  goals: [
    goal("Read", {
      year: 2026,
      status: "completed",
      completedAt: "2027-06-08T23:30:00.000Z",
    }),
  ],
  subGoals: [
    subGoal("Read", "One", { done: true }),
    subGoal("Read", "Two", { order: 1 }),
  ],
  checkIns: [checkIn("Read", "2027-06-08", { note: "Last page" })],
  achievements: [
    star("Read", "2027-06-08", { type: "goal_completed" }),
    star("Read", "2027-06-02", { note: "Halfway" }),
  ],
};

export const calendarFlows = (user) => {
  test("a failed completion has no celebration, and Retry completes", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openGoal("Run");
    await user.breakStore("writes");
    await user.tap("mark-complete");
    await user.reads("toast", /Couldn't save/);
    await user.counts("celebration", 0);
    await user.breakStore(null);
    await user.tapText("Retry");
    await user.reads("toast", /Goal completed/);
    await user.tapText("Undo");
    await user.counts("check-in-today", 1);
    await user.counts("celebration", 0);
    expect((await user.stored()).achievements).toEqual([]);
  });

  test("under reduce-motion no confetti falls, and the app still returns", async () => {
    await user.start({ reduceMotion: true, data: { goals: [goal("Run")] } });
    await user.openGoal("Run");
    await user.tap("mark-complete");
    await user.counts("reopen", 1);
    expect(await user.find({ id: "celebration" })).toEqual([]);
    await user.sees("No active goals in 2027");
  });

  test("reopening names the year and keeps the rest, and Undo brings back the old date and star", async () => {
    await user.start({ zone: "Asia/Tokyo", data: completed });
    const before = await user.stored();
    await user.tap("tab-settings");
    await user.tapText("Completed goals");
    await user.reads("completed-row", /Completed Jun 8, 2027.*1 check-in/s);
    await user.tap("completed-row");
    await user.reads("ring-percent", "100%");
    await user.counts("sub-goal-input", 0);
    await user.tap("reopen");
    await user.reads("toast", /Goal reopened in your 2026 list/);
    await user.reads("ring-percent", "50%");
    expect(await user.stored()).toMatchObject({
      achievements: [{ note: "Halfway" }],
      checkIns: before.checkIns,
    });
    await user.tapText("Undo");
    await user.sees("Completed Jun 8, 2027");
    expect(await user.stored()).toEqual({
      ...before,
      goals: [{ ...before.goals[0], updatedAt: expect.any(String) }],
    });
  });

  test("a month's achievement opens its day, where a completed goal is read-only and opens", async () => {
    await user.start({ data: completed });
    await user.tap("tab-calendar");
    await user.reads(
      "achievement-row",
      /Read.*Goal completed.*Jun 8/s,
      /Read.*Halfway.*Jun 2/s,
    );
    await user.tap("achievement-row");
    await user.sees("Last page");
    await user.tap("day-check");
    await user.reads("toast", /This goal is completed/);
    await user.tap("achievement-row");
    await user.counts("reopen", 1);
  });

  test("a milestone is marked, moved to another day and deleted", async () => {
    await user.start({
      data: { goals: [goal("Run"), goal("Swim", { order: 1 })] },
    });
    await user.tap("tab-settings");
    await user.tapText("Mark achievement");
    await user.type("milestone-note", "First lap");
    await user.pickDate("milestone-date", "2027-06-11");
    await user.tap("save");
    await user.sees("Choose the goal this belongs to.");
    await user.sees("An achievement can't be in the future.");
    await user.tap("milestone-goal");
    await user.tapText("Swim");
    await user.pickDate("milestone-date", TODAY);
    await user.tap("save");
    await user.openDay(TODAY);
    await user.tap("achievement-row");
    await user.pickDate("milestone-date", "2027-06-01");
    await user.tap("save");
    await user.counts("milestone-note", 0);
    await user.tap("back");
    await user.marks("2027-06-01", "star", 1);
    await user.tap("tab-goals");
    await user.openGoal("Swim");
    await user.tapText("First lap");
    await user.tap("delete");
    await user.tap("confirm");
    await user.hasStored(({ achievements }) =>
      expect(achievements).toEqual([]),
    );
  });

  test("a crowded day gives way to +N, and is spoken with every count", async () => {
    const goals = Array.from({ length: 20 }, (_, order) =>
      goal(`Goal ${order}`, { order }),
    );
    const achievements = ["a", "b", "c"].map((id) =>
      star(null, TODAY, { id, note: `Note ${id}` }),
    );
    await user.start({
      data: {
        goals,
        achievements,
        checkIns: goals.map(({ id }) => checkIn(id, TODAY)),
        diary: [entry(TODAY, "Busy")],
      },
    });
    await user.tap("tab-calendar");
    await user.hears(
      `day-${TODAY}`,
      "Today, Thursday, June 10, 2027, 20 check-ins, 3 achievements, diary entry, 10 +13 +2",
    );
    await user.marks(TODAY, "dot", 7);
    await user.marks(TODAY, "star", 1);
    await user.reads("marker-more", "+13", "+2");
    await user.scrollDown();
    await user.reads({ id: "achievement-row", index: 0 }, /Note a/);
  });

  test.each([
    ["en-US", "July 2027"],
    ["he-IL", "מאי 2027"],
  ])("a swipe to the left in %s turns to %s", async (language, month) => {
    await user.start({ language });
    await user.tap("tab-calendar");
    await user.counts(`day-${TODAY}`, 1);
    await user.swipeMonth(-150);
    await user.reads("month-name", month);
  });

  test("any month can be jumped to, and Today returns", async () => {
    await user.start();
    await user.tap("tab-calendar");
    await user.tapText("June 2027");
    await user.tapLabel("Next year");
    await user.tapText("Feb");
    await user.counts("day-2028-02-29", 1);
    await user.tap("month-today");
    await user.reads("month-name", "June 2027");
  });
};
