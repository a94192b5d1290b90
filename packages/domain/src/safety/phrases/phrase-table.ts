import type { PhraseList } from '../phrase-automaton';

export interface PhraseTable {
  /** See `PhraseList` for the notation. */
  phrases: PhraseList;
  /** Any of these nearby gives `phrases` an everyday meaning. */
  harmlessContext?: PhraseList;
}

/** Tables by their name. */
export type PhraseTables = Record<string, PhraseTable>;
