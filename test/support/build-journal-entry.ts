import type { JournalEntry } from '@tendril/domain/records';

export function buildJournalEntry(fields: Partial<JournalEntry> = {}): JournalEntry {
  const { createdAt = new Date(2027, 0, 1) } = fields;
  return {
    id: 'entry',
    text: 'Tea',
    exerciseId: null,
    dayId: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
