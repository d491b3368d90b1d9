// When the reminder sounds, what it says, and where a tap on it leads.
import { screen } from "@testing-library/react-native";
import { addDays } from "../rules/days";
import { device } from "../testing/device";
import {
  comingReminders,
  expectRemindersAt,
  forceStop,
  setReminder,
  tapReminder,
} from "../testing/phoneReminders";
import { phoneUser } from "../testing/phoneUser";
import { backupOf, goal, TODAY } from "../testing/records";

const user = phoneUser();
const data = { goals: [goal("Run")] };
const TOMORROW = addDays(TODAY, 1);

const daily = (firstDay, length, time) =>
  Array.from({ length }, (_, index) => `${addDays(firstDay, index)} ${time}`);

const expectNextToSay = (body) =>
  user.eventually(() => expect(comingReminders()[0]).toMatchObject({ body }));

test("a check-in cancels today's reminder, unchecking brings it back, and the others are left alone", async () => {
  await user.start({ data, now: `${TODAY}T09:00:00Z` });
  await setReminder(user, "20:00");
  await expectRemindersAt(daily(TODAY, 30, "20:00"));
  await user.tap("tab-goals");
  await user.tap("goal-check");
  await expectRemindersAt(daily(TOMORROW, 29, "20:00"));
  await user.returnAt(`${TODAY}T10:00:00Z`);
  await user.tap("goal-check");
  await expectRemindersAt(daily(TODAY, 30, "20:00"));
  expect(device.notifications.timesScheduled).toBe(31);
});

test.each([
  ["in summer", TODAY],
  ["before the clocks go forward", "2027-03-13"],
  ["before the clocks go back", "2027-11-06"],
])(
  "%s it keeps to the local clock, in New York and then in Los Angeles",
  async (_when, day) => {
    await user.start({
      data,
      now: `${day}T17:00:00Z`,
      zone: "America/New_York",
    });
    await setReminder(user, "22:00");
    await expectRemindersAt(daily(day, 30, "22:00"));
    device.zone = "America/Los_Angeles";
    await user.returnAt(`${day}T23:00:00Z`);
    await expectRemindersAt(daily(day, 30, "22:00"));
  },
);

test("with goals that are set aside, on time off or due on Fridays, it sounds on Fridays alone until the time off ends", async () => {
  const goals = [
    goal("Aside", { pauses: [{ from: "2027-06-01", to: null }] }),
    goal("Away", { pauses: [{ from: "2027-06-01", to: "2027-07-04" }] }),
    goal("Fridays", {
      rhythms: [{ from: null, per: "week", times: 1, weekdays: [5] }],
    }),
  ];
  await user.start({ data: { goals } });
  await setReminder(user, "08:00");
  await expectRemindersAt([
    ...["06-11", "06-18", "06-25", "07-02"].map((day) => `2027-${day} 08:00`),
    ...daily("2027-07-05", 5, "08:00"),
  ]);
});

test("a time that has passed starts tomorrow, and a new start doubles none and brings lost ones back", async () => {
  await user.start({ data });
  await setReminder(user, "08:00");
  await expectRemindersAt(daily(TOMORROW, 29, "08:00"));
  forceStop();
  await user.restart();
  await user.eventually(() =>
    expect(device.notifications.timesScheduled).toBe(58),
  );
  await expectRemindersAt(daily(TOMORROW, 29, "08:00"));
});

test("each return plans 30 days ahead, and old plans never fill the 64 places of iOS", async () => {
  await user.start({ data });
  await setReminder(user, "20:00");
  await setReminder(user, "21:15");
  for (const day of ["2027-07-20", "2027-09-01", "2027-01-05"]) {
    await user.returnAt(`${day}T12:00:00Z`);
    await expectRemindersAt(daily(day, 30, "21:15"));
  }
});

test("it is in no backup, outlasts a Restore, and counts the restored goals without naming them", async () => {
  await user.start({ data });
  await user.offline(() => setReminder(user, "20:45"));
  await expectNextToSay("1 goal is still due today");
  expect((await user.takeBackup()).text).not.toMatch(/reminder|20:45/);

  await user.restore(backupOf({ goals: [goal("Swim"), goal("Read")] }));
  await user.tap("replace-all");
  await expectNextToSay("2 goals are still due today");
  await expectRemindersAt(daily(TODAY, 30, "20:45"));
  expect(JSON.stringify(comingReminders())).not.toMatch(/Swim|Read/);
});

test("it follows a change of language", async () => {
  await user.start({
    data: { goals: [goal("Run"), goal("Swim"), goal("Read")] },
  });
  await setReminder(user, "20:00");
  await expectNextToSay("3 goals are still due today");
  await user.choose("language", "العربية");
  await expectNextToSay(expect.stringContaining("٣"));
});

describe("a tap on the reminder", () => {
  beforeEach(async () => {
    await user.start({ data });
    await setReminder(user, "20:00");
  });

  test("opens today's Active list from another tab, another filter or a page, each time", async () => {
    await tapReminder();
    await user.tap("filter-completed");
    await user.tap("year-filter");
    await user.tapText("2028");
    await user.openDay(TODAY);
    await tapReminder();
    await user.counts("goal-check", 1);
    await user.counts("day-check", 0);
    await user.tap("tab-diary");
    await tapReminder();
    await user.counts("goal-check", 1);
  });

  test("asks before it leaves a form with unsaved text", async () => {
    await user.tap("tab-goals");
    await user.tap("add-goal");
    await user.type("goal-title-input", "Swim");
    await tapReminder();
    await user.tapText("Keep editing");
    await user.reads("goal-title-input", "Swim");
  });

  test("opens the list from a cold start too", async () => {
    screen.unmount();
    await user.eventually(() =>
      expect(device.notifications.tapListeners.size).toBe(0),
    );
    await tapReminder();
    await user.restart();
    await user.counts("goal-check", 1);
  });
});
