// localStorage as a real browser has it: shared between tabs, and with a quota.
import { addDays } from "../rules/days";
import { ROOT_KEY } from "../storage/root";
import {
  backupOf,
  checkIn,
  checkInRun,
  entry,
  goal,
  TODAY,
} from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();
const goals = [0, 1].map((order) => goal(`Goal ${order}.`, { order }));

const openSecondTab = async () => {
  const page = await user.page().context().newPage();
  await page.goto(user.page().url());
  await page.getByText("Goal 1.").waitFor();
  return page;
};

test("two tabs writing at once lose nothing", async () => {
  await user.start({
    data: {
      goals,
      checkIns: goals.flatMap(({ id }) => checkInRun(id, "2027-06-02", 250)),
    },
  });
  const pages = [user.page(), await openSecondTab()];
  for (const [index, page] of pages.entries()) {
    await page.getByText(`Goal ${index}.`).click();
    await page.getByTestId("check-in-today").waitFor();
  }
  // An odd number of taps on each day, enough for the tabs to meet at the lock many times.
  const tapAll = (days) =>
    Array.from({ length: 15 }, () => days.forEach((day) => day.click())).length;
  await Promise.all(
    pages.map((page) =>
      page.locator('[data-testid^="strip-"]').evaluateAll(tapAll),
    ),
  );
  await user.eventually(async () => {
    const { held, pending } = await user
      .page()
      .evaluate(() => navigator.locks.query());
    expect(
      [...held, ...pending].filter(({ name }) => name.endsWith("turn")),
    ).toEqual([]);
  });
  await user.hasStored(({ checkIns, damaged }) =>
    expect([checkIns.length, damaged]).toEqual([516, []]),
  );
  await user.tap("back");
  await user.reads("goal-streak", "258 days", "258 days");
});

test("a tab that gets the lock before the other's writes reach it waits for them", async () => {
  await user.start({ data: { goals } });
  const lagging = await openSecondTab();
  await lagging.evaluate((rootKey) => {
    const stale = localStorage.getItem(rootKey);
    const { getItem } = Storage.prototype;
    let staleReads = 29;
    Storage.prototype.getItem = (key) => {
      if (key !== rootKey || staleReads === 0)
        return getItem.call(localStorage, key);
      staleReads -= 1;
      return stale;
    };
  }, ROOT_KEY);
  await user.tap("goal-check");
  await user.findsChecked("goal-check", true, false);
  await lagging.getByTestId("goal-check").last().click();
  await user.findsChecked("goal-check", true, true);
});

test("without Web Locks, a tab's check-in keeps what another tab has saved", async () => {
  await user.start({ data: { goals } });
  await user
    .page()
    .context()
    .addInitScript(() => {
      delete Navigator.prototype.locks;
      // Nor does the tab hear of the other's change, as if it had been asleep.
      window.addEventListener("storage", (event) =>
        event.stopImmediatePropagation(),
      );
    });
  await user.restart();
  const other = await openSecondTab();
  await user.addGoal("Later");
  await other.waitForFunction(() =>
    Object.values(localStorage).join().includes("Later"),
  );
  await other.getByTestId("goal-check").first().click();
  await other.getByText("Later").waitFor();
  await user.hasStored((stored) =>
    expect([stored.goals.length, stored.checkIns.length]).toEqual([3, 1]),
  );
});

test("an entry that another tab has changed is not written over", async () => {
  await user.start({ data: { goals, diary: [entry(TODAY, "Morning")] } });
  const other = await openSecondTab();
  for (const [page, text] of [
    [user.page(), "Mine"],
    [other, "Theirs"],
  ]) {
    await page.getByTestId("tab-diary").click();
    await page.getByTestId("diary-row").click();
    await page.getByTestId("diary-text").fill(text);
  }
  await other.getByTestId("save").click();
  await user.hasStored(({ diary }) => expect(diary[0].text).toBe("Theirs"));
  await user.tap("save");
  await user.reads("toast", /changed since you opened it/);
  await user.reads("diary-text", "Theirs\n\nMine");
  expect((await user.stored()).diary[0].text).toBe("Theirs");
});

test("saving a title keeps what another tab did to the goal's other fields", async () => {
  await user.start({ data: { goals } });
  const other = await openSecondTab();
  for (const page of [user.page(), other]) {
    await page.getByText("Goal 0.").click();
    await page.getByTestId("edit-goal").click();
  }
  await other.getByTestId("goal-description-input").fill("Theirs");
  await other.getByTestId("save").click();
  await user.hasStored((stored) =>
    expect(stored.goals[0].description).toBe("Theirs"),
  );
  await user.type("goal-title-input", "Mine");
  await user.tap("save");
  await user.hasStored((stored) =>
    expect(stored.goals[0]).toMatchObject({
      title: "Mine",
      description: "Theirs",
    }),
  );
});

test("a question about a goal closes with its page when another tab deletes the goal", async () => {
  await user.start({ data: { goals } });
  const other = await openSecondTab();
  for (const page of [user.page(), other]) {
    await page.getByText("Goal 0.").click();
    await page.getByTestId("delete").click();
  }
  await other.getByTestId("confirm").click();
  await user.reads("goal-card", /Goal 1/);
  await user.counts("confirm", 0);
});

test("a tab whose read failed cannot restore, and takes nothing from another tab", async () => {
  await user.start({ data: { goals } });
  const other = await openSecondTab();
  await user.breakStore("reads");
  await user.tap("tab-diary");
  await user.counts("restart", 1);
  await user.breakStore(null);
  await other.getByTestId("goal-check").first().click();
  await user.restore(backupOf());
  await user.tap("replace-all");
  await user.reads("toast", /Changes are paused/);
  expect(await user.stored()).toMatchObject({
    goals,
    checkIns: [{ date: TODAY }],
    damaged: [],
  });
});

test("a restore past the quota is refused with the old data whole", async () => {
  await user.start({
    data: { goals: [goal("Run")], checkIns: [checkIn("Run", TODAY)] },
  });
  const before = (await user.store()).entries().sort();
  await user.restore(
    backupOf({
      diary: Array.from({ length: 1200 }, (_, day) =>
        entry(addDays(TODAY, -day), "x".repeat(5000)),
      ),
    }),
  );
  await user.tap("replace-all");
  await user.reads("toast", /not enough storage space/);
  expect((await user.store()).entries().sort()).toEqual(before);
});

test("a goal that a large diary links is deleted from a store that is 95% full", async () => {
  const diary = Array.from({ length: 300 }, (_, day) =>
    entry(addDays(TODAY, -day), "x".repeat(4000), { goalIds: ["Run"] }),
  );
  await user.start({
    data: {
      goals: [goal("Run")],
      checkIns: checkInRun("Run", TODAY, 3650),
      diary,
    },
  });
  await user.fillDisk(0.05 * 5 * 1024 * 1024);
  await user.openGoal("Run");
  await user.deleteShown();
  await user.hasStored((stored) =>
    expect([
      stored.goals,
      stored.checkIns,
      stored.diary.flatMap(({ goalIds }) => goalIds),
      stored.diary.length,
    ]).toEqual([[], [], [], 300]),
  );
});
