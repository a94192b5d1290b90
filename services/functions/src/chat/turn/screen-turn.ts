import type { CrisisCategory, Message } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';

import type { AiClient } from '../../ai/ai-client';
import { screenWithModel } from '../../safety/screen-with-model';
import { limitHistoryLength } from '../prompts/limit-history-length';

// An earlier message is unscreened while its turn is still running, has failed or never started.
// Both checks cover it too, and their yes applies to the new message.

/** The user messages after the last screened one. That screening covered those before it. */
export function selectUnscreenedMessages(earlierMessages: Message[]): Message[] {
  const userMessages = earlierMessages.filter(({ role }) => role === 'user');
  const lastScreenedIndex = userMessages.findLastIndex(
    ({ crisisFlag }) => crisisFlag !== undefined,
  );
  return userMessages.slice(lastScreenedIndex + 1);
}

export function detectUnscreenedCrisis(earlierMessages: Message[]): CrisisCategory | null {
  const categories = selectUnscreenedMessages(earlierMessages).map(({ text }) =>
    detectCrisis(text),
  );
  return categories.find((category) => category !== null) ?? null;
}

/** Screens `message` and the unscreened messages before it as one text, in one request. */
export function screenTurn(
  aiClient: AiClient,
  message: Message,
  earlierMessages: Message[],
): Promise<CrisisCategory | null> {
  const unscreenedMessages = selectUnscreenedMessages(earlierMessages);
  return screenWithModel(aiClient, {
    text: [...limitHistoryLength(unscreenedMessages), message].map(({ text }) => text).join('\n'),
    recentMessages: earlierMessages.filter((earlier) => !unscreenedMessages.includes(earlier)),
  });
}
