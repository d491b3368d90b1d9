// Turning the reminder on and off, the permission, and failures.
import { Platform } from "react-native";
import { device } from "../testing/device";
import { AndroidImportance } from "../testing/notificationsStandIn";
import {
  comingReminders,
  pickTime,
  setReminder,
} from "../testing/phoneReminders";
import { one } from "../testing/phoneScreen";
import { phoneUser } from "../testing/phoneUser";
import { checkInRun, goal, NOW } from "../testing/records";

const user = phoneUser();
const data = {
  goals: [goal("Run")],
  checkIns: checkInRun("Run", "2027-06-09", 3),
};
const BLOCKED = /Notifications are off for this app/;
const FAILED = /Couldn't update the reminder/;

const expectReminders = (count) =>
  user.eventually(() => expect(comingReminders()).toHaveLength(count));

beforeEach(() => user.start({ data }));

// This test must stay first, since Jest loads the library once for the whole file.
test("the library is loaded and permission asked only once a time is chosen", async () => {
  await user.tap("goal-check");
  await user.returnAt(NOW);
  await user.tap("tab-settings");
  await user.reads("setting-reminder", "Daily reminderOff");
  await user.tap("reminder-switch");
  expect(device.notifications).toMatchObject({
    isLibraryLoaded: false,
    timesAsked: 0,
  });

  await pickTime("07:05");
  await user.sees(/^Around 7:05\sAM/);
  expect(device.notifications).toMatchObject({
    isLibraryLoaded: true,
    timesAsked: 1,
  });
});

test.each([
  ["English", "h23", /^Around 20:00,/, "en-US-u-hc-h23"],
  ["English", "h12", /^Around 8:00\sPM,/, "en-US-u-hc-h12"],
  ["Deutsch", "h12", / 8:00\sPM/, "de-US-u-hc-h12"],
])(
  "in %s the time follows a phone whose clock is %s",
  async (language, cycle, row, pickerLocale) => {
    device.uses24hourClock = cycle === "h23";
    await user.choose("language", language);
    await setReminder(user, "20:00");
    await user.sees(row);
    // Android's picker reads the phone's switch itself.
    if (Platform.OS === "android") return;
    await user.tap("setting-reminder");
    expect((await one({ id: "time-picker" })).props.locale).toBe(pickerLocale);
  },
);

test("turning it off cancels every reminder, in a full store too", async () => {
  await setReminder(user, "20:00");
  await expectReminders(30);
  await user.fillDisk();
  await user.tap("reminder-switch");
  await user.findsChecked("reminder-switch", false);
  await expectReminders(0);
});

test("a time that cannot be saved schedules nothing", async () => {
  await user.tap("tab-settings");
  await user.breakStore("writes");
  await user.tap("setting-reminder");
  await pickTime("20:00");
  await user.sees(/Couldn't save/);
  await user.findsChecked("reminder-switch", false);
  expect(device.notifications.timesScheduled).toBe(0);
});

describe("the list's offer", () => {
  test("turns the reminder on, and stays away once that is off again", async () => {
    await user.tap("reminder-notice");
    await pickTime("20:00");
    await expectReminders(30);
    await user.tap("reminder-switch");
    await expectReminders(0);
    await user.tap("tab-goals");
    await user.counts("reminder-notice", 0);
  });

  test("stays away once it is dismissed", async () => {
    await user.tap("reminder-notice-dismiss");
    await user.counts("reminder-notice", 0);
    await user.restart();
    await user.counts("goal-card", 1);
    await user.counts("reminder-notice", 0);
    expect(device.notifications.timesAsked).toBe(0);
  });
});

describe("the permission", () => {
  test("if it is refused, the row says so and opens the system's settings, where it can be given", async () => {
    device.notifications.answer = "denied";
    await setReminder(user, "20:00");
    await user.sees(BLOCKED);
    await user.tap("setting-reminder");
    expect(device.settingsOpened).toBe(1);

    device.notifications.permission = "granted";
    await user.returnAt(NOW);
    await user.counts({ text: BLOCKED }, 0);
    await expectReminders(30);
  });

  test("if it is taken away, the row says so until the reminder is off", async () => {
    await setReminder(user, "20:00");
    device.notifications.permission = "denied";
    await user.returnAt(NOW);
    await user.sees(BLOCKED);
    await user.tap("reminder-switch");
    await user.reads("setting-reminder", "Daily reminderOff");
  });

  test("is not asked at start on a new phone that has the data, and the row leads to it", async () => {
    await setReminder(user, "20:00");
    Object.assign(device.notifications, {
      permission: "unasked",
      timesAsked: 0,
    });
    await user.restart();
    await user.tap("tab-settings");
    await user.sees(BLOCKED);
    expect(device.notifications.timesAsked).toBe(0);
    await user.tap("setting-reminder");
    expect([device.notifications.timesAsked, device.settingsOpened]).toEqual(
      Platform.OS === "ios" ? [1, 0] : [0, 1],
    );
  });

  if (Platform.OS === "android") {
    test("counts as taken away when the reminders' own channel is turned off", async () => {
      await setReminder(user, "20:00");
      await expectReminders(30);
      const { scheduled, channels } = device.notifications;
      const [{ trigger }] = scheduled.values();
      channels.get(trigger.channelId).importance = AndroidImportance.NONE;
      await user.returnAt(NOW);
      await user.sees(BLOCKED);
    });
  }
});

describe("when the system", () => {
  beforeEach(async () => {
    await setReminder(user, "20:00");
    await expectReminders(30);
  });

  const checkIn = async () => {
    await user.tap("tab-goals");
    await user.tap("goal-check");
    await user.findsChecked("goal-check", true);
    await user.hasStored(({ checkIns }) => expect(checkIns).toHaveLength(4));
  };

  test("fails, a check-in is still saved, and the failure is logged, shown and tried again", async () => {
    const error = new Error("Failed to cancel notification");
    device.notifications.error = error;
    await checkIn();
    await user.tap("tab-settings");
    await user.sees(FAILED);
    expect(device.logged).toContain(error);

    device.notifications.error = null;
    await user.returnAt(NOW);
    await user.counts({ text: FAILED }, 0);
    await expectReminders(29);
  });

  test.each(["returnAt", "restart"])(
    "fails to cancel for a reminder that was turned off, the app tries again: %s",
    async (comeBack) => {
      device.notifications.error = new Error("Failed to cancel notification");
      await user.tap("reminder-switch");
      await user.sees(FAILED);
      device.notifications.error = null;
      await user[comeBack](NOW);
      await expectReminders(0);
    },
  );

  test("is slow, no check waits for it, and the latest plan wins", async () => {
    let answer;
    device.notifications.delay = new Promise((resolve) => {
      answer = resolve;
    });
    await checkIn();
    await user.tap("goal-check");
    await user.findsChecked("goal-check", false);
    answer();
    await user.eventually(() =>
      expect(device.notifications.timesScheduled).toBe(31),
    );
    await expectReminders(30);
  });
});
