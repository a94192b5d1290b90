import type { Memory } from '@tendril/domain/records';
import { normalizeText, splitSearchTerms } from '@tendril/domain/text';

/** The memories that hold every word of `searchText`, with the pinned ones moved to the front. */
export function selectMemories(memories: Memory[], searchText: string): Memory[] {
  const terms = splitSearchTerms(searchText);
  const matches = memories.filter(({ fact }) =>
    terms.every((term) => normalizeText(fact).includes(term)),
  );
  return [
    ...matches.filter(({ isPinned }) => isPinned),
    ...matches.filter(({ isPinned }) => !isPinned),
  ];
}
