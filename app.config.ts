import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.stepbell';
const BRAND_COLOR = '#4A25B5';

const config: ExpoConfig = {
  name: 'Stepbell',
  slug: 'stepbell',
  // Google's OAuth redirect on phones uses the application id as its scheme.
  scheme: ['stepbell', APPLICATION_ID],
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
