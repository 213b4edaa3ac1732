import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from './LocationBanner';
import type { BarResults } from './useBarResults';
import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { useUserPosition } from '../../lib/hooks/useDevice';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

interface BarListHeaderProps {
  results: BarResults;
}

function formatTitle({ bars, outcode }: BarResults, neighbourhoodName: string | undefined): string {
  const barCount = translate('map.barCount', { count: bars.length });
  if (neighbourhoodName !== undefined) {
    return translate('map.barsIn', { barCount, area: neighbourhoodName });
  }
  return outcode === null
    ? barCount
    : translate('map.barsNear', { barCount, outcode: outcode.outcode });
}

export function BarListHeader({ results }: BarListHeaderProps): ReactNode {
  const { MapView } = useServices();
  const neighbourhood = useNeighbourhood(results.criteria.filters.neighbourhoodId);
  const hasOrigin = useUserPosition() !== null || results.outcode !== null;
  return (
    <View style={styles.header}>
      {MapView === null && (
        <Banner
          icon={MapIcon}
          title={translate('map.noMap.title')}
          message={translate('map.noMap.message')}
        />
      )}
      {!hasOrigin && <LocationBanner />}
      <SectionHeader
        title={formatTitle(results, neighbourhood?.name)}
        detail={translate(hasOrigin ? 'map.nearestFirst' : 'map.topRatedFirst')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
