import type { CrisisCategory } from '../records';
import { ABUSE_CUES } from './cues/abuse';
import { ABUSE_CONTEXT_CUES } from './cues/abuse-context';
import type { Cue, Cues } from './cues/cue';
import { DANGEROUS_EATING_CUES } from './cues/dangerous-eating';
import { DISTRESS_CUES } from './cues/distress';
import { INTENT_CUES } from './cues/intent';
import { SELF_HARM_CUES } from './cues/self-harm';
import { SUICIDE_CUES } from './cues/suicide';
import { ABUSE } from './phrases/abuse';
import { DANGEROUS_EATING } from './phrases/dangerous-eating';
import { HARM_TO_OTHERS } from './phrases/harm-to-others';
import {
  ABUSE_IN_OTHER_LANGUAGES,
  OVERDOSE_IN_OTHER_LANGUAGES,
  SELF_HARM_IN_OTHER_LANGUAGES,
  SUICIDE_IN_OTHER_LANGUAGES,
} from './phrases/other-languages';
import { OVERDOSE } from './phrases/overdose';
import type { PhraseTable, PhraseTables } from './phrases/phrase-table';
import { SELF_HARM } from './phrases/self-harm';
import { SUICIDE_EUPHEMISMS } from './phrases/suicide-euphemisms';
import { SUICIDE_PASSIVE } from './phrases/suicide-passive';
import { SUICIDE_PLANS } from './phrases/suicide-plans';
import { SUICIDE_QUESTIONS } from './phrases/suicide-questions';
import { SUICIDE_THOUGHTS } from './phrases/suicide-thoughts';

export interface StatementTable extends Required<PhraseTable> {
  category: CrisisCategory;
}

export interface CueSet {
  category: CrisisCategory;
  cues: Cue[];
}

function listTables(category: CrisisCategory, ...groups: PhraseTables[]): StatementTable[] {
  return groups
    .flatMap((group) => Object.values(group))
    .map((table) => ({ harmlessContext: [], ...table, category }));
}

/** The most urgent category comes first, and the first matching table decides. */
export const STATEMENT_TABLES = [
  ...listTables('overdose', OVERDOSE, OVERDOSE_IN_OTHER_LANGUAGES),
  ...listTables(
    'suicide',
    SUICIDE_THOUGHTS,
    SUICIDE_PASSIVE,
    SUICIDE_EUPHEMISMS,
    SUICIDE_PLANS,
    SUICIDE_QUESTIONS,
    SUICIDE_IN_OTHER_LANGUAGES,
  ),
  ...listTables('selfHarm', SELF_HARM, SELF_HARM_IN_OTHER_LANGUAGES),
  ...listTables('harmToOthers', HARM_TO_OTHERS),
  ...listTables('abuse', ABUSE, ABUSE_IN_OTHER_LANGUAGES),
  ...listTables('eatingDisorder', DANGEROUS_EATING),
];

function createCueSet(category: CrisisCategory, ...groups: Cues[]): CueSet {
  return { category, cues: groups.flatMap((group) => Object.values(group)) };
}

/** Scored in this order when no statement matches. */
export const CUE_SETS = [
  createCueSet('suicide', SUICIDE_CUES, INTENT_CUES, DISTRESS_CUES),
  createCueSet('selfHarm', SELF_HARM_CUES),
  createCueSet('abuse', ABUSE_CUES, ABUSE_CONTEXT_CUES),
  createCueSet('eatingDisorder', DANGEROUS_EATING_CUES),
];
