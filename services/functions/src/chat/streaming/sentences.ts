// These marks end a sentence only before whitespace: Latin, Arabic, Urdu, Devanagari, Armenian,
// Ethiopic, Burmese and Khmer.
const SPACED_TERMINATOR = '[.!?…؟۔।॥։።။។]';
// Chinese and Japanese put no space after these.
const FULL_WIDTH_TERMINATOR = '[。！？]';
const CLOSER = '["\'”’»)\\]」』）]';
const ABBREVIATION = '\\b(?:dr|mr|mrs|ms|vs|e\\.g|i\\.e)\\.';

// Every alternative needs the character after the sentence, so later text cannot move a match.
const SENTENCE_END = new RegExp(
  [
    `${SPACED_TERMINATOR}(?<!${ABBREVIATION})${CLOSER}*(?=\\s)`,
    `${FULL_WIDTH_TERMINATOR}${CLOSER}*(?!${FULL_WIDTH_TERMINATOR}|${CLOSER}|$)`,
    '\\S(?=[^\\S\\n]*\\n)',
  ].join('|'),
  'gi',
);

// A period after a digit or a single letter can continue, as in "2.5" and "e.g.".
const PROBABLE_END = new RegExp(
  `(?:${SPACED_TERMINATOR}|${FULL_WIDTH_TERMINATOR})(?<!${ABBREVIATION}|(?:\\d|(?<![\\w'’])[a-z])\\.)${CLOSER}*$`,
  'i',
);

/** Returns the end offset of each sentence of `text` that is certain to be complete. */
export function findSentenceEnds(text: string): number[] {
  return [...text.matchAll(SENTENCE_END)].map((match) => match.index + match[0].length);
}

/** True when `text` stops at what is very likely the end of a sentence. */
export function endsLikeSentence(text: string): boolean {
  return PROBABLE_END.test(text);
}
