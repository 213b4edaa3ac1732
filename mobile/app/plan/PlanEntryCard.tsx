import { MIN_PLAN_BARS } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePlan, formatNight } from './planText';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { usePublishedBars } from '../../lib/hooks/useCatalog';
import { useClock } from '../../lib/hooks/useDevice';
import { useSavedBarIds } from '../../lib/hooks/useMember';
import { useNightPlan } from '../../lib/hooks/useNightPlan';
import { joinDetails, joinLabels, translate } from '../../lib/i18n';
import { radii, spacing } from '../../lib/theme';

interface EntryButtonProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

function EntryButton({ title, subtitle, onPress }: EntryButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={joinLabels([title, subtitle])}
      onPress={onPress}
      style={styles.button}
    >
      <Gradient variant="tile" style={styles.card}>
        <Icon icon={Route} size="xl" color="onPrimary" />
        <View style={styles.text}>
          <AppText variant="subheading" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {subtitle}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="onPrimary" />
      </Gradient>
    </Touchable>
  );
}

/** The header of Saved Bars: opens the stored plan, or the form once enough bars are saved. */
export function PlanEntryCard(): ReactNode {
  const navigation = useNavigation();
  const plan = useNightPlan();
  const savedBars = usePublishedBars(useSavedBarIds());
  const { londonTime } = useClock();

  if (plan !== null) {
    return (
      <EntryButton
        title={joinDetails([translate('plan.title'), formatNight(plan.request.date, londonTime)])}
        subtitle={describePlan(plan)}
        onPress={() => navigation.navigate('NightPlan')}
      />
    );
  }
  if (savedBars.length < MIN_PLAN_BARS) {
    return null;
  }
  return (
    <EntryButton
      title={translate('plan.create')}
      subtitle={translate('plan.invitation')}
      onPress={() => navigation.navigate('PlanForm')}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
