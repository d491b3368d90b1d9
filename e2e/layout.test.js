// What needs a real layout: what is in view, how text runs, and typing a date.
import { entry, goal, subGoal, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";
import { TOUR_DATA } from "./tour";

const user = browserUser();
const small = { viewport: { width: 360, height: 640 } };

/** Whether a finger on each of its corners would land on it. */
const expectInView = (query) =>
  user.eventually(async () =>
    expect(
      await user.locate(query).evaluate((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        return [top + 3, bottom - 3].every((y) =>
          element.contains(document.elementFromPoint((left + right) / 2, y)),
        );
      }),
    ).toBe(true),
  );

test.each([
  [7, "active"],
  [60, "active"],
  [20, "completed"],
])(
  "a goal saved after %i others, from the %s filter, is brought into view",
  async (count, status) => {
    const goals = Array.from({ length: count }, (_, order) =>
      goal(`Goal ${order}`, { order }),
    );
    await user.start({ data: { goals } });
    await user.tap(`filter-${status}`);
    await user.addGoal("The newest");
    await expectInView({ text: "The newest" });
  },
);

test("the sub-goal box stays in view as rows are added", async () => {
  await user.start({
    pageOptions: small,
    data: { goals: [goal("Run")], subGoals: [subGoal("Run", "a")] },
  });
  await user.openGoal("Run");
  await user.tap("sub-goal-input");
  for (let row = 2; row <= 12; row += 1) {
    await user.page().keyboard.type(`Step ${row}\n`);
    await expectInView({ text: `Step ${row}` });
    await expectInView({ id: "sub-goal-input" });
  }
});

test.each([320, 390])(
  "at %i px no card moves when one is checked or mended",
  async (width) => {
    await user.start({
      data: TOUR_DATA,
      pageOptions: { viewport: { width, height: 1100 } },
    });
    await user.untilLoaded();
    const places = () =>
      user
        .page()
        .getByTestId("goal-check")
        .evaluateAll((checks) =>
          checks.map((it) => it.getBoundingClientRect().top),
        );
    const before = await places();
    for (const step of [0, 1, 2]
      .map((index) => ({ id: "goal-check", index }))
      .concat("goal-rescue")) {
      await user.tap(step);
      await user.page().waitForTimeout(200);
      expect(await places()).toEqual(before);
    }
  },
);

test("seven plain cards fit on the screen", async () => {
  await user.start({ data: { goals: [..."abcdefg"].map((id) => goal(id)) } });
  await expectInView({ id: "goal-card", index: 6 });
});

test.each([320, 390])(
  "at %i px a long total with a pace and a target date keeps its card to two lines",
  async (width) => {
    const counting = (id, order, count) =>
      goal(id, { order, count, targetDate: "2027-06-30" });
    await user.start({
      pageOptions: { viewport: { width, height: 700 } },
      data: {
        goals: [
          counting("Swim", 0, { target: 20 }),
          counting("Write", 1, {
            target: 50_000,
            before: 31_440,
            unit: "words",
          }),
        ],
      },
    });
    expect(await user.heightOf({ id: "goal-card", index: 1 })).toBe(
      await user.heightOf({ id: "goal-card", index: 0 }),
    );
  },
);

test("a long link in a sub-goal stays on the screen", async () => {
  const link = `https://example.com/${"x".repeat(80)}`;
  await user.start({
    data: { goals: [goal("Run")], subGoals: [subGoal("Run", link)] },
  });
  await user.openGoal("Run");
  const { x, width } = await user.locate({ text: link }).boundingBox();
  expect(x + width).toBeLessThan(390);
  await expectInView({ label: `Rename or delete: ${link}` });
});

test("Restore's refusal is in view on a small screen", async () => {
  await user.start({ pageOptions: small });
  await user.restore("milk");
  await expectInView({ id: "restore-error" });
});

test("typing 0615 opens the 15th, and not the 1st on the way", async () => {
  const diary = [entry("2027-06-01", "First")];
  await user.start({ data: { diary } });
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.locate({ id: "diary-date" }).pressSequentially("0615");
  await user.tap("diary-text");
  await user.reads("diary-text", "");
  await user.type("diary-text", "Fifteenth");
  await user.tap("save");
  await user.reads("diary-row", /Jun 15.*Fifteenth/s, /Jun 1,.*First/s);
});

test("a draft is not written at each key, and the box grows with the text", async () => {
  await user.start();
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.page().evaluate(() => {
    const { setItem } = Storage.prototype;
    window.drafts = 0;
    Storage.prototype.setItem = (key, value) => {
      window.drafts += value.includes('"fields"');
      setItem.call(localStorage, key, value);
    };
  });
  const box = user.locate({ id: "diary-text" });
  await box.pressSequentially(
    "a few words here ok\n".repeat(10).replaceAll(" ", "\n"),
  );
  await user.hasStored(({ local }) =>
    expect(local[0].fields.text).toHaveLength(200),
  );
  expect(await user.page().evaluate(() => window.drafts)).toBeLessThan(100);
  expect(
    await box.evaluate((it) => it.scrollHeight - it.clientHeight),
  ).toBeLessThan(2);
});

test.each(["en-US", "ar-EG"])(
  "in %s each line of an entry has its ! at its own end",
  async (language) => {
    const text = "جريت بعيدا اليوم!\nRan far today!";
    await user.start({ language, data: { diary: [entry(TODAY, text)] } });
    await user.openDay(TODAY);
    const sides = await user
      .locate({ id: "day-text" })
      .evaluate(({ firstChild }) =>
        [...firstChild.data.matchAll(/!/g)].map(({ index }) => {
          const [letter, mark] = [index - 1, index].map((at) => {
            const range = document.createRange();
            range.setStart(firstChild, at);
            range.setEnd(firstChild, at + 1);
            return range.getBoundingClientRect().left;
          });
          return (
            Math.abs(mark - letter) < 20 && (mark < letter ? "left" : "right")
          );
        }),
      );
    expect(sides).toEqual(["left", "right"]);
    await user.tap("day-entry");
    expect(
      (await user.find({ id: "diary-text" }))[0]?.forcedDirection,
    ).toBeFalsy();
  },
);
