import { expandState, type PhraseList, type State } from './phrase-automaton';
import { CLAUSE_END } from './split-words';

export interface PhraseMatch {
  phraseList: PhraseList;
  firstIndex: number;
  lastIndex: number;
}

/** Finds every phrase of an automaton in the result of `splitWords`, ordered by `firstIndex`. */
export function findPhrases(initialState: State, words: string[]): PhraseMatch[] {
  const tokens = [...words, CLAUSE_END];
  const matches: PhraseMatch[] = [];

  function visitState(state: State, firstIndex: number, nextIndex: number): void {
    expandState(state);
    for (const phraseList of state.completedLists) {
      const lastIndex = tokens[nextIndex - 1] === CLAUSE_END ? nextIndex - 2 : nextIndex - 1;
      matches.push({ phraseList, firstIndex, lastIndex });
    }
    for (const target of state.skipTargets) visitState(target, firstIndex, nextIndex);

    for (let index = nextIndex; index <= nextIndex + state.maxGapLength; index += 1) {
      const token = tokens[index];
      if (token === undefined) return;
      const targets = state.transitions.get(token);
      if (targets) for (const target of targets) visitState(target, firstIndex, index + 1);
      if (token === CLAUSE_END) return;
    }
  }

  for (const index of words.keys()) visitState(initialState, index, index);
  return matches;
}
