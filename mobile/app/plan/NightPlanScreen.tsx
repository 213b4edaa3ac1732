import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClearPlanButton } from './ClearPlanButton';
import { PlanActions } from './PlanActions';
import { PlanOutcome } from './PlanOutcome';
import { describePlan, formatNight } from './planText';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useClock } from '../../lib/hooks/useDevice';
import { useNightPlan } from '../../lib/hooks/useNightPlan';
import { translate } from '../../lib/i18n';
import type { StackScreenProps } from '../../lib/navigation/routes';

export function NightPlanScreen({ navigation }: StackScreenProps<'NightPlan'>): ReactNode {
  const plan = useNightPlan();
  const { londonTime } = useClock();
  const header = <StackHeader title={translate('plan.title')} />;

  // The night can end while this screen is open.
  if (plan === null) {
    return (
      <Screen header={header} layout="fill">
        <EmptyState
          photoSet="nearby"
          icon={Route}
          title={translate('plan.empty.title')}
          message={translate('plan.invitation')}
          action={{
            label: translate('plan.create'),
            onPress: () => navigation.navigate('PlanForm'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={plan.result.kind !== 'tooFewBars' && <PlanActions plan={plan} />}
      layout="scroll"
    >
      <View>
        <AppText role="heading" variant="title">
          {formatNight(plan.request.date, londonTime)}
        </AppText>
        <AppText color="textSecondary">{describePlan(plan)}</AppText>
      </View>
      <PlanOutcome plan={plan} />
      <ClearPlanButton />
    </Screen>
  );
}
