import { once } from 'node:events';

import express from 'express';

import { runWithBackend } from '../../dev/stack/run-with-backend';
import { seedTestLogins } from '../../dev/stack/seed-test-logins';
import { E2E_STACK } from '../../dev/stack/stacks';
import { runScript } from '../../scripts/run-script';

const EXPORT_DIRECTORY = 'dev/mobile/dist';

async function serveWebExport(): Promise<void> {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(E2E_STACK.ports.app, '127.0.0.1');
  await once(server, 'close');
}

runScript(() =>
  runWithBackend({ stack: E2E_STACK, host: '127.0.0.1', shouldWatchFunctions: false }, async () => {
    await seedTestLogins(E2E_STACK);
    await serveWebExport();
  }),
);
