// Operator script: shows, grants or ends an account's entitlement. See docs/billing.md.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { runEntitlementCommand } from '../src/billing/entitlement-command';

async function runScript(): Promise<void> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('GOOGLE_CLOUD_PROJECT must name the Firebase project');
  const app = initializeApp({ projectId });
  const dependencies = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: { getNow: (): Date => new Date() },
  };
  console.log(await runEntitlementCommand(dependencies, process.argv.slice(2)));
}

runScript().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
