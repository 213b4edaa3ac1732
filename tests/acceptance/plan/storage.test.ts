import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import {
  ALDER,
  BIRCH,
  createPlan,
  findStopLabels,
  GUIDE_LINK,
  openPlanForm,
  pickInstant,
  foregroundAppAt,
  submitPlan,
  toggleBars,
} from './helpers';
import { doublePressButton, pressButton, restartApp } from '../../support/app';
import { signInPhone } from '../../support/testPhone';
import { captureWarnings } from '../../support/warnings';

test('Back from a new plan returns to Saved Bars, which summarises it', async () => {
  await createPlan([ALDER, BIRCH]);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Your plan · Tonight, 2 bars · 19:00 to 21:06' }),
  ).toBeOnTheScreen();
});

test('a double tap on Find my route opens one plan screen', async () => {
  await openPlanForm([ALDER, BIRCH]);
  await toggleBars([ALDER, BIRCH]);

  await doublePressButton('Find my route');

  expect(await screen.findAllByText('Your plan', { includeHiddenElements: true })).toHaveLength(1);
});

test('a plan made offline survives an offline restart', async () => {
  const { phone } = await openPlanForm([ALDER, BIRCH]);
  phone.connectivity.setConnected(false);
  await toggleBars([ALDER, BIRCH]);
  await submitPlan();

  await restartApp(phone, GUIDE_LINK);
  await pressButton(/^Your plan/);

  expect(await findStopLabels()).toEqual([
    'Stop 1, Alder, 19:00 to 20:00',
    'Stop 2, Birch, 20:06 to 21:06',
  ]);
});

test('on a full disk the plan is shown with a warning', async () => {
  const { phone } = await openPlanForm([ALDER, BIRCH]);
  await toggleBars([ALDER, BIRCH]);
  captureWarnings();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await submitPlan();

  expect(await screen.findByText('We couldn’t store that on your phone')).toBeOnTheScreen();
  expect(await findStopLabels()).toHaveLength(2);
});

test('Clear plan removes it after a confirmation', async () => {
  await createPlan([ALDER, BIRCH]);

  await pressButton('Clear plan');
  await pressButton('Clear');

  expect(await screen.findByRole('button', { name: /^Plan a night,/ })).toBeOnTheScreen();
});

test('sign-out clears the plan', async () => {
  const { phone, account } = await createPlan([ALDER, BIRCH]);

  await signOut(phone.firebase.auth);
  await screen.findByRole('button', { name: 'Sign in' });
  await signInPhone(phone, account);

  expect(await screen.findByRole('button', { name: /^Plan a night,/ })).toBeOnTheScreen();
});

test('the plan expires at 06:00 the next morning', async () => {
  await createPlan([ALDER, BIRCH]);

  foregroundAppAt('2027-07-10T06:00+01:00');

  expect(await screen.findByText('No night planned')).toBeOnTheScreen();
});

test('a plan that runs past 06:00 is kept until its last stop ends', async () => {
  await openPlanForm([
    { ...ALDER, hours: [] },
    { ...BIRCH, hours: [] },
  ]);
  await toggleBars([ALDER, BIRCH]);
  await pickInstant('Start, 19:00', '2027-07-09T05:00+01:00');
  await submitPlan();

  foregroundAppAt('2027-07-10T07:00+01:00');

  expect(screen.getByText('2 bars · 05:00 to 07:06')).toBeOnTheScreen();
});
