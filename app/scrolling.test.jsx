// What stays in view on a phone when the keyboard rises or a Save is refused.
import { isInView, layOut, pressInput, scrollBy } from "../testing/phoneLayout";
import { phoneUser } from "../testing/phoneUser";
import { entry, goal, subGoal, TODAY } from "../testing/records";

const user = phoneUser();
const TOO_LONG = { text: "Too long: use at most 5,000 characters." };

const openLongEntry = async () => {
  await user.start({ data: { diary: [entry(TODAY, "x".repeat(5000))] } });
  await user.tap("tab-diary");
  await user.tap("diary-row");
  layOut([{ id: "diary-text" }, 170, 3170], [TOO_LONG, 3200, 3230]);
};

const openGoal = async () => {
  await user.start({
    data: { goals: [goal("Run")], subGoals: [subGoal("Run", "Shoes")] },
  });
  await user.openGoal("Run");
  await user.counts("sub-goal-input", 1);
};

test.each([
  ["start", 0, 10],
  ["lowest line in view", 0, 460],
  ["middle", 1200, 1600],
  ["end", 2600, 2990],
])(
  "a tap at the %s of a long entry leaves the caret above the keyboard",
  async (_place, scrolled, depth) => {
    await openLongEntry();
    scrollBy(scrolled);
    await pressInput("diary-text", depth);
    expect(isInView(170 + depth - 11, 170 + depth + 11)).toBe(true);
  },
);

test("an input low on a goal's page rises clear of the keyboard and the pinned buttons", async () => {
  await openGoal();
  layOut([{ id: "sub-goal-input" }, 590, 634]);
  await pressInput("sub-goal-input", 20);
  expect(isInView(590, 634)).toBe(true);
});

test("Save at 5,004 characters scrolls to its reason, each time", async () => {
  await openLongEntry();
  await user.type("diary-text", "x".repeat(5004));
  await user.tap("save");
  expect(isInView(3200, 3230)).toBe(true);
  scrollBy(-2000);
  await user.tap("save");
  expect(isInView(3200, 3230)).toBe(true);
});

test("of two problems, Save scrolls to the upper one, though it arose later", async () => {
  await user.start();
  await user.tap("add-goal");
  await user.type("goal-title-input", "Run");
  await user.type("goal-description-input", "x".repeat(501));
  await user.type("goal-title-input", "");
  layOut(
    [{ id: "goal-title-input" }, 30, 78],
    [{ text: "This can't be empty." }, 84, 114],
    [{ id: "goal-description-input" }, 900, 1200],
  );
  scrollBy(570);
  await user.tap("save");
  expect(isInView(30, 114)).toBe(true);
});

test("a dialog's Save scrolls to its reason too", async () => {
  await openGoal();
  await user.tapLabel("Rename or delete: Shoes");
  await user.type("dialog-input", "x".repeat(101));
  layOut(
    [{ id: "dialog-input" }, 30, 900],
    [{ text: "Too long: use at most 100 characters." }, 906, 936],
  );
  await user.tap("save");
  expect(isInView(906, 936)).toBe(true);
});
