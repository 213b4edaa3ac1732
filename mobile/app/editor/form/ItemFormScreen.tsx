import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { FormDefinition } from './formDefinition';
import { ItemForm } from './ItemForm';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { StackHeader } from '../../../components/StackHeader';
import type { CatalogLists } from '../../../lib/api/catalog';
import { createId } from '../../../lib/createId';
import { translate } from '../../../lib/i18n';
import { sizes, spacing } from '../../../lib/theme';
import { EditorFallback } from '../EditorFallback';
import { useEditorData } from '../useEditorData';

interface ItemFormScreenProps<Values extends FieldValues, Fields> {
  definition: FormDefinition<Values, Fields>;
  /** Undefined creates a new item. */
  itemId: string | undefined;
  renderControls: (catalog: CatalogLists) => ReactNode;
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="60%" height={22} />
      <SkeletonBlock height={sizes.button} />
      <SkeletonBlock height={150} />
      <SkeletonBlock height={sizes.button} />
    </Skeleton>
  );
}

/** Loads the item for its form. Once mounted, the form stays through errors and going offline. */
export function ItemFormScreen<Values extends FieldValues, Fields>({
  definition,
  itemId,
  renderControls,
}: ItemFormScreenProps<Values, Fields>): ReactNode {
  const query = useEditorData();
  // Generated once, so repeating a save whose response was lost cannot create a second item.
  const [id] = useState(() => itemId ?? createId());
  const mode = itemId === undefined ? 'new' : 'edit';
  const header = <StackHeader title={translate(`editor.${definition.collection}.${mode}`)} />;

  if (query.data === null) {
    return (
      <Screen header={header} layout="fill">
        <EditorFallback query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  const storedItem = definition.getItems(query.data).find((item) => item.id === id);
  return (
    <ItemForm definition={definition} id={id} storedItem={storedItem} header={header}>
      {renderControls(query.data)}
    </ItemForm>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
