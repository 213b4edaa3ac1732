import type { Preferences } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPendingPreference } from './useHasPendingPreference';
import { PendingMark } from '../../components/PendingMark';

interface PendingOverlayProps {
  fields: (keyof Preferences)[];
  children: ReactNode;
}

/** Draws the pending mark on the top edge of children while a change to one of fields is queued. */
export function PendingOverlay({ fields, children }: PendingOverlayProps): ReactNode {
  const isPending = useHasPendingPreference(fields);
  return (
    <View>
      {children}
      {isPending && (
        <View style={styles.mark}>
          <PendingMark />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Outside the layout flow, so that a control does not move while it is being used.
  mark: { position: 'absolute', top: -10, left: 56, pointerEvents: 'none' },
});
