import type { Bar } from '@bramble/core';
import { screen, userEvent } from '@testing-library/react-native';

import { expectFieldError, fillFields, moveMap, openForm, pressSave, saveForm } from './helpers';
import { fillField, pressButton } from '../../support/app';
import { createBar, createNeighbourhood, getBar, listDocuments } from '../../support/documents';
import { confirmPicker } from '../../support/FakeDateTimePicker';

const SHOREDITCH = {
  name: 'Shoreditch',
  boundsNE: { lat: 51.53, lng: -0.07 },
  boundsSW: { lat: 51.52, lng: -0.09 },
};

async function openBarForm(overrides: Partial<Bar> = {}) {
  const bar = await createBar(overrides);
  await openForm('Bars', bar.name);
  return bar;
}

test('creates a draft from typed values on a phone without a map', async () => {
  const neighbourhood = await createNeighbourhood(SHOREDITCH);
  await openForm('Bars', 'New bar', { MapView: null });

  await fillFields({
    Name: 'Cordial',
    Description: 'Low lights.',
    Address: '8 Rivington Street',
    Postcode: 'ec2a3du',
    Latitude: '51.526',
    Longitude: '-0.081',
    'Signature drink': 'Gimlet',
    'Tasting note': 'Sharp and cold.',
  });
  await pressButton('Choose a neighbourhood');
  await pressButton('Shoreditch, 0 bars, Published');
  await userEvent.press(screen.getByRole('radio', { name: 'Price level 3 of 4' }));
  await saveForm();

  expect(await listDocuments('bars')).toMatchObject([
    {
      status: 'draft',
      name: 'Cordial',
      description: 'Low lights.',
      addressText: '8 Rivington Street',
      postcode: 'EC2A 3DU',
      lat: 51.526,
      lng: -0.081,
      neighbourhoodId: neighbourhood.id,
      priceLevel: 3,
      signatureDrink: { name: 'Gimlet', tastingNote: 'Sharp and cold.' },
    },
  ]);
});

test('takes the position from the centre of the map', async () => {
  const bar = await openBarForm();

  await pressButton('Set position on map');
  moveMap({ centre: { lat: 51.526123456, lng: -0.081987654 } });
  await pressButton('Use this position');
  await saveForm();

  expect(await getBar(bar.id)).toMatchObject({ lat: 51.52612, lng: -0.08199 });
});

test('suggests the neighbourhood at the position', async () => {
  const shoreditch = await createNeighbourhood(SHOREDITCH);
  const bar = await openBarForm();

  await fillFields({ Latitude: '51.526', Longitude: '-0.082' });
  await pressButton('Use Shoreditch, Suggested from the position');
  await saveForm();

  expect(await getBar(bar.id)).toMatchObject({ neighbourhoodId: shoreditch.id });
});

test('copies a split shift over the hours of other days', async () => {
  const bar = await openBarForm({
    hours: [
      { day: 1, open: '18:00', close: '23:00' },
      { day: 5, open: '20:00', close: '02:00' },
    ],
  });

  await pressButton(/^Monday,/);
  await pressButton('Add hours');
  await pressButton('Closes, 15:00');
  confirmPicker(new Date('2026-01-15T14:30:00Z'));
  await pressButton('Copy to other days');
  await userEvent.press(screen.getByLabelText('Friday'));
  await pressButton('Copy hours');
  await saveForm();

  expect((await getBar(bar.id)).hours).toEqual([
    { day: 1, open: '18:00', close: '23:00' },
    { day: 1, open: '12:00', close: '14:30' },
    { day: 5, open: '18:00', close: '23:00' },
    { day: 5, open: '12:00', close: '14:30' },
  ]);
});

test("removing a day's only period closes that day", async () => {
  await openBarForm();

  await pressButton(/^Sunday,/);
  await pressButton('Remove 17:00–01:00');

  expect(await screen.findByLabelText('Sunday, Closed')).toBeOnTheScreen();
});

test('saves toggled, added and still typed tags', async () => {
  await createBar({ name: 'Ninth Floor', tags: ['Rooftop'] });
  const bar = await openBarForm({ tags: ['Gin'] });

  await pressButton('Gin');
  await pressButton('Rooftop');
  await fillField('New tag', 'Vinyl');
  await pressButton('Add tag');
  await fillField('New tag', 'Mezcal');
  await saveForm();

  expect((await getBar(bar.id)).tags).toEqual(['Rooftop', 'Vinyl', 'Mezcal']);
});

test('saves photos in the order that the editor sets', async () => {
  const bar = await openBarForm({
    photoUrls: ['https://example.com/a.jpg', 'https://example.com/b.jpg'],
  });

  await pressButton('Add photo');
  await fillField('Photo 3 link', 'https://example.com/c.jpg');
  await pressButton('Move photo 3 up');
  await pressButton('Remove photo 1');
  await saveForm();

  expect((await getBar(bar.id)).photoUrls).toEqual([
    'https://example.com/c.jpg',
    'https://example.com/b.jpg',
  ]);
});

test.each([
  ['Latitude', '48.8566'],
  ['Longitude', '2.3522'],
])('refuses %s %s, which is outside London, and names the field', async (label, text) => {
  await openBarForm();

  await fillField(label, text);
  await pressSave();

  await expectFieldError(label, 'That’s outside Greater London.');
  expect(screen.getByText(`Check “${label}”`)).toBeOnTheScreen();
});

test('refuses a javascript: URL under the photo that has it', async () => {
  await openBarForm({ photoUrls: ['https://example.com/a.jpg'] });

  await pressButton('Add photo');
  await fillField('Photo 2 link', 'javascript:alert(1)');
  await pressSave();

  await expectFieldError('Photo 2 link', 'Enter a link that starts with https:// or http://.');
  expect(screen.getByText('Check “Photos”')).toBeOnTheScreen();
});

test('names the first of several invalid fields', async () => {
  await openForm('Bars', 'New bar');

  await fillField('Name', 'Cordial');
  await pressButton('Publish');

  expect(await screen.findByText('Check “Address”')).toBeOnTheScreen();
  await expectFieldError('Neighbourhood', 'Choose one from the list.');
});
