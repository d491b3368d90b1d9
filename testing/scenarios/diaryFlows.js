import { backupOf, entry, goal, TODAY } from "../records";

const diary = [
  entry("2027-06-01", "Café in İzmir\nSecond line", { mood: 5 }),
  entry("2027-06-05", "Rainy run"),
];

export const writeToday = async (user, text) => {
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

  test("choosing yesterday leaves today's entry where it is", async () => {
    await user.start({ data: { diary: [entry(TODAY, "Today")] } });
    await user.tap("tab-diary");
    await user.tap("add-entry");
    await user.pickDate("diary-date", "2027-06-09");
    await user.reads("diary-text", "");
    await user.type("diary-text", "Yesterday");
    await user.tap("save");
    await user.reads("diary-row", /Jun 10.*Today/s, /Jun 9.*Yesterday/s);
  });

  test("a new entry comes along to a free date, and asks before a taken one drops its mood", async () => {
    await user.start({ data: { diary } });
    await writeToday(user, "");
    await user.tapLabel("Good");
    await user.pickDate("diary-date", "2027-06-05");
    await user.tapText("Keep editing");
    await user.pickDate("diary-date", "2027-06-12");
    await user.sees("This day is still to come.");
    await user.findsChecked({ label: "Good" }, true);
    await user.pickDate("diary-date", "2027-06-05");
    await user.tapText("Discard");
    await user.reads("diary-text", "Rainy run");
    await user.hasStored((stored) =>
      expect(stored).toMatchObject({ diary, local: [] }),
    );
  });

  test("an entry moves only by Move, and never onto another", async () => {
    await user.start({ data: { diary } });
    await user.tap("tab-diary");
    await user.tap("diary-row");
    await user.tap("move-entry");
    await user.pickDate("move-date", "2027-06-01");
    await user.tap("move");
    await user.sees("This date already has an entry. Choose another date.");
    await user.pickDate("move-date", "2027-06-11");
    await user.reads("dialog", /This day is still to come/);
    await user.pickDate("move-date", "2027-05-20");
    await user.tap("move");
    await user.reads("diary-row", /Jun 1.*Café/s, /May 20.*Rainy/s);
  });

  test("Move waits for a text that can be saved, and Cancel keeps what was typed", async () => {
    await user.start({ data: { diary } });
    await user.tap("tab-diary");
    await user.tap("diary-row");
    await user.type("diary-text", "");
    await user.tap("move-entry");
    await user.sees("This can't be empty.");
    await user.counts("dialog", 0);
    await user.type("diary-text", "Sunny run");
    await user.tap("move-entry");
    await user.pickDate("move-date", "2027-05-20");
    await user.tapText("Cancel");
    await user.reads("diary-text", "Sunny run");
    expect((await user.stored()).diary).toEqual(diary);
  });

  test("a past day's draft waits in the list through a kill, + and a double tap on another row", async () => {
    await user.start({ data: { diary } });
    await user.tap("tab-diary");
    await user.tap("diary-row");
    await user.type("diary-text", "Rainy run, unsaved");
    await user.leaveApp();
    await user.hasStored(({ local }) => expect(local).toHaveLength(1));
    await user.restart();
    await user.tap("tab-diary");
    await user.doubleTap({ id: "diary-row", index: 1 }, "back");
    await user.reads("diary-text", /Café/);
    await user.tap("back");
    await user.tap("add-entry");
    await user.reads("diary-text", "");
    await user.type("diary-text", "Today");
    await user.tap("save");
    await user.reads("diary-row", /Today/, /Rainy run$/, /Café/);
    await user.tapText("Unsaved text for Jun 5, 2027");
    await user.reads("diary-text", "Rainy run, unsaved");
  });

  test("a count shows near the limit, and a saved entry is not hidden by an old search", async () => {
    await user.start({ data: { diary } });
    await user.tap("tab-diary");
    await user.type("diary-search", "rainy");
    await writeToday(user, "x".repeat(4499));
    await user.counts("text-count", 0);
    await user.type("diary-text", "😀".repeat(4600));
    await user.reads("text-count", "4,600 of 5,000");
    await user.tap("save");
    await user.counts("diary-row", 3);
    await user.reads("diary-search", "");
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
};
