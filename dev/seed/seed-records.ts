import { getUserCollectionPath } from '@tendril/domain/paths';
import type {
  ExerciseFeedback,
  JournalEntry,
  MoodRating,
  SafetyPlanItem,
  SmallStep,
  UsageCounter,
} from '@tendril/domain/records';

import { createConverter } from '../../services/functions/src/lib/converter';
import type { SeedScope } from './seed-scope';
import { writeRecords } from './write-records';

interface UserRecords {
  exerciseFeedback: ExerciseFeedback;
  journalEntries: JournalEntry;
  moodRatings: MoodRating;
  safetyPlanItems: SafetyPlanItem;
  smallSteps: SmallStep;
  usageCounters: UsageCounter;
}

/** Writes complete records to one of the user's collections. */
export async function seedRecords<Name extends keyof UserRecords>(
  { firestore, uid }: SeedScope,
  collectionName: Name,
  records: UserRecords[Name][],
): Promise<void> {
  const collection = firestore.collection(getUserCollectionPath(uid, collectionName));
  await writeRecords(collection.withConverter(createConverter<UserRecords[Name]>()), records);
}
