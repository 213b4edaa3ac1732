import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { translate } from '../../../lib/i18n';
import type { ItemStatus, ItemSummary } from '../itemSummaries';

interface StatusChipsProps {
  statuses: readonly ItemStatus[];
  /** The items that the chips count. */
  summaries: ItemSummary[];
  /** Null selects every status. */
  selectedStatus: ItemStatus | null;
  onSelect: (status: ItemStatus | null) => void;
}

export function StatusChips({
  statuses,
  summaries,
  selectedStatus,
  onSelect,
}: StatusChipsProps): ReactNode {
  const options = [
    { status: null, label: translate('editor.all'), total: summaries.length },
    ...statuses.map((status) => ({
      status,
      label: translate(`editor.status.${status}`),
      total: summaries.filter((summary) => summary.status === status).length,
    })),
  ];
  return (
    <ChipRow>
      {options.map(({ status, label, total }) => (
        <Chip
          key={label}
          label={translate('editor.labelWithCount', { label, total })}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipRow>
  );
}
