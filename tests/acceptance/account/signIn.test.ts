import { screen, waitFor } from '@testing-library/react-native';

import {
  createUniqueEmail,
  expectServerProfile,
  fillCredentials,
  launchOnSignIn,
  submitSignIn,
} from './helpers';
import { EMULATOR_FIREBASE_OPTIONS } from '../../../dev/emulators';
import { createFakeConnectivity } from '../../../dev/standIns/fakeConnectivity';
import { createFakeProviderSignIn } from '../../../dev/standIns/fakeProviderSignIn';
import { doublePressButton, fillField, openTab, pressButton } from '../../support/app';
import { createAccount } from '../../support/documents';
import { createTestPhone } from '../../support/testPhone';
import { captureWarnings } from '../../support/warnings';

describe('email sign-in', () => {
  test('ignores spaces around the email', async () => {
    const { email, password } = await createAccount({ displayName: 'Maya Okafor' });
    await launchOnSignIn(createTestPhone());

    await submitSignIn({ email: ` ${email} `, password });

    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  });

  test('a wrong password shows a toast and keeps the email', async () => {
    captureWarnings();
    const { email } = await createAccount();
    await launchOnSignIn(createTestPhone());

    await submitSignIn({ email, password: 'wrong-password' });

    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('is refused offline', async () => {
    captureWarnings();
    const account = await createAccount();
    const phone = createTestPhone({ connectivity: createFakeConnectivity(false) });
    await launchOnSignIn(phone);

    await submitSignIn(account);

    expect(await screen.findByText('Sign-in is not available offline')).toBeOnTheScreen();
    expect(phone.firebase.auth.currentUser).toBeNull();
  });

  test('switching to Register keeps the typed text', async () => {
    await launchOnSignIn(createTestPhone());
    await fillCredentials({ email: 'maya@example.com', password: 'test-password' });

    await openTab('Register');

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('test-password');
  });

  test('the password is masked until Show password is pressed', async () => {
    await launchOnSignIn(createTestPhone());
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Google sign-in', () => {
  test.each([
    { name: 'Sam Rivers', displayName: 'Sam Rivers' },
    { name: undefined, displayName: 'Member' },
  ])('with name $name creates the profile $displayName', async ({ name, displayName }) => {
    const email = createUniqueEmail();
    const phone = createTestPhone({ providerSignIn: createFakeProviderSignIn({ email, name }) });
    await launchOnSignIn(phone);

    await pressButton('Continue with Google');

    expect(await screen.findByText(displayName)).toBeOnTheScreen();
    await expectServerProfile(phone, { email, displayName });
  });

  test('cancelling stays on Sign In', async () => {
    const requestCredential = jest.fn().mockResolvedValue(null);
    await launchOnSignIn(createTestPhone({ providerSignIn: { requestCredential } }));

    await pressButton('Continue with Google');

    await waitFor(() => expect(requestCredential).toHaveBeenCalledTimes(1));
    expect(
      await screen.findByRole('button', { name: 'Continue with Google', busy: false }),
    ).toBeOnTheScreen();
  });

  test('is hidden when the build has no provider', async () => {
    await launchOnSignIn(createTestPhone({ providerSignIn: null }));

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function openResetPassword(email: string) {
    await launchOnSignIn(createTestPhone());
    await fillField('Email', email);
    await pressButton('Forgot password?');
  }

  async function listSentEmails(recipientEmail: string) {
    const response = await fetch(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${EMULATOR_FIREBASE_OPTIONS.projectId}/oobCodes`,
    );
    const { oobCodes } = (await response.json()) as { oobCodes: { email: string }[] };
    return oobCodes.filter(({ email }) => email === recipientEmail);
  }

  test('a double tap sends one link to the email typed into Sign In', async () => {
    const { email } = await createAccount();
    await openResetPassword(email);

    await doublePressButton('Send reset link');

    await screen.findByText('Check your inbox');
    expect(await listSentEmails(email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });

  test('an unknown email gets the same confirmation', async () => {
    await openResetPassword(createUniqueEmail());

    await pressButton('Send reset link');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });
});
