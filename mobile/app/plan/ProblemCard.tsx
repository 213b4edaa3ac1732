import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { spacing } from '../../lib/theme';

interface ProblemCardProps {
  photoUrl?: string;
  title: string;
  message: string;
  /** The buttons that resolve the problem. */
  children: ReactNode;
}

/** Explains why a plan has no route. */
export function ProblemCard({ photoUrl, title, message, children }: ProblemCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Photo url={photoUrl} style={styles.photo} />
      <View style={styles.body}>
        <AppText role="heading" accessibilityLiveRegion="polite" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  photo: { aspectRatio: 16 / 10 },
  body: { gap: spacing.sm, padding: spacing.lg },
  message: { marginBottom: spacing.xs },
});
