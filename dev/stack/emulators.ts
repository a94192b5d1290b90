import { spawn, type ChildProcess } from 'node:child_process';
import { openSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import productionConfig from '../../firebase.json';
import type { Stack } from './stacks';

interface EmulatorOptions {
  stack: Stack;
  host: string;
  /** Holds the functions bundle in `functions`, and receives the generated firebase.json. */
  directory: string;
  logPath: string;
  /** Added to the environment of the functions. */
  environment: Record<string, string>;
}

function buildFirebaseConfig({ stack: { ports }, host }: EmulatorOptions): object {
  return {
    firestore: { rules: path.resolve('firestore.rules') },
    functions: { source: 'functions', runtime: productionConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

export function spawnEmulators(options: EmulatorOptions): ChildProcess {
  const { stack, directory, logPath, environment } = options;
  writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(options)),
  );
  const logFile = openSync(logPath, 'w');
  return spawn('firebase', ['emulators:start', '--project', stack.projectId], {
    cwd: directory,
    // Ctrl-C must not reach the CLI directly: after a second SIGINT it leaves Java running.
    detached: true,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      ...environment,
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
}
