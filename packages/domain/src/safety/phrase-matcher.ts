import { CLAUSE_END, splitWords } from './split-words';

/**
 * Phrases in this notation:
 * - `(a|b c)` is one of the alternatives, and `[a|b c]` is one of them or nothing;
 * - `...` is up to `MAX_GAP_LENGTH` other words of the same clause;
 * - `.` is the end of a clause.
 *
 * Their words pass through `splitWords`, as the text's words do.
 */
export type PhraseList = readonly string[];

export interface PhraseMatch {
  phraseList: PhraseList;
  firstIndex: number;
  lastIndex: number;
}

/** A state of a word automaton. It has no cycles, so matching is linear in the word count. */
interface State {
  transitions: Map<string, State[]>;
  /** The states that follow without a word, after an optional element. */
  skipTargets: State[];
  /** The state after each element, by its notation, so that equal phrase prefixes share states. */
  elementTargets: Map<string, State>;
  completedLists: PhraseList[];
}

interface PartialMatch {
  state: State;
  firstIndex: number;
}

const MAX_GAP_LENGTH = 5;
const ANY_WORD = '*';
const ELEMENT_PATTERN = /\([^)]*\)|\[[^\]]*\]|\S+/g;

function createState(): State {
  return { transitions: new Map(), skipTargets: [], elementTargets: new Map(), completedLists: [] };
}

function parseElement(element: string): string[][] {
  if (element === '...') {
    return Array.from({ length: MAX_GAP_LENGTH + 1 }, (_, length) =>
      Array<string>(length).fill(ANY_WORD),
    );
  }
  const alternatives = element.split('|').map(splitWords);
  if (element.startsWith('(') && alternatives.some((words) => words.length === 0)) {
    throw new SyntaxError(`Phrase element ${element} has an alternative of only filler words`);
  }
  return element.startsWith('[') ? [[], ...alternatives] : alternatives;
}

function addElement(state: State, element: string, alternatives: string[][]): State {
  const existingTarget = state.elementTargets.get(element);
  if (existingTarget) return existingTarget;

  const target = createState();
  state.elementTargets.set(element, target);
  for (const words of alternatives) {
    const lastWord = words.at(-1);
    if (lastWord === undefined) {
      state.skipTargets.push(target);
      continue;
    }
    const { transitions } = words
      .slice(0, -1)
      .reduce((source, word) => addElement(source, word, [[word]]), state);
    transitions.set(lastWord, [...(transitions.get(lastWord) ?? []), target]);
  }
  return target;
}

function buildAutomaton(phraseLists: PhraseList[]): State {
  const initialState = createState();
  const parsedElements = new Map<string, string[][]>();
  for (const phraseList of phraseLists) {
    for (const phrase of phraseList) {
      let state = initialState;
      for (const element of phrase.match(ELEMENT_PATTERN) ?? []) {
        const alternatives = parsedElements.get(element) ?? parseElement(element);
        parsedElements.set(element, alternatives);
        state = addElement(state, element, alternatives);
      }
      state.completedLists.push(phraseList);
    }
  }
  return initialState;
}

function enterStates(partialMatches: PartialMatch[], firstIndex: number, states?: State[]): void {
  if (!states) return;
  for (const state of states) {
    partialMatches.push({ state, firstIndex });
    enterStates(partialMatches, firstIndex, state.skipTargets);
  }
}

function consumeWord(partialMatches: PartialMatch[], word: string): PartialMatch[] {
  const nextMatches: PartialMatch[] = [];
  for (const { state, firstIndex } of partialMatches) {
    enterStates(nextMatches, firstIndex, state.transitions.get(word));
    if (word !== CLAUSE_END) enterStates(nextMatches, firstIndex, state.transitions.get(ANY_WORD));
  }
  return nextMatches;
}

/** Returns a function that finds every phrase of `phraseLists` in the result of `splitWords`. */
export function createPhraseMatcher(phraseLists: PhraseList[]): (words: string[]) => PhraseMatch[] {
  const initialState = buildAutomaton(phraseLists);
  return (words) => {
    const matches: PhraseMatch[] = [];
    let partialMatches: PartialMatch[] = [];
    [...words, CLAUSE_END].forEach((word, index) => {
      partialMatches.push({ state: initialState, firstIndex: index });
      partialMatches = consumeWord(partialMatches, word);
      const lastIndex = word === CLAUSE_END ? index - 1 : index;
      for (const { state, firstIndex } of partialMatches) {
        for (const phraseList of state.completedLists) {
          matches.push({ phraseList, firstIndex, lastIndex });
        }
      }
    });
    return matches;
  };
}
