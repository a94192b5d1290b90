import { createHash } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { createConverter } from '../lib/converter';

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

/** Delivery attempts in one hour, over all addresses. */
interface SignInCounter {
  /** The UTC hour, `yyyy-MM-ddTHH`. */
  id: string;
  codeCount: number;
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
    .doc(createHash('sha256').update(email).digest('hex'));
}

export function getSignInCounterRef(
  firestore: Firestore,
  now: Date,
): DocumentReference<SignInCounter> {
  return firestore
    .collection('signInCounters')
    .withConverter(createConverter<SignInCounter>())
    .doc(now.toISOString().slice(0, 13));
}
