import type { MoodPhase, MoodRating, MoodValue } from '@tendril/domain/records';

export const MOOD_VALUES: MoodValue[] = [1, 2, 3, 4, 5];

export const MOOD_LABELS: Record<MoodValue, string> = {
  1: 'Rough',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

/** Each rating is optional. */
export type SessionMood = Record<MoodPhase, MoodValue | null>;

export function getSessionMood(ratings: MoodRating[], dayId: string): SessionMood {
  const findValue = (phase: MoodPhase): MoodValue | null =>
    ratings.find((rating) => rating.dayId === dayId && rating.phase === phase)?.value ?? null;
  return { before: findValue('before'), after: findValue('after') };
}

export function isRated({ before, after }: SessionMood): boolean {
  return before !== null || after !== null;
}

/** Such as "low before, good after". */
export function describeSessionMood({ before, after }: SessionMood): string {
  const parts = [before && `${MOOD_LABELS[before]} before`, after && `${MOOD_LABELS[after]} after`];
  return parts.filter(Boolean).join(', ').toLowerCase();
}

/** One sentence about the sessions that have both ratings. Null when there is none. */
export function summarizeMoods(moods: SessionMood[]): string | null {
  const changes = moods.flatMap(({ before, after }) => (before && after ? after - before : []));
  const improvedCount = changes.filter((change) => change > 0).length;
  if (changes.length === 0) return null;
  if (improvedCount === 0) return 'Feelings don’t always shift in one sitting, and that’s okay.';
  if (changes.length === 1) return 'You felt better after your session.';
  return `You felt better after ${improvedCount} of ${changes.length} sessions.`;
}
