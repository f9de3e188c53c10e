const { AndroidConfig } = require('expo/config-plugins');

const UNUSED_PERMISSIONS = [
  // From Expo's template and native modules. The app reads photos only through the system picker.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From the Maven dependencies of expo-notifications: Cloud Messaging and Install Referrer.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From WorkManager, which redraws the widgets without a foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // From ShortcutBadger, also a dependency of expo-notifications. The app sets no icon badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Removes the permissions that dependencies would merge into the Android manifest. */
module.exports = function withoutUnusedPermissions(appConfig) {
  return AndroidConfig.Permissions.withBlockedPermissions(appConfig, UNUSED_PERMISSIONS);
};
