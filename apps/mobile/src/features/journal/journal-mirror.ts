import { useBackgroundRecords } from './journal-data';

/**
 * Keeps the journal's mirror current while the journal is closed, so it can be read offline. As a
 * component, it spares its parent a render at each change.
 */
export function JournalMirror(): null {
  useBackgroundRecords();
  return null;
}
