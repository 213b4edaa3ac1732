import {
  formatTime,
  isStartInPast,
  MIN_PLAN_BARS,
  type PlanConflict,
  type PlanStart,
} from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { describeConflict } from './planText';
import { ProblemCard } from './ProblemCard';
import { StartPicker } from './StartPicker';
import { Button } from '../../components/Button';
import { omitBar, useSetNightPlan, type NightPlan } from '../../lib/hooks/useNightPlan';
import { translate } from '../../lib/i18n';
import { showToast } from '../../lib/toast';

interface ConflictCardProps {
  plan: NightPlan;
  conflict: PlanConflict;
}

/** Names the bar that fits no order, and offers to remove it or to change the start. */
export function ConflictCard({ plan, conflict }: ConflictCardProps): ReactNode {
  const navigation = useNavigation();
  const setNightPlan = useSetNightPlan();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { bar, reason } = conflict;
  const pickerMode = reason.kind === 'closedThatDay' ? 'date' : 'time';

  function removeBar(): void {
    if (plan.bars.length > MIN_PLAN_BARS) {
      setNightPlan(omitBar(plan, bar.id));
    } else {
      navigation.navigate('PlanForm', { removedBarId: bar.id });
    }
  }

  function changeStart(start: PlanStart): void {
    if (isStartInPast(start, new Date())) {
      showToast('error', translate('validation.issues.pastStart'));
    } else {
      setNightPlan({ ...plan.request, ...start });
    }
  }

  return (
    <ProblemCard
      photoUrl={bar.photoUrls[0]}
      title={describeConflict(conflict)}
      message={translate('plan.conflict.message', { time: formatTime(plan.request.startMinute) })}
    >
      <Button label={translate('plan.conflict.remove', { name: bar.name })} onPress={removeBar} />
      <Button
        label={translate(`plan.conflict.change.${pickerMode}`)}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StartPicker
          mode={pickerMode}
          start={plan.request}
          onChange={changeStart}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ProblemCard>
  );
}
