import { build } from 'esbuild';

import firebaseConfig from '../firebase.json';
import { prepareFunctionsBundle } from './functions-bundle';
import { runScript } from './run-script';

runScript(async () => {
  const outputDirectory = firebaseConfig.functions.source;
  const options = await prepareFunctionsBundle('services/functions/src/index.ts', outputDirectory);
  await build({ ...options, logLevel: 'info' });
});
