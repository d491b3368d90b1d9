import {
  checkIn,
  checkInRun,
  entry,
  goal,
  monthly,
  star,
  storeWith,
  subGoal,
  TODAY,
  weekly,
} from "../records";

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
  const openYear = async () => {
    await user.tap("tab-calendar");
    await user.tap("view-year");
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
    await user.tapText("495 more goals");
    await user.tap({ text: "Goal 7", within: "legend-row" });
    await user.marks(TODAY, "dot", 1);
    await user.sees("494 more goals");
  });

  test("the year has its figures, every star, the same legend and filter, and a row opens its month", async () => {
    await user.start({ data: DATA });
    await openYear();
    await user.reads("year-check-ins", "12");
    await user.reads("year-completed", "1");
    await user.reads("year-stars", "4");
    await user.counts("legend-star", 1);
    await user.hears(
      "year-map",
      "2027, 12 check-ins, 3 achievements, 1 landmark",
    );
    await user.counts("achievement-row", 3);
    await user.tap({ id: "legend-row", index: 1 });
    await user.reads("year-check-ins", "2");
    await user.reads("year-stars", "1");
    await user.reads("year-result", "2 of 2 days");
    await user.counts("year-completed", 0);
    await user.reads("achievement-row", /Swim/);
    await user.tap("show-all");
    await user.tap("month-2027-03");
    await user.marks("2027-03-09", "star", 1);
  });

  test("the year gives each goal in its own terms", async () => {
    const sundays = ["2027-05-16", "2027-05-23", "2027-05-30", "2027-06-06"];
    await user.start({
      data: {
        goals: [
          goal("Run", { count: { target: 1000, unit: "km", before: 1000 } }),
          goal("Read", { order: 1 }),
          goal("Call", { order: 2, ...weekly(1) }),
          goal("Date", { order: 3, ...monthly(1) }),
          goal("Draw", { order: 4, rhythms: [{ from: null, per: "any" }] }),
        ],
        subGoals: [
          subGoal("Read", "One", { done: true }),
          subGoal("Read", "Two", { order: 1 }),
        ],
        checkIns: [
          checkIn("Run", TODAY, { amount: 24.5 }),
          ...sundays.map((date) => checkIn("Call", date)),
          checkIn("Date", "2027-03-05"),
          checkIn("Date", "2027-05-05"),
          checkIn("Draw", "2027-02-01"),
        ],
      },
    });
    await openYear();
    await user.reads(
      "legend-row",
      /^Run\s*1,024.5 km$/,
      /^Read\s*1 of 2$/,
      /^Call\s*4 of 4 weeks$/,
      /^Date\s*2 of 3 months$/,
      /^Draw\s*1 check-in$/,
    );
    await user.tap("legend-row");
    await user.reads("year-result", "1,024.5 km");
  });

  test("a completion counts in the year of its star alone", async () => {
    const finished = { status: "completed" };
    const type = "goal_completed";
    await user.start({
      data: {
        goals: [
          goal("Early", finished),
          goal("Earlier", finished),
          goal("Next", { ...finished, year: 2028 }),
        ],
        achievements: [
          star("Early", "2026-12-30", { type }),
          star("Earlier", "2026-12-29", { type }),
          star("Next", "2027-06-01", { type }),
        ],
      },
    });
    await user.tap("filter-completed");
    await user.counts("completed-row", 2);
    await openYear();
    await user.reads("year-completed", "1");
    await user.tap("year-previous");
    await user.reads("year-completed", "2");
  });

  test("the map has only the months that have begun, and the future asks for no check-in", async () => {
    await user.start();
    await user.tap("tab-calendar");
    await user.reads("calendar-hint", "Check in on a goal to see it here");
    await user.tap("month-next");
    await user.reads("calendar-hint", "These days are still to come");
    await user.tap("view-year");
    await user.reads("map-months", "Jan\nFeb\nMar\nApr\nMay\nJun");
    await user.reads("calendar-hint", "Check in on a goal to see it here");
    await user.tap("year-next");
    await user.reads("calendar-hint", "These days are still to come");
    await user.counts("year-map", 0);
  });

  test("with check-ins damaged, the legends and the year show a dash for each count of them", async () => {
    const store = await storeWith(DATA, user.platform);
    const good = '"date":"2027-05-30"';
    const [key, text] = store.entries().find(([, page]) => page.includes(good));
    await store.setItem(key, text.replace(good, '"date":"2027-05-99"'));
    await user.start({ store });
    await user.tap("tab-calendar");
    await user.reads("legend-row", /^Run\s*–$/, /^Swim\s*–$/);
    await user.tap("view-year");
    await user.reads("legend-row", /^Run\s*–$/, /^Swim\s*–$/, /^Idle\s*–$/);
    await user.reads("year-check-ins", "–");
    await user.hears("year-map", "2027, –, 3 achievements");
  });

  test("a day names the goal of each sub-goal finished on it", async () => {
    const finished = { done: true, doneAt: "2027-06-01T12:00:00Z" };
    await user.start({
      data: {
        goals: [goal("Read")],
        subGoals: [subGoal("Read", "Book 21", finished)],
      },
    });
    await user.openDay("2027-06-01");
    await user.reads("finished-row", /^Book 21\s*Read$/);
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
