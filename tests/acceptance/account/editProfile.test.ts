import type { Profile } from '@bramble/core';
import { screen } from '@testing-library/react-native';

import { expectServerProfile, launchOnProfile } from './helpers';
import { doublePressButton, fillField, openTab, pressButton } from '../../support/app';
import { createNeighbourhood } from '../../support/documents';
import { adminFirestore } from '../../support/emulators';

async function openEditProfile(profile?: Partial<Profile>) {
  const member = await launchOnProfile(profile);
  await pressButton('Edit profile');
  return member;
}

test('saving stores the trimmed display name', async () => {
  const { phone } = await openEditProfile();
  await fillField('Display name', '  Maya Okafor ');

  await pressButton('Save profile');

  await expectServerProfile(phone, { displayName: 'Maya Okafor' });
});

test('a double tap on Save profile returns to Profile and no further', async () => {
  const { phone } = await openEditProfile();
  await fillField('Display name', 'Sam Reid');

  await doublePressButton('Save profile');

  await expectServerProfile(phone, { displayName: 'Sam Reid' });
  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test('an offline edit shows on Profile with the pending mark', async () => {
  const { phone } = await openEditProfile();
  phone.connectivity.setConnected(false);
  await fillField('Display name', 'Maya Okafor');

  await pressButton('Save profile');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a display name of 41 characters is refused', async () => {
  await openEditProfile();
  await fillField('Display name', 'M'.repeat(41));

  await pressButton('Save profile');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 40 characters.');
});

test('Remove photo clears avatarUrl', async () => {
  const { phone } = await openEditProfile({ avatarUrl: 'data:image/jpeg;base64,AAAA' });

  await pressButton('Remove photo');
  await pressButton('Save profile');

  await expectServerProfile(phone, { avatarUrl: null });
});

test('saving keeps a field that another phone changed while the form was open', async () => {
  const { phone, account } = await openEditProfile({ avatarUrl: 'data:image/jpeg;base64,AAAA' });
  await pressButton('Remove photo');
  await adminFirestore.doc(`users/${account.userId}`).update({ displayName: 'Sam Reid' });

  await pressButton('Save profile');

  await expectServerProfile(phone, { displayName: 'Sam Reid', avatarUrl: null });
});

test('the chosen home neighbourhood is listed first on the map', async () => {
  await createNeighbourhood({ name: 'Brixton' });
  await createNeighbourhood({ name: 'Shoreditch' });
  await openEditProfile();

  await pressButton(/No home neighbourhood/);
  await pressButton('Shoreditch');
  await pressButton('Save profile');

  await openTab('Map');
  await pressButton(/choose a neighbourhood/);
  const rows = await screen.findAllByRole('button', { name: /^(Brixton|Shoreditch),/ });
  expect(rows[0]).toHaveAccessibleName('Shoreditch, 0 bars · Home');
});

test('going back with unsaved changes asks first', async () => {
  await openEditProfile();
  await fillField('Display name', 'Maya Okafor');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
