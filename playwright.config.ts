import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/stack/chromium';
import { E2E_STACK } from './dev/stack/stacks';

const baseURL = `http://127.0.0.1:${E2E_STACK.ports.app}`;
// Metro's default leaves one of two cores idle.
const exportCommand = `expo export --platform web --no-minify --max-workers ${availableParallelism()}`;

export default defineConfig({
  testDir: 'test/e2e',
  // The tests share the server's clock and its latest sign-in code.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npm exec -w dev/mobile -- ${exportCommand} && node --import tsx test/e2e/start-server.ts`,
    cwd: __dirname,
    env: { EXPO_PUBLIC_STACK: 'e2e', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
