import { backupOf, checkIn, checkInRun, goal, TODAY } from "../records";

const checkedOn = (...days) => ({
  goals: [goal("Run")],
  checkIns: days.map((day) => checkIn("Run", day)),
});
const storedDays = async (user) =>
  (await user.stored()).checkIns.map(({ date }) => date).sort();

/** Faults that users of other habit, diary and calendar apps have reported. */
export const fieldCases = (user) => {
  test("1. A streak runs across the change to summer time", async () => {
    await user.start({
      zone: "Europe/Berlin",
      now: "2027-03-29T10:00:00Z",
      data: checkedOn("2027-03-27", "2027-03-28", "2027-03-29"),
    });
    await user.reads("goal-streak", "3 days");
  });

  test("2. The window is counted in days just after a 23-hour one", async () => {
    await user.start({
      zone: "Europe/Berlin",
      now: "2027-03-28T22:30:00Z",
      data: checkedOn(),
    });
    for (const day of ["2027-03-28", "2027-03-22", "2027-03-21"]) {
      await user.openDay(day);
      await user.tap("day-check");
      await user.tap("back");
    }
    await user.reads("toast", /today and the 7 days before/);
    expect(await storedDays(user)).toEqual(["2027-03-22", "2027-03-28"]);
  });

  test("3. The day turns while the app is in the background", async () => {
    await user.start({ now: `${TODAY}T23:59:00Z`, data: checkedOn(TODAY) });
    await user.findsChecked("goal-check", true);
    await user.returnAt("2027-06-11T07:00:00Z");
    await user.findsChecked("goal-check", false);
    await user.reads("goal-streak", "1 day");
    await user.tap("goal-check");
    await user.reads("goal-streak", "2 days");
  });

  test("4. A streak crosses New Year, in view", async () => {
    await user.start({
      now: "2028-01-01T12:00:00Z",
      data: checkedOn("2027-12-30", "2028-01-01"),
    });
    await user.openGoal("Run");
    await user.tap("strip-2027-12-31");
    await user.reads("current-streak", "3 days");
    await user.tap("back");
    await user.sees("Still running from earlier years");
    await user.reads("goal-streak", "3 days");
  });

  test("5. Two taps on a day before the goal existed leave nothing", async () => {
    await user.start({ data: checkedOn() });
    await user.openGoal("Run");
    await user.tap("strip-2027-06-09");
    await user.tap("strip-2027-06-09");
    await user.tap("strip-2027-06-05");
    await user.findsChecked("strip-2027-06-05", true);
    expect(await storedDays(user)).toEqual(["2027-06-05"]);
  });

  test.each([
    ["Monday", 1],
    ["Sunday", 2],
    ["Saturday", 3],
  ])(
    "6. A week from %s puts 1 March 2027 in place %i",
    async (weekday, place) => {
      await user.start({
        now: "2027-03-15T12:00:00Z",
        data: checkedOn("2027-03-01"),
      });
      await user.choose("weekStart", weekday);
      await user.tap("tab-calendar");
      await user.reads({ id: "weekday", index: place - 1 }, "Mon");
      await user.eventually(async () =>
        expect(await user.columnOf("day-2027-03-01")).toBe(place),
      );
    },
  );

  test("7. Days are stored in ASCII under Arabic", async () => {
    await user.start({ data: checkedOn("2027-06-09") });
    await user.choose("language", "العربية");
    await user.reads("tab-goals", /الأهداف/);
    await user.tap("tab-goals");
    await user.tap("goal-check");
    await user.reads("goal-streak", "يومان");
    expect(await storedDays(user)).toEqual(["2027-06-09", TODAY]);
  });

  test("8. In Hebrew a Sunday's dot and its heading share the first column of a mirrored week", async () => {
    await user.start({ language: "he-IL", data: checkedOn("2027-06-06") });
    await user.tap("tab-calendar");
    await user.marks("2027-06-06", "dot", 1);
    await user.reads({ id: "weekday", index: 0 }, "א׳");
    expect(await user.columnOf("day-2027-06-06")).toBe(1);
    expect(await user.look()).toMatchObject({ isMirrored: true });
  });

  test("9. A change of theme keeps the month", async () => {
    await user.start();
    await user.tap("tab-calendar");
    for (const month of ["May", "April", "March"]) {
      await user.tap("month-previous");
      await user.reads("month-name", `${month} 2027`);
    }
    await user.turnDark();
    await user.eventually(async () => {
      expect(await user.look()).toMatchObject({ ground: "#101614" });
      expect(
        await user.find({ text: "15", within: "day-2027-03-15" }),
      ).toMatchObject([{ color: "#ECF2EF" }]);
    });
    await user.choose("theme", "Light");
    await user.tap("tab-calendar");
    await user.reads("month-name", "March 2027");
  });

  test("10. A backup labelled octet-stream is judged by its content", async () => {
    await user.start();
    await user.restore(backupOf(checkedOn(TODAY)), "application/octet-stream");
    await user.sees(/1 goal, 0 entries, 0 sub-goals, 1 check-in/);
  });

  test("11. Five years of ten goals stay in small values", async () => {
    const goals = Array.from({ length: 10 }, (_, order) =>
      goal(`Goal ${order}`, { order }),
    );
    await user.start({
      data: {
        goals,
        checkIns: goals.flatMap(({ id }) => checkInRun(id, "2027-06-09", 1825)),
      },
    });
    await user.tap("goal-check");
    await user.reads({ id: "goal-streak", index: 0 }, "1,826 days");
    const sizes = (await user.store())
      .entries()
      .map(([, value]) => value.length);
    expect(Math.max(...sizes)).toBeLessThan(100_000);
  });

  test("15. One missed day in a year is not 100%", async () => {
    const checkIns = checkInRun("Run", "2027-12-31", 365).filter(
      ({ date }) => date !== TODAY,
    );
    await user.start({
      now: "2027-12-31T12:00:00Z",
      data: { ...checkedOn(), checkIns },
    });
    await user.openGoal("Run");
    await user.reads("kept-percent", "99%");
  });

  test("16. Check-ins from a fast clock count for nothing, and can be removed", async () => {
    await user.start({
      data: checkedOn("2027-06-09", "2027-06-18", "2027-06-19", "2027-06-20"),
    });
    await user.openGoal("Run");
    await user.reads("best-streak", "1 day");
    await user.reads("total-check-ins", "1 check-in");
    await user.tap("back");
    await user.tap("tab-calendar");
    await user.counts("marker-dot", 1);
    await user.tap("day-2027-06-20");
    await user.tap("day-check");
    await user.findsChecked("day-check", false);
    expect(await storedDays(user)).toEqual([
      "2027-06-09",
      "2027-06-18",
      "2027-06-19",
    ]);
  });
};
