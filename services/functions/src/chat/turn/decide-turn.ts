import { hasSubscription } from '@tendril/domain/access';
import { MAX_GUIDED_MESSAGES } from '@tendril/domain/limits';
import type { Conversation, CrisisCategory, Message } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';

import { Refusal } from '../../lib/refusal';
import { getFlaggedCategory } from '../../safety/flagged-text';
import {
  findUsageRefusal,
  SCREENING_COST,
  type Usage,
  type UsageCost,
} from '../../usage/usage-limits';

/** How a message is handled, and what that takes from the limits. */
export type TurnDecision =
  /** The detector or `screenCrisis` found a crisis, which needs no model and no consent. */
  | { action: 'answerCrisis'; category: CrisisCategory; cost: null }
  | { action: 'generateReply'; cost: UsageCost }
  /** Past `MAX_GUIDED_MESSAGES`: screened, then answered with bundled text. */
  | { action: 'acknowledge'; cost: UsageCost }
  /** Screened by the model before the refusal, unless `cost` is null. */
  | { action: 'refuse'; refusal: Refusal; cost: UsageCost | null };

type ConversationState = Pick<Conversation, 'kind' | 'stage' | 'userMessageCount' | 'flaggedText'>;

function findStateRefusal(
  { kind, stage }: ConversationState,
  isSubscribed: boolean,
): Refusal | null {
  if (stage === 'done') return new Refusal('wrongState', `The ${kind} conversation is done`);
  if (kind === 'checkIn' && !isSubscribed) {
    return new Refusal('subscriptionRequired', 'A check-in requires a subscription');
  }
  return null;
}

export function decideTurn(
  usage: Usage,
  conversation: ConversationState,
  message: Pick<Message, 'text' | 'usageCounterId'>,
): TurnDecision {
  if (message.text.trim() === '') {
    const refusal = new Refusal('invalidRequest', 'The message text is blank');
    return { action: 'refuse', refusal, cost: null };
  }
  const category = detectCrisis(message.text) ?? getFlaggedCategory(conversation, message.text);
  if (category) return { action: 'answerCrisis', category, cost: null };

  const isSubscribed = hasSubscription(usage.profile, usage.now);
  const isGuided = conversation.kind !== 'free';
  const isOverGuidedLimit = isGuided && conversation.userMessageCount >= MAX_GUIDED_MESSAGES;
  const isAlreadyCounted = message.usageCounterId !== undefined;
  const cost: UsageCost = {
    modelCallCount: isOverGuidedLimit ? 1 : 2,
    messageCount: isGuided || isSubscribed || isAlreadyCounted ? 0 : 1,
    countsTowardRate: true,
  };

  const refusal = findStateRefusal(conversation, isSubscribed) ?? findUsageRefusal(usage, cost);
  if (!refusal) return { action: isOverGuidedLimit ? 'acknowledge' : 'generateReply', cost };
  const canScreen = findUsageRefusal(usage, SCREENING_COST) === null;
  return { action: 'refuse', refusal, cost: canScreen ? SCREENING_COST : null };
}
