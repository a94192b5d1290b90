import type { JournalEntry } from '@tendril/domain/records';
import { normalizeText, splitSearchTerms } from '@tendril/domain/text';

import type { JournalItem } from './journal-items';
import { getEntryTitle } from './journal-labels';

// Normalization is the slow part of a search, so it runs once for each item, not each keystroke.
const searchTextByItem = new WeakMap<JournalItem, string>();

function listEntryTexts(entry: JournalEntry): string[] {
  return entry.exerciseId ? [getEntryTitle(entry), entry.text] : [entry.text];
}

function listItemTexts(item: JournalItem): string[] {
  if (item.kind === 'recap') return [item.plan.title];
  if (item.kind === 'entry') return listEntryTexts(item.entry);
  const { day, smallStep, entries } = item;
  return [
    day.title,
    day.topic,
    day.reflection ?? '',
    smallStep?.text ?? '',
    ...entries.flatMap(listEntryTexts),
  ];
}

function getSearchText(item: JournalItem): string {
  const searchText = searchTextByItem.get(item) ?? normalizeText(listItemTexts(item).join(' '));
  searchTextByItem.set(item, searchText);
  return searchText;
}

/** Returns the items that contain every word of `query`, in any order. */
export function searchJournal(items: JournalItem[], query: string): JournalItem[] {
  const terms = splitSearchTerms(query);
  return items.filter((item) => terms.every((term) => getSearchText(item).includes(term)));
}
