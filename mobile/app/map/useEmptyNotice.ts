import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Martini from 'lucide-react-native/icons/martini';
import SearchX from 'lucide-react-native/icons/search-x';

import type { BarResults } from './useBarResults';
import { useBarSearch } from './useBarSearch';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { translate } from '../../lib/i18n';

const ICONS = { noBars: Martini, unknownPostcode: MapPinOff, noMatches: SearchX };

interface EmptyNotice {
  icon: LucideIcon;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** The content of the map's banner and the list's empty state when there are no results. */
export function useEmptyNotice({ emptyReason }: BarResults): EmptyNotice {
  const { clearSearch } = useBarSearch();
  const { refresh } = useRefresh();
  return {
    icon: ICONS[emptyReason],
    title: translate(`map.empty.${emptyReason}.title`),
    message: translate(`map.empty.${emptyReason}.message`),
    action:
      emptyReason === 'noBars'
        ? { label: translate('map.refresh'), onPress: refresh }
        : { label: translate('map.showAll'), onPress: clearSearch },
  };
}
