import {
  asideSince,
  checkIn,
  goal,
  NOW,
  star,
  TODAY,
} from "../testing/records";
import { completeGoal, reopenGoal } from "./achievements";
import {
  addTimeOff,
  editPause,
  removePause,
  resumeGoal,
  setAside,
  timeOffProblems,
  timeOffToShorten,
  withPause,
} from "./pauses";

const context = { today: TODAY, now: NOW, newId: () => "new" };
const june = (from, to, kind = to ? "time_off" : "set_aside") => ({
  from: `2027-06-${from}`,
  to: to ? `2027-06-${to}` : null,
  kind,
});
const pausesAfter = (rule, fields, input, achievements = [], checkIns = []) =>
  rule(
    {
      goals: [goal("a", fields)],
      achievements,
      checkIns: new Map([["a", checkIns]]),
    },
    { id: "a", goalIds: ["a"], ...input },
    context,
  ).put.goals[0].pauses;

test.each([
  [
    "apart, out of order",
    [june("06", "07")],
    june("01", "04"),
    [june("01", "04"), june("06", "07")],
  ],
  ["end to end", [june("01", "04")], june("05", "06"), [june("01", "06")]],
  ["sharing a day", [june("01", "04")], june("04", "06"), [june("01", "06")]],
  ["inside another", [june("01", "09")], june("04", "06"), [june("01", "09")]],
  [
    "bridging two",
    [june("01", "03"), june("07", "09")],
    june("02", "08"),
    [june("01", "09")],
  ],
  [
    "running into an open one",
    [june("05")],
    june("01", "20"),
    [june("01", "20"), june("05")],
  ],
  [
    "inside an open one",
    [june("05")],
    june("07", "08"),
    [june("05"), june("07", "08")],
  ],
  [
    "either side of another kind",
    [june("01", "04"), june("02", "03", "completed")],
    june("05", "06"),
    [june("01", "06"), june("02", "03", "completed")],
  ],
])("pauses %s", (_name, pauses, added, merged) => {
  expect(withPause(pauses, added)).toEqual(merged);
});

test("setting aside begins today, and resuming or completing ends it yesterday", () => {
  expect(pausesAfter(setAside, {})).toEqual([june("10")]);
  expect(pausesAfter(resumeGoal, asideSince("2027-06-09"))).toEqual([
    june("09", "09", "set_aside"),
  ]);
  expect(pausesAfter(completeGoal, asideSince("2027-06-01"))).toEqual([
    june("01", "09", "set_aside"),
  ]);
  expect(pausesAfter(resumeGoal, asideSince(TODAY))).toEqual([]);
});

test("setting aside and resuming keep the time off that is under way or booked", () => {
  const pauses = [june("08", "14"), june("20", "25")];
  const aside = pausesAfter(setAside, { pauses });
  expect(aside).toEqual([june("08", "14"), june("10"), june("20", "25")]);
  expect(pausesAfter(resumeGoal, { pauses: aside })).toEqual(pauses);
});

test("reopening records the days that the goal stood completed, and keeps time off that is to come", () => {
  const reopened = (date, ...checked) =>
    pausesAfter(
      reopenGoal,
      { status: "completed", pauses: [june("20", "25")] },
      {},
      [star("a", date, { type: "goal_completed" })],
      checked.map((day) => checkIn("a", day)),
    );
  expect(reopened("2027-06-02")).toEqual([
    june("02", "09", "completed"),
    june("20", "25"),
  ]);
  expect(
    reopened("2026-01-01", "2027-06-05", "2027-02-01", "2027-06-30")[0],
  ).toEqual(june("06", "09", "completed"));
  expect(reopened(TODAY)).toEqual([june("20", "25")]);
});

test("time off goes to several goals in one change", () => {
  const goals = ["a", "b", "c"].map((id) => goal(id));
  const { put } = addTimeOff(
    { goals },
    { goalIds: ["a", "c"], ...june("12", "19") },
    context,
  );
  const pauses = [june("12", "19")];
  expect(put.goals).toMatchObject([
    { id: "a", pauses },
    { id: "c", pauses },
  ]);
});

test("a pause can be edited or removed, but not once it has changed", () => {
  const pause = june("01", "03");
  const fields = { pauses: [pause, june("08")] };
  expect(
    pausesAfter(editPause, fields, { pause, ...june("02", "02") }),
  ).toEqual([june("02", "02"), june("08")]);
  expect(
    pausesAfter(editPause, fields, { pause: june("08"), ...june("06") }),
  ).toEqual([pause, june("06")]);
  expect(() =>
    pausesAfter(editPause, fields, { pause: june("08"), ...june("11") }),
  ).toThrow("futureSetAside");
  expect(pausesAfter(removePause, fields, { pause })).toEqual([june("08")]);
  expect(() =>
    pausesAfter(removePause, fields, { pause: june("01", "02") }),
  ).toThrow("changedSince");
});

test.each([
  [june("05", "05"), {}],
  [june("05", "04"), { to: { reason: "lastBeforeFirst" } }],
  [june("05"), { to: { reason: "invalidDate" } }],
  [{ from: "0027-06-01", to: TODAY }, { from: { reason: "earlyDate" } }],
])("time off %j has the problems %j", (days, problems) => {
  expect(timeOffProblems(days)).toEqual(problems);
});

test("time off that would change nothing is never called saved", () => {
  const pause = june("14", "27");
  const records = { goals: [goal("a", { pauses: [pause] })] };
  expect(() =>
    addTimeOff(records, { goalIds: ["a"], ...june("14", "19") }, context),
  ).toThrow("alreadyTimeOff");
  expect(
    editPause(records, { goalIds: ["a"], pause, ...pause }, context),
  ).toEqual({});
});

test("fewer days within time off that every chosen goal has are taken as shortening it", () => {
  const pause = june("14", "27");
  const away = goal("a", { pauses: [pause] });
  expect([
    timeOffToShorten([away, away], june("14", "19")),
    timeOffToShorten([away, goal("b")], june("14", "19")),
    timeOffToShorten([away], june("14", "28")),
    timeOffToShorten([away], pause),
  ]).toEqual([pause, null, null, null]);
});
