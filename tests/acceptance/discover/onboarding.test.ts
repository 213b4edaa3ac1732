import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { pressButton, renderApp } from '../../support/app';
import { createBar } from '../../support/documents';
import { createTestPhone } from '../../support/testPhone';

function launchFreshInstall(requestResult: 'granted' | 'blocked' = 'granted') {
  const phone = createTestPhone({
    location: createFakeLocation({ requestResult }),
    notifications: createFakeNotifications({ requestResult }),
  });
  renderApp(phone);
  return phone;
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

test('the third slide leads to the location request', async () => {
  launchFreshInstall();

  await pressButtons('Next', 'Next', 'Next');

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
});

test('granting location leads to the map with distances', async () => {
  await createBar({ name: 'Violet Ledger' });
  launchFreshInstall();

  await pressButtons('Skip', 'Use my location', 'Not now');

  expect(await screen.findByRole('button', { name: /^Violet Ledger,/ })).toHaveTextContent(
    /0\.1 mi/,
  );
});

test('"Turn on notifications" requests the permission', async () => {
  const phone = launchFreshInstall();

  await pressButtons('Skip', 'Not now', 'Turn on notifications');

  expect(await phone.notifications.getPermission()).toBe('granted');
});

test('skipping requests neither permission', async () => {
  const phone = launchFreshInstall();

  await pressButtons('Skip', 'Not now', 'Not now');

  expect(await phone.location.getPermission()).toBe('undetermined');
  expect(await phone.notifications.getPermission()).toBe('undetermined');
});

test('refusing both permissions still leads to the map', async () => {
  launchFreshInstall('blocked');

  await pressButtons('Skip', 'Use my location', 'Turn on notifications');

  expect(await screen.findByLabelText('Map of cocktail bars')).toBeOnTheScreen();
});

test('the second launch opens the map', async () => {
  const phone = launchFreshInstall();
  await pressButtons('Skip', 'Not now', 'Not now');
  await waitFor(() => expect(phone.storage.getEntries()).toHaveProperty('settings'));
  screen.unmount();

  renderApp(phone);

  expect(await screen.findByLabelText('Map of cocktail bars')).toBeOnTheScreen();
});
