import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { PhotoFan, type PhotoSetName } from './PhotoFan';
import { TextButton } from './TextButton';
import { spacing } from '../lib/theme';

const ARTWORK_HEIGHT_RATIO = 0.19;

interface EmptyStateProps {
  photoSet?: PhotoSetName;
  icon: LucideIcon;
  title: string;
  message: string;
  action: ButtonProps;
  secondaryAction?: { label: string; onPress: () => void };
}

/** Fills its parent with artwork, a title, one sentence and the action that helps. */
export function EmptyState({
  photoSet = 'bars',
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <PhotoFan
        photoSet={photoSet}
        height={height * ARTWORK_HEIGHT_RATIO}
        borderColor="background"
        icon={icon}
      />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <Button {...action} style={styles.action} />
      {secondaryAction && <TextButton {...secondaryAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.screen },
  title: { marginTop: 40 },
  message: { maxWidth: 300, marginTop: spacing.sm },
  action: { minWidth: 180, marginTop: spacing.screen, paddingHorizontal: spacing.xxl },
});
