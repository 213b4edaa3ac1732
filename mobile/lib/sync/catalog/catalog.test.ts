import type { Bar } from '@bramble/core';

import { applyTombstones, createCatalog, mergeItems } from './catalog';
import { buildBar } from '../../../../tests/support/builders';

const EARLIER = new Date('2027-01-01T10:00:00Z');
const LATER = new Date('2027-01-01T11:00:00Z');

function buildCatalog(bars: Bar[]) {
  return createCatalog({ bars, events: [], neighbourhoods: [] }, null, EARLIER);
}

function buildTombstone(bar: Bar, updatedAt: Date) {
  return { collection: 'bars' as const, itemId: bar.id, updatedAt };
}

describe('mergeItems', () => {
  test('replaces an item with a newer one', () => {
    const bar = buildBar({ name: 'Old Name', updatedAt: EARLIER });

    const catalog = mergeItems(buildCatalog([bar]), 'bars', [
      { ...bar, name: 'New Name', updatedAt: LATER },
    ]);

    expect(catalog.bars.get(bar.id)?.name).toBe('New Name');
  });

  test('returns the same catalog when no item is newer', () => {
    const bar = buildBar();
    const catalog = buildCatalog([bar]);

    expect(mergeItems(catalog, 'bars', [{ ...bar }])).toBe(catalog);
  });

  test("advances only that collection's cursor", () => {
    const catalog = mergeItems(buildCatalog([]), 'bars', [buildBar({ updatedAt: LATER })]);

    expect(catalog.cursors).toMatchObject({
      bars: LATER,
      events: new Date(0),
      tombstones: new Date(0),
    });
  });
});

describe('applyTombstones', () => {
  test('removes an item that is older than its tombstone', () => {
    const bar = buildBar({ updatedAt: EARLIER });

    const catalog = applyTombstones(buildCatalog([bar]), [buildTombstone(bar, LATER)]);

    expect(catalog.bars.has(bar.id)).toBe(false);
  });

  test('retains an item that is newer than its tombstone', () => {
    const bar = buildBar({ updatedAt: LATER });

    const catalog = applyTombstones(buildCatalog([bar]), [buildTombstone(bar, EARLIER)]);

    expect(catalog.bars.has(bar.id)).toBe(true);
  });

  test('advances the tombstone cursor for an unknown item', () => {
    const catalog = applyTombstones(buildCatalog([]), [buildTombstone(buildBar(), LATER)]);

    expect(catalog.cursors.tombstones).toEqual(LATER);
  });
});
