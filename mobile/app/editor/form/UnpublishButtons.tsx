import type { CatalogCollection } from '@bramble/core';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ItemActionType } from './formDefinition';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useIsOffline } from '../../../lib/hooks/useDevice';
import { translate } from '../../../lib/i18n';
import { createThemedStyles, spacing } from '../../../lib/theme';
import type { ItemStatus } from '../itemSummaries';

interface UnpublishButtonsProps {
  collection: CatalogCollection;
  status: ItemStatus;
  onPress: (type: ItemActionType) => void;
}

/** Archive and Cancel event. They end the form, away from the buttons that are used most. */
export function UnpublishButtons({
  collection,
  status,
  onPress,
}: UnpublishButtonsProps): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (status === 'archived') {
    return null;
  }
  return (
    <View style={styles.section}>
      <ButtonRow>
        {collection === 'events' && status === 'published' && (
          <Button
            label={translate('editor.actions.cancel.label')}
            variant="secondary"
            icon={CalendarX}
            isDisabled={isOffline}
            onPress={() => onPress('cancel')}
          />
        )}
        <Button
          label={translate('editor.actions.archive.label')}
          variant="secondary"
          icon={Archive}
          isDisabled={isOffline}
          onPress={() => onPress('archive')}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { paddingTop: spacing.xl, borderTopWidth: 1, borderTopColor: colors.border },
}));
