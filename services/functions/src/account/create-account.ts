import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { DATA_FORMAT_VERSION, type Conversation, type Profile } from '@tendril/domain/records';
import type { Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { getProfileRef, getUserCollection } from '../lib/user-refs';

export type Location = Pick<Profile, 'timezone' | 'country'>;

export function buildNewProfile(uid: string, location: Location, now: Date): Profile {
  return {
    id: uid,
    formatVersion: DATA_FORMAT_VERSION,
    ...location,
    displayName: '',
    tone: 'gentle',
    replyLength: 'short',
    voiceEnabled: true,
    reminderTime: null,
    aiConsentVersion: null,
    aiConsentAt: null,
    // The app offers sign-in only after the disclaimer is accepted.
    disclaimerAcceptedAt: now,
    isSubscriber: false,
    subscriptionPlanId: null,
    subscriptionExpiresAt: null,
    currentPlanId: null,
    contextStartAt: null,
    lastCrisisAt: null,
    createdAt: now,
  };
}

export function buildFreeConversation(now: Date): Conversation {
  return {
    id: FREE_CONVERSATION_ID,
    kind: 'free',
    planId: null,
    dayId: null,
    stage: 'open',
    promptIndex: 0,
    userMessageCount: 0,
    needsExtraction: false,
    createdAt: now,
  };
}

/** Writes the documents of a new account: the profile and the free conversation. */
export function createAccount(
  transaction: Transaction,
  context: UserContext,
  location: Location,
  now: Date,
): void {
  transaction.set(getProfileRef(context), buildNewProfile(context.uid, location, now));
  transaction.set(
    getUserCollection(context, 'conversations').doc(FREE_CONVERSATION_ID),
    buildFreeConversation(now),
  );
}
