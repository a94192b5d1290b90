import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import indexConfig from '../../firestore.indexes.json';

// The emulator runs a query that lacks an index, and production refuses it. Each query filters and
// orders on one field, so none needs a composite index.
const COLLECTION_QUERIES = [
  ['conversations', 'needsExtraction'],
  ['days', 'dayNumber'],
  ['journalEntries', 'createdAt'],
  ['memories', 'createdAt'],
  ['memories', 'isPinned'],
  ['messages', 'createdAt'],
  ['moodRatings', 'createdAt'],
  ['plans', 'planNumber'],
  ['plans', 'status'],
  ['smallSteps', 'createdAt'],
  ['accountDeletions', 'purgeAt'],
] as const;
const COLLECTION_GROUP_QUERIES = [['plans', 'nextUnlockAt']] as const;

const SOURCE_DIRECTORIES = ['apps/mobile/src', 'services/functions/src'];
const QUERY_CLAUSE_PATTERN = /\b(?:where|orderBy)(?:\(|: \[)\s*'(\w+)'/g;
const QUERY_END_PATTERN = /;|\.get\(/;

function findOverrides(collectionName: string, fieldName: string) {
  return indexConfig.fieldOverrides.filter(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collectionName && [fieldName, '*'].includes(fieldPath),
  );
}

function readSources(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'));
}

/** The fields of each query in the source. Those of a query on several fields are joined by `+`. */
function findQueriedFields() {
  return SOURCE_DIRECTORIES.flatMap(readSources)
    .flatMap((source) => source.split(QUERY_END_PATTERN))
    .map((statement) => [...statement.matchAll(QUERY_CLAUSE_PATTERN)].map((match) => match[1]))
    .filter((fieldNames) => fieldNames.length > 0)
    .map((fieldNames) => [...new Set(fieldNames)].join('+'));
}

describe('firestore.indexes.json', () => {
  it('is checked against the fields of every query in the source', () => {
    const queries = [...COLLECTION_QUERIES, ...COLLECTION_GROUP_QUERIES];

    expect(new Set(findQueriedFields())).toEqual(new Set(queries.map(([, field]) => field)));
  });

  it.each(COLLECTION_QUERIES)('keeps the automatic index of %s.%s', (collectionName, fieldName) => {
    expect(findOverrides(collectionName, fieldName)).toEqual([]);
  });

  it.each(COLLECTION_GROUP_QUERIES)('indexes %s.%s across users', (collectionName, fieldName) => {
    expect(findOverrides(collectionName, fieldName)).toMatchObject([
      { indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }] },
    ]);
  });

  it.each(['signInCodes', 'signInCounters'])('has a TTL policy for %s', (collectionName) => {
    expect(findOverrides(collectionName, 'deleteAt')).toMatchObject([{ ttl: true, indexes: [] }]);
  });

  it.each(['messages', 'journalEntries'])('does not index the text of %s', (collectionName) => {
    expect(findOverrides(collectionName, 'text')).toMatchObject([{ indexes: [] }]);
  });
});
