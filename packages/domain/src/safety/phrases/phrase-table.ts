import type { PhraseList } from '../phrase-automaton';

export interface PhraseTable {
  /** See `PhraseList` for the notation. */
  phrases: PhraseList;
  /** When set, `phrases` count only with one of these anywhere in the message. */
  requiredContext?: PhraseList;
  /** Any of these, anywhere in the message, gives `phrases` an everyday meaning. */
  harmlessContext?: PhraseList;
}

/** Tables by their name. */
export type PhraseTables = Record<string, PhraseTable>;
