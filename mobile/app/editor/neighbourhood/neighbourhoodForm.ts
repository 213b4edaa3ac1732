import { neighbourhoodFieldsSchema, type NeighbourhoodFields } from '@bramble/core';
import { z } from 'zod';

import { callFunction } from '../../../lib/api/callables';
import type { FormDefinition } from '../form/formDefinition';
import { formatLatLng, parseLatLng, type LatLngText } from '../form/formValues';

export interface NeighbourhoodFormValues {
  name: string;
  boundsNE: LatLngText;
  boundsSW: LatLngText;
}

function parseValues({ name, boundsNE, boundsSW }: NeighbourhoodFormValues): unknown {
  return { name, boundsNE: parseLatLng(boundsNE), boundsSW: parseLatLng(boundsSW) };
}

export const neighbourhoodForm: FormDefinition<NeighbourhoodFormValues, NeighbourhoodFields> = {
  collection: 'neighbourhoods',
  schema: z.preprocess(parseValues, neighbourhoodFieldsSchema),
  fieldDescriptors: [
    { name: 'name', labelKey: 'editor.form.name' },
    { name: 'boundsNE', labelKey: 'editor.neighbourhoods.boundsNE' },
    { name: 'boundsSW', labelKey: 'editor.neighbourhoods.boundsSW' },
  ],
  buildDefaultValues: () => ({
    name: '',
    boundsNE: { lat: '', lng: '' },
    boundsSW: { lat: '', lng: '' },
  }),
  buildValues: ({ name, boundsNE, boundsSW }) => ({
    name,
    boundsNE: formatLatLng(boundsNE),
    boundsSW: formatLatLng(boundsSW),
  }),
  getItems: ({ neighbourhoods }) => neighbourhoods,
  getConfirmationKey: ({ type }) =>
    type === 'publish' || type === 'archive' ? `editor.neighbourhoods.confirmations.${type}` : null,
  saveItem: (firebase, request) => callFunction(firebase, 'saveNeighbourhood', request),
  publishItem: (firebase, neighbourhoodId) =>
    callFunction(firebase, 'publishNeighbourhood', { neighbourhoodId }),
};
