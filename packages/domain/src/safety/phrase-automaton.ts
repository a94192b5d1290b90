import { splitWords } from './split-words';

/**
 * Phrases in this notation:
 * - `(a|b c)` is one of the alternatives, and `[a|b c]` is one of them or nothing;
 * - `...` is up to five other words of the same clause, and `... ...` up to ten;
 * - `.` is the end of a clause.
 *
 * Line breaks are spaces. The words pass through `splitWords`, as those of the text do.
 */
export type PhraseList = readonly string[];

interface PhraseSuffix {
  phraseList: PhraseList;
  elements: string[];
}

/** A state of a word automaton. It has no cycles, so matching is linear in the word count. */
export interface State {
  transitions: Map<string, State[]>;
  /** Set when the state follows a gap: the number of other words that can be skipped in it. */
  maxGapLength: number;
  /** The states that follow without a word: after an optional element or a gap. */
  skipTargets: State[];
  /** The state after each element, by its notation, so that equal phrase prefixes share states. */
  elementTargets: Map<string, State>;
  completedLists: PhraseList[];
  /** The phrases that continue here and that `expandState` has not compiled yet. */
  pendingSuffixes: PhraseSuffix[];
}

const GAP_LENGTHS = new Map([
  ['...', 5],
  ['... ...', 10],
]);
const ELEMENT_PATTERN = /\([^)]*\)|\[[^\]]*\]|\.{3} \.{3}|\S+/g;

const parsedElements = new Map<string, string[][]>();

function createState(maxGapLength = 0): State {
  return {
    transitions: new Map(),
    maxGapLength,
    skipTargets: [],
    elementTargets: new Map(),
    completedLists: [],
    pendingSuffixes: [],
  };
}

/** The word sequences that `element` accepts. */
function parseElement(element: string): string[][] {
  if (GAP_LENGTHS.has(element)) return [[]];
  if (!/^[([]/.test(element)) return [splitWords(element)];
  const alternatives = element
    .split('|')
    .map(splitWords)
    .filter((words) => words.length > 0);
  return element.startsWith('[') ? [[], ...alternatives] : alternatives;
}

function addElement(state: State, element: string, alternatives: string[][]): State {
  const existingTarget = state.elementTargets.get(element);
  if (existingTarget) return existingTarget;

  const target = createState(GAP_LENGTHS.get(element));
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

/** Compiles a state at its first visit. Compiling all of them would delay the app's launch. */
export function expandState(state: State): void {
  if (state.pendingSuffixes.length === 0) return;
  for (const { phraseList, elements } of state.pendingSuffixes.splice(0)) {
    const [element, ...laterElements] = elements;
    if (element === undefined) {
      state.completedLists.push(phraseList);
      continue;
    }
    const alternatives = parsedElements.get(element) ?? parseElement(element);
    parsedElements.set(element, alternatives);
    const target = addElement(state, element, alternatives);
    target.pendingSuffixes.push({ phraseList, elements: laterElements });
  }
}

/** Returns the initial state of an automaton that accepts every phrase of `phraseLists`. */
export function createAutomaton(phraseLists: PhraseList[]): State {
  const initialState = createState();
  initialState.pendingSuffixes = phraseLists.flatMap((phraseList) =>
    phraseList.map((phrase) => ({ phraseList, elements: phrase.match(ELEMENT_PATTERN) ?? [] })),
  );
  return initialState;
}
