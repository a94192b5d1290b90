import { addIntroAnswer } from '@tendril/domain/conversation/intro-answers';
import type { ScriptTransition } from '@tendril/domain/conversation/script-transition';
import type { IntroAnswers } from '@tendril/domain/records';
import { min } from 'date-fns/min';
import type { Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../../dependencies';
import { getDaysCollection, getUserCollection } from '../../lib/user-refs';
import { isAfterContextStart } from '../prompt-context';
import type { Turn } from './turn';

function createEmptyAnswers(id: string, startedAt: Date): IntroAnswers {
  return { id, feelings: [], stressors: [], goals: [], freeText: '', startedAt, completedAt: null };
}

async function saveIntroAnswer(
  context: UserContext,
  transaction: Transaction,
  { refs, profile, conversation, message }: Turn,
  transition: ScriptTransition | null,
): Promise<void> {
  const answersRef = getUserCollection(context, 'introAnswers').doc(conversation.id);
  const storedAnswers = (await transaction.get(answersRef)).data();
  // One answer from before `contextStartAt` would keep the newer ones out of the plan prompt too.
  const answers =
    storedAnswers && isAfterContextStart(profile, storedAnswers.startedAt)
      ? storedAnswers
      : createEmptyAnswers(conversation.id, message.createdAt);

  const isLastAnswer = transition?.nextStep.stage === 'done';
  transaction.set(answersRef, {
    ...addIntroAnswer(answers, transition?.answeredStep.stage ?? null, message.text),
    startedAt: min([answers.startedAt, message.createdAt]),
    completedAt: isLastAnswer ? context.clock.getNow() : (storedAnswers?.completedAt ?? null),
  });
  if (transition && Object.keys(transition.preferences).length > 0) {
    transaction.update(refs.profile, transition.preferences);
  }
}

/**
 * Stores what a screened message says outside the thread: intro answers, preferences or the day's
 * reflection. It can read, so it must run before the other writes of `transaction`.
 */
export async function saveAnswer(
  context: UserContext,
  transaction: Transaction,
  turn: Turn,
  transition: ScriptTransition | null,
): Promise<void> {
  const { conversation, day, message } = turn;
  // An answer about safety belongs to the crisis, so it stays out of the plan prompt too.
  if (conversation.isAfterCrisis && !transition) return;
  if (conversation.kind === 'intro' || conversation.kind === 'checkIn') {
    await saveIntroAnswer(context, transaction, turn, transition);
  } else if (day && transition?.answeredStep.stage === 'reflection') {
    const dayRef = getDaysCollection(context, day.planId).doc(day.id);
    transaction.update(dayRef, { reflection: message.text.trim() });
  }
}
