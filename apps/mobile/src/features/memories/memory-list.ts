import type { Memory } from '@tendril/domain/records';
import { normalizeText, splitSearchTerms } from '@tendril/domain/text';
import { format } from 'date-fns/format';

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

/** Such as "From Day 4 · Jan 7". The year shows when it is not the current one. */
export function describeMemorySource(memory: Memory, now: Date): string {
  const sourceNames: Record<Memory['source'], string> = {
    intro: 'your intro',
    checkIn: 'a check-in',
    session: memory.sourceDayNumber === null ? 'a session' : `Day ${memory.sourceDayNumber}`,
    free: 'a chat',
  };
  const isCurrentYear = memory.createdAt.getFullYear() === now.getFullYear();
  const date = format(memory.createdAt, isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
  return `From ${sourceNames[memory.source]} · ${date}`;
}
