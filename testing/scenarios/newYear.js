import { checkIn, goal, subGoal } from "../records";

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
