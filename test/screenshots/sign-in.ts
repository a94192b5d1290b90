import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { TEST_LOGINS, type SignInCommand, type TestLoginId } from '../../dev/dev-commands';
import type { SeedScope } from '../../dev/seed/seed-scope';
import { sendDevCommand } from '../../dev/stack/send-dev-command';
import { E2E_STACK } from '../../dev/stack/stacks';
import { DevMenuPage } from '../e2e/pages/dev-menu-page';
import type { Seed } from './seeds';

async function loadSeedScope(email: string): Promise<SeedScope> {
  const { projectId, ports } = E2E_STACK;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps()[0] ?? initializeApp({ projectId });
  const auth = getAuth(app);
  const { uid } = await auth.getUserByEmail(email);
  return { auth, firestore: getFirestore(app), clock: { getNow: () => new Date() }, uid };
}

/** Creates an account with the history of `loginId`, so that sequences can run in parallel. */
export async function signInAsNewAccount(
  page: Page,
  loginId: TestLoginId,
  seed?: Seed,
): Promise<void> {
  const email = `${loginId}.${randomUUID().slice(0, 8)}@example.com`;
  const command: SignInCommand = { name: 'signIn', loginId, email, timezone: 'America/New_York' };
  const result = await sendDevCommand(E2E_STACK, command);
  await seed?.(await loadSeedScope(email));

  // The dev menu knows only the shared accounts, so its sign-in is answered with this one's token.
  await page.route('**/runDevCommand', (route) => {
    const isSignIn = route.request().postData()?.includes(command.name);
    return route.fulfill({
      json: { result: isSignIn ? result : { ...result, customToken: null } },
    });
  });
  await new DevMenuPage(page).signInAs(TEST_LOGINS[0].label);
  await page.unroute('**/runDevCommand');
}
