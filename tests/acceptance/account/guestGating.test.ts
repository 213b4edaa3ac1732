import { screen } from '@testing-library/react-native';
import { beforeAuthStateChanged } from 'firebase/auth';

import { fillCredentials, fillRegistration, submitSignIn } from './helpers';
import {
  doublePressButton,
  launchApp,
  openTab,
  pressButton,
  waitForCache,
} from '../../support/app';
import { findListedBarNames } from '../../support/barList';
import { createAccount, createBar, listDocuments } from '../../support/documents';
import { createTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

async function pressSaveAsGuest() {
  const bar = await createBar({ name: 'The Copper Heron' });
  const phone = createTestPhone();
  await launchApp(phone, { url: `bramble://bar/${bar.id}` });
  await pressButton('Save The Copper Heron');
  return { bar, phone };
}

async function openGuideFromBarDetail() {
  await pressButton('Back');
  await openTab('My Guide');
}

describe('acceptance check 10: guest gating', () => {
  test('Save opens Sign In, which names the bar', async () => {
    await pressSaveAsGuest();

    expect(await screen.findByText('Sign in to save The Copper Heron.')).toBeOnTheScreen();
  });

  test('the bar appears in Saved Bars after sign-in', async () => {
    const account = await createAccount();
    await pressSaveAsGuest();

    await submitSignIn(account);

    await openGuideFromBarDetail();
    expect(await findListedBarNames()).toEqual(['The Copper Heron']);
  });
});

test('the save reaches the server after a registration', async () => {
  const { bar, phone } = await pressSaveAsGuest();
  await fillRegistration();

  await pressButton('Create account');

  await waitUntil(async () => {
    const userId = phone.firebase.auth.currentUser?.uid;
    expect(await listDocuments(`users/${userId}/savedBars`)).toMatchObject([{ barId: bar.id }]);
  });
});

test('a double tap on Sign in returns to Bar Detail and no further', async () => {
  const account = await createAccount();
  const { phone } = await pressSaveAsGuest();
  await fillCredentials(account);

  await doublePressButton('Sign in');

  await screen.findByRole('button', { name: 'Unsave The Copper Heron' });
  await waitForCache(phone);
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('closing Sign In drops the save', async () => {
  const account = await createAccount();
  await pressSaveAsGuest();

  await pressButton('Close');

  await openGuideFromBarDetail();
  await pressButton('Sign in');
  await submitSignIn(account);
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('closing Sign In during the request drops the save', async () => {
  const account = await createAccount();
  const { phone } = await pressSaveAsGuest();
  let resumeSignIn = () => {};
  const signInBarrier = new Promise<void>((resolve) => (resumeSignIn = resolve));
  beforeAuthStateChanged(phone.firebase.auth, () => signInBarrier);
  await submitSignIn(account);

  await pressButton('Close');
  resumeSignIn();

  await openGuideFromBarDetail();
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
