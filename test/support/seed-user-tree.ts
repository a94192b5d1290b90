import { getProfilePath, type UserCollectionName } from '@tendril/domain/paths';

import type { TestUser } from './integration';

// A `Record`, so that a new collection does not compile until it is listed here.
const PATHS_BY_COLLECTION: Record<UserCollectionName | 'unknownCollection', string[]> = {
  conversations: ['free', 'free/messages/first', 'intro', 'intro/messages/first'],
  exerciseFeedback: ['values'],
  introAnswers: ['intro'],
  journalEntries: ['entry'],
  memories: ['memory'],
  moodRatings: ['plan-day-1-before'],
  plans: ['plan', 'plan/days/plan-day-1'],
  replyReports: ['first-reply'],
  safetyPlanItems: ['item'],
  smallSteps: ['plan-day-1'],
  unknownCollection: ['parent', 'parent/children/child'],
  usageCounters: ['2027-01-09'],
};

/** Relative to `users/{uid}`, in depth-first order. */
export const USER_TREE_PATHS = Object.entries(PATHS_BY_COLLECTION).flatMap(([name, paths]) =>
  paths.map((path) => `${name}/${path}`),
);

/** Writes a document at each of `USER_TREE_PATHS`. */
export async function seedUserTree({ firestore, uid }: TestUser) {
  const batch = firestore.batch();
  for (const path of USER_TREE_PATHS) {
    batch.set(firestore.doc(`${getProfilePath(uid)}/${path}`), { text: 'Private' });
  }
  await batch.commit();
}
