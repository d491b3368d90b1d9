import { backupOf, entry, TODAY } from "../records";
import { writeToday } from "./diaryFlows";

const leaveForLater = async (user) => {
  await user.tap("back");
  await user.tapText("Keep for later");
  await user.counts("diary-text", 0);
};

const hasDrafts = (user, ...texts) =>
  user.hasStored(({ local }) =>
    expect(local.map(({ fields }) => fields.text)).toEqual(texts),
  );

/** The diary's unsaved text. */
export const draftFlows = (user) => {
  test("a draft can be left for later, read, left again and discarded", async () => {
    await user.start();
    await writeToday(user, "Half a thought");
    await leaveForLater(user);
    await user.reads("draft-row", /Jun 10, 2027\s*Half a thought$/);
    await user.tap("draft-row");
    await user.reads("diary-text", "Half a thought");
    await leaveForLater(user);
    await hasDrafts(user, "Half a thought");
    await user.tap("draft-row");
    await user.tap("back");
    await user.tapText("Discard");
    await hasDrafts(user);
    await user.counts("draft-row", 0);
  });

  test("changes can be kept for later on turning to another day", async () => {
    await user.start({ data: { diary: [entry(TODAY, "Saved")] } });
    await writeToday(user, "Saved, and more");
    await user.pickDate("diary-date", "2027-06-09");
    await user.tapText("Keep for later");
    await user.reads("diary-text", "");
    await user.tap("back");
    await user.reads("draft-row", /Jun 10.*and more/s);
    await hasDrafts(user, "Saved, and more");
  });

  test("a kept draft stays on its day, and only what is typed after it comes to another date", async () => {
    await user.start();
    await writeToday(user, "Kept");
    await leaveForLater(user);
    await user.tap("add-entry");
    await user.pickDate("diary-date", "2027-06-09");
    await user.reads("diary-text", "");
    await user.pickDate("diary-date", TODAY);
    await user.reads("diary-text", "Kept");
    await user.type("diary-text", "Kept\nNew");
    await user.pickDate("diary-date", "2027-06-08");
    await user.reads("diary-text", "New");
    await leaveForLater(user);
    await user.reads("draft-row", /Jun 10, 2027\s*Kept$/, /Jun 8, 2027\s*New$/);
  });

  test("a search shows only the drafts that match, and never hides one just kept", async () => {
    await user.start({ data: { diary: [entry("2027-06-01", "The lake")] } });
    await writeToday(user, "A long run");
    await leaveForLater(user);
    await user.type("diary-search", "RUN");
    await user.counts("diary-row", 0);
    await user.reads("draft-row", /A long run/);
    await user.type("diary-search", "lake");
    await user.counts("draft-row", 0);
    await user.tap("add-entry");
    await leaveForLater(user);
    await user.reads("draft-row", /A long run/);
  });

  test("a backup holds unsaved text, and Restore joins it to the device's own", async () => {
    await user.start();
    await writeToday(user, "From the file");
    await leaveForLater(user);
    await user.tap("tab-settings");
    const { text } = await user.takeBackup();
    await user.reads("toast", /Backup file created/);
    await writeToday(user, "From the device");
    await leaveForLater(user);
    await user.restore(text);
    await user.reads("dialog", /1 unsaved text/);
    await user.tap("replace-all");
    await user.reads("toast", /Backup restored/);
    await user.tap("tab-diary");
    await user.tap("draft-row");
    await user.reads("diary-text", "From the device\n\nFrom the file");
  });

  test("a file with an invalid draft is refused, naming the draft", async () => {
    await user.start({ data: { diary: [entry(TODAY, "Saved")] } });
    const before = await user.stored();
    const drafts = [{ date: TODAY, text: "Half", mood: 9, goalIds: [] }];
    await user.restore({ ...backupOf(), schemaVersion: 4, drafts });
    await user.reads(
      "restore-error",
      /unsaved text 1, “Half”, Jun 10, 2027\s.*“mood”/,
    );
    expect(await user.stored()).toEqual(before);
  });

  test("typing that never pauses is kept", async () => {
    await user.start();
    let text = "a";
    await writeToday(user, text);
    while (text.length < 400 && (await user.stored()).local.length === 0) {
      text += "a";
      await user.type("diary-text", text);
    }
    expect(text.length).toBeLessThan(400);
  });

  test("a draft that is erased just before leaving stays erased", async () => {
    await user.start();
    await writeToday(user, "Never mind");
    await hasDrafts(user, "Never mind");
    await user.type("diary-text", "");
    await user.tap("back");
    await hasDrafts(user);
    await user.counts("draft-row", 0);
  });

  test("in a full store, text waits while the user makes room", async () => {
    const diary = [entry("2027-01-01", "Old ".repeat(1200).trim())];
    await user.start({ data: { diary }, expectsErrors: true });
    await user.tap("tab-diary");
    await user.counts("diary-row", 1);
    await user.fillDisk();
    await writeToday(user, "Worth keeping");
    await user.tap("save");
    await user.reads("toast", /storage is full/);
    await leaveForLater(user);
    await user.reads("toast", /only until you close the app/);
    await user.reads("draft-row", /Worth keeping.*only until you close/s);
    await user.tap("diary-row");
    await user.deleteShown();
    await user.tap("draft-row");
    await hasDrafts(user, "Worth keeping");
    await user.tap("save");
    await user.reads("diary-row", /Worth keeping/);
    await user.counts("draft-row", 0);
  });

  test("an entry does not move onto a day with a draft", async () => {
    const diary = [entry("2027-06-01", "ill")];
    await user.start({ data: { diary } });
    await writeToday(user, "I will run");
    await leaveForLater(user);
    await user.tap("diary-row");
    await user.tap("move-entry");
    await user.pickDate("move-date", TODAY);
    await user.tap("move");
    await user.reads("dialog", /This date has unsaved text/);
    expect((await user.stored()).diary).toEqual(diary);
    await hasDrafts(user, "I will run");
  });
};
