import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses `CHROMIUM_PATH`, else a browser on PATH, else the one from `npx playwright install`. */
export function getChromiumOptions(): LaunchOptions {
  const [installedPath] = PROGRAM_NAMES.flatMap(
    (name) => which.sync(name, { nothrow: true }) ?? [],
  );
  return {
    executablePath: process.env.CHROMIUM_PATH ?? installedPath,
    args: ['--disable-gpu', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  };
}
