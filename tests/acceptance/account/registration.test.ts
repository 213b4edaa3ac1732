import { screen } from '@testing-library/react-native';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import {
  createUniqueEmail,
  expectServerProfile,
  fillRegistration,
  launchOnSignIn,
  PROFILE_URL,
} from './helpers';
import { doublePressButton, launchApp, pressButton } from '../../support/app';
import { createAccount } from '../../support/documents';
import { createTestPhone } from '../../support/testPhone';
import { captureWarnings } from '../../support/warnings';

test('registration creates a profile with the typed name and the default preferences', async () => {
  const email = createUniqueEmail();
  const phone = createTestPhone();
  await launchOnSignIn(phone);
  await fillRegistration({ displayName: 'Maya Okafor', email });

  await pressButton('Create account');

  await expectServerProfile(phone, {
    email,
    displayName: 'Maya Okafor',
    role: 'member',
    distanceUnit: 'mi',
    notifyNewBars: true,
    notifyNewEvents: true,
    notifyReminders: true,
    reminderLead: 'both',
  });
});

test('a double tap on Create account registers without an error', async () => {
  await launchOnSignIn(createTestPhone());
  await fillRegistration({ displayName: 'Maya Okafor' });

  await doublePressButton('Create account');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a registration interrupted before the profile exists completes at launch as "Member"', async () => {
  const phone = createTestPhone();
  await createUserWithEmailAndPassword(phone.firebase.auth, createUniqueEmail(), 'test-password');

  await launchApp(phone, { url: PROFILE_URL });

  expect(await screen.findByText('Member')).toBeOnTheScreen();
  await expectServerProfile(phone, { displayName: 'Member' });
});

test('an email that already has an account shows a toast', async () => {
  captureWarnings();
  const { email } = await createAccount();
  await launchOnSignIn(createTestPhone());
  await fillRegistration({ email });

  await pressButton('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That email already has an account. Try signing in.',
  );
});

test.each([
  [{ displayName: 'M' }, 'Use at least 2 characters.'],
  [{ email: 'maya@example' }, 'Enter an email address, like you@example.com.'],
  [{ password: '1234567' }, 'Use at least 8 characters.'],
])('registering with %j shows the field error "%s"', async (values, expectedMessage) => {
  await launchOnSignIn(createTestPhone());
  await fillRegistration(values);

  await pressButton('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
