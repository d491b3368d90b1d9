import { checkIn, checkInRun, goal, TODAY } from "../records";

const counting = (target, checkIns = [], settings = {}) => ({
  goals: [goal("Run", { count: { target, unit: "km", before: 0 } })],
  checkIns,
  settings,
});

/** Counting towards a number. */
export const countFlows = (user) => {
  const hasAmounts = (...amounts) =>
    user.hasStored(({ checkIns }) =>
      expect(checkIns.map(({ amount }) => amount).filter(Boolean)).toEqual(
        amounts,
      ),
    );

  test("the usual amount takes two taps, and reaching the target leads to the finish", async () => {
    await user.start({
      data: counting(6, [checkIn("Run", "2027-06-09", { amount: 3 })]),
    });
    await user.tap("goal-check");
    await user.reads("amount-makes", "Makes 6 of 6 km");
    await user.tap("save");
    await user.reads("dialog", /Mark goal complete\?\s*Run/);
    await user.tap("confirm");
    await user.counts("celebration", 1);
    await user.reads("page-total", "6 km");
    await user.tapText("Undo");
    await user.hasStored(({ goals, achievements }) =>
      expect([goals[0].status, achievements]).toEqual(["active", []]),
    );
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

  test("an unreadable amount stays typed, a quarter offers a star, and a double tap loses nothing", async () => {
    await user.start({ data: counting(20) });
    await user.tap("goal-check");
    await user.type("amount-input", "5k");
    await user.type("dialog-input", "Wind");
    await user.tap("save");
    await user.sees(/Enter a number/);
    await user.reads("amount-input", "5k");
    await user.type("amount-input", "5.25");
    await user.tap("save");
    await user.reads("goal-total", "5.25 of 20 km");
    await user.reads("goal-pace", "5 ahead");
    await user.tapText("Star it");
    await user.tapText("Achievement saved");
    const before = await user.stored();
    expect(before.achievements).toMatchObject([
      { date: TODAY, note: "5 km, a quarter of the way" },
    ]);
    await user.doubleTap("goal-check", "goal-check");
    await user.findsChecked("goal-check", true);
    await user.counts("toast", 0);
    await user.hasStored((after) => expect(after).toEqual(before));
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
    await user.sees("Yesterday is checked in");
    await hasAmounts(4);
    await user.openGoal("Run");
    await user.tap("strip-2027-06-08");
    await user.tapLabel("Wednesday, June 9, 2027, 4 km");
    await user.tap("back");
    await user.reads("goal-streak", "0 days");
    await user.counts({ text: "Yesterday is checked in" }, 0);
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
    await user.type("amount-input", "7");
    await user.tap("save");
    await user.reads("history-row", /7 km/);
    await user.tap("back");
    await user.hears(
      "pace-chart",
      "Progress against an even pace, 7 of 900 km, 376 km behind",
    );
    await user.tap("edit-goal");
    await user.type("count-target", "");
    await user.tap("save");
    await user.reads("goal-percent", "0%");
    await user.counts("goal-total", 0);
    await hasAmounts(7);
  });

  test("the form says what it read and what that means a week, and an example is a whole goal", async () => {
    await user.start({
      now: "2027-01-01T12:00:00Z",
      data: { goals: [goal("Other")] },
    });
    await user.tap("add-goal");
    await user.type("count-target", "0");
    await user.sees("The target must be above 0.");
    await user.type("count-target", "1 000");
    await user.type("count-unit", "km");
    await user.reads("count-reading", "Target: 1,000 km. About 19 km a week.");
    await user.tap("choose-example");
    await user.tapText("Read 24 books");
    await user.tapText("Discard");
    await user.sees("24 sub-goals");
    await user.tap("save");
    await user.reads("goal-steps", "0 of 24");
    await user.reads("goal-pace", "On pace");
  });
};
