import { buildNeighbourhood } from '../support/builders';
import { buildError, buildFieldError, buildSaveNeighbourhoodRequest } from '../support/callables';
import {
  createBar,
  createDraftBar,
  createNeighbourhood,
  getNeighbourhood,
} from '../support/documents';
import { createTestEditor, type TestUser } from '../support/testUsers';

let editor: TestUser;

beforeEach(async () => {
  editor = await createTestEditor();
});

test('saveNeighbourhood creates a draft with barCount 0', async () => {
  const neighbourhood = buildNeighbourhood({ revision: 0 });

  await editor.api.saveNeighbourhood(buildSaveNeighbourhoodRequest(neighbourhood));

  expect(await getNeighbourhood(neighbourhood.id)).toMatchObject({ status: 'draft', barCount: 0 });
});

test('saveNeighbourhood keeps barCount on an edit', async () => {
  const neighbourhood = await createNeighbourhood();
  await createBar({ neighbourhoodId: neighbourhood.id });

  await editor.api.saveNeighbourhood(
    buildSaveNeighbourhoodRequest(neighbourhood, { name: 'Bank' }),
  );

  expect(await getNeighbourhood(neighbourhood.id)).toMatchObject({ name: 'Bank', barCount: 1 });
});

test.each([
  ['outside Greater London', { lat: 52, lng: -0.129 }, 'boundsNE.lat'],
  ['south of boundsSW', { lat: 51.4, lng: -0.129 }, 'boundsNE'],
])('saveNeighbourhood rejects boundsNE %s', async (_description, boundsNE, field) => {
  const request = buildSaveNeighbourhoodRequest(buildNeighbourhood({ revision: 0 }), { boundsNE });

  await expect(editor.api.saveNeighbourhood(request)).rejects.toMatchObject(buildFieldError(field));
});

test('archive rejects a neighbourhood that has a published bar', async () => {
  const bar = await createBar();

  const call = editor.api.archive({ collection: 'neighbourhoods', id: bar.neighbourhoodId });

  await expect(call).rejects.toMatchObject(
    buildError('failed-precondition', 'neighbourhoodHasBars'),
  );
});

test('archive accepts a neighbourhood that has only a draft bar', async () => {
  const bar = await createDraftBar();

  await editor.api.archive({ collection: 'neighbourhoods', id: bar.neighbourhoodId });

  expect(await getNeighbourhood(bar.neighbourhoodId)).toMatchObject({ status: 'archived' });
});
