import '@expo/metro-runtime';
import '@/services/intl-polyfills';

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { registerApp } from '@/components/shell/register-app';
import { createServices } from '@/services/create-services';
import { createFirebaseClient } from '@/services/firebase/client';
import { withQueryIndexCheck } from '@/test/support/indexed-data-source';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

const client = createFirebaseClient({ apiKey: 'emulator', projectId: PROJECT_ID });
connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
connectFunctionsEmulator(client.functions, host, PORTS.functions);

const services = createServices(client);
registerApp({ ...services, dataSource: withQueryIndexCheck(services.dataSource) });
