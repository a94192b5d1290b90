import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Dependencies } from '../dependencies';
import { RUNTIME_OPTIONS, type DependencyProvider } from './define-callable';
import { logFailure } from './log-failure';

// On the quarter hour, which is when midnight falls in every time zone.
const SCHEDULE = '*/15 * * * *';
const TIMEOUT_SECONDS = 540;

/** Defines a job that runs every 15 minutes. */
export function defineSchedule(
  getDependencies: DependencyProvider,
  name: string,
  handler: (dependencies: Dependencies) => Promise<void>,
): ScheduleFunction {
  const options = { ...RUNTIME_OPTIONS, schedule: SCHEDULE, timeoutSeconds: TIMEOUT_SECONDS };
  return onSchedule(options, async () => {
    try {
      await handler(getDependencies());
    } catch (error) {
      logFailure(name, error);
      // The framework logs the thrown error, and the original one can quote a uid.
      throw new Error(`${name} failed`);
    }
  });
}
