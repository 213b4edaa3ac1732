import { screen, waitFor } from '@testing-library/react-native';

import { getMemberStorageKeys, launchOnProfile, selectOption } from './helpers';
import { pressButton } from '../../support/app';
import { listDocuments } from '../../support/documents';

test('sign-out removes the personal cache', async () => {
  const { phone } = await launchOnProfile();

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(getMemberStorageKeys(phone.storage)).toEqual([]));
});

test('sign-out removes the device token', async () => {
  await launchOnProfile();
  await waitFor(async () => expect(await listDocuments('deviceTokens')).toHaveLength(1));

  await pressButton('Sign out');

  await waitFor(async () => expect(await listDocuments('deviceTokens')).toEqual([]));
});

describe('sign-out with an unsent action', () => {
  async function requestSignOutWithUnsentAction() {
    const member = await launchOnProfile();
    member.phone.connectivity.setConnected(false);
    await selectOption('Kilometres');
    await pressButton('Sign out');
    return member;
  }

  test('shows a warning', async () => {
    await requestSignOutWithUnsentAction();

    expect(await screen.findByText('1 change hasn’t been sent')).toBeOnTheScreen();
  });

  test('"Stay signed in" keeps the session', async () => {
    const { phone, account } = await requestSignOutWithUnsentAction();

    await pressButton('Stay signed in');

    expect(screen.queryByText('1 change hasn’t been sent')).not.toBeOnTheScreen();
    expect(phone.firebase.auth.currentUser?.uid).toBe(account.userId);
  });

  test('"Sign out anyway" keeps only the queue', async () => {
    const { phone, account } = await requestSignOutWithUnsentAction();

    await pressButton('Sign out anyway');

    await waitFor(() =>
      expect(getMemberStorageKeys(phone.storage)).toEqual([`members/${account.userId}/queue`]),
    );
  });
});
