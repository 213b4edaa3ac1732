import type { ReactNode } from 'react';

import { EventControls } from './event/EventControls';
import { eventForm } from './event/eventForm';
import { ItemFormScreen } from './form/ItemFormScreen';
import type { StackScreenProps } from '../../lib/navigation/routes';

export function EventFormScreen({ route }: StackScreenProps<'EventForm'>): ReactNode {
  return (
    <ItemFormScreen
      definition={eventForm}
      itemId={route.params.id}
      renderControls={(catalog) => <EventControls catalog={catalog} />}
    />
  );
}
