import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../lib/theme';

interface FormSectionProps {
  title?: string;
  detail?: string;
  children: ReactNode;
}

export function FormSection({ title, detail, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} detail={detail} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
});
