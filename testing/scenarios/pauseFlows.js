import { addDays, weekdayOf } from "../../rules/days";
import { checkInRun, goal, TODAY, weekly } from "../records";

const HOLIDAY = { from: "2027-06-07", to: "2027-06-20", kind: "time_off" };
const ON_HOLIDAY = ["Run", "Read", "Swim", "Cook"].map((id, order) =>
  goal(id, { order, pauses: [HOLIDAY] }),
);

/** Time off and the other pauses. */
export const pauseFlows = (user) => {
  test("time off for flu mends a week streak, for several goals at once, and can be edited and removed", async () => {
    const isWell = (date) => date < "2027-05-23" || date > "2027-05-29";
    await user.start({
      data: {
        goals: [goal("Gym", weekly(3)), goal("Read", { order: 1 })],
        checkIns: checkInRun("Gym", "2027-06-05", 42).filter(
          ({ date }) => isWell(date) && [1, 3, 5].includes(weekdayOf(date)),
        ),
      },
    });
    await user.openGoal("Gym");
    await user.reads("period-streak", "1 week");
    await user.tap("time-off");
    await user.pickDate("time-off-to", "2027-05-28");
    await user.sees("The last day can't be before the first.");
    await user.pickDate("time-off-from", "2027-05-24");
    await user.tapLabel("Read");
    await user.tap("save");
    await user.tapText(/^Time off saved\s2 goals$/);
    await user.reads("period-streak", "5 weeks");
    await user.counts("cells-paused", 1);

    await user.tapText("May 24 to May 28");
    await user.pickDate("time-off-to", addDays(TODAY, 2));
    await user.tap("save");
    await user.tapText(/^Time off saved/);
    await user.tap("back");
    await user.reads("goal-waiting", /until Jun 12$/, /until Jun 12$/);
    await user.openGoal("Gym");
    await user.tap("paused-until");
    await user.tap("delete");
    await user.reads("period-streak", "1 week");
    await user.tapText("Undo");
    await user.reads("period-streak", "5 weeks");
  });

  test("a day streak stands through time off, to which a day that is too old points", async () => {
    await user.start({
      data: {
        goals: [goal("Run")],
        checkIns: checkInRun("Run", "2027-06-09", 125).filter(
          ({ date }) => date < "2027-06-05" || date > "2027-06-08",
        ),
      },
    });
    await user.reads("goal-streak", "1 day");
    await user.openDay("2027-06-01");
    await user.reads("day-closed", /Time off, on a goal's page, can cover/);
    await user.tap("back");
    await user.tap("tab-goals");
    await user.openGoal("Run");
    await user.reads("best-streak", "120 days");
    await user.tap("time-off");
    await user.pickDate("time-off-from", "2027-06-05");
    await user.pickDate("time-off-to", "2027-06-08");
    await user.tap("save");
    await user.reads("current-streak", "121 days");
    await user.reads("best-streak", "121 days");
  });

  test("one edit ends the time off of four goals", async () => {
    await user.start({ data: { goals: ON_HOLIDAY } });
    await user.reads("today-banner", "Thursday, nothing is due");
    await user.openGoal("Read");
    await user.tapText("Time off until Jun 20");
    await user.findsChecked("time-off-goal", true, true, true);
    await user.pickDate("time-off-to", "2027-06-09");
    await user.tap("save");
    await user.counts("time-off-to", 0);
    await user.tap("back");
    await user.reads("today-banner", "Thursday, 0 of 4 checked in");
  });

  test("entering the same days again is refused, and fewer days offer to shorten the time off", async () => {
    await user.start({ data: { goals: ON_HOLIDAY } });
    await user.openGoal("Run");
    await user.tap("time-off");
    await user.pickDate("time-off-from", HOLIDAY.from);
    await user.pickDate("time-off-to", HOLIDAY.to);
    await user.tap("save");
    await user.tapText("These days are already time off.");
    await user.pickDate("time-off-to", "2027-06-09");
    await user.tap("save");
    await user.reads(
      "dialog",
      /Shorten this time off\?\s*Run, Read, Swim, Cook/,
    );
    await user.tap("confirm");
    await user.counts("check-in-today", 1);
    await user.tap("back");
    await user.reads("today-banner", "Thursday, 0 of 4 checked in");
  });

  test("the last day follows a later first day, and each pause keeps its name through Set aside and Resume", async () => {
    await user.start({ data: { goals: [goal("Run")] } });
    await user.openGoal("Run");
    await user.tap("time-off");
    await user.pickDate("time-off-from", "2027-07-05");
    await user.tap("save");
    await user.tapText("Time off saved");
    await user.tap("set-aside");
    await user.tap({ text: "Goal set aside", within: "toast" });
    await user.returnAt("2027-06-20T12:00:00Z");
    await user.tap("resume");
    await user.reads(
      "story-row",
      /^Time off\s*Jul 5 to Jul 5/,
      /^Goal set aside\s*Jun 10 to Jun 19/,
    );
  });
};
