import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PhotoFan, type PhotoSetName } from '../../components/PhotoFan';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

/** The height that the logo, the text and the buttons need; the artwork gets the rest. */
const RESERVED_HEIGHT = 452;
const MAX_ARTWORK_HEIGHT = 284;

interface OnboardingPageProps {
  topic: PhotoSetName;
  icon?: LucideIcon;
}

export function OnboardingPage({ topic, icon }: OnboardingPageProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <PhotoFan
        photoSet={topic}
        height={Math.min(height - RESERVED_HEIGHT, MAX_ARTWORK_HEIGHT) / Math.max(fontScale, 1)}
        borderColor="onPrimary"
        icon={icon}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="onPrimary" align="center">
          {translate(`onboarding.${topic}.title`)}
        </AppText>
        <AppText color="onPrimary" align="center">
          {translate(`onboarding.${topic}.message`)}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.xl },
  text: { maxWidth: 330, gap: spacing.md, paddingHorizontal: spacing.lg },
});
