// What becomes of a reminder once its time has come: the tray, a late alarm and Android's channel.
import { Platform } from "react-native";
import { device } from "../testing/device";
import { AndroidImportance } from "../testing/notificationsStandIn";
import {
  comingReminders,
  deliverRemindersAt,
  setReminder,
  timesInTray,
} from "../testing/phoneReminders";
import { phoneUser } from "../testing/phoneUser";
import { goal } from "../testing/records";

const user = phoneUser();
const data = { goals: [goal("Run"), goal("Swim", { order: 1 })] };

const checkIn = async (index) => {
  await user.tap("tab-goals");
  await user.tap({ id: "goal-check", index });
};

const checkInBoth = async () => {
  await checkIn(0);
  await checkIn(1);
};

beforeEach(() => user.start({ data }));

describe("a delivered reminder", () => {
  beforeEach(async () => {
    await setReminder(user, "20:00");
    deliverRemindersAt("2027-06-10T20:00:00Z");
    await user.returnAt("2027-06-10T20:30:00Z");
  });

  test("leaves the tray when the last due goal is checked in", async () => {
    await checkIn(0);
    expect(timesInTray()).toEqual(["2027-06-10 20:00"]);
    await checkIn(1);
    expect(timesInTray()).toEqual([]);
  });

  test("leaves the tray when the reminder is turned off", async () => {
    expect(timesInTray()).toHaveLength(1);
    await user.tap("reminder-switch");
    expect(timesInTray()).toEqual([]);
  });

  test("of an earlier day leaves the tray when the app starts", async () => {
    deliverRemindersAt("2027-06-12T21:00:00Z");
    expect(timesInTray()).toHaveLength(3);
    await user.restart();
    expect(timesInTray()).toEqual(["2027-06-12 20:00"]);
  });
});

if (Platform.OS === "android") {
  describe("a reminder for 20:00 that has not come by 20:06", () => {
    const flyEast = () => {
      device.zone = "Europe/Berlin";
      return user.returnAt("2027-06-10T20:07:00Z");
    };

    beforeEach(async () => {
      await setReminder(user, "20:00");
      await user.returnAt("2027-06-10T20:06:00Z");
    });

    test.each([
      ["a new start", () => user.restart()],
      ["a check-in that leaves a goal due", () => checkIn(0)],
    ])("still comes after %s", async (_what, happen) => {
      await happen();
      deliverRemindersAt("2027-06-10T20:40:00Z");
      expect(timesInTray()).toEqual(["2027-06-10 20:00"]);
    });

    test.each([
      ["the last check-in", checkInBoth],
      ["a change to 19:00", () => setReminder(user, "19:00")],
      ["a change of time zone", flyEast],
    ])("is cancelled by %s", async (_what, happen) => {
      await happen();
      deliverRemindersAt("2027-06-10T20:40:00Z");
      expect([timesInTray(), comingReminders().length]).toEqual([[], 29]);
    });
  });

  describe("Android's channel", () => {
    const { NONE, LOW, DEFAULT, HIGH } = AndroidImportance;

    test("shows a banner and vibrates", async () => {
      await setReminder(user, "20:00");
      const { scheduled, channels } = device.notifications;
      const [{ trigger }] = scheduled.values();
      expect(channels.get(trigger.channelId)).toMatchObject({
        importance: HIGH,
        enableVibrate: true,
      });
    });

    test.each([
      ["left as it was", DEFAULT, HIGH],
      ["silenced", LOW, LOW],
      ["turned off", NONE, NONE],
    ])(
      "replaces that of version 1.2.0, which the user had %s",
      async (_what, before, after) => {
        const { channels } = device.notifications;
        channels.set("reminder", { importance: before, enableVibrate: false });
        await setReminder(user, "20:00");
        expect([...channels.values()]).toEqual([
          { name: "Daily reminder", importance: after, enableVibrate: true },
        ]);
      },
    );

    test("may be rejected, and the app still asks for permission and schedules", async () => {
      device.notifications.channelError = new Error("No channel provider");
      await setReminder(user, "20:00");
      expect([
        device.notifications.timesAsked,
        comingReminders().length,
      ]).toEqual([1, 30]);
      await user.reads("setting-reminder", /if a goal is still due$/);
    });
  });
}
