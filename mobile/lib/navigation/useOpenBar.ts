import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens Bar Detail, for memoised rows. */
export function useOpenBar(): (barId: string) => void {
  const navigation = useNavigation();
  return useCallback((barId) => navigation.navigate('BarDetail', { barId }), [navigation]);
}
