import { getNextState, type PhraseList, type State } from './phrase-automaton';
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

  function visitState(
    state: State,
    firstIndex: number,
    nextIndex: number,
    maxGapLength: number,
  ): void {
    for (const phraseList of state.completedLists) {
      const lastIndex = tokens[nextIndex - 1] === CLAUSE_END ? nextIndex - 2 : nextIndex - 1;
      matches.push({ phraseList, firstIndex, lastIndex });
    }
    for (const gap of state.gaps) visitState(gap.state, firstIndex, nextIndex, gap.maxLength);

    for (let index = nextIndex; index <= nextIndex + maxGapLength; index += 1) {
      const token = tokens[index];
      if (token === undefined) return;
      const nextState = getNextState(state, token);
      if (nextState) visitState(nextState, firstIndex, index + 1, 0);
      if (token === CLAUSE_END) return;
    }
  }

  for (const index of words.keys()) visitState(initialState, index, index, 0);
  return matches;
}
