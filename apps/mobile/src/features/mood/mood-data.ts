import { getMoodRatingId } from '@tendril/domain/ids';
import { getUserCollectionPath } from '@tendril/domain/paths';
import type { MoodPhase, MoodRating, MoodValue } from '@tendril/domain/records';

import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { queueSave, useWithPendingWrites } from '@/lib/pending-writes';

/** The ratings of all plans, with those that are not confirmed yet. */
export function useMoodRatings(): QueryResult<MoodRating[]> {
  const ratings = useMirroredQuery<MoodRating>((uid) => ({
    collectionPath: getUserCollectionPath(uid, 'moodRatings'),
    orderBy: ['createdAt', 'desc'],
  }));
  const data = useWithPendingWrites('moodRatings', ratings.data);
  return { ...ratings, data };
}

export function saveMoodRating(dayId: string, phase: MoodPhase, value: MoodValue): void {
  const id = getMoodRatingId(dayId, phase);
  const rating: MoodRating = { id, dayId, phase, value, createdAt: new Date() };
  queueSave('moodRatings', rating);
}
