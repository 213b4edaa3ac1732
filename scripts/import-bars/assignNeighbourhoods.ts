import {
  findNeighbourhoodAt,
  normaliseText,
  type BarFields,
  type Neighbourhood,
} from '@bramble/core';

import type { ParsedBar } from './parseRow';
import { assertNoRowErrors, type RowError } from './rowErrors';

function filterByName(neighbourhoods: Neighbourhood[], name: string | null): Neighbourhood[] {
  if (name === null) {
    return neighbourhoods;
  }
  const normalisedName = normaliseText(name);
  return neighbourhoods.filter((candidate) => normaliseText(candidate.name) === normalisedName);
}

/**
 * Returns the fields of each bar with the id of the neighbourhood that it names, otherwise of the
 * one at its position. Throws one error that lists every unknown or archived name.
 */
export function assignNeighbourhoods(
  bars: readonly ParsedBar[],
  neighbourhoods: readonly Neighbourhood[],
): BarFields[] {
  const activeNeighbourhoods = neighbourhoods.filter(({ status }) => status !== 'archived');
  if (activeNeighbourhoods.length === 0) {
    throw new Error('the project has no neighbourhoods; create one in the Editor Console first');
  }

  const message = `expected one of: ${activeNeighbourhoods
    .map(({ name }) => name)
    .sort()
    .join(', ')}`;
  const assignedBars: BarFields[] = [];
  const errors: RowError[] = [];
  for (const { line, fields, neighbourhoodName } of bars) {
    const candidates = filterByName(activeNeighbourhoods, neighbourhoodName);
    const neighbourhood = findNeighbourhoodAt(fields, candidates);
    if (neighbourhood === null) {
      errors.push({ line, column: 'neighbourhood', value: neighbourhoodName ?? '', message });
    } else {
      assignedBars.push({ ...fields, neighbourhoodId: neighbourhood.id });
    }
  }
  assertNoRowErrors(errors);
  return assignedBars;
}
