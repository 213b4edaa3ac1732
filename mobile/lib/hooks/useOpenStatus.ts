import { getOpenStatus, type OpeningHours, type OpenStatus } from '@bramble/core';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from './useRuntime';

/** Checked every minute, but re-renders only when the status changes. */
export function useOpenStatus(hours: OpeningHours[]): OpenStatus {
  return useAppStore(
    'clock',
    useShallow(({ londonTime }) => getOpenStatus(hours, londonTime)),
  );
}
