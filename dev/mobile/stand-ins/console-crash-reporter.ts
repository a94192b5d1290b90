import type { CrashReporter } from '@/lib/services';

export function createConsoleCrashReporter(): CrashReporter {
  return {
    reportError: (operation, error) => {
      // `console.warn` and `console.error` would cover the app with LogBox.
      console.info(`Crash report for ${operation}:`, error);
    },
  };
}
