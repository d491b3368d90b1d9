import { checkIn, checkInRun, goal, subGoal, weekly } from "../records";

export const newYear = (user) => {
  const NEW_YEAR = "2028-01-01T00:01:00Z";

  test("no goal leaves the list, whatever year was picked and unpicked, and an open form files under the new one", async () => {
    await user.start({
      now: "2027-12-31T23:58:00Z",
      data: {
        goals: [
          goal("New"),
          goal("Ticked", { year: 2025, order: 1 }),
          goal("Aimed", { year: 2025, order: 2, targetDate: "2027-12-31" }),
        ],
        subGoals: [
          subGoal("Ticked", "a", {
            done: true,
            doneAt: "2027-12-30T12:00:00Z",
          }),
        ],
      },
    });
    for (const year of ["2028", "2027"]) {
      await user.tap("year-filter");
      await user.tapText(year);
    }
    await user.tap("add-goal");
    await user.type("goal-title-input", "Late");
    await user.returnAt(NEW_YEAR);
    await user.tap("save");
    await user.hears("year-filter", "Year 2028");
    await user.reads("goal-card", /Late/, /New/, /Ticked/, /Aimed/);
    expect((await user.stored()).goals).toContainEqual(
      expect.objectContaining({ title: "Late", year: 2028 }),
    );
  });

  test("from 20 December one row opens the year that is ending, until it is dismissed", async () => {
    await user.start({
      now: "2027-12-19T12:00:00Z",
      data: {
        goals: [goal("Run")],
        checkIns: checkInRun("Run", "2027-12-01", 3),
      },
    });
    await user.counts("goal-card", 1);
    await user.counts("year-notice", 0);
    await user.returnAt("2027-12-20T12:00:00Z");
    await user.counts("year-notice", 1);
    await user.returnAt("2028-01-31T12:00:00Z");
    await user.tapText("Look back on 2027");
    await user.reads("year-check-ins", "3");
    await user.tap("tab-goals");
    await user.tap("year-notice-dismiss");
    await user.counts("year-notice", 0);
    await user.returnAt("2028-12-20T12:00:00Z");
    await user.sees("Look back on 2028");
  });

  test("Start again copies last year's goal once and sets it aside, and Undo keeps it running", async () => {
    await user.start({
      now: NEW_YEAR,
      data: {
        goals: [goal("Run", { targetDate: "2027-10-03" })],
        subGoals: [subGoal("Run", "5k", { done: true })],
        checkIns: checkInRun("Run", "2027-12-31", 40),
      },
    });
    const before = await user.stored();
    await user.openGoal("Run");
    await user.doubleTap("start-again", "goal-check");
    await user.reads("goal-card", /0%.*0 days.*0 of 1\s*Oct 3$/s);
    await user.sees("Set aside (1)");
    await user.tapText("Undo");
    await user.reads("goal-streak", "40 days");
    expect(await user.stored()).toEqual(before);
  });

  test("after Start again, 31 December is the old goal's, and each goal gives its year", async () => {
    await user.start({
      now: "2028-01-01T12:00:00Z",
      data: {
        goals: [
          goal("Run", { count: { target: 100 } }),
          goal("Floss", { order: 1 }),
        ],
      },
    });
    await user.openGoal("Floss");
    await user.counts("check-in-today", 1);
    await user.counts("start-again", 0);
    await user.tap("back");
    await user.openGoal("Run");
    await user.tap("start-again");
    await user.tapLabel("Check in: Run (2028)");
    await user.counts("toast", 0);
    await user.tap("yesterday");
    await user.counts("day-check", 2);
    await user.tapLabel("Check in: Run (2027)");
    await user.tap("back");
    await user.tap("set-aside-row");
    await user.reads("aside-goal", /Run \(2027\)/);
    expect((await user.stored()).checkIns).toContainEqual(
      expect.objectContaining({ goalId: "Run", date: "2027-12-31" }),
    );
  });

  test("next year's list shows what will carry over, and the banner stays today's", async () => {
    await user.start({
      data: { goals: [goal("Run"), goal("Sail", { year: 2028 })] },
    });
    await user.tap("year-filter");
    await user.tapText("2028");
    await user.sees("These will carry over");
    await user.reads("goal-card", /Sail/, /Run/);
    await user.reads("today-banner", "Thursday, 0 of 1 checked in");
  });

  test.each([
    ["the example", ["choose-example", { text: "Run 1,000 km" }, "year-next"]],
    ["the year", ["year-next", "choose-example", { text: "Run 1,000 km" }]],
  ])(
    "with %s chosen first, an example for next year has that year's dates, and a row leads to it",
    async (_first, taps) => {
      await user.start({ now: "2027-12-28T12:00:00Z" });
      for (const query of ["add-goal", ...taps, "save"]) await user.tap(query);
      await user.hasStored(({ goals }) =>
        expect(goals).toMatchObject([{ year: 2028, targetDate: "2028-12-31" }]),
      );
      await user.restart();
      await user.tapText("1 goal waits in 2028");
      await user.reads("goal-waiting", "Starts Jan 1");
      await user.hears("goal-check", "Check in, not due today: Run 1,000 km");
    },
  );

  test("a week streak crosses New Year, and the year counts its own check-ins", async () => {
    const days = ["2026-12-31", "2027-01-01", "2027-01-04", "2027-01-05"];
    await user.start({
      now: "2027-01-06T12:00:00Z",
      data: {
        goals: [goal("Run", weekly(2))],
        checkIns: days.map((day) => checkIn("Run", day)),
        settings: { weekStart: 1 },
      },
    });
    await user.reads("goal-period-streak", "2 weeks");
    await user.tap("tab-calendar");
    await user.tap("view-year");
    await user.reads("year-check-ins", "3");
  });

  test("taking back an old goal's last check-in leaves its card and its row in place", async () => {
    await user.start({
      now: NEW_YEAR,
      data: {
        goals: [goal("Old", { year: 2020 })],
        checkIns: [checkIn("Old", "2028-01-01")],
      },
    });
    await user.openDay("2028-01-01");
    await user.tap("day-check");
    await user.findsChecked("day-check", false);
    await user.tap("back");
    await user.tap("tab-goals");
    await user.findsChecked("goal-check", false);
  });
};
