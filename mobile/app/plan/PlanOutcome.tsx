import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { ConflictCard } from './ConflictCard';
import { ProblemCard } from './ProblemCard';
import { RouteMap } from './RouteMap';
import { Timeline } from './Timeline';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { NightPlan } from '../../lib/hooks/useNightPlan';
import { translate } from '../../lib/i18n';

interface PlanOutcomeProps {
  plan: NightPlan;
}

/** The route of a plan, or the reason why it has none. */
export function PlanOutcome({ plan }: PlanOutcomeProps): ReactNode {
  const navigation = useNavigation();
  const { request, bars, result } = plan;
  const droppedBarCount = request.barIds.length - bars.length;
  const droppedBarsTitle = translate('plan.droppedBars.title', { count: droppedBarCount });

  if (result.kind === 'tooFewBars') {
    return (
      <ProblemCard title={droppedBarsTitle} message={translate('plan.droppedBars.tooFewMessage')}>
        <Button
          label={translate('plan.droppedBars.action')}
          onPress={() => navigation.navigate('PlanForm')}
        />
      </ProblemCard>
    );
  }
  return (
    <>
      {droppedBarCount > 0 && (
        <Banner
          icon={MapPinOff}
          iconColor="warning"
          title={droppedBarsTitle}
          message={translate('plan.droppedBars.message')}
        />
      )}
      {result.kind === 'infeasible' ? (
        <ConflictCard plan={plan} conflict={result} />
      ) : (
        <>
          <RouteMap stops={result.stops} />
          <Timeline stops={result.stops} />
        </>
      )}
    </>
  );
}
