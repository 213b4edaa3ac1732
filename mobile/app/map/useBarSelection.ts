import type { Bar } from '@bramble/core';
import { useState } from 'react';

import type { BarResults } from './useBarResults';

interface Selection {
  criteria: BarResults['criteria'];
  /** Null when the user has dismissed the card. */
  barId: string | null;
}

/** The bar on the map's card. Each new search selects its first result. */
export function useBarSelection({ criteria, bars }: BarResults): {
  selectedBar: Bar | undefined;
  selectBar: (barId: string | null) => void;
} {
  const [selection, setSelection] = useState<Selection | null>(null);

  function getSelectedBar(): Bar | undefined {
    if (selection?.criteria !== criteria) {
      return bars[0];
    }
    if (selection.barId === null) {
      return undefined;
    }
    return bars.find(({ id }) => id === selection.barId) ?? bars[0];
  }

  return { selectedBar: getSelectedBar(), selectBar: (barId) => setSelection({ criteria, barId }) };
}
