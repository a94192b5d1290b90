export interface StoredRecord {
  id: string;
}

function isTimestamp(value: unknown): value is { toDate: () => Date } {
  return typeof value === 'object' && value !== null && 'toDate' in value;
}

/** Builds a record from a document of either Firestore SDK, with each Timestamp as a Date. */
export function decodeRecord(id: string, fields: Record<string, unknown>): StoredRecord {
  const entries = Object.entries(fields).map(([name, value]): [string, unknown] => [
    name,
    isTimestamp(value) ? value.toDate() : value,
  ]);
  return { ...Object.fromEntries(entries), id };
}
