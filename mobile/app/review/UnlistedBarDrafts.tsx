import type { ReactNode } from 'react';

import { RejectedDraft } from './RejectedDraft';
import { useAppStore } from '../../lib/hooks/useRuntime';

/** The rejected reviews that no Bar Detail can show, because their bars have left the guide. */
export function UnlistedBarDrafts(): ReactNode {
  const drafts = useAppStore('member', ({ reviewDrafts }) => reviewDrafts);
  const bars = useAppStore('catalog', (catalog) => catalog.bars);
  return drafts
    .filter(({ barId }) => !bars.has(barId))
    .map((draft) => <RejectedDraft key={draft.barId} draft={draft} />);
}
