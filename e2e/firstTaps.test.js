// Taps that come before the gesture libraries, whose arrival mounts the list's rows again.
import { goal } from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();

/** Longer than a touch alone keeps the rows from mounting again. */
const PAST_THE_TAP_MS = 1500;

/** Starts the app without the gesture libraries, and gives the function that delivers them. */
const startWithoutGestures = async (goals, options) => {
  await user.start({ data: { goals }, ...options });
  const page = user.page();
  await user.untilLoaded();
  let release;
  const held = new Promise((resolve) => {
    release = resolve;
  });
  await page.route("**/gestures-*", (route) =>
    held.then(() => route.continue()),
  );
  await user.restart();
  return async () => {
    const arrived = page.waitForResponse("**/gestures-*");
    release();
    await arrived;
  };
};

test("a tap that is under way when dragging arrives still checks in", async () => {
  const deliverGestures = await startWithoutGestures([
    goal("Run"),
    goal("Read", { order: 1 }),
  ]);
  const page = user.page();
  await user.locate({ id: "goal-check" }).hover();
  await page.mouse.down();
  await deliverGestures();
  await page.waitForTimeout(200);
  await page.mouse.up();
  await user.findsChecked("goal-check", true, false);
  await user.untilLoaded();
});

test("an amount that is being typed when dragging arrives is kept", async () => {
  const deliverGestures = await startWithoutGestures([
    goal("Run", { count: { target: 900, unit: "km" } }),
  ]);
  await user.tap("goal-check");
  await user.type("amount-input", "5");
  await deliverGestures();
  await user.page().waitForTimeout(PAST_THE_TAP_MS);
  expect(await user.find({ id: "amount-input" })).toMatchObject([
    { text: "5" },
  ]);
  await user.tap("save");
  await user.reads("goal-total", /^5 of 900\skm/);
  await user.untilLoaded();
});

test("a failed check-in still offers Retry once dragging has arrived", async () => {
  const deliverGestures = await startWithoutGestures([goal("Run")], {
    expectsErrors: true,
  });
  await user.counts("goal-check", 1);
  await user.breakStore("writes");
  await user.tap("goal-check");
  await user.sees("Retry");
  await deliverGestures();
  await user.page().waitForTimeout(PAST_THE_TAP_MS);
  expect(await user.find({ text: "Retry" })).toHaveLength(1);
  await user.breakStore(null);
  await user.tapText("Retry");
  await user.findsChecked("goal-check", true);
  await user.untilLoaded();
});
