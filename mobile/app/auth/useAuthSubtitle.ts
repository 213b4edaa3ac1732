import type { AuthMode } from './authSchemas';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import type { MemberIntent } from '../../lib/navigation/routes';
import type { Catalog } from '../../lib/sync/catalog/catalog';

function getTargetName({ bars, events }: Catalog, intent: MemberIntent): string | undefined {
  return intent.type === 'followEvent'
    ? events.get(intent.eventId)?.title
    : bars.get(intent.barId)?.name;
}

/** Names what the guest was doing, as in "Sign in to save The Copper Heron." */
export function useAuthSubtitle(mode: AuthMode, intent: MemberIntent | undefined): string {
  const name = useAppStore('catalog', (catalog) => intent && getTargetName(catalog, intent));
  if (intent === undefined || name === undefined) {
    return translate(`auth.${mode}.subtitles.default`);
  }
  return translate(`auth.${mode}.subtitles.${intent.type}`, { name });
}
