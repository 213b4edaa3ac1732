import {
  barFieldsSchema,
  eventFieldsSchema,
  neighbourhoodFieldsSchema,
  type Bar,
  type CatalogEvent,
  type ErrorReason,
  type Neighbourhood,
} from '@bramble/core';
import { addHours } from 'date-fns/addHours';

import { getBar } from './documents';

export const PAST_START_AT = addHours(new Date(), -48);

/** Returns the properties that the client SDK gives a rejected call, for `toMatchObject`. */
export function buildError(code: string, reason: ErrorReason) {
  return { code: `functions/${code}`, details: { reason } };
}

export function buildFieldError(field: string) {
  return { code: 'functions/invalid-argument', details: { reason: 'invalidField', field } };
}

export function buildSaveBarRequest(bar: Bar, overrides = {}) {
  const fields = barFieldsSchema.parse(bar);
  return { ...fields, id: bar.id, expectedRevision: bar.revision, ...overrides };
}

export function buildSaveEventRequest(event: CatalogEvent, overrides = {}) {
  const fields = eventFieldsSchema.parse(event);
  return { ...fields, id: event.id, expectedRevision: event.revision, ...overrides };
}

export function buildSaveNeighbourhoodRequest(neighbourhood: Neighbourhood, overrides = {}) {
  const fields = neighbourhoodFieldsSchema.parse(neighbourhood);
  return {
    ...fields,
    id: neighbourhood.id,
    expectedRevision: neighbourhood.revision,
    ...overrides,
  };
}

export async function getRatingTotals(barId: string) {
  const { ratingSum, ratingCount } = await getBar(barId);
  return { ratingSum, ratingCount };
}

export function runConcurrently<Result>(
  taskCount: number,
  runTask: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => runTask(index)));
}
