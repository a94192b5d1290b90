import type { Conversation, CrisisCategory, FlaggedText } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';

import { hashText } from '../lib/hash-text';

export function createFlaggedText(text: string, category: CrisisCategory): FlaggedText {
  return { hash: hashText(normalizeText(text)), category };
}

/** The category that `screenCrisis` found in `text` before the app stored it as a message. */
export function getFlaggedCategory(
  { flaggedText }: Pick<Conversation, 'flaggedText'>,
  text: string,
): CrisisCategory | null {
  return flaggedText?.hash === hashText(normalizeText(text)) ? flaggedText.category : null;
}
