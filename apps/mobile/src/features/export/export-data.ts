import type { ExportedDocument } from '@tendril/domain/callables';

import { useCallable } from '@/lib/callable';

/** The returned function reads every page of `exportData`, and rejects if one of them fails. */
export function useDownloadDocuments(): () => Promise<ExportedDocument[]> {
  const exportData = useCallable('exportData');
  return async () => {
    let page = await exportData({ cursor: null });
    const pages = [page];
    while (page.nextCursor !== null) {
      page = await exportData({ cursor: page.nextCursor });
      pages.push(page);
    }
    return pages.flatMap(({ documents }) => documents);
  };
}
