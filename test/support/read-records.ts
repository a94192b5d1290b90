import { FREE_CONVERSATION_ID, getDayId } from '@tendril/domain/ids';
import { getUserCollectionPath, type UserCollectionName } from '@tendril/domain/paths';
import type { Query } from 'firebase-admin/firestore';

import type { UserContext } from '../../services/functions/src/dependencies';
import {
  getDaysCollection,
  getMessagesCollection,
  getProfileRef,
  getUserCollection,
} from '../../services/functions/src/lib/user-refs';

async function readQuery<T>(query: Query<T>) {
  // In an acceptance test, `docs.map` would return an array from outside Jest's sandbox.
  return Array.from((await query.get()).docs, (document) => document.data());
}

/** The stored fields of every document in one of the user's collections. */
export function readRecords({ firestore, uid }: UserContext, name: UserCollectionName) {
  return readQuery(firestore.collection(getUserCollectionPath(uid, name)));
}

export async function readProfile(user: UserContext) {
  return (await getProfileRef(user).get()).data();
}

export async function readConversation(user: UserContext, id: string = FREE_CONVERSATION_ID) {
  return (await getUserCollection(user, 'conversations').doc(id).get()).data();
}

/** The oldest first. */
export function readMessages(user: UserContext, conversationId: string = FREE_CONVERSATION_ID) {
  return readQuery(getMessagesCollection(user, conversationId).orderBy('createdAt'));
}

export async function readTexts(user: UserContext, conversationId?: string) {
  return (await readMessages(user, conversationId)).map(({ text }) => text);
}

/** The oldest first. */
export function readPlans(user: UserContext) {
  return readQuery(getUserCollection(user, 'plans').orderBy('planNumber'));
}

export function readDays(user: UserContext, planId: string) {
  return readQuery(getDaysCollection(user, planId).orderBy('dayNumber'));
}

export async function readDay(user: UserContext, planId: string, dayNumber: number) {
  return (await getDaysCollection(user, planId).doc(getDayId(planId, dayNumber)).get()).data();
}
