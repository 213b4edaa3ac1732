import { type ReactElement, useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import appIcon from '../../../mobile/assets/icons/icon.png';
import { AppText } from '../../../mobile/components/AppText';
import { Touchable } from '../../../mobile/components/Touchable';
import type { LocalNotification } from '../../../mobile/lib/services';
import { createThemedStyles, radii, sizes, spacing } from '../../../mobile/lib/theme';
import type { FakeNotifications } from '../fakeNotifications';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 10_000;

interface NotificationBannerProps {
  notifications: FakeNotifications;
}

/** Stands in for the system's banner: shows the latest presented or due notification. */
export function NotificationBanner({
  notifications,
}: NotificationBannerProps): ReactElement | null {
  const styles = useStyles();
  const [notification, setNotification] = useState<LocalNotification | null>(null);

  useEffect(() => notifications.onPresent(setNotification), [notifications]);

  useEffect(() => {
    const intervalId = setInterval(
      () => void notifications.presentDueNotifications(new Date()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [notifications]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification]);

  if (!notification) {
    return null;
  }
  return (
    <Touchable
      accessibilityLabel={`Notification: ${notification.title}. ${notification.body}`}
      style={styles.banner}
      onPress={() => {
        setNotification(null);
        notifications.openNotification(notification.id);
      }}
    >
      <Image source={appIcon} style={styles.icon} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{notification.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {notification.body}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
    boxShadow: floatingShadow,
  },
  icon: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.tile },
  text: { flex: 1 },
}));
