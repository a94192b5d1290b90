import type { Profile } from '@tendril/domain/records';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { Refusal } from './refusal';

/**
 * An ID token outlives its account by up to an hour. A transaction that creates documents reads
 * the profile through this function, so it cannot restore a part of a deleted account.
 */
export function requireProfile(snapshot: DocumentSnapshot<Profile>): Profile {
  const profile = snapshot.data();
  if (!profile) throw new Refusal('accountDeleted', 'The caller has no profile');
  return profile;
}
