import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { expectRowLabels, openConsole, openForm, PROFILE_LINK } from './helpers';
import { fillField, launchAsMember, pressButton } from '../../support/app';
import {
  createBar,
  createDraftBar,
  createEvent,
  createNeighbourhood,
} from '../../support/documents';
import { adminAuth, adminFirestore } from '../../support/emulators';
import { captureWarnings } from '../../support/warnings';

async function setRole(userId: string, role: string) {
  await adminAuth.setCustomUserClaims(userId, { role });
  await adminFirestore.doc(`users/${userId}`).update({ role });
}

async function createBarOfEachStatus() {
  await createBar({ name: 'Café Lumière' });
  await createDraftBar({ name: 'Zest' });
  await createBar({ name: 'Platform Nine', status: 'archived' });
}

describe('access', () => {
  test('a member who is granted the role reads drafts without signing in again', async () => {
    await createDraftBar({ name: 'Cordial' });
    const { account } = await launchAsMember(PROFILE_LINK);

    await setRole(account.userId, 'editor');
    await pressButton('Editor Console');

    await expectRowLabels(['Cordial, Soho, Draft']);
  });

  test('revoking the role closes an open form and the console', async () => {
    captureWarnings();
    const { account } = await openForm('Bars', 'New bar');
    await fillField('Name', 'Cordial');

    await setRole(account.userId, 'member');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(screen.queryByText('Editor Console', { includeHiddenElements: true })).toBeNull();
  });
});

describe('lists', () => {
  test('lists drafts first, then the other bars by name', async () => {
    await createBarOfEachStatus();

    await openConsole('Bars');

    await expectRowLabels([
      'Zest, Soho, Draft',
      'Café Lumière, Soho, Published',
      'Platform Nine, Soho, Archived',
    ]);
  });

  test('lists upcoming events soonest first, then past events', async () => {
    const now = new Date();
    await createEvent({ title: 'Past', startAt: addHours(now, -48) });
    await createEvent({ title: 'Later', startAt: addHours(now, 96), status: 'cancelled' });
    await createEvent({ title: 'Sooner', startAt: addHours(now, 24) });

    await openConsole('Events');

    await expectRowLabels([/^Sooner,/, /^Later,.*Cancelled$/, /^Past,/]);
  });

  test('a status chip shows its count and filters the list', async () => {
    await createBarOfEachStatus();
    await openConsole('Bars');

    await pressButton('Archived 1');

    await expectRowLabels(['Platform Nine, Soho, Archived']);
  });

  test('search ignores accents', async () => {
    await createBarOfEachStatus();
    await openConsole('Bars');

    await fillField('Search bars', 'cafe');

    await expectRowLabels(['Café Lumière, Soho, Published']);
  });

  test('the status chips count the search results', async () => {
    await createBarOfEachStatus();
    await openConsole('Bars');

    await fillField('Search bars', 'cafe');

    expect(screen.getByRole('button', { name: 'All 1' })).toBeSelected();
  });

  test('"Show all" clears a search without results', async () => {
    await createBar({ name: 'Zest' });
    await openConsole('Bars');
    await fillField('Search bars', 'xylophone');

    await pressButton('Show all');

    await expectRowLabels(['Zest, Soho, Published']);
  });

  test('a list follows changes on the server', async () => {
    const { id } = await createNeighbourhood({ name: 'Dalston' });
    await openConsole('Neighbourhoods');
    await expectRowLabels(['Dalston, 0 bars, Published']);

    await createBar({ neighbourhoodId: id });

    await expectRowLabels(['Dalston, 1 bar, Published']);
  });
});

describe('states', () => {
  test('shows a skeleton until the first result', async () => {
    await launchAsMember({ ...PROFILE_LINK, profile: { role: 'editor' } });

    fireEvent.press(await screen.findByRole('button', { name: 'Editor Console' }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('an empty collection offers to create its first item', async () => {
    await openConsole('Events');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New event' })).toBeOnTheScreen();
  });

  test('says that it needs a connection while offline', async () => {
    const { phone } = await openConsole('Bars');

    act(() => phone.connectivity.setConnected(false));

    expect(await screen.findByText('The console needs a connection')).toBeOnTheScreen();
  });

  test('shows the current lists after a reconnect', async () => {
    await createBar({ name: 'Zest' });
    const { phone } = await openConsole('Bars');
    await expectRowLabels(['Zest, Soho, Published']);
    act(() => phone.connectivity.setConnected(false));
    await screen.findByText('The console needs a connection');
    await createDraftBar({ name: 'Cordial' });

    act(() => phone.connectivity.setConnected(true));

    await expectRowLabels(['Cordial, Soho, Draft', 'Zest, Soho, Published']);
  });

  test('Retry loads the lists after a refused read', async () => {
    captureWarnings();
    await createDraftBar({ name: 'Cordial' });
    const { account } = await launchAsMember(PROFILE_LINK);
    await adminFirestore.doc(`users/${account.userId}`).update({ role: 'editor' });
    await pressButton('Editor Console');
    await screen.findByText('That didn’t load');
    await setRole(account.userId, 'editor');

    await pressButton('Retry');

    await expectRowLabels(['Cordial, Soho, Draft']);
  });
});
