import { screen } from '@testing-library/react-native';

import {
  ALDER,
  BIRCH,
  buildBarAt,
  CEDAR,
  createPlan,
  findStopLabels,
  pickInstant,
} from './helpers';
import { pressButton } from '../../support/app';
import { buildDailyHours } from '../../support/builders';
import { archiveBar } from '../../support/testUsers';

const THIRD_SHIFT = buildBarAt('Third Shift', 0.37, { hours: buildDailyHours('23:00', '05:00') });

describe('an infeasible plan', () => {
  test.each([
    ['Third Shift opens at 23:00', buildDailyHours('23:00', '05:00')],
    ['Third Shift closes at 19:30', buildDailyHours('12:00', '19:30')],
    ['Third Shift is closed that day', [{ day: 6, open: '17:00', close: '23:00' }]],
  ])('says "%s"', async (reason, hours) => {
    await createPlan([ALDER, { ...THIRD_SHIFT, hours }]);

    expect(screen.getByRole('heading', { name: reason })).toBeOnTheScreen();
  });

  test('is routed once the bar is removed', async () => {
    await createPlan([ALDER, BIRCH, THIRD_SHIFT]);

    await pressButton('Remove Third Shift');

    expect(await screen.findByText('2 bars · 19:00 to 21:06')).toBeOnTheScreen();
  });

  test('returns to the form when removing the bar would leave only one', async () => {
    await createPlan([ALDER, THIRD_SHIFT]);

    await pressButton('Remove Third Shift');

    expect(await screen.findByRole('button', { name: /^Alder,/ })).toBeSelected();
    expect(screen.getByRole('button', { name: /^Third Shift,/ })).not.toBeSelected();
  });

  test('is routed once the start is late enough', async () => {
    await createPlan([ALDER, THIRD_SHIFT]);

    await pickInstant('Change the start', '2027-07-09T22:00+01:00');

    expect(await findStopLabels()).toEqual([
      'Stop 1, Alder, 22:00 to 23:00',
      'Stop 2, Third Shift, 23:06 to 00:06',
    ]);
  });

  test('is routed once it moves to a day on which the bar opens', async () => {
    await createPlan([ALDER, { ...BIRCH, hours: [{ day: 6, open: '17:00', close: '23:00' }] }]);

    await pickInstant('Change the day', '2027-07-10T12:00+01:00');

    expect(await screen.findByText('2 bars · 19:00 to 21:06')).toBeOnTheScreen();
  });

  test('refuses a new start in the past', async () => {
    await createPlan([ALDER, THIRD_SHIFT]);

    await pickInstant('Change the start', '2027-07-09T14:00+01:00');

    expect(
      await screen.findByText('That time has passed. Choose a later start.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/every order from 19:00/)).toBeOnTheScreen();
  });
});

describe('a bar archived after planning', () => {
  test('is dropped with a notice', async () => {
    const { bars } = await createPlan([ALDER, BIRCH, CEDAR]);

    await archiveBar(bars[1]);

    expect(await screen.findByText('A bar has left the guide')).toBeOnTheScreen();
    expect(await findStopLabels()).toEqual([
      'Stop 1, Alder, 19:00 to 20:00',
      'Stop 2, Cedar, 20:12 to 21:12',
    ]);
  });

  test('leads to saving more bars when only one remains', async () => {
    const { bars } = await createPlan([ALDER, BIRCH]);

    await archiveBar(bars[1]);
    await pressButton('Choose bars');

    expect(await screen.findByText('Save a few more bars')).toBeOnTheScreen();
  });
});
