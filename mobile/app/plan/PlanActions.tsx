import type { PlanStop } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { formatSharedPlan } from './planText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import type { NightPlan } from '../../lib/hooks/useNightPlan';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';

interface PlanActionsProps {
  plan: NightPlan;
}

export function PlanActions({ plan: { request, result } }: PlanActionsProps): ReactNode {
  const navigation = useNavigation();
  const { system } = useServices();
  const share = useAsyncAction((stops: PlanStop[]) =>
    system.shareText(formatSharedPlan(request.date, stops)),
  );
  return (
    <ButtonRow>
      <Button
        label={translate('plan.edit')}
        icon={PencilLine}
        variant="secondary"
        onPress={() => navigation.navigate('PlanForm')}
      />
      {result.kind === 'feasible' && (
        <Button
          label={translate('common.share')}
          icon={Share}
          onPress={() => share.run(result.stops)}
        />
      )}
    </ButtonRow>
  );
}
