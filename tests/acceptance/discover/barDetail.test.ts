import type { Bar } from '@bramble/core';
import { screen } from '@testing-library/react-native';

import { createFakeConnectivity } from '../../../dev/standIns/fakeConnectivity';
import { launchApp, pressButton } from '../../support/app';
import { SOHO_POSITION } from '../../support/builders';
import { createBar } from '../../support/documents';
import { createTestPhone } from '../../support/testPhone';

async function openBarDetail(overrides: Partial<Bar> = {}) {
  const bar = await createBar(overrides);
  const phone = createTestPhone();
  await launchApp(phone, { url: `bramble://bar/${bar.id}` });
  await screen.findByRole('heading', { name: bar.name });
  return phone;
}

test("the map's card opens Bar Detail", async () => {
  await createBar({ name: 'Violet Ledger', description: 'Gin by the page.' });
  await launchApp(createTestPhone());

  await pressButton(/^Violet Ledger,/);

  expect(await screen.findByText('Gin by the page.')).toBeOnTheScreen();
});

test('the signature drink is shown as what to order', async () => {
  await openBarDetail({ signatureDrink: { name: 'Smoked Negroni', tastingNote: 'Bitter' } });

  expect(screen.getByText('Order the Smoked Negroni')).toBeOnTheScreen();
});

test('the hours row expands to each day of the week', async () => {
  await openBarDetail({
    hours: [
      { day: 5, open: '18:00', close: '01:00' },
      { day: 5, open: '12:00', close: '15:00' },
    ],
  });

  await pressButton(/^Opening hours/);

  expect(screen.getByLabelText('Friday, 12:00–15:00 18:00–01:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday, Closed')).toBeOnTheScreen();
});

test("Directions passes the bar's position to the maps app", async () => {
  const phone = await openBarDetail();

  await pressButton('Directions');

  expect(phone.system.openDirections).toHaveBeenCalledWith(expect.objectContaining(SOHO_POSITION));
});

test('Share sends the name, the address and a link', async () => {
  const phone = await openBarDetail({ id: 'heron' });

  await pressButton('Share');

  expect(phone.system.shareText).toHaveBeenCalledWith(
    'The Copper Heron\n12 Lexington Street, W1F 0LD\nbramble://bar/heron',
  );
});

test('Back from a linked bar leads to the map', async () => {
  await openBarDetail();

  await pressButton('Back');

  expect(await screen.findByLabelText('Map of cocktail bars')).toBeOnTheScreen();
});

test.each(['archived-bar', 'unknown-bar', 'a%2Fb'])(
  'a link to bar/%s shows "No longer listed"',
  async (barId) => {
    await createBar({ id: 'archived-bar', status: 'archived' });

    await launchApp(createTestPhone(), { url: `bramble://bar/${barId}` });

    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  },
);

test('a link to an uncached bar shows the offline state without a connection', async () => {
  const phone = createTestPhone({ connectivity: createFakeConnectivity(false) });

  await launchApp(phone, { url: 'bramble://bar/heron' });

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});
