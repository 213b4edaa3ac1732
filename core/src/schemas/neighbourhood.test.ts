import { neighbourhoodFieldsSchema } from './neighbourhood';

test.each([
  ['south', { lat: 51.49, lng: -0.09 }],
  ['west', { lat: 51.51, lng: -0.11 }],
])('neighbourhoodFieldsSchema rejects a boundsNE %s of boundsSW', (_, boundsNE) => {
  const fields = { name: 'Soho', boundsNE, boundsSW: { lat: 51.5, lng: -0.1 } };

  const { error } = neighbourhoodFieldsSchema.safeParse(fields);

  expect(error.issues).toMatchObject([{ params: { issueKey: 'invertedBounds' } }]);
});
