import { findPhrases, type PhraseMatch } from './find-phrases';
import { createAutomaton } from './phrase-automaton';
import {
  ADVICE_BY_PRONOUN,
  MEDICAL_ADVICE,
  NOT_MEDICAL_ADVICE,
  REMEDY_MENTIONS,
} from './phrases/medical-advice';
import { CLAUSE_END, splitWords } from './split-words';

export const MEDICAL_REFERRAL_SENTENCE =
  'I can’t advise on medication or diagnosis, but a doctor or pharmacist can, and it’s worth asking them.';

/** The most words between a remedy and an "it" that refers to it. */
const MAX_PRONOUN_DISTANCE = 25;

const AUTOMATON = createAutomaton([
  MEDICAL_ADVICE,
  REMEDY_MENTIONS,
  ADVICE_BY_PRONOUN,
  NOT_MEDICAL_ADVICE,
]);

function isOverlapping(left: PhraseMatch, right: PhraseMatch): boolean {
  return left.firstIndex <= right.lastIndex && right.firstIndex <= left.lastIndex;
}

function findMedicalPhrases(text: string): PhraseMatch[] {
  // An imperative is recognized by the clause end before it.
  const matches = findPhrases(AUTOMATON, [CLAUSE_END, ...splitWords(text)]);
  const exemptions = matches.filter(({ phraseList }) => phraseList === NOT_MEDICAL_ADVICE);
  return matches.filter(
    (match) => !exemptions.some((exemption) => isOverlapping(match, exemption)),
  );
}

function followsRemedy({ firstIndex }: PhraseMatch, matches: PhraseMatch[]): boolean {
  return matches.some(
    ({ phraseList, lastIndex }) =>
      phraseList === REMEDY_MENTIONS &&
      lastIndex < firstIndex &&
      firstIndex - lastIndex <= MAX_PRONOUN_DISTANCE,
  );
}

/**
 * True when model text gives a dose, advice on medication or a diagnosis. For a stream, pass all
 * the text so far, so that a phrase split across chunks is found.
 */
export function containsMedicalAdvice(text: string): boolean {
  const matches = findMedicalPhrases(text);
  return matches.some(
    (match) =>
      match.phraseList === MEDICAL_ADVICE ||
      (match.phraseList === ADVICE_BY_PRONOUN && followsRemedy(match, matches)),
  );
}
