import type { Memory } from '@tendril/domain/records';

import { formatPastDate } from '@/lib/format-date';

/** Such as "From Day 4 · Jan 7". The year shows when it is not the current one. */
export function describeMemorySource(memory: Memory, now: Date): string {
  const sourceNames: Record<Memory['source'], string> = {
    intro: 'your intro',
    checkIn: 'a check-in',
    session: memory.sourceDayNumber === null ? 'a session' : `Day ${memory.sourceDayNumber}`,
    free: 'a chat',
  };
  const date = formatPastDate(memory.createdAt, 'short', now);
  return `From ${sourceNames[memory.source]} · ${date}`;
}
