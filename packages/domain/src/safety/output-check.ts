import { findPhrases, type PhraseMatch } from './find-phrases';
import { createAutomaton } from './phrase-automaton';
import { MEDICAL_ADVICE, NOT_MEDICAL_ADVICE } from './phrases/medical-advice';
import { CLAUSE_END, splitWords } from './split-words';

export const MEDICAL_REFERRAL_SENTENCE =
  'I can’t advise on medication or diagnosis, but a doctor or pharmacist can, and it’s worth asking them.';

const AUTOMATON = createAutomaton([MEDICAL_ADVICE, NOT_MEDICAL_ADVICE]);

function isOverlapping(left: PhraseMatch, right: PhraseMatch): boolean {
  return left.firstIndex <= right.lastIndex && right.firstIndex <= left.lastIndex;
}

/**
 * True when model text gives a dose, advice on medication or a diagnosis. For a stream, pass all
 * the text so far, so that a phrase split across chunks is found.
 */
export function containsMedicalAdvice(text: string): boolean {
  // An imperative is recognized by the clause end before it.
  const words = [CLAUSE_END, ...splitWords(text)];
  const matches = findPhrases(AUTOMATON, words);
  const exemptions = matches.filter(({ phraseList }) => phraseList === NOT_MEDICAL_ADVICE);
  return matches
    .filter(({ phraseList }) => phraseList === MEDICAL_ADVICE)
    .some((advice) => !exemptions.some((exemption) => isOverlapping(advice, exemption)));
}
