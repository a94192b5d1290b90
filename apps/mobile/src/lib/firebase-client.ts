import { FUNCTIONS_REGION } from '@tendril/domain/callables';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from './services';

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
