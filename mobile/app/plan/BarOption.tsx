import { getDateParts, type Bar } from '@bramble/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { joinDetails, translate } from '../../lib/i18n';
import { formatDayHours } from '../../lib/i18n/bars';
import { createThemedStyles, radii } from '../../lib/theme';

const CHECKBOX_SIZE = 24;

interface BarOptionProps {
  bar: Bar;
  /** Selects the opening hours that are shown. */
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

export function BarOption({ bar, date, isSelected, onPress }: BarOptionProps): ReactNode {
  const styles = useStyles();
  const neighbourhood = useNeighbourhood(bar.neighbourhoodId);
  const hoursText =
    bar.hours.length === 0
      ? translate('bar.status.unlisted')
      : formatDayHours(bar.hours, getDateParts(date).weekday).join(', ');
  return (
    <ListRow
      leading={<Thumbnail url={bar.photoUrls[0]} />}
      title={bar.name}
      subtitle={joinDetails([hoursText, neighbourhood?.name])}
      trailing={
        <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
          {isSelected && <Icon icon={Check} size="sm" color="onPrimary" />}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
