import { EXERCISES } from '@tendril/domain/exercises/catalog';
import { parseEntrySections } from '@tendril/domain/exercises/written-answers';
import type { JournalEntry } from '@tendril/domain/records';
import { collapseWhitespace, truncateText } from '@tendril/domain/text';

import { formatPastDate } from '@/lib/format-date';

import type { DayItem } from './journal-items';

/** More than a card shows. Native text layout measures the whole string, visible or not. */
const MAX_EXCERPT_LENGTH = 400;

export function formatJournalDate(date: Date): string {
  return formatPastDate(date, 'shortWithWeekday');
}

/** For a `noun` whose plural ends in "s". A line never breaks after the number. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')}\u00A0${noun}${count === 1 ? '' : 's'}`;
}

export function getDayLabel({ day, planNumber }: DayItem): string {
  return planNumber === 1 ? `Day ${day.dayNumber}` : `Plan ${planNumber}, Day ${day.dayNumber}`;
}

export function getEntryTitle({ exerciseId }: JournalEntry): string {
  return exerciseId ? EXERCISES[exerciseId].title : 'A note to self';
}

export function getExcerpt(text: string): string {
  return truncateText(collapseWhitespace(text), MAX_EXCERPT_LENGTH);
}

/** A reframe is quoted by its last answer, so the list does not repeat the harsh thought. */
export function getEntryExcerpt(entry: JournalEntry): string {
  const answers = parseEntrySections(entry)
    .map((section) => section.answer)
    .filter(Boolean);
  const isReframe = entry.exerciseId !== null && EXERCISES[entry.exerciseId].type === 'reframe';
  return getExcerpt((isReframe ? answers.slice(-1) : answers).join(' · '));
}
