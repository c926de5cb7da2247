import '@expo/metro-runtime';
import '@/services/intl-polyfills';

import { registerApp } from '@/components/shell/register-app';
import { readAppConfig } from '@/services/app-config';
import { startCrashReports } from '@/services/crash-reports';
import { createServices } from '@/services/create-services';
import { createFirebaseClient } from '@/services/firebase/client';

const config = readAppConfig();
if (config.CHUKTA_SENTRY_DSN) void startCrashReports(config.CHUKTA_SENTRY_DSN);

const client = createFirebaseClient({
  apiKey: config.CHUKTA_FIREBASE_API_KEY,
  projectId: config.CHUKTA_FIREBASE_PROJECT_ID,
});
registerApp({ ...createServices(client), connectorUrl: config.CHUKTA_CONNECTOR_URL });
