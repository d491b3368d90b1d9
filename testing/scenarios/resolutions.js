import { weekdayOf } from "../../rules/days";
import { backupOf, checkInRun } from "../records";

const LAST_DAY = "2027-04-30";
const onWeekdays =
  (...weekdays) =>
  (date) =>
    weekdays.includes(weekdayOf(date));
const onTheFirst = (date) => date.endsWith("-01");

/** How each is entered in the form, when it is checked in and with what amount, and what its card and year row then say. */
const RESOLUTIONS = [
  {
    title: "Read 24 books",
    taps: ["per-any"],
    target: "24",
    isDone: (date) => /-(14|28)$/.test(date),
    card: /33%.*8 of 24,\s+on pace/s,
    row: "8 of 24",
  },
  {
    title: "Save 5,000",
    taps: ["per-month"],
    target: "5,000",
    unit: "€",
    amount: 420,
    isDone: onTheFirst,
    card: /34%.*4 months.*€1,680 of €5,000,\s+€13 ahead/s,
    row: "€1,680",
  },
  {
    title: "Run 1,000 km",
    taps: ["per-week"],
    target: "1000",
    unit: "km",
    amount: 6.5,
    isDone: onWeekdays(2, 4, 6),
    card: /33%.*16 weeks.*331.5 of 1,000 km,\s+on pace/s,
    row: "331.5 km",
  },
  {
    title: "Lose 8 kg",
    taps: ["per-any", "count-latest"],
    before: "88",
    target: "80",
    unit: "kg",
    amount: 85.2,
    isDone: onTheFirst,
    card: /35%.*85.2 kg, 5.2 to go,\s+on pace/s,
    row: "88 to 85.2 kg",
  },
  {
    title: "Gym",
    taps: ["per-week", "weekday-1", "weekday-3", "weekday-5"],
    isDone: onWeekdays(1, 3, 5),
    card: /17 weeks\s*Done this week/,
    row: "17 of 17 weeks",
  },
  {
    title: "Quit smoking",
    isDone: () => true,
    card: /120 days/,
    row: "120 of 120 days",
  },
  {
    title: "Call home",
    taps: ["per-week", "weekday-0"],
    isDone: onWeekdays(0),
    card: /17 weeks\s*Done this week/,
    row: "17 of 17 weeks",
  },
  {
    title: "Date night",
    taps: ["per-month"],
    isDone: onTheFirst,
    card: /4 months\s*Done this month/,
    row: "4 of 4 months",
  },
  {
    title: "Spanish",
    isDone: () => true,
    card: /120 days/,
    row: "120 of 120 days",
  },
];

const DRY_JANUARY = {
  title: "No alcohol in January",
  target: "31",
  targetDate: "2027-01-31",
  isDone: (date) => date < "2027-01-31",
};
const ALL = [DRY_JANUARY, ...RESOLUTIONS];

export const resolutions = (user) => {
  const enter = async (resolution) => {
    const { title, taps = [], target, unit, before, targetDate } = resolution;
    await user.tap("add-goal");
    await user.type("goal-title-input", title);
    for (const id of taps) await user.tap(id);
    if (target) await user.type("count-target", target);
    if (unit) await user.type("count-unit", unit);
    if (before) await user.type("count-before", before);
    if (targetDate) await user.pickDate("goal-target-input", targetDate);
    await user.tap("save");
    await user.counts("goal-title-input", 0);
  };

  /** The months' check-ins come by Restore, on top of whatever the app holds. */
  const liveUntil = async (lastDay, length) => {
    const { goals, checkIns, achievements } = await user.stored();
    const added = goals.flatMap(({ id, title }) => {
      const { isDone, amount } = ALL.find((each) => each.title === title);
      return checkInRun(id, lastDay, length)
        .filter(({ date }) => isDone(date))
        .map((checkIn) => ({ ...checkIn, amount }));
    });
    await user.returnAt(`${lastDay}T20:00:00Z`);
    await user.restore(
      backupOf({ goals, achievements, checkIns: [...checkIns, ...added] }),
    );
    await user.tap("replace-all");
    await user.tapText("Backup restored");
    await user.tap("tab-goals");
  };

  test("ten resolutions are entered as people say them, and read as success after four good months", async () => {
    await user.start({ now: "2027-01-01T09:00:00Z" });
    for (const resolution of ALL) await enter(resolution);

    await liveUntil("2027-01-31", 31);
    await user.tapLabel(`Check in: ${DRY_JANUARY.title}`);
    await user.tap("confirm");
    await user.tapText("Goal completed. Well done!");
    await user.counts("reopen", 0);

    await liveUntil(LAST_DAY, 89);
    await user.scrollDown();
    await user.reads("goal-card", ...RESOLUTIONS.map(({ card }) => card));
    await user.reads("today-banner", "Friday, all done: 3 of 3");
    await user.tap("tab-calendar");
    await user.tap("view-year");
    await user.tap("legend-more");
    const rows = ["31 of 31", ...RESOLUTIONS.map(({ row }) => row)];
    await user.reads("legend-row", ...rows.map((row) => new RegExp(`${row}$`)));
  });
};
