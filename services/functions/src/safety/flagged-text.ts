import { createHash } from 'node:crypto';

import type { Conversation, CrisisCategory, FlaggedText } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';

function hashText(text: string): string {
  return createHash('sha256').update(normalizeText(text)).digest('hex');
}

export function createFlaggedText(text: string, category: CrisisCategory): FlaggedText {
  return { hash: hashText(text), category };
}

/** The category that `screenCrisis` found in `text` before the app stored it as a message. */
export function getFlaggedCategory(
  { flaggedText }: Pick<Conversation, 'flaggedText'>,
  text: string,
): CrisisCategory | null {
  return flaggedText?.hash === hashText(text) ? flaggedText.category : null;
}
