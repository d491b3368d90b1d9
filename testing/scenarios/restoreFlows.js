import { backupOf, checkIn, goal, TODAY } from "../records";

/** Restore's question, its Undo and its refusals, in an app that holds `data`: one goal and two entries. */
export const restoreFlows = (user, data) => {
  const swimming = backupOf({ goals: [goal("Swim")] });

  test("Restore shows the file's date and what it replaces, and Undo takes it back", async () => {
    await user.start({ data });
    const before = await user.stored();
    await user.restore({ ...backupOf(), exportedAt: "2026-03-04T12:00:00Z" });
    await user.reads(
      "dialog",
      /Made Mar 4, 2026.*0 goals.*now in the app: 1 goal, 2 entries/s,
    );
    await user.tap("replace-all");
    await user.sees("Last backup file made Mar 4, 2026");
    await user.tap("tab-goals");
    await user.tapText("Undo");
    await user.reads(
      "dialog",
      /back to 1 goal, 2 entries.*now in the app: 0 goals/s,
    );
    await user.counts("back-up-first", 0);
    await user.tap("confirm");
    await user.hasStored((stored) => expect(stored).toEqual(before));
    await user.counts("undo-restore", 0);
  });

  test("Restore can back up first, and its row in Settings undoes it", async () => {
    await user.start({ data });
    await user.restore(swimming);
    const { text } = await user.takeBackup(null, "back-up-first");
    expect(JSON.parse(text).diary).toEqual(data.diary);
    await user.tap("replace-all");
    await user.reads("toast", /Backup restored/);
    await user.tap("undo-restore");
    await user.tap("confirm");
    await user.reads("toast", "Restore undone");
    expect((await user.stored()).diary).toEqual(data.diary);
  });

  test("an empty app offers no backup, and each Undo of a restore asks before it erases", async () => {
    await user.start();
    await user.restore(swimming);
    await user.reads("dialog", /now in the app: 0 goals/);
    await user.counts("back-up-first", 0);
    await user.tap("replace-all");
    await user.reads("toast", /Backup restored/);
    await user.tapText("Backup restored");
    await user.restore(backupOf(data));
    await user.tap("replace-all");
    await user.tapText("Backup restored");

    await user.tap("undo-restore");
    await user.reads(
      "dialog",
      /back to 1 goal, 0 entries.*now in the app: 1 goal, 2 entries/s,
    );
    await user.tap("confirm");
    await user.tapText("Restore undone");
    await user.tap("undo-restore");
    await user.reads(
      "dialog",
      /back to 0 goals.*now in the app: 1 goal, 0 entries/s,
    );
    await user.tapText("Cancel");
    expect((await user.stored()).goals).toEqual(swimming.goals);
  });

  test("after later work the toast's Undo of a restore goes, and the row asks first", async () => {
    await user.start({ data });
    const before = await user.stored();
    await user.restore(swimming);
    await user.tap("replace-all");
    await user.reads("toast", /Backup restored/);
    await user.tap("tab-goals");
    await user.tap("goal-check");
    await user.findsChecked("goal-check", true);
    expect(await user.find({ text: "Backup restored" })).toEqual([]);

    await user.tap("tab-settings");
    await user.tap("undo-restore");
    await user.reads(
      "dialog",
      /back to 1 goal, 2 entries.*now in the app:.*1 check-in/s,
    );
    await user.tapText("Cancel");
    expect((await user.stored()).checkIns).toMatchObject([{ goalId: "Swim" }]);
    await user.tap("undo-restore");
    await user.tap("confirm");
    await user.hasStored((stored) => expect(stored).toEqual(before));
  });

  test("a backup's name has the local day and time", async () => {
    await user.start({
      data,
      now: "2027-06-10T18:40:00Z",
      zone: "Asia/Kolkata",
    });
    await user.tap("tab-settings");
    const { name } = await user.takeBackup();
    expect(name).toMatch(/^resolution-backup-2027-06-11-001\d{3}\.json$/);
  });

  test("a refusal names the record as a person would", async () => {
    await user.start();
    const checkIns = [checkIn("Swim", TODAY, { createdAt: "noon" })];
    await user.restore({ ...swimming, checkIns });
    await user.reads(
      "restore-error",
      /invalid: check-in 1, “Swim”, Jun 10, 2027\s.*“createdAt”/,
    );
  });

  test.each(
    Object.entries({
      pauses: [
        { from: "2027-03-01", to: "2027-03-05" },
        { from: "2027-02-01", to: "2027-02-05" },
      ],
      rhythms: [
        { from: "2027-03-01", per: "day" },
        { from: null, per: "any" },
      ],
    }),
  )(
    "a file whose %s are out of order is refused, naming the goal",
    async (field, list) => {
      await user.start();
      await user.restore(
        backupOf({ goals: [goal("Run"), goal("Swim", { [field]: list })] }),
      );
      await user.reads("restore-error", /out of order: goal 2, “Swim”/);
    },
  );
};
