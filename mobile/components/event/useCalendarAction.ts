import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { translate } from '../../lib/i18n';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import type { ButtonProps } from '../Button';

/** The props of the button that leads from an empty or ended state to the Calendar tab. */
export function useCalendarAction(): ButtonProps {
  const openTab = useOpenTab();
  return {
    label: translate('events.openCalendar'),
    icon: CalendarDays,
    onPress: () => openTab('Calendar'),
  };
}
