import { backupOf, checkIn, entry, goal, storeWith, TODAY } from "../records";

const diary = [
  entry("2027-06-01", "Café in İzmir\nSecond line", { mood: 5 }),
  entry("2027-06-05", "Rainy run"),
];

const writeToday = async (user, text) => {
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.type("diary-text", text);
};

export const diaryFlows = (user) => {
  test("the list is newest first, and search ignores case and accents", async () => {
    await user.start({ data: { diary } });
    await user.tap("tab-diary");
    await user.reads(
      "diary-row",
      /Jun 5, 2027\s*Rainy run$/,
      /😄\s*Jun 1, 2027\s*Café in İzmir$/,
    );
    await user.type("diary-search", "CAFE in izmir");
    await user.reads("diary-row", /Café/);
    await user.type("diary-search", ".*");
    await user.sees("No entries match your search");
  });

  test("an entry takes a mood and linked goals, and blank text is refused", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await writeToday(user, "   ");
    await user.tap("save");
    await user.sees("This can't be empty.");
    await user.type("diary-text", " Good day ");
    await user.tapLabel("Good");
    await user.tapLabel("Run");
    await user.tap("save");
    await user.reads("diary-row", /Good day/);
    expect(await user.stored()).toMatchObject({
      diary: [{ text: "Good day", mood: 4, goalIds: ["Run"] }],
      local: [],
    });
  });

  test("a date that has an entry opens it while nothing is written, and is never written over", async () => {
    await user.start({ data: { diary } });
    await writeToday(user, "");
    await user.pickDate("diary-date", "2027-06-05");
    await user.reads("diary-text", "Rainy run");
    await user.pickDate("diary-date", "2027-06-01");
    await user.tap("save");
    await user.sees("This date already has an entry. Choose another date.");
    await user.tap("back");
    await user.tapText("Discard");
    await user.hasStored((stored) =>
      expect(stored).toMatchObject({ diary, local: [] }),
    );
  });

  test("opening another day after a kill offers the unsaved text first", async () => {
    await user.start({ data: { diary } });
    await writeToday(user, "Unsaved");
    await user.hasStored(({ local }) => expect(local).toHaveLength(1));
    await user.restart();
    await user.tap("tab-diary");
    await user.tap("diary-row");
    await user.sees("You have unsaved text for Jun 10, 2027.");
    await user.tapText("Keep editing");
    await user.reads("diary-text", "Unsaved");
  });

  test("British English puts the day first", async () => {
    await user.start({ language: "en-GB", data: { diary } });
    await user.tap("tab-diary");
    await user.reads("diary-row", /5 Jun 2027/, /1 Jun 2027/);
  });

  test("a restore brings its own language and theme with no restart", async () => {
    await user.start();
    await user.restore(
      backupOf({ settings: { language: "de", theme: "dark" } }),
    );
    await user.tap("replace-all");
    await user.reads("tab-goals", /Ziele/);
    expect(await user.look()).toMatchObject({ ground: "#101614" });
  });

  test("with a page damaged, no streak is claimed, and Backup names the part and asks", async () => {
    const store = await storeWith(
      { goals: [goal("Run")], checkIns: [checkIn("Run", TODAY)], diary },
      user.platform,
    );
    await store.setItem(
      store.entries().find(([, value]) => value.includes(`Run/${TODAY}`))[0],
      "[{",
    );
    await user.start({ store });
    await user.reads("goal-streak", "–");
    await user.tap("tab-settings");
    const { text } = await user.takeBackup(async () => {
      await user.sees(/missing from the backup: check-ins/);
      await user.tap("confirm");
    });
    await user.restore(text);
    await user.tap("replace-all");
    await user.hasStored((stored) =>
      expect(stored).toMatchObject({
        damaged: [],
        diary,
        goals: [{ id: "Run" }],
      }),
    );
  });

  test("a render error offers a restart and a backup", async () => {
    await user.start({
      expectsErrors: true,
      data: { goals: [goal("Run", { title: { not: "text" } })], diary },
    });
    await user.sees("Something went wrong");
    await user.sees("Restart");
    expect(JSON.parse((await user.takeBackup()).text).diary).toEqual(diary);
  });
};
