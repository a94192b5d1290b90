import type { CrisisCategory } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { getProfileRef } from '../lib/user-refs';
import { claimScreeningCall } from '../usage/claim-ai-call';
import { recordCrisis } from './record-crisis';
import { screenWithModel } from './screen-text';

async function claimAndScreen(context: UserContext, text: string): Promise<CrisisCategory | null> {
  await claimScreeningCall(context);
  return screenWithModel(context.aiClient, { text });
}

/**
 * Screens text that is not a stored message, and records a crisis. The detector runs before the
 * consent and rate checks, so neither can block its result.
 */
export async function screenUserText(
  context: UserContext,
  text: string,
): Promise<CrisisCategory | null> {
  const category = detectCrisis(text) ?? (await claimAndScreen(context, text));
  if (category === null) return null;

  await context.firestore.runTransaction(async (transaction) => {
    const profile = requireProfile(await transaction.get(getProfileRef(context)));
    recordCrisis(context, transaction, profile, category);
  });
  return category;
}
