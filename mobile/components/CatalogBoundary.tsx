import type { ReactNode } from 'react';

import { LoadFailure } from './LoadFailure';
import { useCatalogStatus } from '../lib/hooks/useCatalog';
import { useRefresh } from '../lib/hooks/useRefresh';

interface CatalogBoundaryProps {
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders children once the catalog is available, and the loading or failure state until then. */
export function CatalogBoundary({ skeleton, children }: CatalogBoundaryProps): ReactNode {
  const status = useCatalogStatus();
  const { isRefreshing, refresh } = useRefresh();
  if (status === 'ready') {
    return children;
  }
  if (status === 'loading' || isRefreshing) {
    return skeleton;
  }
  return <LoadFailure cause={status} onRetry={refresh} />;
}
