import { checkIn, entry, goal, TODAY } from "../testing/records";
import { addDays } from "./days";
import { groupBy } from "./lists";
import { isBackupDue, isReminderOffered, yearToLookBackOn } from "./notices";

const noon = (day) => `${day}T12:00:00.000Z`;
const daysAgo = (days) => addDays(TODAY, -days);
const goalMadeOn = (day, fields) =>
  goal(day, { createdAt: noon(day), ...fields });
const entryMadeOn = (day) => entry(day, "Text", { createdAt: noon(day) });

const stored = ({ checkIns = [], lastBackupAt = null, ...lists }) => ({
  goals: [],
  diary: null,
  local: [],
  ...lists,
  checkIns: groupBy(checkIns, ({ goalId }) => goalId),
  settings: { lastBackupAt },
});

describe("the backup row", () => {
  const isDue = (data) => isBackupDue(stored(data), TODAY);

  test("never shows with nothing to back up", () => {
    expect(isDue({})).toBe(false);
    expect(isDue({ diary: [], lastBackupAt: noon(daysAgo(90)) })).toBe(false);
  });

  test.each([
    [29, false],
    [30, true],
  ])(
    "with the oldest goal or entry %i days old, it shows: %s",
    (age, shows) => {
      const days = [TODAY, daysAgo(age), daysAgo(-200)];
      expect(isDue({ goals: days.map((day) => goalMadeOn(day)) })).toBe(shows);
      expect(isDue({ diary: days.map(entryMadeOn) })).toBe(shows);
    },
  );

  test.each([
    ["30 days ago", 30, true],
    ["29 days ago", 29, false],
    ["today", 0, false],
    ["tomorrow, before a flight west", -1, false],
    ["under a clock that was two days fast", -2, true],
    ["under a clock that was a year fast", -365, true],
  ])("after a backup or a dismissal %s", (_when, age, shows) => {
    const goals = [goalMadeOn("2027-01-01")];
    const date = daysAgo(age);
    expect(isDue({ goals, lastBackupAt: noon(date) })).toBe(shows);
    expect(isDue({ goals, local: [{ id: "backup", date }] })).toBe(shows);
  });
});

describe("Look back", () => {
  test.each([
    ["2027-01-01", "2027-12-19", null],
    ["2027-01-01", "2027-12-20", 2027],
    ["2027-01-01", "2028-01-31", 2027],
    ["2027-01-01", "2028-02-01", null],
    ["2027-12-27", "2027-12-27", null],
    ["2027-12-27", "2028-01-31", null],
    ["2028-01-02", "2028-01-31", null],
    ["2027-12-10", "2027-12-23", null],
    ["2027-12-10", "2027-12-24", 2027],
  ])(
    "for someone who began on %s, on %s it offers %s",
    (began, today, year) => {
      const records = stored({ goals: [goalMadeOn(began)] });
      expect(yearToLookBackOn(records, today)).toBe(year);
    },
  );

  test("a goal made early for next year gives nothing to look back on", () => {
    const goals = [goalMadeOn("2027-11-01", { year: 2028 })];
    expect(yearToLookBackOn(stored({ goals }), "2027-12-25")).toBe(null);
  });

  test("a dismissal lasts for its own season", () => {
    const records = stored({
      goals: [goalMadeOn("2027-01-01")],
      local: [{ id: "year", date: "2027-12-21" }],
    });
    expect(yearToLookBackOn(records, "2028-01-31")).toBe(null);
    expect(yearToLookBackOn(records, "2028-12-20")).toBe(2028);
  });
});

describe("the reminder's offer", () => {
  const twoDays = [checkIn("Run", daysAgo(9)), checkIn("Run", daysAgo(5))];

  test.each([
    ["a third day", daysAgo(1), true],
    ["one of the same two days", daysAgo(5), false],
    ["today, which would move the cards", TODAY, false],
    ["a day in the future", daysAgo(-3), false],
  ])("with another goal checked on %s", (_when, day, shows) => {
    const checkIns = [...twoDays, checkIn("Swim", day)];
    expect(isReminderOffered(stored({ checkIns }), TODAY)).toBe(shows);
  });

  test("never returns after a dismissal", () => {
    const checkIns = [...twoDays, checkIn("Run", daysAgo(1))];
    const local = [{ id: "reminder", date: TODAY }];
    expect(isReminderOffered(stored({ checkIns, local }), "2031-01-01")).toBe(
      false,
    );
  });
});
