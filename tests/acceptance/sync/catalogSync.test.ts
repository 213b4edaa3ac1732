import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createFakeConnectivity } from '../../../dev/standIns/fakeConnectivity';
import { createRuntime } from '../../../mobile/lib/runtime';
import { createCatalogCache } from '../../../mobile/lib/sync/catalog/catalogCache';
import { launchApp, restartApp, waitForCache } from '../../support/app';
import { createBar } from '../../support/documents';
import { adminFirestore } from '../../support/emulators';
import { expectPins } from '../../support/FakeMapView';
import { createTestPhone } from '../../support/testPhone';
import { archiveBar, createTestEditor } from '../../support/testUsers';

async function launchWithBars() {
  const bar = await createBar({ name: 'Casa Toronja' });
  await createBar({ name: 'Violet Ledger' });
  const phone = createTestPhone();
  await launchApp(phone);
  await waitForCache(phone);
  return { phone, bar };
}

test('a new bar reaches a running app', async () => {
  await launchWithBars();

  await createBar({ name: 'Third Shift' });

  await expectPins(['Casa Toronja', 'Third Shift', 'Violet Ledger']);
});

test('an archived bar leaves a running app', async () => {
  const { bar } = await launchWithBars();

  await archiveBar(bar);

  await expectPins(['Violet Ledger']);
});

test('an archived bar leaves an app that was closed at the time', async () => {
  const { phone, bar } = await launchWithBars();
  screen.unmount();
  await archiveBar(bar);

  await launchApp(phone);

  await expectPins(['Violet Ledger']);
});

test('an archived bar returns when it is published again', async () => {
  const { bar } = await launchWithBars();
  const editor = await createTestEditor();
  await archiveBar(bar);
  await expectPins(['Violet Ledger']);

  await editor.api.publishBar({ barId: bar.id });

  await expectPins(['Casa Toronja', 'Violet Ledger']);
});

test('a relaunch does not reread bars whose updatedAt is unchanged', async () => {
  const { phone, bar } = await launchWithBars();
  screen.unmount();
  await adminFirestore.doc(`bars/${bar.id}`).update({ name: 'Reread' });
  await createBar({ name: 'Third Shift' });

  await launchApp(phone);

  await expectPins(['Casa Toronja', 'Third Shift', 'Violet Ledger']);
});

test('a relaunch fetches everything when the last full fetch is over seven days old', async () => {
  const { phone, bar } = await launchWithBars();
  screen.unmount();
  await adminFirestore.doc(`bars/${bar.id}`).delete();
  const cache = createCatalogCache(phone.storage);
  await cache.write({ ...(await cache.read()), fullFetchAt: addHours(new Date(), -7 * 24 - 1) });

  await launchApp(phone);

  await expectPins(['Violet Ledger']);
});

test('an offline launch shows the cached bars with the Offline label', async () => {
  const { phone } = await launchWithBars();
  phone.connectivity.setConnected(false);

  await restartApp(phone);

  await expectPins(['Casa Toronja', 'Violet Ledger']);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('an offline launch without a cache loads the bars on reconnect', async () => {
  await createBar({ name: 'Violet Ledger' });
  const phone = createTestPhone({ connectivity: createFakeConnectivity(false) });
  await launchApp(phone);
  await screen.findByText('You’re offline');

  phone.connectivity.setConnected(true);

  await expectPins(['Violet Ledger']);
});

test('the Offline label disappears on reconnect', async () => {
  const { phone } = await launchWithBars();
  phone.connectivity.setConnected(false);
  await screen.findByText('Offline');

  phone.connectivity.setConnected(true);

  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});

test('a reconnect never reports the server as unreachable', async () => {
  const phone = createTestPhone();
  const { stores, start } = createRuntime(phone);
  const serverStatuses = new Set();
  stores.connection.subscribe(({ serverStatus }) => serverStatuses.add(serverStatus));
  const stopRuntime = start();
  await waitForCache(phone);
  await createBar();
  await waitFor(() => expect(stores.catalog.getState().bars.size).toBe(1));

  phone.connectivity.setConnected(false);
  await createBar();
  phone.connectivity.setConnected(true);
  await waitFor(() => expect(stores.catalog.getState().bars.size).toBe(2));
  stopRuntime();

  expect([...serverStatuses]).toEqual(['reachable']);
});
