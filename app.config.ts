import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APPLICATION_ID = 'app.stepbell';
/** Increment for each upload to a store. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#4A25B5';
/** Android's minimum. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60_000;

// Read access is never requested, but the App Store requires this of any app that links PhotoKit.
const PHOTO_LIBRARY_USAGE = 'Stepbell uses only the photos that you choose to attach to a record.';

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    './assets/fonts/Inter-Regular.ttf',
    './assets/fonts/Inter-SemiBold.ttf',
    './assets/fonts/Inter-ExtraBold.ttf',
  ],
  widgets: [
    {
      name: 'Today',
      label: 'Today',
      previewImage: './assets/images/widget-today.png',
      description: 'Today’s lessons, with their times and rooms.',
      minWidth: '140dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
    {
      name: 'Weekly',
      label: 'Weekly',
      previewImage: './assets/images/widget-weekly.png',
      description: 'Your whole week, Monday to Friday.',
      minWidth: '250dp',
      minHeight: '250dp',
      targetCellWidth: 4,
      targetCellHeight: 4,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Stepbell',
  slug: 'stepbell',
  // Google's OAuth redirect on phones uses the application id as its scheme.
  scheme: ['stepbell', APPLICATION_ID],
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The offline copy holds students' records, so this does not rely on the library's default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of its App Group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The offline copy holds students' records.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // docs/deployment.md gives the purpose of each.
    permissions: [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Stepbell uses the camera when you attach a photo to a record.',
        photosPermission: PHOTO_LIBRARY_USAGE,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Stepbell saves the timetables that you export to your photos.',
        photosPermission: PHOTO_LIBRARY_USAGE,
        granularPermissions: [],
      },
    ],
    '@bacons/apple-targets',
    ['react-native-android-widget', ANDROID_WIDGETS],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    './plugins/withoutAttachmentBackup',
    './plugins/withoutDeviceTransfer',
    './plugins/withoutUnusedPermissions',
    // Uploads source maps during a native build, which fails without the token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
