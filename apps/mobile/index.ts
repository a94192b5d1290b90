import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createBugsnagCrashReporter } from '@/lib/device/bugsnag-crash-reporter';
import { createDeviceAuthenticator } from '@/lib/device/device-authenticator';
import { createFileAccess } from '@/lib/device/file-access';
import { createIdentityProviders } from '@/lib/device/identity-providers';
import { createReminderScheduler } from '@/lib/device/reminder-scheduler';
import { createServerBilling } from '@/lib/device/server-billing';
import { createFirebaseClient } from '@/lib/firebase-client';
import { readProductionConfig } from '@/lib/production-config';
import { registerApp } from '@/register-app';

const config = readProductionConfig();
const crashReporter = createBugsnagCrashReporter(config.bugsnagApiKey);
const firebase = createFirebaseClient(
  config.firebaseOptions,
  getReactNativePersistence(AsyncStorage),
  config.firestoreSettings,
);

registerApp({
  firebase,
  crashReporter,
  billing: createServerBilling(firebase.functions),
  identityProviders: createIdentityProviders(config.googleClientIds),
  reminderScheduler: createReminderScheduler(),
  fileAccess: createFileAccess(),
  deviceAuthenticator: createDeviceAuthenticator(),
});
