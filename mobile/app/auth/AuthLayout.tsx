import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { OfflineLabel } from '../../components/OfflineLabel';
import { useScrollToFocusedInput } from '../../lib/hooks/useScrollToFocusedInput';
import { translate } from '../../lib/i18n';
import { createThemedStyles, radii, spacing } from '../../lib/theme';

const ESTIMATED_HEADER_HEIGHT_PT = 160;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  dismissal: 'back' | 'close';
  children: ReactNode;
}

/** The frame of Sign In and Reset Password: a rounded panel that scrolls over a fixed gradient. */
export function AuthLayout({ title, subtitle, dismissal, children }: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useScrollToFocusedInput(scrollRef);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT_PT);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LightStatusBar />
      <Gradient
        variant="header"
        style={[styles.gradient, { height: insets.top + headerHeight + radii.sheet }]}
      />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
      >
        <View ref={contentRef} collapsable={false}>
          <View
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={styles.header}
          >
            <View style={styles.toolbar}>
              <IconButton
                icon={dismissal === 'back' ? ChevronLeft : X}
                variant="overlay"
                accessibilityLabel={translate(`common.${dismissal}`)}
                onPress={() => navigation.goBack()}
              />
              <OfflineLabel />
            </View>
            <AppText role="heading" variant="title" color="onPrimary">
              {title}
            </AppText>
            <AppText color="onPrimary">{subtitle}</AppText>
          </View>
          <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.screen,
  },
  panel: {
    gap: spacing.lg,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
