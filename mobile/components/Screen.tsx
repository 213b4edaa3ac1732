import { useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { useScrollToFocusedInput } from '../lib/hooks/useScrollToFocusedInput';
import { createThemedStyles, spacing } from '../lib/theme';

interface ScreenProps {
  /** Fixed above the content. */
  header: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** "scroll" adds a padded scroll view. "fill" is for content that scrolls itself. */
  layout: 'scroll' | 'fill';
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The frame of a screen: background, safe areas, keyboard avoidance and scrolling. */
export function Screen({ header, footer, layout, scrollRef, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<ScrollView>(null);
  const contentRef = useScrollToFocusedInput(scrollRef ?? ownScrollRef);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);
  // The keyboard covers the home indicator, so it may also cover the footer's safe-area padding.
  const keyboardOffset = footer ? Math.min(spacing.md - insets.bottom, 0) : 0;
  return (
    // Android needs "padding" too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {layout === 'scroll' ? (
        <ScrollView ref={scrollRef ?? ownScrollRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.scrollContent, { paddingBottom }]}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
}));
