import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { getProfilePath } from '@tendril/domain/paths';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { doc, FieldValue, setLogLevel, type DocumentData } from 'firebase/firestore';

import { INSTANT, STORED_DOCUMENTS, type DocumentName } from './stored-documents';

export const PERMISSION_DENIED = { code: 'permission-denied' };

type Caller = 'the owner' | 'an unverified address' | 'another user' | 'a signed-out caller';

const OWNER_UID = 'first-user';
const OTHER_UID = 'second-user';

let environment: RulesTestEnvironment;
let adminApp: App;
// A client takes about 100 ms to start, so the tests of a file share one per caller.
let clients: Record<Caller, ReturnType<RulesTestContext['firestore']>>;

function getPath(name: DocumentName) {
  return [getProfilePath(OWNER_UID), STORED_DOCUMENTS[name].path].filter(Boolean).join('/');
}

export function getRefAtPath(path: string, caller: Caller = 'the owner') {
  return doc(clients[caller], path);
}

export function getRef(name: DocumentName, caller?: Caller) {
  return getRefAtPath(getPath(name), caller);
}

/** Writes as the server does. A client's `serverTimestamp()` is stored as a fixed instant. */
export async function seedDocumentAtPath(path: string, fields: DocumentData) {
  const entries = Object.entries<unknown>(fields).map(
    ([name, value]) => [name, value instanceof FieldValue ? INSTANT : value] as const,
  );
  await getFirestore(adminApp).doc(path).set(Object.fromEntries(entries));
}

export async function seedDocuments(...names: DocumentName[]) {
  for (const name of names) await seedDocumentAtPath(getPath(name), STORED_DOCUMENTS[name].fields);
}

/** Loads firestore.rules into the test file's own project, where the owner's tree starts empty. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    adminApp = initializeApp({ projectId }, projectId);
    const createClient = (uid: string, isVerified: boolean) =>
      environment.authenticatedContext(uid, { email_verified: isVerified }).firestore();
    clients = {
      'the owner': createClient(OWNER_UID, true),
      'an unverified address': createClient(OWNER_UID, false),
      'another user': createClient(OTHER_UID, true),
      'a signed-out caller': environment.unauthenticatedContext().firestore(),
    };
  });

  beforeEach(() => seedDocumentAtPath(getProfilePath(OTHER_UID), STORED_DOCUMENTS.profile.fields));

  afterEach(() => environment.clearFirestore());

  afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminApp)]));
}
