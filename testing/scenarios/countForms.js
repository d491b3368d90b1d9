import { checkIn, checkInRun, goal, subGoal, TODAY } from "../records";

const NEW_YEAR = "2027-01-01T12:00:00Z";

/** Entering and editing a count of either kind. */
export const countForms = (user) => {
  const checkInAmount = async (amount) => {
    await user.tap("goal-check");
    await user.type("amount-input", amount);
    await user.enter("amount-input");
    await user.counts("amount-input", 0);
  };
  const editGoal = async (title) => {
    await user.openGoal(title);
    await user.tap("edit-goal");
  };

  test("the form says that a target is the whole, and an example is a whole goal", async () => {
    await user.start({ now: NEW_YEAR, data: { goals: [goal("Other")] } });
    await user.tap("add-goal");
    await user.type("count-target", "0");
    await user.sees("The target must be above 0.");
    await user.type("count-target", "8");
    await user.type("count-unit", "glasses");
    await user.reads("count-reading", "8 glasses in all, not each day.");
    await user.type("count-target", "1 000");
    await user.type("count-unit", "km");
    await user.reads(
      "count-reading",
      "1,000 km in all, not each day. About 19 km a week.",
    );
    await user.tap("choose-example");
    await user.tapText("Read 24 books");
    await user.tapText("Discard");
    await user.sees("24 sub-goals");
    await user.tap("save");
    await user.reads("goal-steps", "0 of 24");
    await user.reads("goal-pace", "on pace");
  });

  test("the weight example needs the user's own numbers, and then follows the latest figure down and up", async () => {
    await user.start({ now: NEW_YEAR });
    await user.tapText("Reach my target weight");
    await user.tap("save");
    await user.sees(/^Enter the number to reach/);
    await user.type("count-target", "80");
    await user.type("count-before", "88");
    await user.tap("count-sum");
    await user.sees(/choose “The latest counts”/);
    await user.tap("count-latest");
    await user.reads(
      "count-reading",
      "From 88 kg down to 80 kg. About 0.15 kg a week.",
    );
    await user.tap("save");
    await user.reads("goal-percent", "0%");
    await checkInAmount("86");
    await user.reads("goal-percent", "25%");
    await user.counts("dialog", 0);
    await user.returnAt("2027-01-08T12:00:00Z");
    await checkInAmount("87");
    await user.reads("goal-total", "87 kg, 7 to go");
    await user.reads("goal-percent", "13%");
    await user.openGoal("Reach my target weight");
    await user.tap("mark-complete");
    await user.reads("page-total", "88 to 87 kg");
  });

  test("a withdrawal is entered as the new balance", async () => {
    const count = { kind: "latest", before: 0, target: 5000, unit: "$" };
    await user.start({
      data: {
        goals: [goal("Save", { count })],
        checkIns: [checkIn("Save", "2027-05-01", { amount: 900 })],
      },
    });
    await checkInAmount("600");
    await user.reads("goal-total", "$600, $4,400 to go");
    await user.reads("goal-percent", "12%");
  });

  test("a November challenge waits for its start, is on pace that morning, and is reached, not overdue", async () => {
    await user.start({ now: NEW_YEAR });
    await user.tap("add-goal");
    await user.type("goal-title-input", "Novel");
    await user.type("count-target", "50,000");
    await user.type("count-unit", "words");
    await user.pickDate("goal-target-input", "2027-11-30");
    await user.pickDate("goal-start-input", "2027-12-01");
    await user.sees("The start date can't be after the target date.");
    await user.pickDate("goal-start-input", "2027-11-01");
    await user.tap("save");
    await user.reads("goal-waiting", "Starts Nov 1");
    await user.hears("goal-check", "Check in, not due today: Novel");
    await user.returnAt("2027-11-01T08:00:00Z");
    await user.reads("goal-pace", "on pace");
    await checkInAmount("51000");
    await user.tapText("Not yet");
    await user.returnAt("2027-12-01T08:00:00Z");
    await user.reads("goal-pace", "Reached");
    await user.sees("Nov 30");
    await user.counts({ text: /Overdue/ }, 0);
  });

  test("a change of kind asks first, and changing back loses nothing", async () => {
    await user.start({
      data: {
        goals: [
          goal("Run", { count: { target: 100, unit: "km", before: 10 } }),
        ],
        checkIns: [
          checkIn("Run", "2027-06-08", { amount: 20 }),
          checkIn("Run", "2027-06-09", { amount: 15 }),
        ],
      },
    });
    const { checkIns } = await user.stored();
    for (const [kind, reading, total] of [
      ["latest", /only the latest will count/, "15 km, 85 to go"],
      ["sum", /will all be added up/, "45 of 100 km"],
    ]) {
      await editGoal("Run");
      await user.tap(`count-${kind}`);
      await user.reads("count-reading", new RegExp(`Now: ${total}.$`));
      await user.tap("save");
      await user.sees(reading);
      await user.tap("confirm");
      await user.reads("goal-total", total);
    }
    expect((await user.stored()).checkIns).toEqual(checkIns);
  });

  test.each([
    ["confirm", "12 of 24 books"],
    ["leave-amounts", "0 of 24 books"],
  ])(
    "a new unit asks about the earlier check-ins, and %s gives %s",
    async (answer, total) => {
      await user.start({
        data: {
          goals: [goal("Read", { count: { target: 24 } })],
          checkIns: checkInRun("Read", "2027-05-01", 12),
        },
      });
      await editGoal("Read");
      await user.type("count-unit", "books");
      await user.tap("save");
      await user.sees("Does each earlier check-in count as one?");
      await user.tap(answer);
      await user.reads("goal-total", total);
    },
  );

  test("a count keeps its percent when its only sub-goal is ticked", async () => {
    await user.start({
      data: {
        goals: [goal("Save", { count: { target: 5000, unit: "£" } })],
        subGoals: [subGoal("Save", "Open an account")],
        checkIns: [checkIn("Save", TODAY, { amount: 4440 })],
      },
    });
    await user.openGoal("Save");
    await user.reads("ring-percent", "89%");
    await user.tap("sub-goal-check");
    await user.findsChecked("sub-goal-check", true);
    await user.reads("ring-percent", "89%");
    await user.counts("dialog", 0);
  });
};
