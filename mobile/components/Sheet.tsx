import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useDragToDismiss } from '../lib/hooks/useDragToDismiss';
import { translate } from '../lib/i18n';
import { createThemedStyles, radii, spacing } from '../lib/theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** "scroll" fits a padded scroll view to the content. "fill" is full height, for a list. */
  layout?: 'scroll' | 'fill';
  /** Fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. It covers toasts, so close it first. */
export function Sheet({
  title,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);
  const safeAreaStyle = {
    marginTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  // A keyboard that is already open would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, layout === 'fill' && styles.fill, safeAreaStyle, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    icon={X}
                    color="textSecondary"
                    accessibilityLabel={translate('common.close')}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {layout === 'scroll' ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.scrollContent}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: 10,
    paddingVertical: spacing.xs,
  },
  scrollContent: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
}));
