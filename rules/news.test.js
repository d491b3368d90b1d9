import { amounts, on } from "../testing/figures";
import { goal, subGoal, TODAY } from "../testing/records";
import { finishReasons } from "./news";

const KM = { count: { target: 5, unit: "km" } };
const DATED = { targetDate: TODAY };

test.each([
  ["a habit", {}, on(TODAY), [], []],
  ["a check-in on the target date", DATED, on(TODAY), [], ["lastDay"]],
  ["a check-in before the target date", DATED, on("2027-06-09"), [], []],
  ["the target date, with a sub-goal open", DATED, on(TODAY), [false], []],
  [
    "the target date, with a count open",
    { ...DATED, ...KM },
    on(TODAY),
    [],
    [],
  ],
  ["the last sub-goal", {}, [], [true], ["subGoals"]],
  ["the last sub-goal, with a count open", KM, [], [true], []],
  [
    "the target, with a sub-goal open",
    KM,
    amounts({ [TODAY]: 5 }),
    [false],
    ["target"],
  ],
  ["both", KM, amounts({ [TODAY]: 5 }), [true], ["target", "subGoals"]],
  ["a completed goal", { status: "completed" }, [], [true], []],
])(
  "the reasons to offer the finish: %s",
  (_name, fields, checkIns, ticks, reasons) => {
    const records = {
      goals: [goal("g", fields)],
      checkIns: new Map([["g", checkIns]]),
      subGoals: ticks.map((done) => subGoal("g", "a", { done })),
    };
    expect(finishReasons(records, "g", TODAY)).toEqual(reasons);
  },
);
