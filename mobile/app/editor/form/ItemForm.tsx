import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionConfirmation } from './ActionConfirmation';
import { ConflictNotice } from './ConflictNotice';
import { findFirstInvalidField } from './fieldErrors';
import type { FormDefinition, StoredItem } from './formDefinition';
import { SubmitButtons } from './SubmitButtons';
import { UnpublishButtons } from './UnpublishButtons';
import { useItemActions } from './useItemActions';
import { useVersionedForm } from './useVersionedForm';
import { AppText } from '../../../components/AppText';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ErrorText } from '../../../components/ErrorText';
import { Screen } from '../../../components/Screen';
import { translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';
import { StatusBadge } from '../StatusBadge';

interface ItemFormProps<Values extends FieldValues, Fields> {
  definition: FormDefinition<Values, Fields>;
  id: string;
  /** The live item, or undefined until its first save. */
  storedItem: StoredItem<Fields> | undefined;
  header: ReactNode;
  /** The controls, which read the form from its context. */
  children: ReactNode;
}

export function ItemForm<Values extends FieldValues, Fields>({
  definition,
  id,
  storedItem,
  header,
  children,
}: ItemFormProps<Values, Fields>): ReactNode {
  const [hasConflict, setHasConflict] = useState(false);
  const versionedForm = useVersionedForm(definition, storedItem);
  const actions = useItemActions({
    definition,
    id,
    storedItem,
    versionedForm,
    onConflict: () => setHasConflict(true),
  });
  const { form, rebaseEdits, discardEdits } = versionedForm;
  const { isDirty, errors } = form.formState;
  const invalidField = findFirstInvalidField(errors, definition.fieldDescriptors);
  const status = storedItem?.status ?? 'draft';

  function resolveConflict(loadStoredItem: () => void): void {
    loadStoredItem();
    setHasConflict(false);
  }

  const footer = hasConflict ? (
    <ConflictNotice
      onKeepEdits={() => resolveConflict(rebaseEdits)}
      onDiscardEdits={() => resolveConflict(discardEdits)}
    />
  ) : (
    <>
      {invalidField && (
        <ErrorText
          message={translate('editor.form.checkField', { label: translate(invalidField.labelKey) })}
          variant="captionBold"
          align="center"
        />
      )}
      <SubmitButtons
        status={status}
        canSave={isDirty || storedItem === undefined}
        isBusy={actions.isRunning}
        onPress={actions.requestAction}
      />
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer} layout="scroll">
        <View style={styles.status}>
          <StatusBadge status={status} />
          <AppText variant="caption" color="textSecondary" style={styles.statusText}>
            {translate(`editor.visibility.${status}`)}
          </AppText>
        </View>
        {/* A successful save resets the controls, which would drop an edit made while it ran. */}
        <View style={[styles.sections, actions.isRunning && styles.lockedSections]}>
          <FormProvider {...form}>{children}</FormProvider>
          {storedItem && (
            <UnpublishButtons
              collection={definition.collection}
              status={status}
              onPress={actions.requestAction}
            />
          )}
        </View>
      </Screen>
      <ActionConfirmation actions={actions} />
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
  sections: { gap: spacing.xxl },
  lockedSections: { pointerEvents: 'none' },
});
