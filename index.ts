import { Platform } from 'react-native';

import { start, startWithMissingSettings } from '@/app/start';
import { startCrashReports } from '@/services/crashReports/startCrashReports';
import { createGoogleIdTokenRequester } from '@/services/device/google/idToken';

// Expo inlines only variables that are read as `process.env.NAME`.
const requiredSettings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

const googleClientId = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
});

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
if (sentryDsn) startCrashReports(sentryDsn);

const missingSettingNames = Object.entries(requiredSettings)
  .filter(([, value]) => !value)
  .map(([name]) => name);

if (missingSettingNames.length > 0) {
  startWithMissingSettings(missingSettingNames);
} else {
  start({
    settings: {
      firebase: {
        apiKey: requiredSettings.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: requiredSettings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        appId: requiredSettings.EXPO_PUBLIC_FIREBASE_APP_ID,
      },
    },
    services: {
      requestGoogleIdToken: googleClientId
        ? createGoogleIdTokenRequester(googleClientId)
        : undefined,
    },
  });
}
