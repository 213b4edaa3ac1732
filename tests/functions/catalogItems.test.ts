import { Timestamp } from 'firebase-admin/firestore';

import { buildBar, buildEvent, buildNeighbourhood } from '../support/builders';
import {
  buildError,
  buildFieldError,
  buildSaveBarRequest,
  buildSaveEventRequest,
  buildSaveNeighbourhoodRequest,
} from '../support/callables';
import { createNeighbourhood, getDocument, listDocuments } from '../support/documents';
import { createTestEditor, type TestUser } from '../support/testUsers';

const ITEM_ID = 'item-1';
const NEW_BAR = buildBar({ id: ITEM_ID, revision: 0, neighbourhoodId: 'soho' });
const NEW_EVENT = buildEvent({ id: ITEM_ID, revision: 0 });
const NEW_NEIGHBOURHOOD = buildNeighbourhood({ id: ITEM_ID, revision: 0 });
const REVISION_CONFLICT = buildError('failed-precondition', 'revisionConflict');

let editor: TestUser;

beforeEach(async () => {
  editor = await createTestEditor();
  await createNeighbourhood({ id: 'soho' });
});

const ITEM_TYPES = [
  {
    collection: 'bars',
    nameField: 'name',
    notFoundError: buildError('not-found', 'barNotFound'),
    saveItem: (overrides = {}) => editor.api.saveBar(buildSaveBarRequest(NEW_BAR, overrides)),
    publishItem: () => editor.api.publishBar({ barId: ITEM_ID }),
  },
  {
    collection: 'events',
    nameField: 'title',
    notFoundError: buildError('not-found', 'eventNotFound'),
    saveItem: (overrides = {}) => editor.api.saveEvent(buildSaveEventRequest(NEW_EVENT, overrides)),
    publishItem: () => editor.api.publishEvent({ eventId: ITEM_ID }),
  },
  {
    collection: 'neighbourhoods',
    nameField: 'name',
    notFoundError: buildError('not-found', 'neighbourhoodNotFound'),
    saveItem: (overrides = {}) =>
      editor.api.saveNeighbourhood(buildSaveNeighbourhoodRequest(NEW_NEIGHBOURHOOD, overrides)),
    publishItem: () => editor.api.publishNeighbourhood({ neighbourhoodId: ITEM_ID }),
  },
];

describe.each(ITEM_TYPES)('$collection', (itemType) => {
  const { collection, nameField, notFoundError, saveItem, publishItem } = itemType;
  const archiveItem = () => editor.api.archive({ collection, id: ITEM_ID });
  const getItem = () => getDocument(`${collection}/${ITEM_ID}`);

  test('publishing an unknown id is rejected', async () => {
    await expect(publishItem()).rejects.toMatchObject(notFoundError);
  });

  test('archiving an unknown id is rejected', async () => {
    await expect(archiveItem()).rejects.toMatchObject(notFoundError);
  });

  describe('with a draft at revision 1', () => {
    beforeEach(() => saveItem());

    test('a save returns the next revision', async () => {
      expect(await saveItem({ expectedRevision: 1, [nameField]: 'New' })).toEqual({ revision: 2 });
    });

    test('a repeated save returns the same revision', async () => {
      expect(await saveItem()).toEqual({ revision: 1 });
    });

    test('a save over a newer edit is rejected', async () => {
      await saveItem({ expectedRevision: 1, [nameField]: 'First' });

      const call = saveItem({ expectedRevision: 1, [nameField]: 'Second' });

      await expect(call).rejects.toMatchObject(REVISION_CONFLICT);
      expect(await getItem()).toMatchObject({ [nameField]: 'First', revision: 2 });
    });

    test('publishing sets status and publishedAt but not revision', async () => {
      await publishItem();

      expect(await getItem()).toMatchObject({
        status: 'published',
        publishedAt: expect.any(Timestamp),
        revision: 1,
      });
    });

    test('publishing advances updatedAt', async () => {
      const draft = await getItem();

      await publishItem();

      expect((await getItem())?.updatedAt.toMillis()).toBeGreaterThan(draft?.updatedAt.toMillis());
    });

    test('archiving writes no tombstone', async () => {
      await archiveItem();

      expect(await getItem()).toMatchObject({ status: 'archived' });
      expect(await listDocuments('tombstones')).toEqual([]);
    });
  });

  describe('with a published item', () => {
    beforeEach(async () => {
      await saveItem();
      await publishItem();
    });

    test('a save keeps the status', async () => {
      await saveItem({ expectedRevision: 1, [nameField]: 'New' });

      expect(await getItem()).toMatchObject({ [nameField]: 'New', status: 'published' });
    });

    test('archiving writes a tombstone', async () => {
      await archiveItem();

      expect(await getItem()).toMatchObject({ status: 'archived' });
      expect(await listDocuments('tombstones')).toEqual([
        {
          id: `${collection}_item-1`,
          collection,
          itemId: ITEM_ID,
          updatedAt: expect.any(Timestamp),
        },
      ]);
    });

    test('publishing after archiving deletes the tombstone', async () => {
      await archiveItem();

      await publishItem();

      expect(await getItem()).toMatchObject({ status: 'published' });
      expect(await listDocuments('tombstones')).toEqual([]);
    });
  });
});

test.each([
  ['collection', { collection: 'users', id: ITEM_ID }],
  ['id', { collection: 'bars', id: 'a/b' }],
])('archive rejects an invalid %s', async (field, payload) => {
  await expect(editor.api.archive(payload)).rejects.toMatchObject(buildFieldError(field));
});
