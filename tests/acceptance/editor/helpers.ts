import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FormField } from '../../../mobile/components/FormField';
import type { MapViewport, Services } from '../../../mobile/lib/services';
import { fillField, launchApp, pressButton } from '../../support/app';
import { getCellIndex } from '../../support/barList';
import { getMapProps } from '../../support/FakeMapView';
import { createMemberPhone } from '../../support/testPhone';

type Section = 'Bars' | 'Events' | 'Neighbourhoods' | 'Reports';

export const PROFILE_LINK = { url: 'bramble://profile' };

const ROW_LABEL_PATTERN = /, (Draft|Published|Cancelled|Archived)$/;

let fetchSpy: jest.SpiedFunction<typeof fetch> | undefined;

afterEach(() => fetchSpy?.mockRestore());

/** Observes the calls of callables during the current test. */
export function spyOnFetch() {
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  return fetchSpy;
}

/** Faster than pressButton, for the navigation that precedes every test. */
async function pressByLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Launches the app for a new editor, and opens one section of the console. */
export async function openConsole(section: Section, serviceOverrides: Partial<Services> = {}) {
  const { phone, account } = await createMemberPhone({ role: 'editor' });
  await launchApp({ ...phone, ...serviceOverrides }, PROFILE_LINK);
  await pressByLabel('Editor Console');
  await pressByLabel(new RegExp(`^${section}( \\d+)?, tab`));
  return { phone, account };
}

/** Opens the console, then the form behind the row or the New button whose label starts with title. */
export async function openForm(
  section: Section,
  title: string,
  serviceOverrides?: Partial<Services>,
) {
  const session = await openConsole(section, serviceOverrides);
  await pressByLabel(new RegExp(`^${title}(,|$)`));
  await screen.findByText(/^Save (draft|changes)$/);
  return session;
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
}

export function pressSave() {
  return pressButton(/^Save (draft|changes)$/);
}

export async function saveForm() {
  await pressSave();
  await screen.findByText('Changes saved');
}

export async function confirmPublish() {
  await pressButton('Publish');
  await pressButton('Publish now');
}

export function moveMap(viewport: Partial<MapViewport>) {
  act(() => getMapProps().onViewportChange?.(viewport as MapViewport));
}

export function expectRowLabels(expectedLabels: (string | RegExp)[]) {
  return waitFor(() => {
    const rows = screen
      .queryAllByLabelText(ROW_LABEL_PATTERN)
      .sort((a, b) => getCellIndex(a) - getCellIndex(b));
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(
      expectedLabels.map((label) =>
        label instanceof RegExp ? expect.stringMatching(label) : label,
      ),
    );
  });
}

/** Waits until the first field with this label has expectedMessage as its error. */
export function expectFieldError(label: string, expectedMessage: string | undefined) {
  return waitFor(() => {
    const [field] = screen
      .UNSAFE_getAllByType(FormField)
      .filter(({ props }) => props.label === label);
    expect(field.props.errorMessage).toBe(expectedMessage);
  });
}
