import pTimeout from 'p-timeout';

const WRITE_TIMEOUT_MS = 10_000;

/** Without a connection a Firestore write stays pending forever. This one rejects instead. */
export function confirmWrite(write: Promise<void>): Promise<void> {
  return pTimeout(write, { milliseconds: WRITE_TIMEOUT_MS });
}
