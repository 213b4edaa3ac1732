import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import {
  launchBarDetail,
  launchBarDetailAsMember,
  launchWithOwnReview,
  saveReview,
  selectRating,
  setConnected,
  TEXT_LABEL,
  waitForEditorToClose,
  waitForTextRemoval,
} from './helpers';
import { doublePressButton, fillField, foregroundApp, pressButton } from '../../support/app';
import { setCurrentTime } from '../../support/clock';
import { createAccount, createBar, createReview, listDocuments } from '../../support/documents';
import { confirmPicker, getPickerProps } from '../../support/FakeDateTimePicker';
import { createTestPhone, signInPhone } from '../../support/testPhone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
}));

async function openEmptyEditor() {
  const bar = await createBar();
  const { phone } = await launchBarDetailAsMember(bar.id);
  await pressButton('Write review');
  return phone;
}

test('selecting a star shows its rating', async () => {
  await openEmptyEditor();

  await selectRating(4);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('4 stars, Very good');
  expect(screen.getByText('Very good')).toBeOnTheScreen();
});

test('selecting a star plays a haptic', async () => {
  await openEmptyEditor();
  jest.mocked(impactAsync).mockClear();

  await selectRating(4);

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('saving without a rating shows an error and keeps the text', async () => {
  await openEmptyEditor();
  await fillField(TEXT_LABEL, 'Lovely.');

  await pressButton('Save review');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a star rating first');
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Lovely.');
});

test('text of 1,001 characters is counted and refused', async () => {
  await openEmptyEditor();
  await selectRating(4);
  await fillField(TEXT_LABEL, 'a'.repeat(1001));

  await pressButton('Save review');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 1000 characters.');
  expect(screen.getByText('1001 / 1000')).toBeOnTheScreen();
});

test('a double tap on Save closes only the editor', async () => {
  setConnected(await openEmptyEditor(), false);
  await selectRating(4);

  await doublePressButton('Save review');

  await waitForEditorToClose();
  expect(screen.getByRole('button', { name: 'Edit your review' })).toBeOnTheScreen();
});

describe('visit date', () => {
  test('the picker is limited to the date in London', async () => {
    setConnected(await openEmptyEditor(), false);
    setCurrentTime(new Date('2027-07-09T23:30:00Z'));
    foregroundApp();

    await pressButton(/^Visited,/);

    expect(getPickerProps().maximumDate).toEqual(new Date('2027-07-10T11:00:00Z'));
  });

  test('the picked instant is saved as its date in London', async () => {
    await openEmptyEditor();
    await selectRating(4);
    await pressButton(/^Visited,/);

    confirmPicker(new Date('2020-07-09T23:30:00Z'));
    await saveReview();

    await waitForTextRemoval('Pending');
    expect(await listDocuments('reviews')).toMatchObject([{ visitDate: '2020-07-10' }]);
  });

  test('a future date shows an error', async () => {
    await openEmptyEditor();
    await pressButton(/^Visited,/);

    confirmPicker(new Date('2999-01-01T12:00:00Z'));

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });
});

describe('closing', () => {
  test('an unedited review needs no confirmation', async () => {
    await launchWithOwnReview();
    await pressButton('Edit your review');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Edit your review' })).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await openEmptyEditor();
    await fillField(TEXT_LABEL, 'Lovely.');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Lovely.');
  });

  test('"Discard" leaves the review unchanged', async () => {
    await launchWithOwnReview({ text: 'Original text.' });
    await pressButton('Edit your review');
    await fillField(TEXT_LABEL, 'Edited text.');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('Original text.')).toBeOnTheScreen();
  });
});

test('an offline launch pre-fills the existing review', async () => {
  const { bar, phone } = await launchWithOwnReview({ text: 'Worth the stairs.' });
  screen.unmount();
  phone.connectivity.setConnected(false);
  await launchBarDetail(phone, bar.id);

  await pressButton('Write review');

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Worth the stairs.');
});

describe('for a reviewer who is signed out', () => {
  async function launchAsGuest() {
    const bar = await createBar();
    const account = await createAccount();
    await createReview({ barId: bar.id, userId: account.userId, rating: 3, text: 'Stored text.' });
    const phone = createTestPhone();
    await launchBarDetail(phone, bar.id);
    return { phone, account };
  }

  /** Types into the editor before the member's data arrives, then lets it arrive. */
  async function typeBeforeSync(text: string) {
    const { phone, account } = await launchAsGuest();
    setConnected(phone, false);
    await signInPhone(phone, account);
    await pressButton('Write review');
    await fillField(TEXT_LABEL, text);
    setConnected(phone, true);
    await screen.findByRole('radio', { name: '3 stars, Good', checked: true });
  }

  test('Write review continues to the pre-filled editor after sign-in', async () => {
    const { account } = await launchAsGuest();
    await pressButton('Write review');

    await fillField('Email', account.email);
    await fillField('Password', account.password);
    await pressButton('Sign in');

    expect(await screen.findByDisplayValue('Stored text.')).toBeOnTheScreen();
  });

  test('a review that arrives late does not overwrite typed text', async () => {
    await typeBeforeSync('Typed text.');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Typed text.');
  });

  test('a review that arrives late does not disable the discard confirmation', async () => {
    await typeBeforeSync('Typed text.');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
