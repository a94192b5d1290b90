import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';

import type { FirebaseClient } from '@/lib/services';

import { createEmulatorClient } from '../../../dev/mobile/emulator-client';
import { deviceState, watchDeviceState } from '../device/device-state';
import { connectFetch } from './connect-fetch';
import { trackTimers } from './track-timers';

/** What lives and dies with one launch of the app: its Firebase client, requests and timers. */
export interface AppProcess {
  firebase: FirebaseClient;
  endProcess: () => Promise<void>;
}

export function startAppProcess(): AppProcess {
  const clearTimers = trackTimers();
  const disconnectFetch = connectFetch();
  const authUrl = new URL(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`);
  const firestoreUrl = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  const ports = {
    auth: Number(authUrl.port),
    firestore: Number(firestoreUrl.port),
    functions: testBackend.functionsPort,
  };
  const firebase = createEmulatorClient(
    { projectId: String(process.env.GCLOUD_PROJECT), host: authUrl.hostname, ports },
    getReactNativePersistence(AsyncStorage),
  );

  // The app enables the network again when NetInfo reports a connection.
  function applyConnection(isConnected: boolean): void {
    if (!isConnected) void disableNetwork(firebase.firestore);
  }
  applyConnection(deviceState.getState().isConnected);
  const stopWatching = watchDeviceState('isConnected', applyConnection);

  async function endProcess(): Promise<void> {
    stopWatching();
    disconnectFetch();
    await deleteApp(firebase.auth.app);
    clearTimers();
  }

  return { firebase, endProcess };
}
