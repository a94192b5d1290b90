import type { ExportedDocument } from '@tendril/domain/callables';
import { format } from 'date-fns/format';

import type { SharedFile } from '@/lib/services';

import { formatJournal } from './format-journal';

export type ExportFormat = 'journal' | 'json';

// Without it, some text viewers do not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

export function buildExportFile(
  exportFormat: ExportFormat,
  documents: ExportedDocument[],
  exportedAt: Date,
): SharedFile {
  const date = format(exportedAt, 'yyyy-MM-dd');
  if (exportFormat === 'journal') {
    return {
      fileName: `tendril-journal-${date}.txt`,
      mimeType: 'text/plain',
      content: BYTE_ORDER_MARK + formatJournal(documents),
    };
  }
  return {
    fileName: `tendril-data-${date}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ exportedAt, documents }, null, 2),
  };
}
