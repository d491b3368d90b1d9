const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** AsyncStorage stops at 6 MiB on Android, which a few years of use can fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: "property", key, value: "256" },
    ];
    return gradle;
  });
