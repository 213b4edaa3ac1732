import type { ReactNode } from 'react';

import { ItemFormScreen } from './form/ItemFormScreen';
import { NeighbourhoodControls } from './neighbourhood/NeighbourhoodControls';
import { neighbourhoodForm } from './neighbourhood/neighbourhoodForm';
import type { StackScreenProps } from '../../lib/navigation/routes';

export function NeighbourhoodFormScreen({
  route,
}: StackScreenProps<'NeighbourhoodForm'>): ReactNode {
  return (
    <ItemFormScreen
      definition={neighbourhoodForm}
      itemId={route.params.id}
      renderControls={() => <NeighbourhoodControls />}
    />
  );
}
