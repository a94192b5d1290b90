import { spawnSync } from 'node:child_process';

import { quote } from 'shell-quote';

import { checkPrerequisites } from '../dev/stack/check-prerequisites';
import testConfig from '../firebase.test.json';
import { runScript } from './run-script';

// Runs Jest with this script's arguments while the Auth and Firestore emulators are up.
runScript(async () => {
  const { auth, firestore } = testConfig.emulators;
  await checkPrerequisites({ auth: auth.port, firestore: firestore.port });

  const jestCommand = quote(['jest', ...process.argv.slice(2)]);
  const { status } = spawnSync(
    'firebase',
    ['emulators:exec', '--config=firebase.test.json', '--project=demo-tendril-test', jestCommand],
    { stdio: 'inherit', env: { ...process.env, METADATA_SERVER_DETECTION: 'none' } },
  );
  process.exitCode = status ?? 1;
});
