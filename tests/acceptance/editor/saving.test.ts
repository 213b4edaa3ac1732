import type { Bar } from '@bramble/core';
import { act, screen } from '@testing-library/react-native';

import {
  confirmPublish,
  expectFieldError,
  expectRowLabels,
  openForm,
  pressSave,
  saveForm,
  spyOnFetch,
} from './helpers';
import { doublePressButton, fillField, pressButton } from '../../support/app';
import {
  createBar,
  createDraftBar,
  createReview,
  getBar,
  listDocuments,
} from '../../support/documents';
import { createTestEditor } from '../../support/testUsers';
import { captureWarnings } from '../../support/warnings';

const CONFLICT_TITLE = 'Not saved: another editor changed this';

const sendRequest = globalThis.fetch;

async function editBarName() {
  const bar = await createBar({ name: 'Cordial' });
  const { phone } = await openForm('Bars', 'Cordial');
  await fillField('Name', 'Cordial Club');
  return { bar, phone };
}

/** Snapshots arrive in order, so a new bar count shows that the form has every earlier change. */
async function waitForLatestSnapshot({ neighbourhoodId }: Bar) {
  await createBar({ neighbourhoodId });
  await screen.findByText('2 bars · Published');
}

test('the list shows a saved change', async () => {
  await editBarName();

  await saveForm();
  await pressButton('Back');

  await expectRowLabels(['Cordial Club, Soho, Published']);
});

test('leaving with unsaved edits asks first', async () => {
  await editBarName();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a double tap on Save sends one request', async () => {
  await editBarName();
  const fetchSpy = spyOnFetch();

  await doublePressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('repeating a save whose response was lost creates one item', async () => {
  captureWarnings();
  await openForm('Events', 'New event');
  await fillField('Title', 'Agave Nights');
  spyOnFetch().mockImplementationOnce(async (url, options) => {
    await sendRequest(url, options);
    throw new TypeError('Network request failed');
  });
  await pressSave();
  await screen.findByText(/^We couldn’t reach Bramble/);

  await saveForm();

  expect(await listDocuments('events')).toMatchObject([{ title: 'Agave Nights', revision: 1 }]);
});

test("the server's invalidField is shown under its field", async () => {
  await editBarName();
  // The form and the server share a schema, so only an altered request gets this error.
  spyOnFetch().mockImplementationOnce((url, options) =>
    sendRequest(url, { ...options, body: String(options?.body).replace('W1F 0LD', 'W1F') }),
  );

  await pressSave();

  await expectFieldError('Postcode', 'Some of those details aren’t valid.');
});

test('a rating change neither resets the form nor refuses its save', async () => {
  const { bar } = await editBarName();

  await createReview({ barId: bar.id, rating: 5 });
  await waitForLatestSnapshot(bar);
  await saveForm();

  expect(await getBar(bar.id)).toMatchObject({ name: 'Cordial Club', ratingSum: 5 });
});

test('going offline disables Save', async () => {
  const { phone } = await editBarName();

  act(() => phone.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('edits made before going offline can be saved after a reconnect', async () => {
  const { bar, phone } = await editBarName();

  act(() => phone.connectivity.setConnected(false));
  await screen.findByText('Saving needs a connection. Your edits will stay here.');
  act(() => phone.connectivity.setConnected(true));
  await waitForLatestSnapshot(bar);
  await saveForm();

  expect(await getBar(bar.id)).toMatchObject({ name: 'Cordial Club' });
});

describe("another editor's newer save", () => {
  async function saveAsOtherEditor(bar: Bar) {
    const otherEditor = await createTestEditor();
    await otherEditor.api.saveBar({ ...bar, addressText: '1 New Street', expectedRevision: 1 });
  }

  async function causeConflict() {
    const { bar } = await editBarName();
    await saveAsOtherEditor(bar);
    await pressSave();
    await screen.findByText(CONFLICT_TITLE);
    return bar;
  }

  test('refuses the save and keeps the text of the form', async () => {
    const bar = await causeConflict();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cordial Club');
    expect(await getBar(bar.id)).toMatchObject({ name: 'Cordial', revision: 2 });
  });

  test('"Keep my edits" lets the changes of both editors be saved', async () => {
    const bar = await causeConflict();

    await pressButton('Keep my edits');
    await saveForm();

    expect(await getBar(bar.id)).toMatchObject({
      name: 'Cordial Club',
      addressText: '1 New Street',
    });
  });

  test('"Discard my edits" loads the newer version', async () => {
    await causeConflict();

    await pressButton('Discard my edits');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cordial');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1 New Street');
  });

  test('stops an unedited form from publishing text that it has not shown', async () => {
    const bar = await createDraftBar();
    await openForm('Bars', bar.name);
    await saveAsOtherEditor(bar);

    await confirmPublish();

    await screen.findByText(CONFLICT_TITLE);
    expect(await getBar(bar.id)).toMatchObject({ status: 'draft' });
  });
});
