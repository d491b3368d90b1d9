const { AndroidConfig, withEntitlementsPlist } = require("expo/config-plugins");

// On Android, expo-notifications brings three libraries that the reminder never calls.
// Firebase also asks for INTERNET, which withOfflineRelease.js removes.
const FIREBASE = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
];

const INSTALL_REFERRER = [
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const SHORTCUT_BADGER = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/**
 * Removes what expo-notifications adds for push messages and badges. Plugins edit a native file
 * in the reverse of their order in app.json, so this one must stand before expo-notifications.
 */
module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withoutPushEntitlement(config),
    [...FIREBASE, ...INSTALL_REFERRER, ...SHORTCUT_BADGER],
  );
