import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { signInWithCustomToken } from 'firebase/auth';
import type { PropsWithChildren } from 'react';

import { ServicesContext, type FirebaseClient } from '@/lib/services';
import { SIGNED_IN_UID_KEY } from '@/lib/signed-in-user';

import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../fakes/fake-device-services';
import type { TestUser } from '../test-dependencies';
import { startAppProcess, type AppProcess } from './app-process';
import { resetStores } from './zustand-mock';

export const ROUTES_DIRECTORY = 'apps/mobile/src/app';

interface RenderOptions {
  /** Signs this user in first, which needs a connection. By default AsyncStorage decides. */
  user?: TestUser;
  initialUrl?: string;
  services?: FakeDeviceServices;
}

interface RenderedApp {
  services: FakeDeviceServices;
  firebase: FirebaseClient;
}

let appProcess: AppProcess | undefined;

async function signIn(firebase: FirebaseClient, { auth, uid }: TestUser): Promise<void> {
  await signInWithCustomToken(firebase.auth, await auth.createCustomToken(uid));
  await AsyncStorage.setItem(SIGNED_IN_UID_KEY, uid);
}

export function loadRoutes(): void {
  const requireRoute = getMockContext(ROUTES_DIRECTORY);
  for (const routePath of requireRoute.keys()) requireRoute(routePath);
}

/** Ends the app as the system does: only AsyncStorage survives, and the server keeps working. */
export async function killApp(): Promise<void> {
  cleanup();
  await appProcess?.endProcess();
  appProcess = undefined;
}

/** Launches the real routes. A second call in one test kills the app and launches it again. */
export async function renderApp({
  user,
  initialUrl,
  services = createFakeDeviceServices(),
}: RenderOptions = {}): Promise<RenderedApp> {
  await killApp();
  appProcess = startAppProcess();
  const { firebase } = appProcess;
  if (user) await signIn(firebase, user);

  resetStores();
  const allServices = { ...services, firebase };
  function ServicesProvider({ children }: PropsWithChildren) {
    return <ServicesContext value={allServices}>{children}</ServicesContext>;
  }
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: ServicesProvider });
  return { services, firebase };
}
