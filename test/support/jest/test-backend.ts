import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { FUNCTIONS_REGION } from '@tendril/domain/callables';
import express from 'express';

import { createFunctions } from '../../../services/functions/src/create-functions';
import { createTestDependencies, type TestDependencies } from '../test-dependencies';

export interface TestBackend {
  functionsPort: number;
  getDependencies: () => TestDependencies;
  resetDependencies: () => void;
  stopServer: () => void;
}

/** Serves the real functions on a free loopback port, at the Functions emulator's paths. */
export async function startTestBackend(): Promise<TestBackend> {
  let dependencies = createTestDependencies();
  const app = express().use(express.json({ limit: '32mb' }));
  for (const [name, handler] of Object.entries(createFunctions(() => dependencies))) {
    app.post(`/:projectId/${FUNCTIONS_REGION}/${name}`, handler);
  }
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    functionsPort: (server.address() as AddressInfo).port,
    getDependencies: () => dependencies,
    resetDependencies: () => {
      dependencies = createTestDependencies();
    },
    stopServer: () => {
      server.close().closeAllConnections();
    },
  };
}
