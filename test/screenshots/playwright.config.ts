import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  // Each sequence has an account of its own, and none changes the server's state.
  fullyParallel: true,
  workers: '75%',
  timeout: 600_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2 },
});
