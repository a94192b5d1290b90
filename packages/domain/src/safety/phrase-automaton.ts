import { normalizeText } from '../text';
import { standardizeWords } from './split-words';

/**
 * Phrases in this notation:
 * - `(a|b c)` is one of the alternatives, and `[a|b c]` is one of them or nothing;
 * - `...` is up to five other words of the same clause, and `... ...` up to ten;
 * - `.` is the end of a clause.
 *
 * Line breaks are spaces. The words pass through `standardizeWords`, as those of the text do.
 */
export type PhraseList = readonly string[];

/** A position in a phrase: the words left in one alternative, then the elements after it. */
interface Position {
  phrase: { id: number; phraseList: PhraseList; elements: string[] };
  nextElementIndex: number;
  words: string[];
  wordIndex: number;
}

/** A state of a word automaton. It has no cycles, so matching is linear in the word count. */
export interface State {
  /** The positions after each word, until `getNextState` replaces them with their state. */
  transitions: Map<string, State | Position[]>;
  /** The states after a gap, with the number of other words that can be skipped before each. */
  gaps: { maxLength: number; state: State }[];
  completedLists: PhraseList[];
}

const GAP_LENGTHS = new Map([
  ['...', 5],
  ['... ...', 10],
]);
const ELEMENT_PATTERN = /\([^)]*\)|\[[^\]]*\]|\.{3} \.{3}|\S+/g;
const ACCENT_PATTERN = /[à-ÿ]/;

const alternativesByElement = new Map<string, string[][]>();
/** Paths that reach the same positions share a state, which bounds the automaton's size. */
const statesByKey = new Map<string, State>();
let phraseCount = 0;

/** The word sequences that `element` accepts. */
function parseElement(element: string): string[][] {
  const cachedAlternatives = alternativesByElement.get(element);
  if (cachedAlternatives) return cachedAlternatives;

  const plainElement = ACCENT_PATTERN.test(element) ? normalizeText(element) : element;
  const alternatives = plainElement
    .split('|')
    .map(standardizeWords)
    .filter((words) => words.length > 0);
  if (element.startsWith('[') || alternatives.length === 0) alternatives.push([]);
  alternativesByElement.set(element, alternatives);
  return alternatives;
}

function addPosition<Key>(groups: Map<Key, Position[]>, key: Key, position: Position): void {
  const group = groups.get(key);
  if (group) group.push(position);
  else groups.set(key, [position]);
}

function compileState(positions: Position[]): State {
  const transitions = new Map<string, Position[]>();
  const positionsByGapLength = new Map<number, Position[]>();
  const completedLists = new Set<PhraseList>();

  function advancePosition({ phrase, nextElementIndex, words, wordIndex }: Position): void {
    const word = words[wordIndex];
    if (word !== undefined) {
      addPosition(transitions, word, { phrase, nextElementIndex, words, wordIndex: wordIndex + 1 });
      return;
    }
    const element = phrase.elements[nextElementIndex];
    if (element === undefined) {
      completedLists.add(phrase.phraseList);
      return;
    }
    const gapLength = GAP_LENGTHS.get(element);
    for (const nextWords of gapLength ? [[]] : parseElement(element)) {
      const position = {
        phrase,
        nextElementIndex: nextElementIndex + 1,
        words: nextWords,
        wordIndex: 0,
      };
      if (gapLength) addPosition(positionsByGapLength, gapLength, position);
      else advancePosition(position);
    }
  }

  positions.forEach(advancePosition);
  return {
    transitions,
    gaps: [...positionsByGapLength].map(([maxLength, group]) => ({
      maxLength,
      state: getState(group),
    })),
    completedLists: [...completedLists],
  };
}

function getState(positions: Position[]): State {
  const key = positions
    .map(
      ({ phrase, nextElementIndex, words, wordIndex }) =>
        `${phrase.id} ${nextElementIndex} ${words.slice(wordIndex).join(' ')}`,
    )
    .join();
  const state = statesByKey.get(key) ?? compileState(positions);
  statesByKey.set(key, state);
  return state;
}

/** Compiles a state at its first visit. Compiling all of them would delay the app's launch. */
export function getNextState(state: State, word: string): State | undefined {
  const target = state.transitions.get(word);
  if (!Array.isArray(target)) return target;
  const nextState = getState(target);
  state.transitions.set(word, nextState);
  return nextState;
}

/** Returns the initial state of an automaton that accepts every phrase of `phraseLists`. */
export function createAutomaton(phraseLists: PhraseList[]): State {
  return compileState(
    [...new Set(phraseLists)].flatMap((phraseList) =>
      phraseList.map((notation) => {
        phraseCount += 1;
        const phrase = {
          id: phraseCount,
          phraseList,
          elements: notation.match(ELEMENT_PATTERN) ?? [],
        };
        return { phrase, nextElementIndex: 0, words: [], wordIndex: 0 };
      }),
    ),
  );
}
