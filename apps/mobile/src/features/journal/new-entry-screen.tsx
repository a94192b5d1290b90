import type { ReactElement } from 'react';

import { EntryEditor } from './entry-editor';

export function NewEntryScreen(): ReactElement {
  return <EntryEditor entry={null} />;
}
