import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_BACKUP_MB } from "../constants/limits";
import { androidOpening } from "../testing/storeEngines";
import withOfflineRelease from "./withOfflineRelease";

let android, ios;

beforeAll(() => {
  const args = [
    require.resolve("expo/bin/cli"),
    "config",
    "--type",
    "introspect",
    "--json",
  ];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  ({ android, ios } = JSON.parse(
    execFileSync(process.execPath, args, { env }),
  )._internal.modResults);
}, 120_000);

test("Android's database may grow as large as a file that Restore takes, and no larger", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: String(MAX_BACKUP_MB),
  });
});

test("the installed AsyncStorage reports a database that will not open, and does not delete it", () => {
  expect(androidOpening()).toMatch(/!mDb\.isOpen\(\)\) {[^}]*return false;/);
  expect(androidOpening()).not.toMatch(/deleteDatabase|throw last/);
});

test("iOS has the scene life cycle that Xcode 27 requires", () => {
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ],
  });
});

test("Android makes no cloud backup, and can mirror the layout", () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:supportsRtl": "true",
  });
});

test("the only permissions are vibration and, for Metro in debug builds, the network", () => {
  const kept = android.manifest.manifest["uses-permission"].filter(
    ({ $ }) => $["tools:node"] !== "remove",
  );
  expect(kept.map(({ $ }) => $["android:name"]).sort()).toEqual([
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
  expect(
    Object.keys(ios.infoPlist).filter((key) =>
      /UsageDescription|RTL/.test(key),
    ),
  ).toEqual([]);
});

test("the release manifest removes the network permission", async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "release-"));
  await withOfflineRelease({}).mods.android.dangerous({
    modRequest: { platformProjectRoot },
    modResults: {},
  });
  const manifest = readFileSync(
    path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
    "utf8",
  );
  rmSync(platformProjectRoot, { recursive: true });
  expect(manifest).toContain(
    'android:name="android.permission.INTERNET" tools:node="remove"',
  );
  expect(require("../app.json").expo.plugins).toContain(
    "./plugins/withOfflineRelease",
  );
});
