// The emulator runs a query that has no index, so these tests derive the indexes from the queries.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getDocsFromServer, onSnapshot } from 'firebase/firestore';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import * as catalogApi from '../../mobile/lib/api/catalog';
import { subscribeToEditorData } from '../../mobile/lib/api/editor';
import { createPushInbox } from '../../mobile/lib/api/pushMessages';
import { fetchReviewPage, subscribeToOwnReviews } from '../../mobile/lib/api/reviews';
import type { FirebaseHandles } from '../../mobile/lib/services';

const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '../../functions/src');
const COLLECTION_GROUP_PATTERN = /collectionGroup\('(\w+)'\)\s*\.where\('(\w+)'/g;

interface RecordedQuery {
  collectionGroup: string;
  constraints: { fieldPath?: string; order?: string; isEquality?: boolean }[];
}

// Builds each query as plain data, since the SDK's Query does not expose its constraints.
jest.mock('firebase/firestore', () => ({
  collection: (...segments) => ({ collectionGroup: segments.at(-1), constraints: [] }),
  query: (base, ...added) => ({ ...base, constraints: [...base.constraints, ...added] }),
  where: (fieldPath, operator) => ({
    fieldPath,
    order: 'ASCENDING',
    isEquality: ['==', 'in'].includes(operator),
  }),
  orderBy: (fieldPath, direction) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }),
  // Every index ends with the document id.
  documentId: () => undefined,
  limit: () => ({}),
  getDocsFromServer: jest.fn().mockResolvedValue({ docs: [] }),
  onSnapshot: jest.fn(),
}));

async function recordAppQueries(): Promise<RecordedQuery[]> {
  const firebase = {} as FirebaseHandles;
  const observer = { onValue: jest.fn(), onError: jest.fn() };
  await catalogApi.fetchCatalogLists(firebase, new Date());
  await catalogApi.fetchLatestTombstone(firebase);
  await fetchReviewPage(firebase, 'bar-1', null);
  await createPushInbox(firebase, 'member-1', 'token').fetchUnreceived();
  for (const name of ['bars', 'events', 'neighbourhoods'] as const) {
    catalogApi.subscribeToCatalogChanges(firebase, name, new Date(), observer);
  }
  catalogApi.subscribeToTombstones(firebase, new Date(), observer);
  subscribeToOwnReviews(firebase, 'member-1', observer);
  subscribeToEditorData(firebase, observer);
  return [getDocsFromServer, onSnapshot].flatMap((read) => read.mock.calls.map(([query]) => query));
}

/** Firestore needs a composite index when a range or an order is combined with another field. */
function getRequiredIndexes({ collectionGroup, constraints }: RecordedQuery) {
  const fieldConstraints = constraints.filter(({ fieldPath }) => fieldPath !== undefined);
  if (fieldConstraints.length < 2 || fieldConstraints.every(({ isEquality }) => isEquality)) {
    return [];
  }
  const fields = fieldConstraints.map(({ fieldPath, order }) => ({ fieldPath, order }));
  return [{ collectionGroup, queryScope: 'COLLECTION', fields }];
}

test("the composite indexes are exactly those that the app's queries need", async () => {
  const queries = await recordAppQueries();

  expect(new Set(indexes)).toEqual(new Set(queries.flatMap(getRequiredIndexes)));
});

test("the collection-group indexes are exactly those that the functions' queries need", () => {
  const source = readdirSync(FUNCTIONS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(FUNCTIONS_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  const queriedFields = Array.from(
    source.matchAll(COLLECTION_GROUP_PATTERN),
    ([, collectionGroup, fieldPath]) => `${collectionGroup}.${fieldPath}`,
  );
  const indexedFields = fieldOverrides
    .filter((override) =>
      override.indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'),
    )
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(new Set(indexedFields)).toEqual(new Set(queriedFields));
});
