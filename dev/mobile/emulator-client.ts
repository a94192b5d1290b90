import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '@/lib/firebase-client';
import type { FirebaseClient } from '@/lib/services';

interface EmulatorAddress {
  projectId: string;
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}

export function createEmulatorClient(
  { projectId, host, ports }: EmulatorAddress,
  persistence: Persistence,
): FirebaseClient {
  const client = createFirebaseClient({ projectId, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
