import type { ReactNode } from 'react';

import { BarControls } from './bar/BarControls';
import { barForm } from './bar/barForm';
import { ItemFormScreen } from './form/ItemFormScreen';
import type { StackScreenProps } from '../../lib/navigation/routes';

export function BarFormScreen({ route }: StackScreenProps<'BarForm'>): ReactNode {
  return (
    <ItemFormScreen
      definition={barForm}
      itemId={route.params.id}
      renderControls={(catalog) => <BarControls catalog={catalog} />}
    />
  );
}
