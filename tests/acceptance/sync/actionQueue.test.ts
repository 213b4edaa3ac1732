import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { launchAsMember, pressButton, restartApp, waitForCache } from '../../support/app';
import { createAccount, createBar, listDocuments } from '../../support/documents';
import { signInPhone } from '../../support/testPhone';

async function saveBarOffline() {
  const bar = await createBar({ name: 'Violet Ledger' });
  const { phone, account } = await launchAsMember();
  phone.connectivity.setConnected(false);
  await pressButton('Save Violet Ledger');
  return { phone, account, bar };
}

function listSavedBars({ userId }: { userId: string }) {
  return listDocuments(`users/${userId}/savedBars`);
}

test('offline save, unsave, save, then a restart and a reconnect leave one saved bar and no pending mark', async () => {
  const { phone, account, bar } = await saveBarOffline();
  await pressButton('Unsave Violet Ledger');
  await pressButton('Save Violet Ledger');
  await restartApp(phone);
  await screen.findByText('Pending');

  phone.connectivity.setConnected(true);

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await listSavedBars(account)).toMatchObject([{ barId: bar.id }]);
});

describe('after member A saves offline and signs out', () => {
  async function saveOfflineAndSignOut() {
    const { phone, account } = await saveBarOffline();
    await signOut(phone.firebase.auth);
    await screen.findByRole('button', { name: 'Save Violet Ledger' });
    phone.connectivity.setConnected(true);
    return { phone, memberA: account };
  }

  async function switchToMemberB() {
    const { phone, memberA } = await saveOfflineAndSignOut();
    const memberB = await createAccount();
    await signInPhone(phone, memberB);
    await waitForCache(phone);
    return { memberA, memberB };
  }

  test("member B sees nothing of A's", async () => {
    await switchToMemberB();

    expect(screen.getByRole('button', { name: 'Save Violet Ledger' })).toBeOnTheScreen();
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  });

  test("a flush for member B sends only B's actions", async () => {
    const { memberA, memberB } = await switchToMemberB();
    const otherBar = await createBar({ name: 'Casa Toronja' });

    await pressButton('Save Casa Toronja');

    await waitFor(async () =>
      expect(await listSavedBars(memberB)).toMatchObject([{ barId: otherBar.id }]),
    );
    expect(await listSavedBars(memberA)).toEqual([]);
  });

  test('the save is sent when A signs in again', async () => {
    const { phone, memberA } = await saveOfflineAndSignOut();

    await signInPhone(phone, memberA);

    await waitFor(async () => expect(await listSavedBars(memberA)).toHaveLength(1));
  });
});
