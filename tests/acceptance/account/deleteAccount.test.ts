import { screen, waitFor } from '@testing-library/react-native';

import { getMemberStorageKeys, launchOnProfile, PROFILE_URL } from './helpers';
import { createStores } from '../../../mobile/lib/stores';
import { openMemberRepository } from '../../../mobile/lib/sync/member/memberRepository';
import { launchApp, pressButton } from '../../support/app';
import {
  createBar,
  createFollowedEvent,
  createReview,
  createSavedBar,
  getDocument,
} from '../../support/documents';
import { adminAuth } from '../../support/emulators';
import { createMemberPhone } from '../../support/testPhone';
import { captureWarnings } from '../../support/warnings';

async function deleteAccountFromProfile() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await screen.findByText('Your account has been deleted');
}

test('the confirmation screen counts what will be removed', async () => {
  const bar = await createBar();
  const { userId } = (await launchOnProfile()).account;
  await createSavedBar(userId, bar.id);
  await createSavedBar(userId, 'bar-2');
  await createReview({ userId, barId: bar.id });

  await pressButton('Delete account');

  expect(await screen.findByText('2 saved bars')).toBeOnTheScreen();
  expect(await screen.findByText('1 review')).toBeOnTheScreen();
  expect(screen.getByText('0 followed events')).toBeOnTheScreen();
});

test('deletion is disabled offline', async () => {
  const { phone } = await launchOnProfile();
  phone.connectivity.setConnected(false);

  await pressButton('Delete account');

  expect(await screen.findByText('You need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test("deletion removes the account and returns to the guest's Profile", async () => {
  const { userId } = (await launchOnProfile()).account;

  await deleteAccountFromProfile();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await getDocument(`users/${userId}`)).toBeUndefined();
  await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deletion leaves no reminders on the phone', async () => {
  const { phone, account } = await launchOnProfile();
  const { getScheduledNotifications } = phone.notifications;
  await createFollowedEvent(account.userId);
  await waitFor(async () => expect(await getScheduledNotifications()).toHaveLength(2));

  await deleteAccountFromProfile();

  await waitFor(async () => expect(await getScheduledNotifications()).toEqual([]));
});

describe('with an unsent action', () => {
  const originalFetch = globalThis.fetch;

  afterEach(() => {
    globalThis.fetch = originalFetch;
  });

  /** Only the action's callable is unreachable, so it stays queued while the app is online. */
  async function launchWithUnsentAction() {
    const warnings = captureWarnings();
    globalThis.fetch = (url, options) =>
      String(url).endsWith('/deleteReview')
        ? Promise.reject(new TypeError('Network request failed'))
        : originalFetch(url, options);
    const { phone, account } = await createMemberPhone();
    const context = { services: phone, stores: createStores() };
    const repository = await openMemberRepository(context, account.userId);
    const action = { type: 'deleteReview', barId: 'bar-1' } as const;
    await repository.setField('queueEntries', [
      { id: 'entry-1', action, createdAt: new Date(), isAttempted: false },
    ]);
    await launchApp(phone, { url: PROFILE_URL });
    await waitFor(() =>
      expect(warnings).toHaveBeenCalledWith(
        'Action "deleteReview" stays queued',
        expect.anything(),
      ),
    );
    return phone;
  }

  test('deletion leaves no queue or personal cache on the phone', async () => {
    const phone = await launchWithUnsentAction();

    await deleteAccountFromProfile();

    expect(getMemberStorageKeys(phone.storage)).toEqual([]);
  });
});
