import type { FirebaseOptions } from 'firebase/app';
import type { FirestoreSettings } from 'firebase/firestore';

import type { GoogleClientIds } from './device/google-sign-in';

interface ProductionConfig {
  firebaseOptions: FirebaseOptions;
  firestoreSettings: FirestoreSettings;
  googleClientIds: GoogleClientIds;
  bugsnagApiKey: string | undefined;
}

// Takes the value too, because Expo inlines only a literal `process.env.EXPO_PUBLIC_…` expression.
function requireValue(variableName: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`The environment variable ${variableName} is not set`);
  return value.trim();
}

export function readProductionConfig(): ProductionConfig {
  return {
    firebaseOptions: {
      projectId: requireValue(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      apiKey: requireValue(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
    },
    firestoreSettings: {
      experimentalForceLongPolling: process.env.EXPO_PUBLIC_FORCE_LONG_POLLING === 'true',
    },
    googleClientIds: {
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
}
