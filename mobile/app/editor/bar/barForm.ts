import { barFieldsSchema, type BarFields } from '@bramble/core';
import { z } from 'zod';

import { appendTags } from './tagList';
import { callFunction } from '../../../lib/api/callables';
import type { TranslationKey } from '../../../lib/i18n';
import type { FormDefinition, ItemAction, StoredItem } from '../form/formDefinition';
import { formatLatLng, parseLatLng, type LatLngText } from '../form/formValues';

export interface BarFormValues
  extends Omit<BarFields, 'lat' | 'lng' | 'signatureDrink'>, LatLngText {
  signatureDrink: NonNullable<BarFields['signatureDrink']>;
  /** A tag that is typed but not added yet. It is saved with the others. */
  newTag: string;
}

const DEFAULT_VALUES: BarFormValues = {
  name: '',
  description: '',
  addressText: '',
  postcode: '',
  lat: '',
  lng: '',
  neighbourhoodId: '',
  hours: [],
  priceLevel: 2,
  tags: [],
  newTag: '',
  signatureDrink: { name: '', tastingNote: '' },
  photoUrls: [],
};

function buildValues(bar: BarFields): BarFormValues {
  return {
    // Parsing strips the server's fields from a stored bar.
    ...barFieldsSchema.parse(bar),
    ...formatLatLng(bar),
    signatureDrink: bar.signatureDrink ?? DEFAULT_VALUES.signatureDrink,
    newTag: '',
  };
}

function parseValues({ tags, newTag, signatureDrink, ...values }: BarFormValues): unknown {
  const hasSignatureDrink = Object.values(signatureDrink).some((text) => text.trim() !== '');
  return {
    ...values,
    ...parseLatLng(values),
    tags: appendTags(tags, [newTag]),
    signatureDrink: hasSignatureDrink ? signatureDrink : null,
  };
}

function getConfirmationKey(
  { type }: ItemAction<BarFields>,
  storedBar: StoredItem<BarFields> | undefined,
): TranslationKey | null {
  if (type === 'publish') {
    return `editor.bars.confirmations.${storedBar?.pushedAt ? 'republish' : 'publish'}`;
  }
  return type === 'archive' ? 'editor.bars.confirmations.archive' : null;
}

export const barForm: FormDefinition<BarFormValues, BarFields> = {
  collection: 'bars',
  schema: z.preprocess(parseValues, barFieldsSchema),
  fieldDescriptors: [
    { name: 'name', labelKey: 'editor.form.name' },
    { name: 'description', labelKey: 'editor.form.description' },
    { name: 'addressText', labelKey: 'editor.bars.address' },
    { name: 'postcode', labelKey: 'editor.bars.postcode' },
    { name: 'lat', labelKey: 'editor.form.latitude' },
    { name: 'lng', labelKey: 'editor.form.longitude' },
    {
      name: 'neighbourhoodId',
      labelKey: 'editor.bars.neighbourhood',
      errorReasons: ['neighbourhoodNotFound', 'neighbourhoodNotPublished'],
    },
    { name: 'hours', labelKey: 'bar.openingHours' },
    { name: 'tags', labelKey: 'editor.bars.tags' },
    { name: 'signatureDrink.name', labelKey: 'editor.bars.signatureDrink' },
    { name: 'signatureDrink.tastingNote', labelKey: 'editor.bars.tastingNote' },
    { name: 'photoUrls', labelKey: 'editor.bars.photos.title' },
  ],
  buildDefaultValues: () => DEFAULT_VALUES,
  buildValues,
  getItems: ({ bars }) => bars,
  getConfirmationKey,
  saveItem: (firebase, request) => callFunction(firebase, 'saveBar', request),
  publishItem: (firebase, barId) => callFunction(firebase, 'publishBar', { barId }),
};
