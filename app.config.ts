import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#2E7D32';
const REQUIRED_SETTINGS = ['CHUKTA_FIREBASE_API_KEY', 'CHUKTA_FIREBASE_PROJECT_ID'];

/** A plugin, because Expo first reads this file without plugins, before it has loaded `.env`. */
function withRequiredSettings(expoConfig: ExpoConfig): ExpoConfig {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !expoConfig.extra?.[name]);
  if (process.env.NODE_ENV === 'production' && missingNames.length > 0) {
    throw new Error(`A production build needs ${missingNames.join(' and ')}. See docs/deployment.md.`);
  }
  return expoConfig;
}

// Expo accepts a function as a plugin, but `ExpoConfig` describes only JSON.
type Plugin = NonNullable<ExpoConfig['plugins']>[number] | typeof withRequiredSettings;

const config: Omit<ExpoConfig, 'plugins'> & { plugins: Plugin[] } = {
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
    withRequiredSettings,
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
    CHUKTA_CONNECTOR_URL: process.env.CHUKTA_CONNECTOR_URL,
    CHUKTA_SENTRY_DSN: process.env.CHUKTA_SENTRY_DSN,
  },
};

export default config;
