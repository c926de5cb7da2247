import { Platform } from 'react-native';

import { watchConnection } from './connection';
import { createAuthenticator } from './firebase/authenticator';
import type { FirebaseClient } from './firebase/client';
import { createFirestoreSource } from './firebase/firestore-source';
import { createServer } from './firebase/server';
import { browserKeystore } from './keystore/browser-keystore';
import { phoneKeystore } from './keystore/phone-keystore';
import type { Services } from './services';

export function createServices(client: FirebaseClient): Services {
  return {
    authenticator: createAuthenticator(client),
    dataSource: createFirestoreSource(client.firestore),
    server: createServer(client),
    keystore: Platform.OS === 'web' ? browserKeystore : phoneKeystore,
    watchConnection,
  };
}
