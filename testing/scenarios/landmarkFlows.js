import { weekdayOf } from "../../rules/days";
import { checkInRun, entry, goal, TODAY, weekly } from "../records";

const YESTERDAY = "2027-06-09";
const running = (lastDay, length) => ({
  goals: [goal("Run")],
  checkIns: checkInRun("Run", lastDay, length),
});

/** Three whole weeks of Monday, Wednesday and Friday, and two days of this week. Today is a Thursday. */
const THREE_WEEKS = {
  goals: [goal("Run", weekly(3))],
  checkIns: checkInRun("Run", YESTERDAY, 24).filter(({ date }) =>
    [1, 3, 5].includes(weekdayOf(date)),
  ),
};

/** The outlined stars that a goal's records earn. */
export const landmarkFlows = (user) => {
  test.each([
    ["7 days in a row", running(YESTERDAY, 6)],
    ["4 weeks in a row", THREE_WEEKS],
  ])("%s comes and goes with its check-in, unstored", async (words, data) => {
    await user.start({ data });
    await user.tap("goal-check");
    await user.reads("toast", new RegExp(`^Run\\s*${words}$`));
    await user.tap("tab-calendar");
    await user.marks(TODAY, "landmark", 1);
    await user.marks(TODAY, "star", 0);
    await user.reads("landmark-row", new RegExp(`Run\\s*${words}\\s*Jun 10`));
    expect((await user.stored()).achievements).toEqual([]);
    await user.tap(`day-${TODAY}`);
    await user.tap("day-check");
    await user.tap("back");
    await user.marks(TODAY, "landmark", 0);
  });

  test("a screen reader tells the two stars apart, and a tap makes a landmark an achievement, once", async () => {
    await user.start({ data: running(YESTERDAY, 7) });
    await user.tap("tab-calendar");
    const day = "Wednesday, June 9, 2027, 1 check-in";
    await user.hears(`day-${YESTERDAY}`, `${day}, 1 landmark`);
    await user.counts({ label: "Landmark", within: "landmark-row" }, 1);
    await user.tap("landmark-row");
    await user.reads("milestone-note", "7 days in a row");
    await user.tap("save");
    await user.hears(`day-${YESTERDAY}`, `${day}, 1 achievement`);
    await user.counts({ label: "Achievement", within: "achievement-row" }, 1);
    await user.counts("landmark-row", 0);
    expect((await user.stored()).achievements).toMatchObject([
      { goalId: "Run", date: YESTERDAY, note: "7 days in a row" },
    ]);
  });

  test("a landmark is worded in the present language", async () => {
    await user.start({ data: running(YESTERDAY, 7) });
    await user.choose("language", "Deutsch");
    await user.tap("tab-calendar");
    await user.reads("landmark-row", /7 Tage in Folge/);
  });

  test("the legend's filter applies to landmarks, in the month and in the year", async () => {
    await user.start({
      data: {
        goals: [goal("Run"), goal("Read", { order: 1 })],
        checkIns: [
          ...checkInRun("Run", "2027-06-08", 7),
          ...checkInRun("Read", YESTERDAY, 7),
        ],
      },
    });
    await user.tap("tab-calendar");
    await user.counts("marker-landmark", 2);
    await user.tap("legend-row");
    await user.counts("marker-landmark", 1);
    await user.tap("view-year");
    await user.reads("year-stars", "1");
    await user.counts("map-landmarks", 1);
    await user.reads("landmark-row", /^Run/);
  });

  test("completing a goal that has landmarks adds one solid star, and reopening removes that alone", async () => {
    await user.start({ data: running(TODAY, 30) });
    await user.openGoal("Run");
    await user.reads("story-row", /30 days in a row/, /7 days in a row/);
    await user.tap("mark-complete");
    await user.counts("celebration", 1);
    await user.tap("tab-calendar");
    await user.marks(TODAY, "star", 1);
    await user.marks(TODAY, "landmark", 0);
    await user.tap("tab-goals");
    await user.tap("filter-completed");
    await user.tap("completed-row");
    await user.tap("reopen");
    await user.reads("story-row", /30 days in a row/, /7 days in a row/);
    await user.tap("back");
    await user.tap("tab-calendar");
    await user.marks(TODAY, "landmark", 1);
    await user.marks(TODAY, "star", 0);
  });

  test("deleting a goal takes its dots and landmarks, and leaves the diary", async () => {
    const diary = [entry(TODAY, "Ran", { goalIds: ["Run"] })];
    await user.start({ data: { ...running(TODAY, 7), diary } });
    await user.tap("tab-calendar");
    await user.marks(TODAY, "landmark", 1);
    await user.tap("tab-goals");
    await user.openGoal("Run");
    await user.deleteShown();
    await user.tap("tab-calendar");
    await user.marks(TODAY, "pen", 1);
    await user.counts("marker-dot", 0);
    await user.counts("marker-landmark", 0);
    await user.hasStored((stored) =>
      expect(stored.diary).toMatchObject([{ text: "Ran", goalIds: [] }]),
    );
  });
};
