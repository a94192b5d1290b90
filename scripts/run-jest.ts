import { spawnSync } from 'node:child_process';

import { quote } from 'shell-quote';

import { checkPrerequisites } from '../dev/stack/check-prerequisites';
import testConfig from '../firebase.test.json';
import { runScript } from './run-script';

const NODE_OPTIONS = [
  process.env.NODE_OPTIONS ?? '',
  // Babel and React allocate many short-lived objects, so a larger young generation saves collections.
  '--max-semi-space-size=64',
  // Jest's workers occupy the cores, and V8's background threads would compete with them.
  '--v8-pool-size=1',
].join(' ');
// In one test run, the Firestore emulator spends more on the optimizing compiler than it gains.
const JAVA_TOOL_OPTIONS = `${process.env.JAVA_TOOL_OPTIONS ?? ''} -XX:TieredStopAtLevel=1`;

// Runs Jest with this script's arguments while the Auth and Firestore emulators are up.
runScript(async () => {
  const { auth, firestore } = testConfig.emulators;
  await checkPrerequisites({ auth: auth.port, firestore: firestore.port });

  const jestCommand = quote(['jest', ...process.argv.slice(2)]);
  const { status } = spawnSync(
    'firebase',
    ['emulators:exec', '--config=firebase.test.json', '--project=demo-tendril-test', jestCommand],
    {
      stdio: 'inherit',
      env: { ...process.env, METADATA_SERVER_DETECTION: 'none', NODE_OPTIONS, JAVA_TOOL_OPTIONS },
    },
  );
  process.exitCode = status ?? 1;
});
