import { checkIn, checkInRun, goal, TODAY } from "../records";

const counting = (target, checkIns = [], settings = {}) => ({
  goals: [goal("Run", { count: { target, unit: "km", before: 0 } })],
  checkIns,
  settings,
});

/** The amount dialog, for amounts that add up. */
export const countFlows = (user) => {
  const hasAmounts = (...amounts) =>
    user.hasStored(({ checkIns }) =>
      expect(checkIns.map(({ amount }) => amount).filter(Boolean)).toEqual(
        amounts,
      ),
    );

  test("the dialog opens empty, the usual amount takes two taps, and reaching the target leads to the finish", async () => {
    await user.start({
      data: counting(6, [checkIn("Run", "2027-06-09", { amount: 3 })]),
    });
    await user.tap("goal-check");
    await user.reads("amount-input", "");
    await user.reads("amount-again", "Check in 3 km again");
    await user.tap("amount-again");
    await user.reads("dialog", /Mark goal complete\?\s*Run/);
    await user.tap("confirm");
    await user.counts("celebration", 1);
    await user.reads("page-total", "6 km");
    await user.tapText("Undo");
    await user.hasStored(({ goals, achievements }) =>
      expect([goals[0].status, achievements]).toEqual(["active", []]),
    );
  });

  test("a second run adds to the day's one check-in, which the dialog can also remove", async () => {
    await user.start({
      data: counting(900, [checkIn("Run", TODAY, { amount: 5 })]),
    });
    await user.tap("goal-check");
    await user.reads("amount-so-far", "5");
    await user.reads("amount-input", "");
    await user.type("amount-input", "3.5");
    await user.reads(
      "amount-makes",
      "8.5 km on this day. Makes 8.5 of 900 km.",
    );
    await user.enter("amount-input");
    await hasAmounts(8.5);
    await user.tap("goal-check");
    await user.tap("remove-check-in");
    await user.findsChecked("goal-check", false);
    await user.tapText("Undo");
    await hasAmounts(8.5);
  });

  test("a double tap on a checked circle removes and saves nothing", async () => {
    await user.start({
      data: counting(900, [checkIn("Run", TODAY, { amount: 5 })]),
    });
    const before = await user.stored();
    await user.doubleTap("goal-check", "remove-check-in");
    await user.reads("amount-so-far", "5");
    await user.tapText("Cancel");
    await user.findsChecked("goal-check", true);
    expect(await user.stored()).toEqual(before);
  });

  test.each([
    ["es", "2,5", 2.5],
    ["es", "2.5", 2.5],
    ["hi", "१२", 12],
    ["ar", "١٢", 12],
  ])("in %s, the amount %s is %d", async (language, typed, amount) => {
    await user.start({ data: counting(900, [], { language }) });
    await user.tap("goal-check");
    await user.type("amount-input", typed);
    await user.enter("amount-input");
    await hasAmounts(amount);
  });

  test.each([
    ["5k", /^Enter a number/],
    ["21.097", /^This could be read in two ways/],
  ])("the amount %s gets its cause, and stays typed", async (typed, cause) => {
    await user.start({ data: counting(900) });
    await user.tap("goal-check");
    await user.type("amount-input", typed);
    await user.type("dialog-input", "Wind");
    await user.tap("save");
    await user.sees(cause);
    await user.reads("amount-input", typed);
    await user.type("amount-input", "5.25");
    await user.tap("save");
    await user.reads("goal-total", "5.25 of 900 km");
    expect((await user.stored()).checkIns).toMatchObject([{ note: "Wind" }]);
  });

  test("a large amount under the strip is short, and never cut off", async () => {
    await user.start({
      data: counting(9e6, [checkIn("Run", TODAY, { amount: 1_500_000 })]),
    });
    await user.openGoal("Run");
    await user.reads({ id: "day-amount", within: `strip-${TODAY}` }, "1.5M");
  });

  test("Did it yesterday? asks for the amount, and a change of mind leaves the offer", async () => {
    await user.start({
      data: counting(900, checkInRun("Run", "2027-06-08", 3)),
    });
    await user.tap("goal-rescue");
    await user.tapText("Cancel");
    await user.tap("goal-rescue");
    await user.type("amount-input", "4");
    await user.tap("save");
    await user.sees("Checked in for Wednesday");
    await hasAmounts(4);
    await user.openGoal("Run");
    await user.tapLabel("Wednesday, June 9, 2027, 4 km");
    await user.tap("remove-check-in");
    await user.tap("back");
    await user.reads("goal-streak", "0 days");
    await user.tapText("Check-in removed: Jun 9, 2027");
    await user.counts("toast", 0);
  });

  test("an amount that is typed across midnight keeps its day", async () => {
    await user.start({
      data: counting(900, checkInRun("Run", "2027-06-08", 3)),
    });
    await user.tap("goal-rescue");
    await user.type("amount-input", "4");
    await user.returnAt("2027-06-11T00:01:00Z");
    await user.tap("save");
    await user.hasStored(({ checkIns }) =>
      expect(checkIns).toContainEqual(
        expect.objectContaining({ date: "2027-06-09", amount: 4 }),
      ),
    );
  });

  test("an old amount can be corrected, and stays when the count is taken off", async () => {
    await user.start({
      data: counting(900, [checkIn("Run", "2027-01-09", { amount: 70 })]),
    });
    await user.openGoal("Run");
    await user.tap("all-check-ins");
    await user.tapText("70 km");
    await user.type("amount-so-far", "7");
    await user.counts("remove-check-in", 0);
    await user.tap("save");
    await user.reads("history-row", /7 km/);
    await user.tap("back");
    await user.hears(
      "pace-chart",
      "Progress against an even pace, 7 of 900 km, 376 km behind",
    );
    await user.tap("edit-goal");
    await user.type("count-target", "");
    await user.type("count-unit", "");
    await user.tap("save");
    await user.reads("goal-percent", "0%");
    await user.counts("goal-total", 0);
    await hasAmounts(7);
  });
};
