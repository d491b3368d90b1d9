import { checkIn, checkInRun, entry, goal, star, TODAY } from "../records";

const DATA = {
  goals: [
    goal("Run"),
    goal("Swim", { order: 1, color: "#1E88E5", status: "completed" }),
    goal("Idle", { order: 2 }),
  ],
  checkIns: [
    ...checkInRun("Run", "2027-06-03", 10),
    ...checkInRun("Swim", "2027-06-04", 2),
  ],
  achievements: [
    star("Swim", "2027-06-04", { type: "goal_completed" }),
    star("Run", "2027-06-02"),
    star("Run", "2027-03-09"),
  ],
  diary: [
    entry("2027-06-01", "Ran", { goalIds: ["Run"] }),
    entry("2027-06-03", "Other"),
  ],
};

/** The legend, the year and a day's achievements. */
export const yearFlows = (user) => {
  const expectMarkers = async (counts) => {
    for (const [marker, count] of Object.entries(counts))
      await user.counts(`marker-${marker}`, count);
  };

  test("the legend counts the month's goals, and a tap shows one alone until the next", async () => {
    await user.start({ data: DATA });
    await user.tap("tab-calendar");
    await user.reads("legend-row", /Run\s*3 days/, /Swim\s*2 days/);
    await user.hears(
      "day-2027-06-04",
      "Friday, June 4, 2027, 1 check-in, 1 achievement, Goal completed",
    );
    await user.tap("legend-row");
    await user.findsChecked("legend-row", true, false);
    await expectMarkers({ dot: 3, star: 1, pen: 1 });
    await user.reads("achievement-row", /Run/);
    await user.counts("show-all", 1);
    await user.tap("legend-row");
    await expectMarkers({ dot: 5, star: 2, pen: 2 });
  });

  test("a long legend is folded, and folds again around the goal that is chosen", async () => {
    const goals = Array.from({ length: 500 }, (_, order) =>
      goal(`Goal ${order}`, { order }),
    );
    await user.start({
      data: { goals, checkIns: goals.map(({ id }) => checkIn(id, TODAY)) },
    });
    await user.tap("tab-calendar");
    await user.reads("marker-more", "+493");
    await user.scrollDown();
    await user.tapText("Show more (490)");
    await user.tap({ text: "Goal 10", within: "legend-row" });
    await user.marks(TODAY, "dot", 1);
    await user.sees("Show more (489)");
  });

  test("the year has its figures, every star, the same legend and filter, and a row opens its month", async () => {
    await user.start({ data: DATA });
    await user.tap("tab-calendar");
    await user.tap("view-year");
    await user.reads("year-check-ins", "12");
    await user.reads("year-completed", "1 of 3");
    await user.reads("year-best-streak", "10 days");
    await user.hears("year-map", "2027, 12 check-ins, 3 achievements");
    await user.counts("achievement-row", 3);
    await user.tap({ id: "legend-row", index: 1 });
    await user.reads("year-check-ins", "2");
    await user.reads("achievement-row", /Swim/);
    await user.tap("show-all");
    await user.tap("month-2027-03");
    await user.marks("2027-03-09", "star", 1);
  });

  test("a day marks an achievement on itself", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openDay("2027-06-01");
    await user.tap("mark-achievement");
    await user.tap("save");
    await user.reads("achievement-row", /Run\s*Milestone/);
    expect((await user.stored()).achievements).toMatchObject([
      { date: "2027-06-01" },
    ]);
  });
};
