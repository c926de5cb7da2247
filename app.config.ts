import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#2E7D32';

const config: ExpoConfig = {
  name: 'Chukta',
  slug: 'chukta',
  scheme: 'chukta',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.chukta', supportsTablet: true },
  android: {
    package: 'app.chukta',
    allowBackup: false,
    googleServicesFile: process.env.CHUKTA_GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: { hi: './locales/hi/native.json' },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    '@react-native-community/datetimepicker',
    ['expo-contacts', { contactsPermission: 'Chukta reads only the contact that you pick for a customer.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Chukta uses Face ID to unlock the app when you turn on App lock.' },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: {
    CHUKTA_FIREBASE_API_KEY: process.env.CHUKTA_FIREBASE_API_KEY,
    CHUKTA_FIREBASE_PROJECT_ID: process.env.CHUKTA_FIREBASE_PROJECT_ID,
    CHUKTA_SENTRY_DSN: process.env.CHUKTA_SENTRY_DSN,
  },
};

export default config;
