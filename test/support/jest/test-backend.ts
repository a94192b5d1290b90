import { createServer } from 'node:http';

import { FUNCTIONS_REGION } from '@tendril/domain/callables';
import express, { type RequestHandler } from 'express';

import { createFunctions } from '../../../services/functions/src/create-functions';
import type { DependencyProvider } from '../../../services/functions/src/lib/define-callable';
import { listenOnLoopback } from '../listen-on-loopback';
import { createTestDependencies, type TestDependencies } from '../test-dependencies';

interface FunctionsServer {
  functionsPort: number;
  stopServer: () => void;
}

export interface TestBackend extends FunctionsServer {
  getDependencies: () => TestDependencies;
  resetDependencies: () => void;
}

/** Serves the real functions on a free loopback port, at the Functions emulator's paths. */
export async function serveFunctions(
  getDependencies: DependencyProvider,
): Promise<FunctionsServer> {
  const app = express().use(express.json({ limit: '32mb' }));
  for (const [name, handler] of Object.entries(createFunctions(getDependencies))) {
    app.post(`/:projectId/${FUNCTIONS_REGION}/${name}`, handler as RequestHandler);
  }
  const server = createServer(app);
  return {
    functionsPort: await listenOnLoopback(server),
    stopServer: () => {
      server.close().closeAllConnections();
    },
  };
}

/** Serves the functions with fakes. */
export async function startTestBackend(): Promise<TestBackend> {
  let dependencies = createTestDependencies();
  return {
    ...(await serveFunctions(() => dependencies)),
    getDependencies: () => dependencies,
    resetDependencies: () => {
      dependencies = createTestDependencies();
    },
  };
}
