import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createTestDependencies, type TestDependencies } from './test-dependencies';

/** Has an empty Firestore project of its own, for code that reads or writes across users. */
export function createIsolatedDependencies(): TestDependencies {
  const dependencies = createTestDependencies();
  const projectId = `demo-isolated-${randomUUID().slice(0, 8)}`;
  return { ...dependencies, firestore: getFirestore(initializeApp({ projectId }, projectId)) };
}
