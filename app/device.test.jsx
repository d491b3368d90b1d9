// What only a phone does: files, sharing, mail, haptics, direction and the time zone.
import { Platform } from "react-native";
import { device } from "../testing/device";
import { phoneUser } from "../testing/phoneUser";
import { backupOf, checkIn, goal, NOW, TODAY } from "../testing/records";

const mockRenders = [];
jest.mock("../components/ui/Label", () => {
  const Label = jest.requireActual("../components/ui/Label").default;
  return function CountedLabel(props) {
    mockRenders.push(props.children);
    return <Label {...props} />;
  };
});

const user = phoneUser();
const data = { goals: [goal("Run")], checkIns: [checkIn("Run", TODAY)] };

const openSettings = async (state) => {
  await user.start({ data, ...state });
  await user.tap("tab-settings");
};

test("a check-in ticks and redraws its own card and the banner alone, and a completion buzzes", async () => {
  await user.start({
    data: { goals: [goal("Run"), goal("Swim", { order: 1 })] },
  });
  for (const tab of ["calendar", "settings", "goals"])
    await user.tap(`tab-${tab}`);
  mockRenders.length = 0;
  await user.tap("goal-check");
  await user.reads("today-banner", "Thursday, 1 of 2 checked in");
  expect(mockRenders.filter((text) => typeof text === "string").sort()).toEqual(
    ["1 day", "Thursday, 1 of 2 checked in"],
  );
  await user.openGoal("Run");
  await user.tap("mark-complete");
  expect(device.haptics).toEqual(["light", "success"]);
});

test("with a screen reader on, the app stays on the completed goal's page", async () => {
  await user.start({ data, hasScreenReader: true });
  await user.openGoal("Run");
  await user.tap("mark-complete");
  await user.counts("celebration", 1);
  await user.counts("celebration", 0);
  await user.counts("reopen", 1);
  expect(device.spoken).toContain("Run, Goal completed. Well done!");
});

test("after a flight, today is the system's, though the engine's own zone is stale", async () => {
  await user.start({ data });
  device.zone = "Pacific/Kiritimati";
  await user.returnAt(NOW);
  await user.tap("goal-check");
  await user.reads("goal-streak", "2 days");
  device.zone = "Not/A_Zone";
  await user.returnAt(NOW);
  await user.reads("goal-streak", "1 day");
});

test("the week starts on the device's first weekday", async () => {
  await user.start({ firstWeekday: 7 });
  await user.tap("tab-calendar");
  await user.reads({ id: "weekday", index: 0 }, "Sat");
});

test("a fault in the app's own code is quoted and logged, not called a failed save", async () => {
  await user.start({ data: { goals: data.goals } });
  device.randomError = new TypeError("a bug");
  await user.tap("goal-check");
  await user.reads("toast", /Something went wrong: TypeError: a bug/);
  expect(device.logged.map(String)).toEqual(["TypeError: a bug"]);
});

describe("backup", () => {
  test.each([{ isDiskFull: true }, { canShare: false }])(
    "fails aloud with %j, and Retry works",
    async (fault) => {
      await openSettings(fault);
      await user.tap("backup");
      await user.reads("toast", /Backup failed/);
      await user.sees("No backup yet");
      Object.assign(device, { isDiskFull: false, canShare: true });
      await user.tapText("Retry");
      await user.reads("toast", /Backup file created/);
    },
  );

  test("shows a busy indicator until it is done", async () => {
    let finish;
    const canShare = new Promise((resolve) => {
      finish = resolve;
    });
    await openSettings({ canShare });
    await user.tap("backup");
    await user.counts("busy", 1);
    finish(true);
    await user.reads("toast", /Backup file created/);
    await user.counts("busy", 0);
  });

  test("leaves only the latest file in the cache", async () => {
    await openSettings();
    await user.takeBackup();
    await user.reads("toast", /Backup file created/);
    await user.returnAt("2027-06-11T12:00:00Z");
    const { name } = await user.takeBackup();
    expect(name).toContain("2027-06-11");
    expect(
      [...device.disk.keys()].filter((uri) => uri.endsWith(".json")),
    ).toEqual([`file:///cache/backup/${name}`]);
  });
});

describe("restore", () => {
  test("a closed picker says nothing", async () => {
    await openSettings();
    await user.tap("restore");
    for (const id of ["restore-error", "replace-all", "toast"])
      await user.counts(id, 0);
  });

  test.each([
    [
      new Error("Different document picking in progress"),
      /could not be opened/,
    ],
    [{ content: null }, /could not be opened/],
    [{ content: { length: 257 * 1024 * 1024 } }, /larger than 256 MB/],
  ])("picking %j is refused unread", async (toPick, cause) => {
    await openSettings({ toPick });
    await user.tap("restore");
    await user.reads("restore-error", cause);
    expect(device.filesRead).toBe(0);
  });

  test("iOS's copy of the file is removed, and Android's, which is the user's own, is not", async () => {
    await user.start();
    await user.restore(backupOf());
    await user.counts("replace-all", 1);
    expect([...device.disk.keys()]).toEqual(
      Platform.OS === "ios" ? [] : ["content://downloads/own"],
    );
  });

  test("Cancel, or a failed write, leaves the data", async () => {
    await openSettings();
    const before = await user.stored();
    await user.restore(backupOf());
    await user.tapText("Cancel");
    await user.restore(backupOf());
    await user.breakStore("writes");
    await user.tap("replace-all");
    await user.reads("toast", /Nothing was changed/);
    expect(await user.stored()).toEqual(before);
  });
});

describe("support", () => {
  test("the mail holds the version, the system and the language alone", async () => {
    await openSettings();
    await user.tapText("Contact support");
    const body = new RegExp(
      `^App version: 1.3.0\nOS: ${Platform.OS} \\S+\nLanguage: en$`,
      "i",
    );
    expect(device.mails).toEqual([
      {
        recipients: ["support@example.com"],
        subject: "Goal Tracking Diary",
        body: expect.stringMatching(body),
        isHtml: false,
      },
    ]);
    await user.counts({ text: "Copy address" }, 0);
  });

  test.each([false, new Error("No activity")])(
    "with mail %s, the address can be copied",
    async (hasMail) => {
      await openSettings({ hasMail });
      await user.tapText("Contact support");
      await user.tapText("Copy address");
      await user.reads("toast", "Address copied");
      expect(device.clipboard).toBe("support@example.com");
    },
  );
});
