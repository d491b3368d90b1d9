import { addDays } from "../../rules/days";
import {
  backupOf,
  checkIn,
  checkInRun,
  entry,
  goal,
  storeWith,
  subGoal,
  TODAY,
} from "../records";
import { damage } from "../storeStandIn";
import { restoreFlows } from "./restoreFlows";

const DATA = {
  goals: [goal("Run")],
  subGoals: [
    subGoal("Run", "Shoes", { done: true }),
    subGoal("Run", "5k", { order: 1 }),
  ],
  checkIns: checkInRun("Run", "2027-06-09", 3),
  diary: [entry("2027-06-01", "First"), entry("2027-06-02", "Second")],
};

const longDiary = (days) =>
  Array.from({ length: days }, (_, day) =>
    entry(addDays(TODAY, -day), "x".repeat(4000)),
  );

/** Every remedy that a message names, followed to a working app. */
export const remedies = (user) => {
  const startDamaged = async (...edits) => {
    const store = await storeWith(DATA, user.platform);
    for (const [good, bad] of edits)
      await damage(store, good, (text) => text.replace(good, bad));
    await user.start({ store });
  };
  const expectWorking = async () => {
    await user.counts("damage", 0);
    await user.tap("tab-goals");
    await user.tap("goal-check");
    await user.findsChecked("goal-check", true);
  };

  test("damaged records claim no streak or percent, Backup says what it holds, and Unlock goes on", async () => {
    await startDamaged(
      ['"date":"2027-06-07"', '"date":"2027-06-97"'],
      ['"title":"5k"', '"title":5k"'],
    );
    await user.reads("goal-streak", "–");
    await user.reads("goal-percent", "–");
    await user.tap("tab-settings");
    const { text } = await user.takeBackup(async () => {
      await user.sees(
        /sub-goals, check-ins.*1 sub-goal, 2 check-ins.*raw text: 2/s,
      );
      await user.tap("confirm");
    });
    expect(JSON.parse(text).unreadable).toHaveLength(2);
    await user.tap("unlock");
    await user.tap("confirm");
    await expectWorking();
    await user.reads("goal-streak", "3 days");
  });

  test("damaged text is in every backup until the user discards it", async () => {
    await startDamaged(['"title":"5k"', '"title":5k"']);
    await user.tap("unlock");
    await user.tap("confirm");
    await user.counts("damage", 0);
    await user.tap("tab-settings");
    await user.takeBackup();
    await user.reads("toast", /Backup file created/);
    await user.tap("discard-damaged");
    const second = await user.takeBackup(null, "back-up-first");
    expect(JSON.parse(second.text).unreadable[0].text).toContain("5k");
    await user.tap("confirm");
    await user.counts("discard-damaged", 0);
    const third = await user.takeBackup();
    expect(JSON.parse(third.text).unreadable).toBeUndefined();
  });

  test("Restore replaces a damaged store", async () => {
    await startDamaged(['"title":"Run"', '"title"']);
    await user.reads("damage", /goals/);
    await user.restore(backupOf(DATA));
    await user.tap("replace-all");
    await expectWorking();
  });

  test("Restart ends a failed read", async () => {
    await user.start({ data: DATA });
    await user.counts("goal-card", 1);
    await user.breakStore("reads");
    await user.tap("tab-diary");
    await user.counts("restart", 1);
    await user.breakStore(null);
    await user.tap("restart");
    await user.counts("goal-card", 1);
    await expectWorking();
  });

  test("a full store takes a delete, and then the save that it refused", async () => {
    await user.start({ data: { ...DATA, diary: longDiary(1) } });
    await user.counts("goal-card", 1);
    await user.fillDisk();
    await user.tap("goal-check");
    await user.reads("toast", /storage is full/);
    await user.tap("tab-diary");
    await user.tap("diary-row");
    await user.deleteShown();
    await expectWorking();
  });

  test("with no room for old and new, Restore backs up, asks again, erases and restores, and so does its Undo", async () => {
    await user.start({ data: { ...DATA, diary: longDiary(60) } });
    await user.counts("goal-card", 1);
    await user.fillDisk(20_000);
    await user.restore(
      backupOf({ goals: [goal("Swim")], diary: longDiary(59) }),
    );
    await user.tap("replace-all");
    await user.sees("There is no room for the old and the new data at once");
    const { text } = await user.takeBackup(null, "confirm");
    expect(JSON.parse(text).diary).toHaveLength(60);
    await user.sees("Erase everything, then restore?");
    expect((await user.stored()).diary).toHaveLength(60);
    await user.tap("confirm");
    await user.reads("toast", /^Backup restored/);
    await expectWorking();
    await user.reads("goal-card", /Swim/);

    await user.tap("tab-settings");
    await user.tap("undo-restore");
    await user.tap("confirm");
    await user.sees("There is no room for the old and the new data at once");
    await user.takeBackup(null, "confirm");
    await user.sees("Erase everything, then restore?");
    await user.tap("confirm");
    await user.reads("toast", "Restore undone");
    expect((await user.stored()).diary).toHaveLength(60);
  });

  restoreFlows(user, DATA);

  test("after 30 days with no backup the list asks once, and a backup or a dismissal quiets it", async () => {
    await user.start({
      now: "2027-07-09T12:00:00Z",
      data: { ...DATA, checkIns: [checkIn("Run", TODAY)] },
    });
    await user.counts("goal-card", 1);
    await user.counts("backup-notice", 0);
    await user.returnAt("2027-07-10T12:00:00Z");
    await user.tap("backup-notice-dismiss");
    await user.counts("backup-notice", 0);
    await user.returnAt("2027-08-09T12:00:00Z");
    await user.takeBackup(null, "backup-notice");
    await user.counts("backup-notice", 0);
  });

  test("a render error is quoted, and offers a backup and a restart", async () => {
    const checkIns = [checkIn("Run", TODAY, { note: { not: "text" } })];
    await user.start({ expectsErrors: true, data: { ...DATA, checkIns } });
    await user.openGoal("Run");
    await user.sees("Something went wrong");
    await user.sees(/^Error: /);
    const { text } = await user.takeBackup(() => user.tap("confirm"));
    expect(JSON.parse(text).diary).toEqual(DATA.diary);
    await user.tapText("Restart");
    await user.counts("goal-card", 1);
  });
};
