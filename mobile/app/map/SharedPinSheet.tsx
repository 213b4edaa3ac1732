import type { Bar } from '@bramble/core';
import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Thumbnail } from '../../components/Thumbnail';
import { joinDetails, translate } from '../../lib/i18n';
import { formatPriceLevel } from '../../lib/i18n/bars';

interface SharedPinSheetProps {
  bars: Bar[];
  onSelect: (barId: string) => void;
  onClose: () => void;
}

/** Offers each of several bars whose pins no zoom level can separate. */
export function SharedPinSheet({ bars, onSelect, onClose }: SharedPinSheetProps): ReactNode {
  return (
    <Sheet title={translate('map.barsHere', { count: bars.length })} onClose={onClose}>
      <ListGroup>
        {bars.map((bar) => (
          <ListRow
            key={bar.id}
            leading={<Thumbnail url={bar.photoUrls[0]} />}
            title={bar.name}
            subtitle={joinDetails([formatPriceLevel(bar.priceLevel), bar.tags[0]])}
            onPress={() => {
              onSelect(bar.id);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
