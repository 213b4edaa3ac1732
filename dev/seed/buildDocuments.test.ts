import { existsSync } from 'node:fs';
import path from 'node:path';

import { findOutcode, getDistanceKm } from '@bramble/core';

import { buildDocuments } from './buildDocuments';

const NOW = new Date('2027-01-08T14:00:00Z');
const PHOTO_BASE_URL = 'https://example.com/photos';
const PHOTO_DIRECTORY = path.resolve(__dirname, '../public/photos');

function buildCollection(collection, now = NOW) {
  return buildDocuments({ now, photoBaseUrl: PHOTO_BASE_URL })
    .filter((document) => document.path.split('/').at(-2) === collection)
    .map((document) => ({ id: path.basename(document.path), ...document.fields }));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('the same instant gives the same reviews', () => {
  expect(buildCollection('reviews')).toEqual(buildCollection('reviews'));
});

test('document paths are unique', () => {
  const documents = buildDocuments({ now: NOW, photoBaseUrl: PHOTO_BASE_URL });

  expect(findDuplicates(documents.map((document) => document.path))).toEqual([]);
});

test('every bar is inside the bounds of its neighbourhood', () => {
  const bars = buildCollection('bars');

  const outlyingBars = buildCollection('neighbourhoods').flatMap(({ id, boundsNE, boundsSW }) =>
    bars
      .filter(({ neighbourhoodId }) => neighbourhoodId === id)
      .filter(
        ({ lat, lng }) =>
          lat > boundsNE.lat || lat < boundsSW.lat || lng > boundsNE.lng || lng < boundsSW.lng,
      ),
  );

  expect(outlyingBars).toEqual([]);
});

test('every bar is within 2 km of the centre of its outcode', () => {
  const bars = buildCollection('bars');

  expect(bars.filter((bar) => getDistanceKm(bar, findOutcode(bar.postcode)) > 2)).toEqual([]);
});

test('bars in one neighbourhood have different first photos', () => {
  const keys = buildCollection('bars').map((bar) => `${bar.neighbourhoodId} ${bar.photoUrls[0]}`);

  expect(findDuplicates(keys)).toEqual([]);
});

test('every photo URL names an existing file', () => {
  const photoUrls = [
    ...buildCollection('bars').flatMap((bar) => bar.photoUrls),
    ...buildCollection('events').map((event) => event.imageUrl),
  ];

  const photoPaths = photoUrls.map((url) => url.replace(PHOTO_BASE_URL, PHOTO_DIRECTORY));

  expect(photoPaths.filter((photoPath) => !existsSync(photoPath))).toEqual([]);
});

test('rating totals count generated and fixed reviews', () => {
  const bar = buildCollection('bars').find(({ id }) => id === 'violet-ledger');

  expect(bar).toMatchObject({ ratingSum: 104, ratingCount: 23 });
});

test('no bar has two reviews with the same text', () => {
  const keys = buildCollection('reviews').map(({ barId, text }) => `${barId} ${text}`);

  expect(findDuplicates(keys)).toEqual([]);
});

test('barCount excludes drafts', () => {
  const soho = buildCollection('neighbourhoods').find(({ id }) => id === 'soho');

  expect(soho.barCount).toBe(9);
});

test('archived and cancelled items have tombstones', () => {
  expect(buildCollection('tombstones').map(({ id }) => id)).toEqual([
    'bars_platform-nine',
    'bars_the-counting-frame',
    'events_rooftop-season-opener',
    'events_cocktails-on-the-canal',
  ]);
});

test.each([
  ['events', 'barId', 'bars'],
  ['reviews', 'barId', 'bars'],
  ['reviewReports', 'reviewId', 'reviews'],
  ['savedBars', 'barId', 'bars'],
  ['followedEvents', 'eventId', 'events'],
  ['users', 'homeNeighbourhoodId', 'neighbourhoods'],
])('%s.%s refers to a document in %s', (collection, field, targetCollection) => {
  const targetIds = buildCollection(targetCollection).map(({ id }) => id);

  const referencedIds = buildCollection(collection).map((document) => document[field]);

  expect(referencedIds.filter((id) => id !== null && !targetIds.includes(id))).toEqual([]);
});

test.each([
  ['2027-01-08T23:30:00Z', '2027-01-08T19:00:00Z'],
  ['2027-07-09T23:30:00Z', '2027-07-10T18:00:00Z'],
])('seeded at %s, the event at 19:00 today in London starts at %s', (now, expectedStartAt) => {
  const events = buildCollection('events', new Date(now));

  const event = events.find(({ id }) => id === 'shake-your-first-sour');

  expect(event.startAt).toEqual(new Date(expectedStartAt));
});

test.each(['2027-01-08T00:00:00Z', '2027-03-28T01:30:00Z', '2027-10-31T23:59:00Z'])(
  'seeded at %s, an event is in progress',
  (instant) => {
    const now = new Date(instant);

    const events = buildCollection('events', now).filter(
      ({ startAt, endAt }) => startAt <= now && now < endAt,
    );

    expect(events.map(({ id }) => id)).toContain('the-soho-negroni-trail');
  },
);
