import { FUNCTIONS_REGION } from '@chukta/core';

import firebaseConfig from '../firebase.dev.json';

export const PROJECT_ID = 'demo-chukta';
export const LOOPBACK_HOST = '127.0.0.1';

const { auth, firestore, functions, hub } = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  hub: hub.port,
  smtp: 1025,
  inbox: 8025,
  gateway: 8026,
  whatsapp: 8027,
  app: 8081,
};

/** Without these, Google's client libraries look for credentials at the cloud metadata address. */
export const METADATA_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${LOOPBACK_HOST}:9` };

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
