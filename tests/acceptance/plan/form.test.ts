import { screen, userEvent } from '@testing-library/react-native';

import {
  ALDER,
  BIRCH,
  buildBarAt,
  CEDAR,
  findStopLabels,
  launchWithSavedBars,
  openPlanForm,
  pickInstant,
  foregroundAppAt,
  submitPlan,
  toggleBars,
} from './helpers';
import { pressButton } from '../../support/app';

test('Saved Bars does not offer a plan for one bar', async () => {
  await launchWithSavedBars([ALDER]);

  expect(await screen.findByText('Alder')).toBeOnTheScreen();
  expect(screen.queryByText('Plan a night')).not.toBeOnTheScreen();
});

test('the chosen day, start and stay set the times of the plan', async () => {
  await openPlanForm([ALDER, BIRCH]);

  await pickInstant('Day, Tonight', '2027-07-10T12:00+01:00');
  await pickInstant('Start, 19:00', '2027-07-10T20:30+01:00');
  await userEvent.press(screen.getByRole('radio', { name: '45 minutes' }));
  await toggleBars([ALDER, BIRCH]);
  await submitPlan();

  expect(screen.getByRole('heading', { name: 'Sat 10 Jul' })).toBeOnTheScreen();
  expect(await findStopLabels()).toEqual([
    'Stop 1, Alder, 20:30 to 21:15',
    'Stop 2, Birch, 21:21 to 22:06',
  ]);
});

test('each bar shows its hours on the chosen day', async () => {
  await openPlanForm([ALDER, { ...BIRCH, hours: [{ day: 6, open: '12:00', close: '23:00' }] }]);

  await pickInstant('Day, Tonight', '2027-07-10T12:00+01:00');

  expect(
    await screen.findByRole('button', { name: 'Birch, 12:00–23:00 · Soho' }),
  ).toBeOnTheScreen();
});

test('one bar is refused', async () => {
  await openPlanForm([ALDER, BIRCH]);
  await toggleBars([ALDER]);

  await pressButton('Find my route');

  expect(await screen.findByText('Choose at least 2.')).toBeOnTheScreen();
});

test('a seventh bar is refused', async () => {
  const bars = [1, 2, 3, 4, 5, 6, 7].map((index) => buildBarAt(`Bar ${index}`, index / 10));
  await openPlanForm(bars);

  await toggleBars(bars);

  expect(await screen.findByText('6 bars is plenty for one night')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Bar 7,/ })).not.toBeSelected();
});

test('a start in the past is refused', async () => {
  await openPlanForm([ALDER, BIRCH]);
  await toggleBars([ALDER, BIRCH]);

  await pickInstant('Start, 19:00', '2027-07-09T14:00+01:00');
  await pressButton('Find my route');

  expect(await screen.findByText('That time has passed. Choose a later start.')).toBeOnTheScreen();
});

test('going back with bars chosen asks before discarding them', async () => {
  await openPlanForm([ALDER, BIRCH]);
  await toggleBars([ALDER]);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Edit adds a bar to a night in progress and keeps its bars and start', async () => {
  await openPlanForm([ALDER, BIRCH, CEDAR]);
  await toggleBars([ALDER, BIRCH]);
  await submitPlan();
  foregroundAppAt('2027-07-09T20:30+01:00');

  await pressButton('Edit');
  await toggleBars([CEDAR]);
  await submitPlan();

  expect(screen.getByText('3 bars · 19:00 to 22:12')).toBeOnTheScreen();
});
