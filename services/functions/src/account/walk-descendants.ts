import {
  FieldPath,
  type CollectionReference,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { readPages } from '../lib/read-pages';

const READ_PAGE_SIZE = 250;

// The deepest documents are like `users/{uid}/conversations/{id}/messages/{id}`. Listing their
// subcollections would cost one request per message.
const MAX_PATH_SEGMENT_COUNT = 6;

async function listSubcollections(parent: DocumentReference): Promise<CollectionReference[]> {
  if (parent.path.split('/').length >= MAX_PATH_SEGMENT_COUNT) return [];
  const collections = await parent.listCollections();
  return collections.sort((left, right) => (left.id < right.id ? -1 : 1));
}

async function* walkCollection(
  collection: CollectionReference,
  [cursorDocumentId, ...cursorInDocument]: string[],
): AsyncGenerator<QueryDocumentSnapshot> {
  let query = collection.orderBy(FieldPath.documentId());
  if (cursorDocumentId !== undefined) {
    yield* walkDescendants(collection.doc(cursorDocumentId), cursorInDocument);
    query = query.startAfter(cursorDocumentId);
  }
  for await (const page of readPages(query, READ_PAGE_SIZE)) {
    const nodes = await Promise.all(
      page.map(async (document) => ({
        document,
        subcollections: await listSubcollections(document.ref),
      })),
    );
    for (const { document, subcollections } of nodes) {
      yield document;
      for (const subcollection of subcollections) yield* walkCollection(subcollection, []);
    }
  }
}

/**
 * Yields the documents under `parent` depth first, whatever their collections are named. A
 * non-empty `cursor` holds the path segments, relative to `parent`, of the document to resume after.
 */
export async function* walkDescendants(
  parent: DocumentReference,
  cursor: string[],
): AsyncGenerator<QueryDocumentSnapshot> {
  const [cursorCollectionId = '', ...cursorInCollection] = cursor;
  for (const collection of await listSubcollections(parent)) {
    if (collection.id < cursorCollectionId) continue;
    yield* walkCollection(
      collection,
      collection.id === cursorCollectionId ? cursorInCollection : [],
    );
  }
}
