// What only a real browser shows: pointers, layout and timers.
import { checkIn, goal, subGoal, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();
const goalsNamed = (count) =>
  Array.from({ length: count }, (_, order) =>
    goal(`Goal ${order}.`, { order }),
  );
const centreOf = async (query) => {
  const { x, y, width, height } = await user.locate(query).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Dragging loads just after the first list. */
const startWithDragging = async (options) => {
  await user.start(options);
  await user.untilLoaded();
};

const slideFinger = async ({ x, y }, distance) => {
  const touch = await user.page().context().newCDPSession(user.page());
  const send = (type, ...touchPoints) =>
    touch.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", { x, y });
  for (let step = 1; step <= 16; step += 1) {
    await user.page().waitForTimeout(25);
    await send("touchMove", { x, y: y + (distance * step) / 16 });
  }
  await send("touchEnd");
};

const storedOrder = (list, ids) =>
  user.hasStored((stored) =>
    expect(
      stored[list]
        .sort((a, b) => a.order - b.order)
        .slice(0, ids.length)
        .map(({ title }) => title),
    ).toEqual(ids),
  );

test("a finger drags one of 500 goals by its handle, and scrolls the list elsewhere", async () => {
  await startWithDragging({ data: { goals: goalsNamed(500) } });
  await slideFinger(await centreOf({ id: "drag-handle" }), 140);
  await storedOrder("goals", ["Goal 1.", "Goal 2.", "Goal 0.", "Goal 3."]);
  await slideFinger({ x: 150, y: 650 }, -400);
  expect((await centreOf({ text: "Goal 5." })).y).toBeLessThan(400);
  await user.eventually(async () => {
    await user.page().mouse.move(150, 500);
    await user.page().mouse.wheel(0, 20_000);
    expect(await user.find({ text: "Goal 499." })).toHaveLength(1);
  });
});

test("a mouse drags a sub-goal", async () => {
  await startWithDragging({
    data: {
      goals: [goal("Run")],
      subGoals: ["a", "b", "c"].map((title, order) =>
        subGoal("Run", title, { order }),
      ),
    },
  });
  await user.openGoal("Run");
  const { mouse } = user.page();
  await user.locate({ label: "Reorder: c" }).hover();
  const { x, y } = await centreOf({ label: "Reorder: c" });
  await mouse.down();
  for (let step = 1; step <= 10; step += 1)
    await user
      .page()
      .waitForTimeout(25)
      .then(() => mouse.move(x, y - 10 * step));
  await mouse.up();
  await storedOrder("subGoals", ["c", "a", "b"]);
});

test("a double tap saves one goal, and completes without reopening", async () => {
  await user.start();
  await user.tap("add-goal");
  await user.type("goal-title-input", "Run");
  await user.locate({ id: "save" }).evaluate((button) => {
    button.click();
    button.click();
  });
  await user.reads("goal-card", /Run/);
  await user.openGoal("Run");
  await user.locate({ id: "mark-complete" }).dblclick({ delay: 60 });
  await user.sees("No active goals in 2027");
  expect(await user.stored()).toMatchObject({
    goals: [{ status: "completed" }],
    achievements: [{ date: TODAY }],
  });
});

test("at New Year's midnight, with the app open, the day and the year turn and the streak stays in view", async () => {
  await user.start({
    zone: "Asia/Kolkata",
    now: "2027-12-31T18:29:56Z",
    data: { goals: [goal("Run")], checkIns: [checkIn("Run", "2027-12-31")] },
  });

  await user.findsChecked("goal-check", false);
  await user.hears("year-filter", "Year 2028");
  await user.reads("goal-streak", "1 day");
});

test.each(["America/Santiago", "Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "the grid has each day once in %s",
  async (zone) => {
    await user.start({ zone, now: "2027-09-15T12:00:00Z" });
    await user.tap("tab-calendar");
    await user.counts({ label: /September \d+, 2027/ }, 30);
    await user.hears("day-2027-09-05", "Sunday, September 5, 2027");
    expect(await user.columnOf("day-2027-09-05")).toBe(1);
  },
);

test("a half-typed date is an error, not a missing date", async () => {
  await user.start();
  await user.tap("add-goal");
  await user.type("goal-title-input", "Run");
  await user.locate({ id: "goal-target-input" }).pressSequentially("10");
  await user.tap("save");
  await user.sees("Enter a complete, valid date.");
});

test("support shows the address and a mail link with real spaces", async () => {
  await user.start();
  await user.tap("tab-settings");
  await user.tapText("Contact support");
  await user.sees("support@example.com");
  expect(
    await user
      .page()
      .getByRole("link", { name: "Open mail app" })
      .getAttribute("href"),
  ).toBe(
    "mailto:support@example.com?subject=Goal%20Tracking%20Diary&body=App%20version%3A%201.3.0%0D%0AOS%3A%20Web%0D%0ALanguage%3A%20en",
  );
});
