import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { radii, sizes, spacing, useTheme } from '../lib/theme';
import type { ToastType } from '../lib/toast';

/** The fills invert the theme, so that a toast stands apart from the cards under it. */
const VARIANTS = {
  success: { icon: CircleCheck, fill: 'text', content: 'background' },
  info: { icon: Info, fill: 'text', content: 'background' },
  error: { icon: CircleAlert, fill: 'destructive', content: 'onPrimary' },
} as const;

interface ToastCardProps {
  type: ToastType;
  title?: string;
  message?: string;
}

function ToastCard({ type, title, message }: ToastCardProps): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const { icon, fill, content } = VARIANTS[type];
  if (!title) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.toast, { backgroundColor: colors[fill], boxShadow: floatingShadow }]}
    >
      <Icon icon={icon} size="lg" color={content} />
      <View style={styles.text}>
        <AppText variant="bodyBold" color={content}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, text2 }) => <ToastCard type="success" title={text1} message={text2} />,
  info: ({ text1, text2 }) => <ToastCard type="info" title={text1} message={text2} />,
  error: ({ text1, text2 }) => <ToastCard type="error" title={text1} message={text2} />,
};

/** Shows the toasts of lib/toast, below the header so that its buttons stay reachable. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + sizes.touchTarget + spacing.lg} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
