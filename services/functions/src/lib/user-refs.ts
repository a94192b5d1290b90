import {
  getDaysPath,
  getMessagesPath,
  getProfilePath,
  getUserCollectionPath,
} from '@tendril/domain/paths';
import type {
  Conversation,
  ExerciseFeedback,
  IntroAnswers,
  Memory,
  Message,
  Plan,
  PlanDay,
  Profile,
  SmallStep,
  UsageCounter,
} from '@tendril/domain/records';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { createConverter } from './converter';

type UserScope = Pick<UserContext, 'firestore' | 'uid'>;

interface UserRecords {
  conversations: Conversation;
  exerciseFeedback: ExerciseFeedback;
  introAnswers: IntroAnswers;
  memories: Memory;
  plans: Plan;
  smallSteps: SmallStep;
  usageCounters: UsageCounter;
}

export function getProfileRef({ firestore, uid }: UserScope): DocumentReference<Profile> {
  return firestore.doc(getProfilePath(uid)).withConverter(createConverter<Profile>());
}

export function getUserCollection<Name extends keyof UserRecords>(
  { firestore, uid }: UserScope,
  name: Name,
): CollectionReference<UserRecords[Name]> {
  return firestore
    .collection(getUserCollectionPath(uid, name))
    .withConverter(createConverter<UserRecords[Name]>());
}

export function getDaysCollection(
  { firestore, uid }: UserScope,
  planId: string,
): CollectionReference<PlanDay> {
  return firestore.collection(getDaysPath(uid, planId)).withConverter(createConverter<PlanDay>());
}

export function getMessagesCollection(
  { firestore, uid }: UserScope,
  conversationId: string,
): CollectionReference<Message> {
  return firestore
    .collection(getMessagesPath(uid, conversationId))
    .withConverter(createConverter<Message>());
}
