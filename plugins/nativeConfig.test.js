import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_BACKUP_MB } from "../constants/limits";
import { androidOpening } from "../testing/storeEngines";
import withOfflineRelease from "./withOfflineRelease";

let android, ios, androidLibraries;

const runExpoTool = (tool, args) => {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [require.resolve(`expo/bin/${tool}`), ...args, "--json"];
  return JSON.parse(execFileSync(process.execPath, command, { env }));
};

/** The folders of the Expo modules and React Native libraries that an Android build links. */
const findAndroidLibraries = () => {
  const ask = (command) =>
    runExpoTool("autolinking", [command, "--platform", "android"]);
  const { modules } = ask("resolve");
  const { dependencies } = ask("react-native-config");
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
};

const permissionsOfLibrary = (folder) => {
  const file = path.join(folder, "src/main/AndroidManifest.xml");
  if (!existsSync(file)) return [];
  const tags = readFileSync(file, "utf8").matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return [...tags].map(([, name]) => name);
};

beforeAll(() => {
  const config = runExpoTool("cli", ["config", "--type", "introspect"]);
  android = config._internal.modResults.android;
  ios = config._internal.modResults.ios;
  androidLibraries = findAndroidLibraries();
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

describe("Android's permissions", () => {
  const inAppManifest = ({ isBlocked }) =>
    android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"]);

  test("with the installed libraries' own, they are vibration, the reminder's two and, for Metro in debug builds, the network", () => {
    const blocked = inAppManifest({ isBlocked: true });
    const asked = new Set([
      ...inAppManifest({ isBlocked: false }),
      ...androidLibraries.flatMap(permissionsOfLibrary),
    ]);
    expect([...asked].filter((name) => !blocked.includes(name)).sort()).toEqual(
      [
        "android.permission.INTERNET",
        "android.permission.POST_NOTIFICATIONS",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.VIBRATE",
      ],
    );
  });

  // Gradle fetches these libraries, so their manifests are not here to read. When a version
  // changes, check a build's permissions again as docs/publishing.md describes.
  test.each([
    [
      "expo-notifications",
      "firebase-messaging:25.0.1",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    [
      "expo-notifications",
      "ShortcutBadger:1.1.22",
      "android.permission.READ_APP_BADGE",
    ],
    [
      "expo-application",
      "installreferrer:2.2",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
  ])("%s still links %s, and %s is blocked", (name, library, permission) => {
    const file = path.join(
      __dirname,
      "../node_modules",
      name,
      "android/build.gradle",
    );
    expect(readFileSync(file, "utf8")).toContain(library);
    expect(inAppManifest({ isBlocked: true })).toContain(permission);
  });
});

test("iOS has no push entitlement, background mode, usage description or forced direction", () => {
  expect(ios.entitlements).toEqual({});
  expect(
    Object.keys(ios.infoPlist).filter((key) =>
      /UsageDescription|BackgroundModes|RTL/.test(key),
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
