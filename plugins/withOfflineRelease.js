const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Drops INTERNET from release builds. `blockedPermissions` would drop it from
 * debug builds too, where Metro needs it.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src/release",
      );
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, "AndroidManifest.xml"), MANIFEST);
      return mod;
    },
  ]);
