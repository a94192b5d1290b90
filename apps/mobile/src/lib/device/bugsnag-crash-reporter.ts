import Bugsnag, { type Event } from '@bugsnag/expo';
import { FirebaseError } from 'firebase/app';

import type { CrashReporter } from '../services';

// The metadata sections to which Bugsnag copies a thrown value that is not an Error.
const NON_ERROR_SECTIONS = [
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

function redactEvent(event: Event): void {
  const originalError: unknown = event.originalError;
  const errorCode = originalError instanceof FirebaseError ? originalError.code : 'redacted';
  for (const error of event.errors) {
    // A stack starts with the message, and the parser can mistake lines of it for frames.
    const messageFrameCount = error.errorMessage.match(/\n\s*at /g)?.length ?? 0;
    error.stacktrace = error.stacktrace
      .slice(messageFrameCount)
      .filter((frame) => frame.columnNumber !== undefined);
    error.errorMessage = errorCode;
    // The class of a thrown plain object is its `name` field, which can be a user's name.
    if (!/^\w*(Error|Exception)$/.test(error.errorClass)) error.errorClass = 'Error';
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
      logger: null,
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
