/** Measured between the starts of two taps. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** The start of a touch. `timestamp` is the system's, so a busy JavaScript thread cannot skew it. */
export interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
}

let firstTap: Tap | null = null;

function isSecondTap(tap: Tap): boolean {
  if (!firstTap) return false;
  const intervalMs = Math.abs(tap.timestamp - firstTap.timestamp);
  const distance = Math.hypot(tap.pageX - firstTap.pageX, tap.pageY - firstTap.pageY);
  return intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

/**
 * Returns false for the second tap of a double tap. The state is global, because the first tap can
 * put another control under the finger: on a new screen, beneath a dialog or in a reordered list.
 */
export function acceptTap(tap: Tap): boolean {
  if (isSecondTap(tap)) return false;
  firstTap = tap;
  return true;
}
