import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParams } from './routes';

/** Returns a function that closes any screens above the tabs and selects one tab. */
export function useOpenTab(): (tab: keyof TabParams) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true }),
    [navigation],
  );
}
