import { FUNCTIONS_REGION } from '@chukta/core';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, indexedDBLocalPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { Platform } from 'react-native';

import { phoneSessionStorage } from './session-storage';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const persistence =
    Platform.OS === 'web' ? indexedDBLocalPersistence : getReactNativePersistence(phoneSessionStorage);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
