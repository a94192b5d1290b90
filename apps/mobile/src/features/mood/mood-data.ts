import { getMoodRatingId } from '@tendril/domain/ids';
import type { MoodPhase, MoodRating, MoodValue } from '@tendril/domain/records';

import { useHistory } from '@/features/journal/history-data';
import { queueSave } from '@/lib/pending-writes';

import { getSessionMood, type SessionMood } from './session-mood';

/** Includes the ratings that are not confirmed yet. `dayId` must be a day of the current plan. */
export function useSessionMood(dayId: string): SessionMood {
  return getSessionMood(useHistory<MoodRating>('moodRatings', 'recent').data, dayId);
}

export function saveMoodRating(dayId: string, phase: MoodPhase, value: MoodValue): void {
  const id = getMoodRatingId(dayId, phase);
  const rating: MoodRating = { id, dayId, phase, value, createdAt: new Date() };
  queueSave('moodRatings', rating);
}
