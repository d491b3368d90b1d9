import { checkIn, entry, goal, subGoal, TODAY } from "../records";

const oneGoal = { goals: [goal("Run")] };

/** The specification's twelve acceptance checks. */
export const acceptanceChecks = (user) => {
  test("1. Empty start", async () => {
    await user.start();
    await user.sees("Add your first resolution");
    await user.tap("tab-calendar");
    await user.sees("Check in on a goal to see it here");
    await user.tap("tab-diary");
    await user.sees("No entries yet");
  });

  test("2. Goal form validation", async () => {
    await user.start();
    await user.tap("add-goal");
    await user.tap("save");
    await user.sees("This can't be empty.");
    expect((await user.stored()).goals).toEqual([]);
    await user.type("goal-title-input", "Run 5k");
    await user.tap("save");
    await user.reads("goal-card", /Run 5k/);
    await user.reads("goal-percent", "0%");
  });

  test("3. Sub-goal progress", async () => {
    await user.start({ data: oneGoal });
    await user.openGoal("Run");
    for (const [index, title] of ["a", "b", "c", "d"].entries()) {
      await user.type("sub-goal-input", title);
      await user.enter("sub-goal-input");
      await user.counts("sub-goal-check", index + 1);
    }
    await user.tap("sub-goal-check");
    await user.reads("ring-percent", "25%");
    await user.tap("back");
    await user.reads("goal-percent", "25%");
    await user.openGoal("Run");
    for (const index of [1, 2, 3])
      await user.tap({ id: "sub-goal-check", index });
    await user.sees("Mark goal complete?");
    expect((await user.stored()).goals[0].status).toBe("active");
    await user.tap("confirm");
    await user.hasStored(({ goals, achievements }) =>
      expect([goals[0].status, achievements.length]).toEqual(["completed", 1]),
    );
  });

  test("4. Streak and undo", async () => {
    await user.start({ data: oneGoal });
    await user.openDay("2027-06-09");
    await user.tap("day-check");
    await user.findsChecked("day-check", true);
    await user.tap("back");
    await user.tap("tab-goals");
    await user.tap("goal-check");
    await user.reads("goal-streak", "2 days");
    await user.tap("tab-calendar");
    await user.marks("2027-06-09", "dot", 1);
    await user.marks(TODAY, "dot", 1);
    await user.tap("tab-goals");
    await user.tap("goal-check");
    await user.reads("goal-streak", "1 day");
  });

  test("5. Check-in window", async () => {
    await user.start({ data: oneGoal });
    await user.tap("tab-calendar");
    await user.tap("month-previous");
    await user.tap("day-2027-05-31");
    await user.tap("day-check");
    await user.reads("toast", /today and the 7 days before/);
    expect((await user.stored()).checkIns).toEqual([]);
  });

  test("6. Complete and reopen", async () => {
    await user.start({ data: oneGoal });
    await user.openGoal("Run");
    await user.tap("mark-complete");
    await user.counts("celebration", 1);
    await user.reads("toast", /Goal completed/);
    await user.tap("tab-calendar");
    await user.marks(TODAY, "star", 1);
    await user.tap("tab-goals");
    await user.tap("filter-completed");
    await user.reads("completed-row", /Run.*Completed Jun 10, 2027/s);
    await user.tap("completed-row");
    await user.tap("reopen");
    await user.counts("check-in-today", 1);
    await user.tap("back");
    await user.sees("Nothing completed yet — keep going");
    await user.openDay(TODAY);
    await user.counts("achievement-row", 0);
    await user.tap("back");
    await user.hears(`day-${TODAY}`, "Today, Thursday, June 10, 2027");
    await user.marks(TODAY, "star", 0);
  });

  test("7. One diary entry per date", async () => {
    await user.start({ data: { diary: [entry(TODAY, "Morning")] } });
    await user.tap("tab-diary");
    await user.tap("add-entry");
    await user.reads("diary-text", "Morning");
    await user.type("diary-text", "Morning and evening");
    await user.tap("save");
    await user.reads("diary-row", /Morning and evening/);
  });

  test("8. Cascade delete", async () => {
    const data = {
      ...oneGoal,
      subGoals: [subGoal("Run", "Shoes")],
      checkIns: [checkIn("Run", TODAY)],
      diary: [entry(TODAY, "Ran", { goalIds: ["Run"] })],
    };
    await user.start({ data });
    await user.tap("tab-calendar");
    await user.marks(TODAY, "dot", 1);
    await user.tap("tab-goals");
    await user.openGoal("Run");
    await user.deleteShown();
    await user.tap("tab-calendar");
    await user.marks(TODAY, "pen", 1);
    await user.marks(TODAY, "dot", 0);
    await user.hasStored((stored) =>
      expect(stored).toMatchObject({
        goals: [],
        subGoals: [],
        checkIns: [],
        diary: [{ text: "Ran", goalIds: [] }],
      }),
    );
  });

  test("9. Backup and restore", async () => {
    const titles = ["Run", "Read", "Swim"];
    await user.start({
      data: {
        goals: titles.map((title, order) => goal(title, { order })),
        checkIns: titles.map((title) => checkIn(title, TODAY)),
      },
    });
    await user.tap("tab-settings");
    const { name, text } = await user.takeBackup();
    expect(name).toMatch(/^resolution-backup-2027-06-10-12\d{4}\.json$/);
    await user.reads("toast", /Backup file created/);
    await user.sees("Last backup file made Jun 10, 2027");
    await user.tap("tab-goals");
    for (const title of titles) {
      await user.openGoal(title);
      await user.deleteShown();
    }
    await user.sees("Add your first resolution");
    await user.restore(text);
    await user.sees(/3 goals, 0 entries, 0 sub-goals, 3 check-ins/);
    await user.tap("replace-all");
    await user.reads("toast", /^Backup restored/);
    await user.tap("tab-goals");
    await user.reads("goal-card", /Run/, /Read/, /Swim/);
    await user.findsChecked("goal-check", true, true, true);
  });

  test("10. Bad backup file", async () => {
    await user.start({ data: oneGoal });
    const before = await user.stored();
    await user.restore("milk, eggs, bread", "text/plain");
    await user.reads(
      "restore-error",
      /Invalid backup file\s+It is not a backup, or its text is damaged/,
    );
    expect(await user.stored()).toEqual(before);
  });

  test("11. Offline", async () => {
    await user.start();
    await user.offline(async () => {
      await user.addGoal("Keep");
      await user.addGoal("Drop");
      await user.openGoal("Drop");
      await user.deleteShown();
      await user.openGoal("Keep");
      await user.tap("edit-goal");
      await user.type("goal-title-input", "Kept");
      await user.tap("save");
      await user.tap("goal-check");
      for (const [day, text] of [
        [TODAY, "First"],
        [TODAY, "Edited"],
        ["2027-06-09", "Dropped"],
      ]) {
        await user.openDay(day);
        await user.tap("day-entry");
        await user.type("diary-text", text);
        await user.tap("save");
        await user.counts("diary-text", 0);
        await user.tap("back");
      }
      await user.tap("tab-diary");
      await user.tap({ id: "diary-row", index: 1 });
      await user.deleteShown();
    });
    await user.restart();
    await user.reads("goal-card", /Kept/);
    await user.reads("goal-streak", "1 day");
    await user.tap("tab-diary");
    await user.reads("diary-row", /Edited/);
  });

  test("12. Language and theme", async () => {
    await user.start({
      language: "ar",
      data: { ...oneGoal, settings: { theme: "dark" } },
    });
    await user.reads("tab-goals", /الأهداف/);
    await user.reads("goal-percent", /٠٪/);
    await user.eventually(async () =>
      expect(await user.look()).toEqual({
        isMirrored: true,
        ground: "#101614",
      }),
    );
  });
};
