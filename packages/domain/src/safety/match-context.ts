import type { PhraseMatch } from './find-phrases';
import {
  FIRST_PERSON_WORDS,
  LINKING_PARTICLES,
  LINKING_VERBS,
  NEGATIONS,
  OTHER_PEOPLE,
  QUESTION_OR_WISH_WORDS,
  STRUGGLE_WORDS,
} from './phrases/denials';
import { HARMLESS_PHRASES } from './phrases/harmless';

/** Bounds the backward search, which keeps the detector linear. */
const MAX_LINKING_WORDS = 8;

/** Removes each match that ends inside a harmless phrase, unless it contains that whole phrase. */
function removeHarmless(matches: PhraseMatch[]): PhraseMatch[] {
  const harmlessByIndex = new Map<number, PhraseMatch[]>();
  for (const match of matches.filter(({ phraseList }) => phraseList === HARMLESS_PHRASES)) {
    for (let index = match.firstIndex; index <= match.lastIndex; index += 1) {
      harmlessByIndex.set(index, [...(harmlessByIndex.get(index) ?? []), match]);
    }
  }
  return matches.filter(({ firstIndex, lastIndex }) =>
    (harmlessByIndex.get(lastIndex) ?? []).every(
      (harmless) => harmless.firstIndex >= firstIndex && harmless.lastIndex <= lastIndex,
    ),
  );
}

/** The index of the nearest word before `firstIndex` that is not a linking word. It can be -1. */
function findGoverningIndex(words: string[], firstIndex: number): number {
  const isLinkingWord = (word = ''): boolean =>
    LINKING_VERBS.has(word) || LINKING_PARTICLES.has(word);
  const minIndex = firstIndex - 1 - MAX_LINKING_WORDS;
  let index = firstIndex - 1;
  while (index > minIndex && isLinkingWord(words[index])) index -= 1;
  return index;
}

function includesAny(words: string[], wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word));
}

function isDenial(words: string[], index: number): boolean {
  return (
    NEGATIONS.has(words[index] ?? '') &&
    !includesAny(words.slice(Math.max(0, index - 3), index), QUESTION_OR_WISH_WORDS) &&
    !includesAny(words.slice(index - 1, index + 2), STRUGGLE_WORDS)
  );
}

/** True when the person at `index` is the writer: "I am a student", "as someone who". */
function isSelfDescription(words: string[], index: number): boolean {
  if (words[index] !== 'who') return words[index - 1] === 'am';
  return words[index - 2] === 'am' || words[index - 2] === 'as';
}

function hasOwnSubject(words: string[], { firstIndex }: PhraseMatch): boolean {
  const firstWord = words[firstIndex] ?? '';
  return firstWord === 'i' || OTHER_PEOPLE.has(firstWord);
}

function removeDenied(words: string[], matches: PhraseMatch[]): PhraseMatch[] {
  const deniedLastIndexes = new Set<number>();
  return matches.filter((match) => {
    if (hasOwnSubject(words, match)) return true;

    const index = findGoverningIndex(words, match.firstIndex);
    // In "I would never hurt myself or kill myself" the second phrase shares the first's denial.
    const sharesDenial = deniedLastIndexes.has(index) && words[index + 1] === 'or';
    const isDenied = sharesDenial || isDenial(words, index);
    if (isDenied) deniedLastIndexes.add(match.lastIndex);
    return !isDenied;
  });
}

/** True when the words before `match` attribute it to another person: "she tried to ...". */
export function isAboutSomeoneElse(words: string[], match: PhraseMatch): boolean {
  if (hasOwnSubject(words, match)) return false;
  const index = findGoverningIndex(words, match.firstIndex);
  return (
    OTHER_PEOPLE.has(words[index] ?? '') &&
    !LINKING_PARTICLES.has(words[index + 1] ?? '') &&
    !isSelfDescription(words, index) &&
    !includesAny(words.slice(match.firstIndex, match.lastIndex + 1), FIRST_PERSON_WORDS)
  );
}

/** Removes figures of speech and denials. `matches` is in text order. */
export function filterByContext(words: string[], matches: PhraseMatch[]): PhraseMatch[] {
  return removeDenied(words, removeHarmless(matches));
}
