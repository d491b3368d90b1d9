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

const RUN = {
  goals: [
    goal("Run", {
      createdAt: "2027-01-01T09:00:00Z",
      targetDate: "2027-06-17",
    }),
  ],
  checkIns: checkInRun("Run", "2027-06-01", 12),
};

const done = (id, date, fields) => ({
  goals: [
    goal(id, {
      status: "completed",
      completedAt: `${date}T12:00:00Z`,
      ...fields,
    }),
  ],
  achievements: [star(id, date, { type: "goal_completed" })],
});

/** Completing a goal, and the Completed list. */
export const finishFlows = (user) => {
  test("the goal's own page is the celebration, stays once touched, and looks the same later", async () => {
    const expectPage = async () => {
      await user.reads(
        "completion-day",
        "Completed Jun 10, 2027, 7 days early",
      );
      await user.reads("total-check-ins", "12");
      await user.reads("days-taken", "161 days");
      await user.reads("best-streak", "12 days");
      await user.counts("map-finishes", 1);
      await user.reads(
        "story-row",
        /Goal completed\s*Jun 10$/,
        /7 days in a row/,
      );
    };
    await user.start({ data: RUN });
    await user.openGoal("Run");
    await user.tap("mark-complete");
    await user.counts("celebration", 1);
    await user.touch("days-taken");
    await user.reads("toast", /Run\s*Goal completed/);
    await user.counts("celebration", 0);
    await expectPage();
    await user.returnAt("2029-02-01T12:00:00Z");
    await expectPage();
  });

  test("Write about it opens that day's entry with the goal linked", async () => {
    await user.start({
      data: {
        ...done("Run", "2027-06-05"),
        diary: [entry("2027-06-05", "Race")],
      },
    });
    await user.tap("filter-completed");
    await user.counts("today-banner", 0);
    await user.tap("completed-row");
    await user.tap("write-about-it");
    await user.tap("back");
    await user.tap("write-about-it");
    await user.reads("diary-text", "Race");
    await user.findsChecked({ label: "Run" }, true);
    await user.tap("save");
    await user.reads("story-row", /Goal completed/, /Race/);
  });

  test("a completion moves to its real day with a note, star and all, and never into the future", async () => {
    await user.start({
      data: {
        ...done("Run", TODAY),
        checkIns: checkInRun("Run", "2027-06-07", 1),
      },
    });
    await user.tap("filter-completed");
    await user.tap("completed-row");
    await user.tap("completion-day");
    await user.pickDate("milestone-date", "2027-06-11");
    await user.sees("An achievement can't be in the future.");
    await user.pickDate("milestone-date", "2027-06-06");
    await user.sees(
      "This is before the goal's latest check-in, on Jun 7, 2027.",
    );
    await user.type("milestone-note", "2:04");
    await user.tap("save");
    await user.reads("completion-day", "Completed Jun 6, 2027");
    expect(await user.stored()).toMatchObject({
      goals: [{ completedAt: expect.stringMatching(/^2027-06-06/) }],
      achievements: [
        { type: "goal_completed", date: "2027-06-06", note: "2:04" },
      ],
    });
  });

  test("the last check-in of a dry January offers the finish, and no later day is offered", async () => {
    await user.start({
      now: "2027-01-31T20:00:00Z",
      data: {
        goals: [goal("Dry January", { targetDate: "2027-01-31" })],
        checkIns: checkInRun("Dry January", "2027-01-30", 30),
      },
    });
    await user.tap("goal-check");
    await user.reads("dialog", /Mark goal complete\?.*on its target date/s);
    await user.tapText("Not yet");
    await user.returnAt("2027-02-02T12:00:00Z");
    await user.sees("Overdue since Jan 31");
    await user.counts("goal-rescue", 0);
  });

  test("a completed goal's amount is corrected in place, and Reopen asks before its note goes", async () => {
    const { goals, achievements } = done("Run", TODAY, {
      count: { target: 10, unit: "km" },
    });
    await user.start({
      data: {
        goals,
        achievements: [{ ...achievements[0], note: "In the rain" }],
        checkIns: [checkIn("Run", TODAY, { amount: 110 })],
      },
    });
    await user.tap("filter-completed");
    await user.tap("completed-row");
    await user.tap("all-check-ins");
    await user.tap("history-row");
    await user.type("amount-so-far", "11");
    await user.counts("remove-check-in", 0);
    await user.tap("save");
    await user.tap("back");
    await user.reads("page-total", "11 km");
    await user.tap("reopen");
    await user.reads("dialog", /Reopen this goal\?\s*In the rain/);
    await user.tapText("Cancel");
    await user.reads("story-row", /In the rain/);
    await user.tap("reopen");
    await user.tap("confirm");
    await user.counts("check-in-today", 1);
    await user.tapText("Undo");
    await user.reads("story-row", /In the rain/);
  });

  test("a restored completion with no goal can be deleted", async () => {
    await user.start({
      data: { achievements: [star(null, TODAY, { type: "goal_completed" })] },
    });
    await user.openDay(TODAY);
    await user.tap("achievement-row");
    await user.deleteShown();
    expect((await user.stored()).achievements).toEqual([]);
  });

  test("Mark achievement starts from the goal that the calendar shows", async () => {
    await user.start({ data: { ...RUN, goals: [...RUN.goals, goal("Read")] } });
    await user.tap("tab-calendar");
    await user.tap("legend-row");
    await user.tap(`day-${TODAY}`);
    await user.tap("mark-achievement");
    await user.reads("milestone-goal", "Run");
  });

  test("each completed row has its own figures, under its year", async () => {
    const parts = [
      done("Run", TODAY, weekly(3)),
      done("Read", "2026-11-01", { year: 2026, targetDate: "2026-11-03" }),
      done("Dentist", "2026-02-01", { year: 2026 }),
    ];
    await user.start({
      data: {
        goals: parts.flatMap(({ goals }) => goals),
        achievements: parts.flatMap(({ achievements }) => achievements),
        checkIns: checkInRun("Run", "2027-06-05", 28),
        subGoals: [subGoal("Read", "One", { done: true })],
      },
    });
    await user.tap("tab-settings");
    await user.tapText("Completed goals");
    await user.reads("completed-year", "2027", "2026");
    await user.reads(
      "completed-row",
      /28 check-ins, 4 weeks in a row$/,
      /1 sub-goal, 2 days early$/,
      /Feb 1, 2026$/,
    );
  });
};
