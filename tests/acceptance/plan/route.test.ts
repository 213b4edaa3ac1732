import { screen } from '@testing-library/react-native';

import {
  ALDER,
  BIRCH,
  buildBarAt,
  CEDAR,
  createPlan,
  findStopLabels,
  openPlanForm,
  pickInstant,
  submitPlan,
  toggleBars,
} from './helpers';
import { pressButton } from '../../support/app';
import { buildDailyHours } from '../../support/builders';
import { getMapProps } from '../../support/FakeMapView';

const GIMLET = { name: 'Gimlet', tastingNote: 'Gin and lime' };
const DISTANT_BAR = buildBarAt('Rowan', 2.46);

test('the map numbers the bars in the order with the least walking', async () => {
  await createPlan([ALDER, CEDAR, BIRCH]);

  expect(getMapProps()).toMatchObject({
    routeStops: [{ lat: ALDER.lat }, { lat: BIRCH.lat }, { lat: CEDAR.lat }],
    isInteractive: false,
  });
});

test('a build without a map still shows the timeline', async () => {
  await createPlan([ALDER, BIRCH], { MapView: null });

  expect(await findStopLabels()).toEqual([
    'Stop 1, Alder, 19:00 to 20:00',
    'Stop 2, Birch, 20:06 to 21:06',
  ]);
  expect(screen.getByText('Walk about 6 min')).toBeOnTheScreen();
});

test.each([
  ['23:30', ['Stop 1, Alder, 23:30 to 00:30', 'Stop 2, Birch, 00:36 to 01:36']],
  ['00:30', ['Stop 1, Alder, 00:30 to 01:30', 'Stop 2, Birch, 01:36 to 02:36']],
])("a plan from %s on Friday night uses Friday's hours after midnight", async (time, expected) => {
  const hours = [{ day: 5, open: '18:00', close: '03:00' }];
  await openPlanForm([
    { ...ALDER, hours },
    { ...BIRCH, hours },
  ]);
  await toggleBars([ALDER, BIRCH]);

  await pickInstant('Start, 19:00', `2027-07-09T${time}+01:00`);
  await submitPlan();

  expect(await findStopLabels()).toEqual(expected);
});

test('an early-closing bar goes first although the walk is longer', async () => {
  await createPlan([
    ALDER,
    CEDAR,
    buildBarAt('Early', 0.55, { hours: buildDailyHours('12:00', '20:00') }),
  ]);

  expect(await findStopLabels()).toEqual([
    'Stop 1, Early, 19:00 to 20:00',
    'Stop 2, Cedar, 20:03 to 21:03',
    'Stop 3, Alder, 21:15 to 22:15',
  ]);
});

test('a stop says what to order', async () => {
  await createPlan([{ ...ALDER, signatureDrink: GIMLET }, BIRCH]);

  expect(screen.getByRole('button', { name: /^Stop 1,/ })).toHaveTextContent(/Order the Gimlet/);
});

test('a bar without listed hours is marked', async () => {
  await createPlan([ALDER, { ...BIRCH, hours: [] }]);

  expect(screen.getByRole('button', { name: /^Stop 2,/ })).toHaveTextContent(/Hours not listed/);
});

test('a leg over 30 minutes suggests transport', async () => {
  await createPlan([ALDER, DISTANT_BAR]);

  expect(screen.getByText('Walk about 40 min')).toBeOnTheScreen();
  expect(screen.getByText('Or take the Tube or a cab')).toBeOnTheScreen();
});

test.each([
  ['walking', BIRCH],
  ['transit', DISTANT_BAR],
])('Directions opens a %s route to the next bar', async (travelMode, bar) => {
  const { phone } = await createPlan([ALDER, bar]);

  await pressButton(`Directions to ${bar.name}`);

  expect(phone.system.openDirections).toHaveBeenCalledWith(
    expect.objectContaining(bar),
    travelMode,
  );
});

test('a stop opens Bar Detail', async () => {
  await createPlan([ALDER, BIRCH]);

  await pressButton(/^Stop 2,/);

  expect(await screen.findByRole('heading', { name: 'Birch' })).toBeOnTheScreen();
});

test('Share sends the plan as text', async () => {
  const { phone } = await createPlan([
    { ...ALDER, signatureDrink: GIMLET },
    { ...BIRCH, hours: [] },
  ]);

  await pressButton('Share');

  expect(phone.system.shareText).toHaveBeenCalledWith(`Our night out, Friday 9 July

19:00 Alder
12 Lexington Street, W1F 0LD
Order the Gimlet

Walk about 6 min

20:06 Birch
12 Lexington Street, W1F 0LD
Hours not listed`);
});
