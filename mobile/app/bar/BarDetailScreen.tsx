import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { BarOverview } from './BarOverview';
import { PhotoPager } from './PhotoPager';
import { SaveButton } from '../../components/bar/SaveButton';
import { DetailFallback } from '../../components/DetailFallback';
import { DetailHeader, DetailScreen } from '../../components/DetailScreen';
import { EmptyState } from '../../components/EmptyState';
import { ShareButton } from '../../components/ShareButton';
import { useBar } from '../../lib/hooks/useCatalog';
import { useItemLookup } from '../../lib/hooks/useItemLookup';
import { translate } from '../../lib/i18n';
import { formatAddress } from '../../lib/i18n/bars';
import { buildDeepLink } from '../../lib/navigation/linking';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import { BarEvents } from '../event/BarEvents';
import { BarReviewList } from '../review/BarReviewList';

function MissingBar(): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={MapPinOff}
      title={translate('bar.missing.title')}
      message={translate('bar.missing.message')}
      action={{
        label: translate('common.openMap'),
        icon: MapIcon,
        onPress: () => openTab('Map'),
      }}
    />
  );
}

export function BarDetailScreen({ route }: StackScreenProps<'BarDetail'>): ReactNode {
  const { barId } = route.params;
  const lookup = useItemLookup('bars', barId, useBar(barId));
  if (lookup.status !== 'found') {
    return <DetailFallback lookup={lookup} missingState={<MissingBar />} />;
  }

  const bar = lookup.item;
  const header = (
    <DetailHeader hero={<PhotoPager photoUrls={bar.photoUrls} />}>
      <BarOverview bar={bar} />
      <BarEvents barId={bar.id} />
    </DetailHeader>
  );
  return (
    // A link or a notification can replace barId while this screen is open.
    <DetailScreen
      key={bar.id}
      title={bar.name}
      renderActions={(variant) => (
        <>
          <ShareButton
            lines={[bar.name, formatAddress(bar), buildDeepLink('bar', bar.id)]}
            variant={variant}
          />
          <SaveButton bar={bar} variant={variant} />
        </>
      )}
      renderContent={(scrollProps) => (
        <BarReviewList bar={bar} header={header} scrollProps={scrollProps} />
      )}
    />
  );
}
