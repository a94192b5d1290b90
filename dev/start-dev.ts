import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { runScript } from '../scripts/run-script';
import { readDevAiConfig } from './functions/dev-ai-config';
import { runWithBackend } from './stack/run-with-backend';
import { seedTestLogins } from './stack/seed-test-logins';
import { DEV_STACK } from './stack/stacks';

function describeModel(): string {
  const config = readDevAiConfig(process.env);
  return config
    ? `${config.chat.model} at ${config.chat.baseUrl}`
    : 'scripted stand-in, not an AI. Set AI_BASE_URL and AI_MODEL for a real one.';
}

function printInstructions(isLan: boolean, modelDescription: string, logPath: string): void {
  const phoneHint = isLan
    ? 'scan the QR code below. The emulators are open to this network.'
    : 'restart with "npm run dev -- --lan"';
  console.log(`
Tendril is running. Ctrl-C stops everything.

  Preview      http://localhost:${DEV_STACK.ports.app}
  Simulator    install the app once with "npm run ios" or "npm run android", then press i or a
  Phone        ${phoneHint}

  Model        ${modelDescription}
  Sign-in      use any address; its code appears here and in the dev menu
  Test logins  in the dev menu, behind the tab at the right edge of the app
  Server log   ${logPath}
`);
}

async function runExpo(isLan: boolean, stopSignal: AbortSignal): Promise<void> {
  const hostFlag = isLan ? '--lan' : '--localhost';
  const expo = spawn('expo', ['start', '--dev-client', hostFlag, `--port=${DEV_STACK.ports.app}`], {
    cwd: 'dev/mobile',
    stdio: 'inherit',
    signal: stopSignal,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
  await once(expo, 'exit');
  if (expo.exitCode) throw new Error(`Expo exited with code ${expo.exitCode}.`);
}

runScript(async () => {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  const modelDescription = describeModel();
  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  await runWithBackend({ stack: DEV_STACK, host, shouldWatchFunctions: true }, async (backend) => {
    await seedTestLogins(DEV_STACK);
    printInstructions(isLan, modelDescription, backend.logPath);
    await runExpo(isLan, backend.stopSignal);
  });
});
