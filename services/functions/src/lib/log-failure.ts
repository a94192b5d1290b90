import * as logger from 'firebase-functions/logger';

/** Logs only the error's name and code: its message can quote user text, an address or a uid. */
export function logFailure(operation: string, error: unknown): void {
  const isObject = typeof error === 'object' && error !== null;
  logger.error(`${operation} failed`, {
    errorName: isObject && 'name' in error ? error.name : typeof error,
    errorCode: isObject && 'code' in error ? error.code : null,
  });
}
