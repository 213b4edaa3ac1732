import { screen } from '@testing-library/react-native';

import { confirmPublish, expectFieldError, moveMap, openForm, pressSave } from './helpers';
import { fillField, pressButton } from '../../support/app';
import { createBar, createNeighbourhood, listDocuments } from '../../support/documents';
import { captureWarnings } from '../../support/warnings';

test('publishes a neighbourhood with the bounds of the map view', async () => {
  const bounds = { boundsNE: { lat: 51.53, lng: -0.07 }, boundsSW: { lat: 51.52, lng: -0.09 } };
  await openForm('Neighbourhoods', 'New neighbourhood');

  await fillField('Name', 'Shoreditch');
  await pressButton('Set bounds on map');
  moveMap(bounds);
  await pressButton('Use this view');
  await confirmPublish();

  await screen.findByText('Published to the guide');
  expect(await listDocuments('neighbourhoods')).toMatchObject([
    { name: 'Shoreditch', status: 'published', ...bounds },
  ]);
});

test('refuses inverted bounds until either corner is corrected', async () => {
  await createNeighbourhood({ name: 'Soho' });
  await openForm('Neighbourhoods', 'Soho');
  await fillField('South-west corner, Latitude', '51.6');
  await pressSave();
  await expectFieldError('North-east corner', 'This corner must be north and east of the other.');

  await fillField('South-west corner, Latitude', '51.5');

  await expectFieldError('North-east corner', undefined);
});

test('explains why a neighbourhood with published bars cannot be archived', async () => {
  captureWarnings();
  await createBar();
  await openForm('Neighbourhoods', 'Soho');

  await pressButton('Archive');
  await pressButton('Archive now');

  expect(
    await screen.findByText('Move or archive this neighbourhood’s bars first.'),
  ).toBeOnTheScreen();
});
