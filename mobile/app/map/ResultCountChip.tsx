import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useBarSearch } from './useBarSearch';
import { Chip } from '../../components/Chip';
import { joinDetails, joinLabels, translate } from '../../lib/i18n';

interface ResultCountChipProps {
  resultCount: number;
}

/** Shows how many bars a refined search found, and clears the search. */
export function ResultCountChip({ resultCount }: ResultCountChipProps): ReactNode {
  const { isRefined, clearSearch } = useBarSearch();
  if (!isRefined || resultCount === 0) {
    return null;
  }
  const countText = translate('map.barCount', { count: resultCount });
  return (
    <Chip
      label={joinDetails([countText, translate('map.clear')])}
      accessibilityLabel={joinLabels([countText, translate('map.clearAll')])}
      trailingIcon={X}
      onPress={clearSearch}
    />
  );
}
