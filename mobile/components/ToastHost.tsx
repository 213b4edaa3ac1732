import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { createThemedStyles, sizes, spacing, type ColorName } from '../lib/theme';

interface ToastCardProps {
  icon: LucideIcon;
  color: ColorName;
  title?: string;
  message?: string;
}

function ToastCard({ icon, color, title, message }: ToastCardProps): ReactNode {
  const styles = useStyles();
  if (!title) {
    return null;
  }
  return (
    <Card accessible role="alert" style={styles.toast}>
      <Icon icon={icon} size="lg" color={color} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        {Boolean(message) && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, text2 }) => (
    <ToastCard icon={CircleCheck} color="success" title={text1} message={text2} />
  ),
  info: ({ text1, text2 }) => (
    <ToastCard icon={Info} color="accent" title={text1} message={text2} />
  ),
  error: ({ text1, text2 }) => (
    <ToastCard icon={CircleAlert} color="error" title={text1} message={text2} />
  ),
};

/** Shows the toasts of lib/toast, below the header so that its buttons stay reachable. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + sizes.touchTarget + spacing.lg} />;
}

const useStyles = createThemedStyles(({ floatingShadow }) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    boxShadow: floatingShadow,
  },
  text: { flexShrink: 1 },
}));
