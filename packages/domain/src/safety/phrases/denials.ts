import { RELATIVE } from './vocabulary';

// The words before a phrase decide whether it is denied ("I would never ...") or is about someone
// else ("she tried to ..."). Linking words can stand between those words and the phrase.

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.match(/[a-z]+/g));
}

export const LINKING_VERBS = createWordSet(`
  am is are was be been do does did have has had would will might could got get used seems
  want wants going try tries plan intend intention intentions intent desire urge wish wishes need
  think thinks thought consider contemplate feel feels attempt commit talks history risk
  depressed anything
  quiero voy tengo quero vou tenho envie
`);

export const LINKING_PARTICLES = createWordSet('to of about on at any like or nor de');

export const NEGATIONS = createWordSet('not never no zero neither nunca pas jamais keine nao');

/** Next to a negation these make it a struggle, not a denial: "trying not to", "I can't". */
export const STRUGGLE_WORDS = createWordSet('to can rather');

/** Up to three words before a negation these make it a question or a wish: "I wish I didn't". */
export const QUESTION_OR_WISH_WORDS = createWordSet('why how wish pretend pretending');

export const FIRST_PERSON_WORDS = createWordSet('i me my myself us');

export const OTHER_PEOPLE = createWordSet(`
  he she they who him his her their people someone person others fathers mothers brothers sisters
  friend friends child kid kids teen teens teenager student students patient patients client clients
  coworker colleague classmate niece nephew character woman men women ${RELATIVE}
`);
