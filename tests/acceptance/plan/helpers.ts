import type { Bar } from '@bramble/core';
import { screen } from '@testing-library/react-native';

import { foregroundApp, launchApp, pressButton, waitForCache } from '../../support/app';
import { buildDailyHours, SOHO_POSITION } from '../../support/builders';
import { setCurrentTime } from '../../support/clock';
import { createBar, createNeighbourhood, createSavedBar } from '../../support/documents';
import { confirmPicker } from '../../support/FakeDateTimePicker';
import { createMemberPhone } from '../../support/testPhone';

const KM_PER_LATITUDE_DEGREE = 111.195;
const FRIDAY_AFTERNOON = new Date('2027-07-09T15:00+01:00');

export const GUIDE_LINK = { url: 'bramble://guide' };

// Importing this module starts each test of the importing file at the same time.
beforeEach(() => setCurrentTime(FRIDAY_AFTERNOON));

export function foregroundAppAt(instant: string) {
  jest.setSystemTime(new Date(instant));
  foregroundApp();
}

/** Returns the fields of a bar offsetKm north of the phone. 0.37 km is a 6-minute walk. */
export function buildBarAt(name: string, offsetKm: number, overrides: Partial<Bar> = {}) {
  const lat = SOHO_POSITION.lat + offsetKm / KM_PER_LATITUDE_DEGREE;
  return { name, lat, hours: buildDailyHours('17:00', '03:00'), ...overrides };
}

export const ALDER = buildBarAt('Alder', 0);
export const BIRCH = buildBarAt('Birch', 0.37);
export const CEDAR = buildBarAt('Cedar', 0.74);

/** Opens My Guide for a member who has saved a bar for each item of barFields. */
export async function launchWithSavedBars(barFields: Partial<Bar>[], serviceOverrides = {}) {
  const { phone, account } = await createMemberPhone();
  const neighbourhoodId = (await createNeighbourhood()).id;
  const bars = [];
  for (const fields of barFields) {
    const bar = await createBar({ ...fields, neighbourhoodId });
    await createSavedBar(account.userId, bar.id);
    bars.push(bar);
  }
  await launchApp({ ...phone, ...serviceOverrides }, GUIDE_LINK);
  await waitForCache(phone);
  return { phone, account, bars };
}

export async function openPlanForm(barFields: Partial<Bar>[], serviceOverrides = {}) {
  const context = await launchWithSavedBars(barFields, serviceOverrides);
  await pressButton(/^Plan a night/);
  return context;
}

export async function toggleBars(barFields: Partial<Bar>[]) {
  for (const { name } of barFields) {
    await pressButton(new RegExp(`^${name},`));
  }
}

/** Presses the button that opens a date or time picker, and confirms instant in it. */
export async function pickInstant(buttonName: string | RegExp, instant: string) {
  await pressButton(buttonName);
  confirmPicker(new Date(instant));
}

export async function submitPlan() {
  await pressButton('Find my route');
  await screen.findByRole('heading', { name: 'Your plan' });
}

/** Plans a night at every bar of barFields, from 19:00 tonight. */
export async function createPlan(barFields: Partial<Bar>[], serviceOverrides = {}) {
  const context = await openPlanForm(barFields, serviceOverrides);
  await toggleBars(barFields);
  await submitPlan();
  return context;
}

export async function findStopLabels() {
  const stops = await screen.findAllByLabelText(/^Stop \d,/);
  return stops.map((stop) => stop.props.accessibilityLabel);
}
