import type { CallableRequest, ScreeningResult } from '@tendril/domain/callables';
import { getDayId, getSessionConversationId } from '@tendril/domain/ids';
import type { CrisisCategory } from '@tendril/domain/records';
import { collapseWhitespace } from '@tendril/domain/text';
import { getProgressAfterDay } from '@tendril/domain/unlocking';

import type { UserContext } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getDaysCollection, getProfileRef, getUserCollection } from '../lib/user-refs';
import { screenUserText } from '../safety/screen-user-text';

type CompleteDayRequest = CallableRequest<'completeDay'>;

async function screenCustomStep(
  context: UserContext,
  dayId: string,
  text: string,
): Promise<CrisisCategory | null> {
  try {
    return await screenUserText(context, text, getSessionConversationId(dayId));
  } catch (error) {
    // The detector has already found nothing, and without consent no text goes to the model.
    if (error instanceof Refusal && error.reason === 'consentRequired') return null;
    throw error;
  }
}

/** The first of two concurrent calls wins, and the second changes nothing. */
async function commitCompletion(
  context: UserContext,
  { planId, dayNumber, smallStepText }: CompleteDayRequest,
): Promise<void> {
  const dayId = getDayId(planId, dayNumber);
  const dayRef = getDaysCollection(context, planId).doc(dayId);
  const sessionRef = getUserCollection(context, 'conversations').doc(
    getSessionConversationId(dayId),
  );
  await runTransaction(context.firestore, async (transaction) => {
    const [profileSnapshot, daySnapshot, sessionSnapshot] = await Promise.all([
      transaction.get(getProfileRef(context)),
      transaction.get(dayRef),
      transaction.get(sessionRef),
    ]);
    const { timezone } = requireProfile(profileSnapshot);
    if (daySnapshot.data()?.state === 'completed') return;
    // Access was checked when the session started, so it can be finished after expiry.
    if (sessionSnapshot.data()?.stage !== 'smallStep') {
      throw new Refusal('wrongState', `The session of day ${dayNumber} is not at stage smallStep`);
    }

    const now = context.clock.getNow();
    transaction.set(getUserCollection(context, 'smallSteps').doc(dayId), {
      id: dayId,
      dayId,
      text: smallStepText,
      done: false,
      doneAt: null,
      createdAt: now,
    });
    transaction.update(dayRef, { state: 'completed', completedAt: now });
    transaction.update(sessionRef, { stage: 'done' });
    transaction.update(
      getUserCollection(context, 'plans').doc(planId),
      getProgressAfterDay(dayNumber, now, timezone),
    );
  });
}

export async function completeDay(
  context: UserContext,
  request: CompleteDayRequest,
): Promise<ScreeningResult> {
  const { planId, dayNumber } = request;
  const daySnapshot = await getDaysCollection(context, planId)
    .doc(getDayId(planId, dayNumber))
    .get();
  const day = daySnapshot.data();
  if (!day) throw new Refusal('notFound', `Plan ${planId} has no day ${dayNumber}`);

  const smallStepText = collapseWhitespace(request.smallStepText);
  const isSuggestion = day.stepSuggestions.map(collapseWhitespace).includes(smallStepText);
  const crisisCategory = isSuggestion
    ? null
    : await screenCustomStep(context, day.id, smallStepText);
  if (crisisCategory === null) await commitCompletion(context, { ...request, smallStepText });
  return { crisisCategory };
}
