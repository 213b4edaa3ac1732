import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineLabel } from './OfflineLabel';
import { useIsOffline } from '../lib/hooks/useDevice';
import { translate } from '../lib/i18n';
import { fontScaleLimits, sizes } from '../lib/theme';

interface StackHeaderProps {
  title?: string;
  /** "close" is for a screen that slides up from the bottom. */
  dismissal?: 'back' | 'close';
}

/** The header of a screen that is pushed over the tabs. */
export function StackHeader({ title, dismissal = 'back' }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={dismissal === 'back' ? ChevronLeft : X}
          accessibilityLabel={translate(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailingSide, isOffline && styles.offlineSide]}>
        <OfflineLabel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingVertical: 6 },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end', paddingRight: 10 },
  offlineSide: { minWidth: 92 },
  title: { flexShrink: 1 },
});
