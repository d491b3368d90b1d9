import { entry, goal, TODAY } from "../records";

/** The cases from the field that are about the diary. */
export const diaryCases = (user) => {
  test("12. Unsaved diary text survives a kill", async () => {
    await user.start();
    await user.tap("tab-diary");
    await user.tap("add-entry");
    await user.type("diary-text", "abc");
    await user.hasStored(({ local }) => expect(local).toHaveLength(1));
    await user.restart();
    await user.tap("tab-diary");
    await user.tap("add-entry");
    await user.reads("diary-text", "abc");
  });

  test("13. Saving an entry while the diary cannot be read loses none", async () => {
    const diary = ["01", "02", "03"].map((day) =>
      entry(`2027-06-${day}`, `Entry ${day}`),
    );
    // With a goal on the list, nothing reads the diary before its tab opens.
    await user.start({ data: { diary, goals: [goal("Run")] } });
    await user.counts("goal-card", 1);
    await user.breakStore("reads");
    await user.tap("tab-diary");
    await user.reads("toast", /Couldn't read your data/);
    await user.breakStore(null);
    await user.tap("add-entry");
    await user.type("diary-text", "Fourth");
    await user.tap("save");
    await user.reads("toast", /Changes are paused/);
    await user.reads("diary-text", "Fourth");
    expect((await user.stored()).diary).toEqual(diary);
  });

  test("14. Search finds the words in any order", async () => {
    const diary = [
      entry(TODAY, "Swam in the lake before work"),
      entry("2027-06-01", "Work"),
    ];
    await user.start({ data: { diary } });
    await user.tap("tab-diary");
    for (const query of ["work lake", "lake  before"]) {
      await user.type("diary-search", "");
      await user.counts("diary-row", 2);
      await user.type("diary-search", query);
      await user.reads("diary-row", /Swam/);
    }
  });

  // Where each "!" lands needs a layout: see e2e/layout.test.js.
  test("17. An entry in two scripts is shown whole, with no direction forced on it", async () => {
    const text = "جريت بعيدا اليوم!\nRan far today!";
    await user.start({ data: { diary: [entry(TODAY, text)] } });
    await user.openDay(TODAY);
    await user.reads("day-text", text);
    expect(
      (await user.find({ id: "day-text" }))[0].forcedDirection,
    ).toBeFalsy();
  });
};
