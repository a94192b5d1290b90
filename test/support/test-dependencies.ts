import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { SeededUser } from '../../dev/seed/seed-user';
import type { Dependencies } from '../../services/functions/src/dependencies';
import { FakeAiClient } from '../fakes/fake-ai-client';
import { FakeClock } from '../fakes/fake-clock';
import { RecordingMailer } from '../fakes/recording-mailer';

export interface TestDependencies extends Dependencies {
  aiClient: FakeAiClient;
  clock: FakeClock;
  mailer: RecordingMailer;
}

/** A `UserContext` whose fakes the test can configure. */
export type TestUser = TestDependencies & SeededUser;

/** The emulators, which all tests share, with new fakes. */
export function createTestDependencies(): TestDependencies {
  const app = getApps()[0] ?? initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    aiClient: new FakeAiClient(),
    clock: new FakeClock(),
    mailer: new RecordingMailer(),
    purchaseVerifier: { verifyReceipt: () => Promise.resolve(null) },
    appleTokenRevoker: { revokeToken: () => Promise.resolve() },
    maxSignInCodesPerHour: Number.MAX_SAFE_INTEGER,
  };
}
