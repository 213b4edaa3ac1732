import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../lib/theme';

interface OnboardingActionsProps {
  mainAction: ButtonProps;
  skipLabel: string;
  onSkip: () => void;
}

export function OnboardingActions({
  mainAction,
  skipLabel,
  onSkip,
}: OnboardingActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      <Button variant="inverse" {...mainAction} />
      <TextButton label={skipLabel} color="onPrimary" onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingHorizontal: 28, paddingTop: spacing.screen },
});
