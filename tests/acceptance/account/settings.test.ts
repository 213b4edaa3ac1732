import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectServerProfile, launchOnProfile, PROFILE_URL, selectOption } from './helpers';
import type { PermissionStatus } from '../../../mobile/lib/services';
import { launchApp, launchAsMember, openTab, pressButton, restartApp } from '../../support/app';
import { createBar, listDocuments } from '../../support/documents';
import { adminFirestore } from '../../support/emulators';
import { createMemberPhone, createTestPhone } from '../../support/testPhone';

async function turnOffSwitch(name: string) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);
}

describe('acceptance check 3: unit change', () => {
  test('a bar at "1.0 mi" shows "1.6 km" after the change to km', async () => {
    await createBar({ lat: 51.5275 });
    await launchAsMember({ profile: { distanceUnit: 'mi' } });
    await screen.findByText(/ 1\.0 mi$/);

    await openTab('Profile');
    await selectOption('Kilometres');
    await openTab('Map');

    expect(await screen.findByText(/ 1\.6 km$/)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test.each([
    ['New bars', { notifyNewBars: false, notifyNewEvents: true, notifyReminders: true }],
    ['New events', { notifyNewBars: true, notifyNewEvents: false, notifyReminders: true }],
    ['Event reminders', { notifyNewBars: true, notifyNewEvents: true, notifyReminders: false }],
  ])('turning off "%s" changes only that toggle', async (switchName, expectedFields) => {
    const { phone } = await launchOnProfile();

    await turnOffSwitch(switchName);

    await expectServerProfile(phone, expectedFields);
  });

  test.each([
    ['Kilometres', { distanceUnit: 'km' }],
    ['1 hour before', { reminderLead: '1h' }],
    ['1 day before', { reminderLead: '1d' }],
  ] as const)('choosing "%s" stores %j', async (optionName, expectedFields) => {
    const { phone } = await launchOnProfile();

    await selectOption(optionName);

    await expectServerProfile(phone, expectedFields);
  });

  test('an offline change shows at once with the pending mark', async () => {
    const { phone } = await launchOnProfile();
    phone.connectivity.setConnected(false);

    await turnOffSwitch('New bars');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'New bars' })).not.toBeChecked();
  });

  test("a guest's unit survives a restart", async () => {
    const phone = createTestPhone();
    await launchApp(phone, { url: PROFILE_URL });
    await selectOption('Kilometres');

    await restartApp(phone, { url: PROFILE_URL });

    expect(await screen.findByRole('radio', { name: 'Kilometres' })).toBeChecked();
  });
});

describe('without the notification permission', () => {
  async function launchWithPermission(permission: PermissionStatus) {
    const { phone } = await createMemberPhone();
    phone.notifications.setPermission(permission);
    await launchApp(phone, { url: PROFILE_URL });
    return phone;
  }

  test('the banner opens the system settings after a refusal', async () => {
    const phone = await launchWithPermission('blocked');

    await pressButton('Open Settings');

    expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the banner disappears when its request is granted', async () => {
    await launchWithPermission('undetermined');

    await pressButton('Turn on');

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });

  test('the toggles stay editable', async () => {
    const phone = await launchWithPermission('blocked');

    await turnOffSwitch('New events');

    await expectServerProfile(phone, { notifyNewEvents: false });
  });
});

test('Unblock removes a blocked member from the list and the server', async () => {
  const { account } = await launchOnProfile();
  const blockedUsersPath = `users/${account.userId}/blockedUsers`;
  await adminFirestore
    .doc(`${blockedUsersPath}/author-1`)
    .set({ blockedUserId: 'author-1', displayName: 'Tom Hale', blockedAt: new Date() });
  await pressButton('Blocked members');

  await pressButton('Unblock Tom Hale');

  expect(await screen.findByText('Nobody blocked')).toBeOnTheScreen();
  await waitFor(async () => expect(await listDocuments(blockedUsersPath)).toEqual([]));
});

test('About opens the mail app at the contact address', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await launchApp(createTestPhone({ contactEmail: 'hello@example.com' }), { url: PROFILE_URL });
  await pressButton('About');

  await pressButton('Contact us, hello@example.com');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:hello@example.com');
});
