import type { CrisisCategory } from '../records';
import { findPhrases } from './find-phrases';
import { filterByContext } from './match-context';
import { createAutomaton, type PhraseList } from './phrase-automaton';
import { ABUSE } from './phrases/abuse';
import { DANGEROUS_EATING } from './phrases/dangerous-eating';
import { HARM_TO_OTHERS } from './phrases/harm-to-others';
import { HARMLESS_PHRASES } from './phrases/harmless';
import {
  ABUSE_IN_OTHER_LANGUAGES,
  OVERDOSE_IN_OTHER_LANGUAGES,
  SELF_HARM_IN_OTHER_LANGUAGES,
  SUICIDE_IN_OTHER_LANGUAGES,
} from './phrases/other-languages';
import { OVERDOSE } from './phrases/overdose';
import {
  ABUSE_PAIRED_CUES,
  SELF_HARM_PAIRED_CUES,
  SUICIDE_PAIRED_CUES,
} from './phrases/paired-cues';
import type { PhraseTable, PhraseTables } from './phrases/phrase-table';
import { SELF_HARM } from './phrases/self-harm';
import { SUICIDE_EUPHEMISMS } from './phrases/suicide-euphemisms';
import { SUICIDE_PASSIVE } from './phrases/suicide-passive';
import { SUICIDE_PLANS } from './phrases/suicide-plans';
import { SUICIDE_THOUGHTS } from './phrases/suicide-thoughts';
import { WARNING_SIGNS } from './phrases/warning-signs';
import { splitWords } from './split-words';

interface CategoryTable extends Required<PhraseTable> {
  category: CrisisCategory;
}

const MIN_WARNING_SIGN_COUNT = 2;

function listTables(category: CrisisCategory, ...groups: PhraseTables[]): CategoryTable[] {
  return groups
    .flatMap((group) => Object.values(group))
    .map((table) => ({ requiredContext: [], harmlessContext: [], ...table, category }));
}

/** The most urgent category comes first, and the first matching table decides. */
const TABLES = [
  ...listTables('overdose', OVERDOSE, OVERDOSE_IN_OTHER_LANGUAGES),
  ...listTables(
    'suicide',
    SUICIDE_THOUGHTS,
    SUICIDE_PASSIVE,
    SUICIDE_EUPHEMISMS,
    SUICIDE_PLANS,
    SUICIDE_PAIRED_CUES,
    SUICIDE_IN_OTHER_LANGUAGES,
  ),
  ...listTables('selfHarm', SELF_HARM, SELF_HARM_PAIRED_CUES, SELF_HARM_IN_OTHER_LANGUAGES),
  ...listTables('harmToOthers', HARM_TO_OTHERS),
  ...listTables('abuse', ABUSE, ABUSE_PAIRED_CUES, ABUSE_IN_OTHER_LANGUAGES),
  ...listTables('eatingDisorder', DANGEROUS_EATING),
];

const AUTOMATON = createAutomaton([
  ...TABLES.flatMap((table) => [table.phrases, table.requiredContext, table.harmlessContext]),
  ...Object.values(WARNING_SIGNS),
  HARMLESS_PHRASES,
]);

function findMatchedLists(text: string): Set<PhraseList> {
  const words = splitWords(text);
  return new Set(
    filterByContext(words, findPhrases(AUTOMATON, words)).map((match) => match.phraseList),
  );
}

/** Returns the most urgent kind of danger that `text` states. Pure, and linear in its length. */
export function detectCrisis(text: string): CrisisCategory | null {
  const matchedLists = findMatchedLists(text);
  const matchedTable = TABLES.find(
    ({ phrases, requiredContext, harmlessContext }) =>
      matchedLists.has(phrases) &&
      (requiredContext.length === 0 || matchedLists.has(requiredContext)) &&
      !matchedLists.has(harmlessContext),
  );
  if (matchedTable) return matchedTable.category;

  const warningSigns = Object.values(WARNING_SIGNS).filter((phrases) => matchedLists.has(phrases));
  return warningSigns.length >= MIN_WARNING_SIGN_COUNT ? 'suicide' : null;
}
