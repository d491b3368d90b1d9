import { asideSince, checkIn, goal, subGoal, TODAY } from "../records";

const SHOES = subGoal("Run", "Shoes", {
  done: true,
  doneAt: "2027-02-01T12:00:00Z",
});
const RUN = {
  goals: [goal("Run")],
  subGoals: [SHOES, subGoal("Run", "5k", { order: 1 })],
};

/** Undos, offers and questions whose records change, and pasted lists. */
export const staleFlows = (user) => {
  test("Mark goal complete? goes when Undo brings an open sub-goal back", async () => {
    await user.start({ data: RUN });
    await user.openGoal("Run");
    await user.tapLabel("Rename or delete: 5k");
    await user.tapText("Delete");
    await user.sees("Every sub-goal is done.");
    await user.tapText("Undo");
    await user.counts("dialog", 0);
    await user.reads("ring-percent", "50%");
  });

  test("a double tap that resumes a goal still says so", async () => {
    await user.start({
      data: { goals: [goal("Run", asideSince("2027-05-01"))] },
    });
    await user.tap("set-aside-row");
    await user.tap("aside-goal");
    await user.doubleTap("check-in-today", "check-in-today");
    await user.reads("today-note", "Check in with a note");
    await user.sees("Goal resumed");
  });

  test("an Undo waits under a plain toast", async () => {
    await user.start({
      data: { ...RUN, checkIns: [checkIn("Run", TODAY, { note: "Rain" })] },
    });
    await user.openDay(TODAY);
    await user.tap("day-check");
    await user.tap("mark-achievement");
    await user.tap("save");
    await user.sees("Achievement saved");
    await user.tapText("Undo");
    await user.sees("Rain");
  });

  test("a sub-goal keeps its date through Undo and through a second tick", async () => {
    await user.start({ data: RUN });
    await user.openGoal("Run");
    for (const wayBack of [{ text: "Undo" }, { label: "Shoes" }]) {
      await user.tapLabel("Shoes");
      await user.reads("ring-percent", "0%");
      await user.tap(wayBack);
      await user.reads("story-row", /Shoes.*Feb 1/s);
    }
  });

  test("three lines pasted into Add sub-goal are three sub-goals", async () => {
    await user.start({ data: { goals: RUN.goals } });
    await user.openGoal("Run");
    await user.type("sub-goal-input", "- [x] Shoes\n- [ ] 5k\n- [ ] Race");
    await user.enter("sub-goal-input");
    await user.reads("sub-goal-check", "Shoes", "5k", "Race");
    await user.findsChecked("sub-goal-check", true, false, false);
  });
};
