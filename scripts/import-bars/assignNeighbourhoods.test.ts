import { assignNeighbourhoods } from './assignNeighbourhoods';
import { buildBar, buildNeighbourhood, SOHO_POSITION } from '../../tests/support/builders';

const SOHO = buildNeighbourhood({ id: 'soho', name: 'Soho' });
const SHOREDITCH = buildNeighbourhood({
  id: 'shoreditch',
  name: 'Shoreditch',
  boundsNE: { lat: 51.532, lng: -0.07 },
  boundsSW: { lat: 51.5205, lng: -0.089 },
});

function assignSohoBar(neighbourhoodName, neighbourhoods) {
  const parsedBar = { line: 2, fields: buildBar(SOHO_POSITION), neighbourhoodName };
  return assignNeighbourhoods([parsedBar], neighbourhoods)[0].neighbourhoodId;
}

test('uses the named neighbourhood in any letter case', () => {
  expect(assignSohoBar('SHOREDITCH', [SOHO, SHOREDITCH])).toBe('shoreditch');
});

test('uses the containing neighbourhood when none is named', () => {
  expect(assignSohoBar(null, [SHOREDITCH, SOHO])).toBe('soho');
});

test('uses the nearest neighbourhood when the containing one is archived', () => {
  expect(assignSohoBar(null, [{ ...SOHO, status: 'archived' }, SHOREDITCH])).toBe('shoreditch');
});

test('rejects an unknown name and lists the valid ones', () => {
  expect(() => assignSohoBar('Sohoo', [SOHO, SHOREDITCH])).toThrow(
    'line 2, column neighbourhood, value "Sohoo": expected one of: Shoreditch, Soho',
  );
});

test('rejects a project without neighbourhoods', () => {
  expect(() => assignSohoBar(null, [])).toThrow('the project has no neighbourhoods');
});
