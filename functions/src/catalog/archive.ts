import { archiveRequestSchema } from '@bramble/core';

import { archiveBar } from './bars';
import { archiveEvent } from './events';
import { archiveNeighbourhood } from './neighbourhoods';
import { defineEditorCallable } from '../shared/callable';
import { runTransaction } from '../shared/firestore';

export const archive = defineEditorCallable(archiveRequestSchema, ({ collection, id }) =>
  runTransaction((transaction) => {
    switch (collection) {
      case 'bars':
        return archiveBar(transaction, id);
      case 'events':
        return archiveEvent(transaction, id);
      case 'neighbourhoods':
        return archiveNeighbourhood(transaction, id);
    }
  }),
);
