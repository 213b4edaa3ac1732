import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { OfflineLabel } from './OfflineLabel';
import { ScreenFooter } from './ScreenFooter';
import { translate } from '../lib/i18n';
import {
  brandColors,
  createThemedStyles,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
} from '../lib/theme';

const HERO_HEIGHT_RATIO = 0.36;
const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const SCROLL_THROTTLE_MS = 16;

export type DetailScrollProps = Required<
  Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>
> & {
  contentContainerStyle: { paddingBottom: number };
};

interface DetailScreenProps {
  /** Shown in the toolbar once the photo has scrolled away. */
  title: string;
  renderActions?: (buttonVariant: 'plain' | 'overlay') => ReactNode;
  /** Renders a ScrollView or a list that takes scrollProps and starts with a DetailHeader. */
  renderContent: (scrollProps: DetailScrollProps) => ReactElement;
  footer?: ReactNode;
}

function useHeroHeight(): number {
  return Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
}

/** The frame of Bar Detail and Event Detail: a toolbar that floats over a photo, then turns solid. */
export function DetailScreen({
  title,
  renderActions,
  renderContent,
  footer,
}: DetailScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const collapseOffset = useHeroHeight() - radii.sheet - TOOLBAR_HEIGHT - insets.top;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const buttonVariant = isCollapsed ? 'plain' : 'overlay';

  return (
    <View style={styles.screen}>
      {!isCollapsed && <LightStatusBar />}
      <View
        style={[
          styles.toolbar,
          isCollapsed && styles.collapsedToolbar,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        <IconButton
          icon={ChevronLeft}
          variant={buttonVariant}
          accessibilityLabel={translate('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.toolbarTitle}>
          {isCollapsed && (
            <AppText
              variant="subheading"
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {title}
            </AppText>
          )}
        </View>
        <OfflineLabel isIconOnly={isCollapsed} />
        {renderActions?.(buttonVariant)}
      </View>
      {renderContent({
        onScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset),
        scrollEventThrottle: SCROLL_THROTTLE_MS,
        contentContainerStyle: { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
      })}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

interface DetailHeaderProps {
  /** Fills the area at the top of the screen. */
  hero: ReactNode;
  children: ReactNode;
}

/** The photo of a DetailScreen, and the rounded panel that overlaps it. */
export function DetailHeader({ hero, children }: DetailHeaderProps): ReactNode {
  const styles = useStyles();
  const height = useHeroHeight();
  return (
    <View>
      <View style={{ height }}>
        {hero}
        <LinearGradient colors={brandColors.photoScrim} style={styles.scrim} />
      </View>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  collapsedToolbar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  toolbarTitle: { flex: 1, pointerEvents: 'none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: '35%', pointerEvents: 'none' },
  panel: {
    gap: 14,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
