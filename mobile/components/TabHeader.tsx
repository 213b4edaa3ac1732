import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { OfflineLabel } from './OfflineLabel';
import { spacing } from '../lib/theme';

interface TabHeaderProps {
  title: ReactNode;
  trailing?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <OfflineLabel />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
