import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Yields the results of an ordered `query` in non-empty pages, holding one page at a time. */
export async function* readPages<T>(
  query: Query<T>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
