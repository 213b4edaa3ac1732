import type { CatalogEvent } from '@bramble/core';
import { screen } from '@testing-library/react-native';

import {
  expectFieldError,
  expectRowLabels,
  fillFields,
  openForm,
  pressSave,
  saveForm,
} from './helpers';
import { fillField, pressButton } from '../../support/app';
import { createBar, createDraftEvent, getEvent, listDocuments } from '../../support/documents';
import { confirmPicker } from '../../support/FakeDateTimePicker';

async function openEventForm(overrides: Partial<CatalogEvent> = {}) {
  const event = await createDraftEvent(overrides);
  await openForm('Events', event.title);
  return event;
}

async function pickInstant(rowTitle: string, isoInstant: string) {
  await pressButton(new RegExp(`^${rowTitle},`));
  confirmPicker(new Date(isoInstant));
}

test('creates a draft with every field, in London time', async () => {
  await openForm('Events', 'New event');

  await fillFields({
    Title: 'Agave Nights',
    Description: 'Mezcal until late.',
    'Another venue': 'The Old Print Hall',
    Price: '£20',
    'Ticket link': 'https://example.com/tickets',
    'Image link': 'https://example.com/agave.jpg',
  });
  await pressButton('Festival');
  await pickInstant('Start date', '2040-07-09T23:30:00Z');
  await pickInstant('Start time', '2040-07-10T19:30:00Z');
  await pickInstant('End date', '2040-07-11T12:00:00Z');
  await saveForm();

  const [{ id }] = await listDocuments('events');
  expect(await getEvent(id)).toMatchObject({
    status: 'draft',
    title: 'Agave Nights',
    category: 'festival',
    description: 'Mezcal until late.',
    startAt: new Date('2040-07-10T20:30:00+01:00'),
    endAt: new Date('2040-07-11T23:30:00+01:00'),
    barId: null,
    venueText: 'The Old Print Hall',
    priceText: '£20',
    ticketUrl: 'https://example.com/tickets',
    imageUrl: 'https://example.com/agave.jpg',
  });
});

test('a bar found in the picker replaces the typed venue', async () => {
  await createBar({ name: 'Ninth Floor' });
  const bar = await createBar({ name: 'Violet Ledger' });
  const event = await openEventForm();

  await pressButton('Choose a bar');
  await fillField('Search bars', 'violet');
  await expectRowLabels(['Violet Ledger, Soho, Published']);
  await pressButton('Violet Ledger, Soho, Published');
  await saveForm();

  expect(await getEvent(event.id)).toMatchObject({ barId: bar.id, venueText: null });
});

test('a typed venue replaces the bar', async () => {
  const bar = await createBar();
  const event = await openEventForm({ barId: bar.id, venueText: null });

  await pressButton('Type another venue instead');
  await fillField('Another venue', 'Victoria Park');
  await saveForm();

  expect(await getEvent(event.id)).toMatchObject({ barId: null, venueText: 'Victoria Park' });
});

test('refuses an endAt that is not after startAt, and names the field', async () => {
  await openEventForm({ startAt: new Date('2040-01-10T19:00:00Z') });

  await pickInstant('End time', '2040-01-10T19:00:00Z');
  await pressSave();

  await expectFieldError('Ends', 'The end must be after the start.');
  expect(await screen.findByText('Check “End time”')).toBeOnTheScreen();
});

test.each(['Ticket link', 'Image link'])('refuses a javascript: URL as the %s', async (label) => {
  await openEventForm();

  await fillField(label, 'javascript:alert(1)');
  await pressSave();

  await expectFieldError(label, 'Enter a link that starts with https:// or http://.');
  expect(screen.getByText(`Check “${label}”`)).toBeOnTheScreen();
});
