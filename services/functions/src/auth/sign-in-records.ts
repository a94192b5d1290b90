import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { createConverter } from '../lib/converter';
import { hashText } from '../lib/hash-text';

export interface StoredCode {
  salt: string;
  hash: string;
  sentAtMs: number;
  wrongAttemptCount: number;
}

/** The current code and the rate-limit history of one address. */
export interface SignInRecord {
  /** The SHA-256 digest of the normalized address. */
  id: string;
  /** Null once the code is used. */
  code: StoredCode | null;
  sendTimesMs: number[];
  wrongAttemptTimesMs: number[];
  /** The field of the TTL policy. */
  deleteAt: Date;
}

export function getSignInRecordRef(
  firestore: Firestore,
  email: string,
): DocumentReference<SignInRecord> {
  return firestore
    .collection('signInCodes')
    .withConverter(createConverter<SignInRecord>())
    .doc(hashText(email));
}
