import { getDayAccess, hasSubscription } from '@tendril/domain/access';
import type { CallableRequest, CallableResponse } from '@tendril/domain/callables';
import { buildCheckInScript, buildIntroScript } from '@tendril/domain/conversation/intro-script';
import type { Script } from '@tendril/domain/conversation/script';
import { buildSessionScript } from '@tendril/domain/conversation/session-script';
import {
  getCheckInConversationId,
  getDayId,
  getSessionConversationId,
  INTRO_CONVERSATION_ID,
} from '@tendril/domain/ids';
import type { Conversation, PlanDay, Profile } from '@tendril/domain/records';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import {
  getDaysCollection,
  getMessagesCollection,
  getProfileRef,
  getUserCollection,
} from '../lib/user-refs';
import { buildAssistantMessage, openStep } from './assistant-messages';

const OPENING_MESSAGE_ID = 'opening';

type ConversationIdentity = Pick<Conversation, 'id' | 'kind'> &
  Partial<Pick<Conversation, 'planId' | 'dayId'>>;

/** Creates the conversation with its opening and first question, unless it exists. */
async function ensureConversation(
  context: UserContext,
  transaction: Transaction,
  identity: ConversationIdentity,
  { opening, steps: [firstStep] }: Script,
): Promise<string> {
  if (!firstStep) throw new RangeError(`The ${identity.kind} script has no steps`);
  const conversationRef = getUserCollection(context, 'conversations').doc(identity.id);
  const { exists, readTime } = await transaction.get(conversationRef);
  if (exists) return identity.id;

  // Server timestamps of one commit are equal, and the opening must sort before the question.
  transaction.set(
    getMessagesCollection(context, identity.id).doc(OPENING_MESSAGE_ID),
    buildAssistantMessage(OPENING_MESSAGE_ID, opening, subMilliseconds(readTime.toDate(), 2)),
  );
  transaction.set(conversationRef, {
    planId: null,
    dayId: null,
    ...identity,
    ...openStep(context, transaction, identity.id, firstStep),
    userMessageCount: 0,
    needsExtraction: false,
    createdAt: FieldValue.serverTimestamp(),
  });
  return identity.id;
}

function startIntro(
  context: UserContext,
  transaction: Transaction,
  profile: Profile,
): Promise<string> {
  const identity: ConversationIdentity = { id: INTRO_CONVERSATION_ID, kind: 'intro' };
  return ensureConversation(context, transaction, identity, buildIntroScript(profile.displayName));
}

async function startCheckIn(
  context: UserContext,
  transaction: Transaction,
  profile: Profile,
): Promise<string> {
  if (!hasSubscription(profile, context.clock.getNow())) {
    throw new Refusal('subscriptionRequired', 'A check-in requires a subscription');
  }
  const planId = profile.currentPlanId;
  if (planId === null) throw new Refusal('wrongState', 'A check-in requires a plan');
  const plan = (await transaction.get(getUserCollection(context, 'plans').doc(planId))).data();
  if (plan?.status !== 'finished')
    throw new Refusal('wrongState', `Plan ${planId} is not finished`);

  const identity: ConversationIdentity = { id: getCheckInConversationId(planId), kind: 'checkIn' };
  return ensureConversation(
    context,
    transaction,
    identity,
    buildCheckInScript(profile.displayName),
  );
}

async function startSession(
  context: UserContext,
  transaction: Transaction,
  profile: Profile,
  { planId, dayNumber }: Pick<PlanDay, 'planId' | 'dayNumber'>,
): Promise<string> {
  const dayId = getDayId(planId, dayNumber);
  const [planSnapshot, daySnapshot] = await Promise.all([
    transaction.get(getUserCollection(context, 'plans').doc(planId)),
    transaction.get(getDaysCollection(context, planId).doc(dayId)),
  ]);
  const plan = planSnapshot.data();
  const day = daySnapshot.data();
  if (!plan || !day) throw new Refusal('notFound', `Day ${dayId} does not exist`);

  const now = context.clock.getNow();
  const access = getDayAccess(plan, day, hasSubscription(profile, now));
  if (access === 'locked') throw new Refusal('dayLocked', `Day ${dayId} is locked`);
  if (access === 'needsSubscription') {
    throw new Refusal('subscriptionRequired', `Day ${dayId} requires a subscription`);
  }
  const id = getSessionConversationId(dayId);
  if (access === 'completed') return id;

  const identity: ConversationIdentity = { id, kind: 'session', planId, dayId };
  await ensureConversation(context, transaction, identity, buildSessionScript(day));
  if (access === 'ready') transaction.update(daySnapshot.ref, { startedAt: now });
  return id;
}

export async function startConversation(
  context: UserContext,
  request: CallableRequest<'startConversation'>,
): Promise<CallableResponse<'startConversation'>> {
  const conversationId = await runTransaction(context.firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(getProfileRef(context)));
    switch (request.kind) {
      case 'intro':
        return startIntro(context, transaction, profile);
      case 'checkIn':
        return startCheckIn(context, transaction, profile);
      case 'session':
        return startSession(context, transaction, profile, request);
    }
  });
  return { conversationId };
}
