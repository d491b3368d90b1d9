import * as fc from "fast-check";
import { addDays, dayNumber } from "../rules/days";
import { isDueOn } from "../rules/effort";
import { reminderTimeOf } from "../rules/reminders";
import { checkIn, goal, NOW, storeWith, TODAY } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectEffort } from "./selectors/checkIns";
import { selectTodaysGoals } from "./selectors/goals";
import { selectReminderPlan } from "./selectors/reminder";
import { dayTurned } from "./slices/today";
import { yearFiltered } from "./slices/view";
import { turnReminderOn } from "./thunks/settings";

const openWithReminder = async (data, today = TODAY) => {
  const app = await openApp(await storeWith(data), { today });
  await app.run(turnReminderOn("20:00"));
  return app;
};

const planAt = (app, time) => {
  const now = `${app.getState().today}T${time}Z`;
  return selectReminderPlan(app.getState(), { now, timeZone: "UTC" });
};

/** The plan, as each day's number of goals. */
const countsOf = (app) =>
  Object.fromEntries(
    planAt(app, "12:00").map(({ day, count }) => [day, count]),
  );

test("today is planned, and has passed once its time comes, whichever year the list shows", async () => {
  const app = await openWithReminder({ goals: [goal("Run")] });
  app.dispatch(yearFiltered(2020));
  expect([
    planAt(app, "19:59:59")[0],
    planAt(app, "20:00:00")[0],
  ]).toMatchObject([
    { day: TODAY, count: 1, hasPassed: false },
    { day: TODAY, count: 1, hasPassed: true },
  ]);
});

test("goals that are completed, set aside, for any time or for next year cause no reminder", async () => {
  const app = await openWithReminder({
    goals: [
      goal("Done", { status: "completed", completedAt: NOW }),
      goal("Aside", { pauses: [{ from: TODAY, to: null }] }),
      goal("Any", { rhythms: [{ from: null, per: "any" }] }),
      goal("Later", { year: 2028 }),
    ],
  });
  expect(countsOf(app)).toEqual({});
});

test("a resolution made in December is reminded of from 1 January", async () => {
  const data = { goals: [goal("Run", { year: 2028 })] };
  const days = Object.keys(
    countsOf(await openWithReminder(data, "2027-12-28")),
  );
  expect([days[0], days.at(-1)]).toEqual(["2028-01-01", "2028-01-26"]);
});

test("chosen weekdays alone are planned, until the app sees that one was missed", async () => {
  const rhythms = [{ from: null, per: "week", times: 1, weekdays: [5] }];
  const createdAt = "2027-06-01T12:00:00Z";
  const app = await openWithReminder({
    goals: [goal("Run", { rhythms, createdAt })],
  });
  const nextTwo = () => Object.keys(countsOf(app)).slice(0, 2);
  expect(nextTwo()).toEqual(["2027-06-11", "2027-06-18"]);
  app.dispatch(dayTurned("2027-06-12"));
  expect(nextTwo()).toEqual(["2027-06-12", "2027-06-18"]);
});

test("a stored time that is no time reads as off", () => {
  const local = [{ id: "reminder-time", time: "25:00" }];
  expect(reminderTimeOf({ local })).toBe(null);
});

test("without chosen weekdays, each planned number is what the list shows as due and unchecked when that day comes", async () => {
  const between = (min, max) => fc.integer({ min, max });
  const rhythms = fc.oneof(
    fc.constantFrom({ per: "day" }, { per: "any" }),
    between(1, 6).map((times) => ({ per: "week", times })),
    between(1, 20).map((times) => ({ per: "month", times })),
  );
  const sketches = fc.record({
    rhythm: rhythms,
    year: between(2026, 2028),
    pauseStart: between(-20, 30),
    checked: fc.uniqueArray(between(-20, 0)),
  });
  const todays = fc.constantFrom(TODAY, "2027-02-20", "2027-12-15");

  const planComesTrue = async (sketched, today) => {
    const dayAt = (offset) => addDays(today, offset);
    const goals = sketched.map(({ rhythm, year, pauseStart }, index) =>
      goal(`Goal ${index}`, {
        year,
        rhythms: [{ from: null, ...rhythm }],
        pauses: [{ from: dayAt(pauseStart), to: dayAt(pauseStart + 5) }],
      }),
    );
    const checkIns = sketched.flatMap(({ checked }, index) =>
      checked.map((offset) => checkIn(`Goal ${index}`, dayAt(offset))),
    );
    const app = await openWithReminder({ goals, checkIns }, today);
    const planned = countsOf(app);

    const shown = {};
    for (let offset = 0; offset < 30; offset += 1) {
      const day = dayAt(offset);
      app.dispatch(dayTurned(day));
      const due = selectTodaysGoals(app.getState())
        .map((listed) => selectEffort(app.getState(), listed))
        .filter(
          (effort) => isDueOn(effort, dayNumber(day)) && !effort.isChecked,
        );
      if (due.length > 0) shown[day] = due.length;
    }
    expect(planned).toEqual(shown);
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(sketches, { maxLength: 5 }),
      todays,
      planComesTrue,
    ),
    { seed: 18, numRuns: 100 },
  );
});
