import Bugsnag, { type Event } from '@bugsnag/expo';
import { FirebaseError } from 'firebase/app';

import type { CrashReporter } from '../services';

// The metadata sections to which Bugsnag copies a thrown value that is not an Error.
const NON_ERROR_SECTIONS = ['global error handler', 'promise rejection tracking', 'error cause'];

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

function redactEvent(event: Event): void {
  const originalError: unknown = event.originalError;
  const errorCode = originalError instanceof FirebaseError ? originalError.code : 'redacted';
  for (const error of event.errors) {
    // A stack starts with the message, so a line of it such as "at 10:30" is parsed as a frame.
    const messageFrameCount = error.errorMessage.match(/\n\s*at /g)?.length ?? 0;
    error.stacktrace = error.stacktrace.slice(messageFrameCount);
    error.errorMessage = errorCode;
  }
  for (const section of NON_ERROR_SECTIONS) event.clearMetadata(section);
  event.device.id = undefined;
  event.setUser();
}

/** Import it only from the production entry: loading `@bugsnag/expo` requires a phone. */
export function createBugsnagCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_REPORTER;
  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      onError: redactEvent,
    });
  } catch {
    // `start` throws when SecureStore is unavailable, which must not prevent the launch.
    return DISABLED_REPORTER;
  }
  return {
    reportError: (operation, error) => {
      Bugsnag.notify(error instanceof Error ? error : new Error(operation), (event) => {
        event.context = operation;
      });
    },
  };
}
