import type { Profile } from '../records';

const RECENT_CRISIS_MS = 24 * 60 * 60 * 1000;

/** True for 24 hours after a crisis: no ad shows, and replies get the safety instruction. */
export function hasRecentCrisis(
  { lastCrisisAt }: Pick<Profile, 'lastCrisisAt'>,
  now: Date,
): boolean {
  return lastCrisisAt !== null && now.getTime() - lastCrisisAt.getTime() < RECENT_CRISIS_MS;
}
