import { once } from 'node:events';
import path from 'node:path';

import { context } from 'esbuild';
import waitOn from 'wait-on';

import { prepareFunctionsBundle } from '../../scripts/functions-bundle';
import { checkPrerequisites } from './check-prerequisites';
import { DevStateStore } from './dev-state';
import { spawnEmulators } from './emulators';
import { startSmtpServer } from './smtp-server';
import { getFunctionUrl, type Stack } from './stacks';

const START_TIMEOUT_MS = 180_000;

interface BackendOptions {
  stack: Stack;
  /** The address on which the emulators listen. */
  host: string;
  shouldWatchFunctions: boolean;
  /** The entry point of the functions. */
  entryPath?: string;
}

interface Backend {
  logPath: string;
  state: DevStateStore;
  /** Aborted on Ctrl-C, on termination and when the emulators exit. */
  stopSignal: AbortSignal;
}

function waitForFunctions(stack: Stack): Promise<void> {
  return waitOn({
    resources: [getFunctionUrl(stack, 'syncAccount')],
    // A loaded callable refuses a HEAD request with 400; an unknown one gives 404.
    validateStatus: (status) => status === 400,
    simultaneous: 1,
    proxy: false,
    timeout: START_TIMEOUT_MS,
  });
}

/** Starts the emulators, the functions and the SMTP server, runs `runApp`, and stops them. */
export async function runWithBackend(
  { stack, host, shouldWatchFunctions, entryPath = 'dev/functions/index.ts' }: BackendOptions,
  runApp: (backend: Backend) => Promise<void>,
): Promise<void> {
  await checkPrerequisites(stack.ports);
  console.log('Starting the Firebase emulators...');

  const directory = path.join('dist', stack.projectId);
  const logPath = path.join(directory, 'emulators.log');
  const bundler = await context(
    await prepareFunctionsBundle(entryPath, path.join(directory, 'functions')),
  );
  await bundler.rebuild();
  await (shouldWatchFunctions ? bundler.watch() : bundler.dispose());

  const state = new DevStateStore(path.resolve(directory, 'state'));
  state.resetValues();
  startSmtpServer(stack.ports.smtp, state);

  const environment = {
    DEV_STATE_DIRECTORY: state.directory,
    SMTP_URL: `smtp://127.0.0.1:${stack.ports.smtp}`,
  };
  const emulators = spawnEmulators({ stack, host, directory, logPath, environment });
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const stopBackend = (): void => {
    stopController.abort();
  };
  stopSignal.addEventListener('abort', () => emulators.kill('SIGINT'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopBackend);

  const emulatorExit = once(emulators, 'exit').then(() => {
    if (!stopSignal.aborted) throw new Error(`The Firebase emulators stopped. See ${logPath}.`);
  });
  try {
    const appExit = waitForFunctions(stack).then(() => runApp({ logPath, state, stopSignal }));
    await Promise.race([emulatorExit, appExit, once(stopSignal, 'abort')]);
  } finally {
    stopBackend();
    await emulatorExit;
  }
  // Also ends the SMTP server and the bundler.
  process.exit();
}
