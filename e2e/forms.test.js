// Where a form's problems and a dialog's buttons stand in a real layout.
import { entry, goal, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();

const isUncovered = (element) => {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(
    document.elementFromPoint(x + width / 2, y + height / 2),
  );
};

const expectReasonInView = (text) =>
  user.eventually(async () =>
    expect(await user.locate({ text }).evaluate(isUncovered)).toBe(true),
  );

test("Save at 5,004 characters shows its reason, wherever the form is scrolled", async () => {
  await user.start();
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.type("diary-text", `${"word ".repeat(1000)}more`);
  await user.locate({ id: "diary-date" }).scrollIntoViewIfNeeded();
  await user.tap("save");
  await expectReasonInView("Too long: use at most 5,000 characters.");
});

test("a goal's Save goes to each problem in turn, from the top", async () => {
  await user.start({ pageOptions: { viewport: { width: 320, height: 480 } } });
  await user.tap("add-goal");
  await user.type("goal-description-input", "word ".repeat(120));
  await user.tap("save");
  await expectReasonInView("This can't be empty.");
  await user.type("goal-title-input", "Run");
  await user.tap("save");
  await expectReasonInView("Too long: use at most 500 characters.");
});

test("Keep editing and Discard share one row and keep their sides when a third choice joins them", async () => {
  const places = async () => {
    const keep = await user.locate({ text: "Keep editing" }).boundingBox();
    const discard = await user.locate({ text: "Discard" }).boundingBox();
    return { keep: keep.x, discard: discard.x, rise: keep.y - discard.y };
  };
  await user.start({
    data: { goals: [goal("Run")], diary: [entry(TODAY, "Ran")] },
  });
  await user.tap("add-goal");
  await user.type("goal-title-input", "Swim");
  await user.tap("back");
  const inGoalForm = await places();
  await user.tap("confirm");
  await user.tap("tab-diary");
  await user.tap("diary-row");
  await user.type("diary-text", "Swam");
  await user.tap("back");
  expect(await places()).toEqual({ ...inGoalForm, rise: 0 });
});

test("the amount dialog saves what it shows, and warns before it replaces another tab's note", async () => {
  await user.start({
    data: { goals: [goal("Run", { count: { target: 900, unit: "km" } })] },
  });
  await user.tap("goal-check");
  await user.type("amount-input", "5");
  await user.type("dialog-input", "Mine");
  const other = await user.page().context().newPage();
  await other.goto(user.page().url());
  await other.getByTestId("goal-check").click();
  await other.getByTestId("dialog-input").fill("Theirs");
  await other.getByTestId("amount-input").press("Enter");
  await user.sees(
    "Your note will replace this one, which was saved meanwhile: Theirs",
  );
  await user.type("dialog-input", "");
  await user.tap("save");
  await user.hasStored(({ checkIns }) =>
    expect(checkIns).toMatchObject([{ amount: 5, note: "Theirs" }]),
  );
});
