import type { Bar, OpenStatus } from '@bramble/core';

import { useNeighbourhood } from './useCatalog';
import { useDistanceText } from './useDistance';
import { useIsPending } from './useMember';
import { useOpenStatus } from './useOpenStatus';
import { joinLabels, translate } from '../i18n';
import { describeOpenStatus, describeRating } from '../i18n/bars';

interface BarSummary {
  neighbourhoodName: string | undefined;
  distanceText: string | null;
  openStatus: OpenStatus;
  /** True while a save or an unsave is queued. */
  isPending: boolean;
  accessibilityLabel: string;
}

/** What rows, tiles and the detail screen show about a bar beyond its own fields. */
export function useBarSummary(bar: Bar): BarSummary {
  const neighbourhoodName = useNeighbourhood(bar.neighbourhoodId)?.name;
  const distanceText = useDistanceText(bar);
  const openStatus = useOpenStatus(bar.hours);
  const isPending = useIsPending(`bar:${bar.id}`);
  const { label, detail } = describeOpenStatus(openStatus);
  const accessibilityLabel = joinLabels([
    bar.name,
    neighbourhoodName,
    translate('bar.priceLevel', { priceLevel: bar.priceLevel }),
    describeRating(bar),
    distanceText,
    label,
    detail,
    isPending ? translate('common.pending') : null,
  ]);
  return { neighbourhoodName, distanceText, openStatus, isPending, accessibilityLabel };
}
