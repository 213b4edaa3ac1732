import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOpenTab } from './useOpenTab';
import { combineSubscriptions } from '../async/subscriptions';
import { useServices } from '../hooks/useRuntime';
import type { NotificationTarget } from '../services';

/** Opens the screen of a tapped reminder or push. Mount it once navigation is ready. */
export function NotificationTapHandler(): null {
  const { notifications, pushGateway } = useServices();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  useEffect(() => {
    function openTarget(target: NotificationTarget): void {
      switch (target.screen) {
        case 'bar':
          return navigation.navigate('BarDetail', { barId: target.barId });
        case 'event':
          return navigation.navigate('EventDetail', { eventId: target.eventId });
        case 'map':
          return openTab('Map');
        case 'calendar':
          return openTab('Calendar');
      }
    }
    return combineSubscriptions([
      notifications.onOpen(['reminders'], openTarget),
      pushGateway.onOpen(openTarget),
    ]);
  }, [navigation, openTab, notifications, pushGateway]);

  return null;
}
