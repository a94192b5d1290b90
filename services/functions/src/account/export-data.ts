import type {
  CallableRequest,
  CallableResponse,
  ExportedDocument,
} from '@tendril/domain/callables';
import { decodeRecord, type StoredRecord } from '@tendril/domain/records';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { getProfileRef } from '../lib/user-refs';
import { walkDescendants } from './walk-descendants';

/** A page ends with the document that takes its JSON past this length. */
const MAX_PAGE_LENGTH = 500_000;

function formatDocument(path: string, { id: _id, ...fields }: StoredRecord): ExportedDocument {
  const entries = Object.entries<unknown>(fields).map(([name, value]): [string, unknown] => [
    name,
    value instanceof Date ? value.toISOString() : value,
  ]);
  return { path, fields: Object.fromEntries(entries) };
}

/** Returns one page of the user's tree. The cursor is the path of the page's last document. */
export async function exportData(
  context: UserContext,
  { cursor }: CallableRequest<'exportData'>,
): Promise<CallableResponse<'exportData'>> {
  const profileRef = getProfileRef(context);
  const profile = requireProfile(await profileRef.get());
  const documents: ExportedDocument[] = [];
  if (cursor === null) {
    const { email = null } = await context.auth.getUser(context.uid);
    const account = { email, ...profile };
    documents.push(formatDocument('', account));
  }

  let pageLength = 0;
  for await (const snapshot of walkDescendants(profileRef, cursor?.split('/') ?? [])) {
    const path = snapshot.ref.path.slice(`${profileRef.path}/`.length);
    const document = formatDocument(path, decodeRecord(snapshot.id, snapshot.data()));
    documents.push(document);
    pageLength += JSON.stringify(document).length;
    if (pageLength > MAX_PAGE_LENGTH) return { documents, nextCursor: path };
  }
  return { documents, nextCursor: null };
}
