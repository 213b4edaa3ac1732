import { eventFieldsSchema, type EventFields } from '@bramble/core';
import { z } from 'zod';

import { getEventConfirmationKey } from './eventConfirmations';
import { getDefaultTimes } from './eventTimes';
import { callFunction } from '../../../lib/api/callables';
import type { FormDefinition } from '../form/formDefinition';
import { parseOptionalText } from '../form/formValues';

export interface EventFormValues extends EventFields {
  venueText: string;
  priceText: string;
  ticketUrl: string;
  imageUrl: string;
}

function buildDefaultValues(): EventFormValues {
  return {
    title: '',
    category: 'party',
    description: '',
    ...getDefaultTimes(new Date()),
    barId: null,
    venueText: '',
    priceText: '',
    ticketUrl: '',
    imageUrl: '',
  };
}

function buildValues(event: EventFields): EventFormValues {
  return {
    // Parsing strips the server's fields from a stored event.
    ...eventFieldsSchema.parse(event),
    venueText: event.venueText ?? '',
    priceText: event.priceText ?? '',
    ticketUrl: event.ticketUrl ?? '',
    imageUrl: event.imageUrl ?? '',
  };
}

function parseValues(values: EventFormValues): EventFields {
  return {
    ...values,
    venueText: values.barId === null ? parseOptionalText(values.venueText) : null,
    priceText: parseOptionalText(values.priceText),
    ticketUrl: parseOptionalText(values.ticketUrl),
    imageUrl: parseOptionalText(values.imageUrl),
  };
}

export const eventForm: FormDefinition<EventFormValues, EventFields> = {
  collection: 'events',
  schema: z.preprocess(parseValues, eventFieldsSchema),
  fieldDescriptors: [
    { name: 'title', labelKey: 'editor.events.title' },
    { name: 'description', labelKey: 'editor.form.description' },
    { name: 'startAt', labelKey: 'editor.events.startAt.time' },
    { name: 'endAt', labelKey: 'editor.events.endAt.time', errorReasons: ['eventEnded'] },
    {
      name: 'barId',
      labelKey: 'editor.events.venue',
      errorReasons: ['barNotFound', 'barNotPublished'],
    },
    { name: 'venueText', labelKey: 'editor.events.venue', errorReasons: ['venueRequired'] },
    { name: 'priceText', labelKey: 'editor.events.price' },
    { name: 'ticketUrl', labelKey: 'editor.events.ticketUrl' },
    { name: 'imageUrl', labelKey: 'editor.events.imageUrl' },
  ],
  buildDefaultValues,
  buildValues,
  getItems: ({ events }) => events,
  getConfirmationKey: getEventConfirmationKey,
  saveItem: (firebase, request) => callFunction(firebase, 'saveEvent', request),
  publishItem: (firebase, eventId) => callFunction(firebase, 'publishEvent', { eventId }),
};
