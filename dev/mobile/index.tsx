import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createDeviceAuthenticator } from '@/lib/device/device-authenticator';
import { createFileAccess } from '@/lib/device/file-access';
import { createReminderScheduler } from '@/lib/device/reminder-scheduler';
import type { Services } from '@/lib/services';
import { registerApp } from '@/register-app';

import { DEV_STACK, E2E_STACK } from '../stack/stacks';
import { DevMenu } from './dev-menu/dev-menu';
import { createEmulatorClient } from './emulator-client';
import { createFakeBilling } from './fake-billing';
import { correctPreviewConnectivity } from './preview-connectivity';
import { listenForPreviewDisplay, PreviewFontScale } from './preview-display';
import { createConsoleCrashReporter } from './stand-ins/console-crash-reporter';
import { createEmulatorIdentityProviders } from './stand-ins/emulator-identity-providers';
import { createPreviewDeviceAuthenticator } from './stand-ins/preview-device-authenticator';
import { createPreviewFileAccess } from './stand-ins/preview-file-access';
import { createPreviewReminderScheduler } from './stand-ins/preview-reminder-scheduler';

type PlatformServices = Omit<Services, 'billing' | 'crashReporter' | 'identityProviders'>;

const ANDROID_EMULATOR_HOST_ALIAS = '10.0.2.2';

const stack = process.env.EXPO_PUBLIC_STACK === 'e2e' ? E2E_STACK : DEV_STACK;

/** The emulators run on the computer that serves the bundle. */
function getComputerHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  if (host !== '127.0.0.1' && host !== 'localhost') return host;
  return Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_ALIAS : '127.0.0.1';
}

function createPhoneServices(): PlatformServices {
  const persistence = getReactNativePersistence(AsyncStorage);
  return {
    firebase: createEmulatorClient({ ...stack, host: getComputerHost() }, persistence),
    reminderScheduler: createReminderScheduler(),
    fileAccess: createFileAccess(),
    deviceAuthenticator: createDeviceAuthenticator(),
  };
}

function createPreviewServices(): PlatformServices {
  correctPreviewConnectivity();
  listenForPreviewDisplay();
  return {
    firebase: createEmulatorClient({ ...stack, host: location.hostname }, browserLocalPersistence),
    reminderScheduler: createPreviewReminderScheduler(),
    fileAccess: createPreviewFileAccess(),
    deviceAuthenticator: createPreviewDeviceAuthenticator(),
  };
}

const platformServices = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();
const billing = createFakeBilling(platformServices.firebase);

registerApp(
  {
    ...platformServices,
    billing,
    crashReporter: createConsoleCrashReporter(),
    identityProviders: createEmulatorIdentityProviders(),
  },
  ({ children }) => (
    <DevMenu billing={billing}>
      <PreviewFontScale>{children}</PreviewFontScale>
    </DevMenu>
  ),
);
