import { goal, subGoal, TODAY } from "../records";

const oneGoal = { goals: [goal("Run")] };

export const goalFlows = (user) => {
  test("the form takes every field, warns of a date outside the year, and shows the goal in its year", async () => {
    await user.start();
    await user.tap("add-goal");
    await user.type("goal-title-input", "😀".repeat(101));
    await user.sees("Too long: use at most 100 characters.");
    await user.type("goal-title-input", "  {{count}} $t(tabs.goals) <b>  ");
    await user.type("goal-description-input", "Slowly");
    await user.pickDate("goal-target-input", "2028-03-05");
    await user.sees("This date is outside the goal's year, 2027.");
    await user.tapLabel("Next year");
    await user.counts({ text: /outside the goal's year/ }, 0);
    await user.tapLabel("Blue");
    await user.tapLabel("Fitness");
    await user.tap("save");
    await user.hears(
      "goal-check",
      "Check in, not due today: {{count}} $t(tabs.goals) <b>",
    );
    await user.hears("year-filter", "Year 2028");
    expect((await user.stored()).goals).toMatchObject([
      {
        year: 2028,
        description: "Slowly",
        targetDate: "2028-03-05",
        color: "#1E88E5",
        category: "fitness",
      },
    ]);
    await user.tap("year-filter");
    await user.tapText("2027");
    await user.sees("No active goals in 2027");
  });

  test("leaving a changed form asks first", async () => {
    await user.start();
    await user.tap("add-goal");
    await user.type("goal-title-input", "Half typed");
    await user.tap("back");
    await user.tapText("Keep editing");
    await user.reads("goal-title-input", "Half typed");
    await user.tap("back");
    await user.tapText("Discard");
    await user.sees("Add your first resolution");
  });

  test("a failed save keeps the form, and Retry saves what is typed by then, once", async () => {
    await user.start();
    await user.tap("add-goal");
    await user.type("goal-title-input", "Run");
    await user.breakStore("writes");
    await user.tap("save");
    await user.reads("toast", /Couldn't save/);
    await user.breakStore(null);
    await user.type("goal-title-input", "Run far");
    await user.tapText("Retry");
    await user.reads("goal-card", /Run far/);
    await user.counts("toast", 0);
  });

  test("the tenth year back can be picked", async () => {
    const goals = Array.from({ length: 10 }, (_, ago) =>
      goal(`Of ${2027 - ago}`, { year: 2027 - ago }),
    );
    await user.start({ data: { goals } });

    await user.tap("year-filter");
    await user.tapText("2018");
    await user.reads("goal-card", /Of 2018/);
  });

  test("overdue shows from the day after the target", async () => {
    const goals = [
      goal("Late", { targetDate: "2027-06-09" }),
      goal("Due", { targetDate: TODAY, order: 1 }),
    ];
    await user.start({ data: { goals } });
    await user.reads("goal-card", /Overdue since Jun 9/, /0 days\s*Jun 10/);
    await user.openGoal("Late");
    await user.sees("Overdue by 1 day");
  });

  test("goals are reordered without dragging, and stay so", async () => {
    await user.start({
      data: {
        goals: ["A1", "B2", "C3"].map((id, order) => goal(id, { order })),
      },
    });
    await user.moveDown("Reorder: A1");
    await user.reads("goal-card", /B2/, /A1/, /C3/);
    await user.hasStored(({ goals }) =>
      expect(goals.map(({ order }) => order)).toEqual([1, 0, 2]),
    );
    await user.restart();
    await user.reads("goal-card", /B2/, /A1/, /C3/);
  });

  test("a note is kept with its check-in, and Undo brings both back", async () => {
    await user.start({ data: oneGoal });
    await user.openGoal("Run");
    await user.tap("today-note");
    await user.type("dialog-input", "In the sun");
    await user.tap("save");
    await user.reads("check-in-today", /Done today/);
    await user.tap("all-check-ins");
    await user.tap("history-row");
    await user.type("dialog-input", "In the rain");
    await user.tap("save");
    await user.reads("history-row", /In the rain/);
    await user.tap("back");
    const { checkIns } = await user.stored();
    await user.tap("check-in-today");
    await user.reads("today-note", "Check in with a note");
    await user.tapText("Undo");
    await user.reads("today-note", "In the rain");
    expect((await user.stored()).checkIns).toEqual(checkIns);
  });

  test("sub-goals are renamed, reordered, deleted and brought back in place", async () => {
    await user.start({
      data: {
        ...oneGoal,
        subGoals: ["Shoes", "5k"].map((title, order) =>
          subGoal("Run", title, { order }),
        ),
      },
    });
    await user.openGoal("Run");
    await user.tapLabel("Rename or delete: 5k");
    await user.type("dialog-input", "10k");
    await user.tap("save");
    await user.moveDown("Reorder: Shoes");
    await user.reads("sub-goal-check", /10k/, /Shoes/);
    await user.tapLabel("Rename or delete: 10k");
    await user.tapText("Delete");
    await user.reads("sub-goal-check", /Shoes/);
    await user.tapText("Undo");
    await user.reads("sub-goal-check", /10k/, /Shoes/);
  });
};
