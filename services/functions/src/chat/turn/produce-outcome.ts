import { getScriptTransition } from '@tendril/domain/conversation/script-transition';
import type { CrisisCategory } from '@tendril/domain/records';

import type { UserContext } from '../../dependencies';
import { logFailure } from '../../lib/log-failure';
import type { ContextRecords } from '../context-records';
import { buildPromptContext } from '../prompt-context';
import { buildReplyPrompt } from '../prompts/reply-prompt';
import { streamReply } from '../streaming/stream-reply';
import { detectUnscreenedCrisis, screenTurn } from './screen-turn';
import { selectEarlierMessages, type Turn, type TurnOutcome } from './turn';

const ACKNOWLEDGEMENT =
  'Thank you for telling me. We’ve covered a lot here, so let’s finish this part together. We can talk more in Chat afterward.';

/** Carries out the turn's decision. It writes nothing but partial replies. */
export async function produceOutcome(
  context: UserContext,
  turn: Turn,
  records: ContextRecords,
): Promise<TurnOutcome> {
  const { decision, message, profile } = turn;
  if (decision.action === 'answerCrisis') return { crisisCategory: decision.category };

  const messages = selectEarlierMessages(turn, records.messages);
  const earlierCategory = detectUnscreenedCrisis(messages);
  if (earlierCategory) return { crisisCategory: earlierCategory };

  const promptContext = buildPromptContext(profile, { ...records, messages });
  const screenMessage = (): Promise<CrisisCategory | null> =>
    screenTurn(context.aiClient, message, promptContext.screeningHistory);

  switch (decision.action) {
    case 'generateReply': {
      const transition = getScriptTransition(turn);
      const prompt = buildReplyPrompt(turn, transition, promptContext, context.clock.getNow());
      return streamReply(context, turn, prompt, screenMessage());
    }

    case 'acknowledge': {
      const crisisCategory = await screenMessage();
      return crisisCategory ? { crisisCategory } : { crisisCategory, replyText: ACKNOWLEDGEMENT };
    }

    case 'refuse': {
      if (decision.cost === null) throw decision.refusal;
      // The message fails either way, and the refusal tells the user more than the model's error.
      const crisisCategory = await screenMessage().catch((error: unknown) => {
        logFailure('screenRefusedMessage', error);
        throw decision.refusal;
      });
      if (crisisCategory === null) throw decision.refusal;
      return { crisisCategory };
    }
  }
}
