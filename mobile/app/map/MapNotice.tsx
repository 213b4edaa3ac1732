import type { ReactNode } from 'react';

import type { BarResults } from './useBarResults';
import { useEmptyNotice } from './useEmptyNotice';
import { useMapCardStyles } from './useMapCardStyles';
import { Banner } from '../../components/Banner';
import { BAR_THUMBNAIL_SIZE } from '../../components/bar/BarRow';
import { Card } from '../../components/Card';
import { LoadFailureBanner } from '../../components/LoadFailure';
import { SkeletonRows } from '../../components/Skeleton';
import { useCatalogStatus } from '../../lib/hooks/useCatalog';
import { useRefresh } from '../../lib/hooks/useRefresh';

interface MapNoticeProps {
  results: BarResults;
}

/** Takes the card's position on the map while there are no bars to show. */
export function MapNotice({ results }: MapNoticeProps): ReactNode {
  const styles = useMapCardStyles();
  const status = useCatalogStatus();
  const emptyNotice = useEmptyNotice(results);
  const { isRefreshing, refresh } = useRefresh();

  if (status === 'ready') {
    return <Banner {...emptyNotice} style={styles.card} />;
  }
  if (status === 'loading' || isRefreshing) {
    return (
      <Card style={styles.card}>
        <SkeletonRows rowCount={1} thumbnailSize={BAR_THUMBNAIL_SIZE} />
      </Card>
    );
  }
  return <LoadFailureBanner cause={status} onRetry={refresh} style={styles.card} />;
}
