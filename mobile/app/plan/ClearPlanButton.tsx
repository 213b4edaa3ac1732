import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextButton } from '../../components/TextButton';
import { useSetNightPlan } from '../../lib/hooks/useNightPlan';
import { translate } from '../../lib/i18n';
import { useOpenTab } from '../../lib/navigation/useOpenTab';

export function ClearPlanButton(): ReactNode {
  const openTab = useOpenTab();
  const setNightPlan = useSetNightPlan();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearPlan(): void {
    setIsConfirming(false);
    setNightPlan(null);
    openTab('Guide');
  }

  return (
    <>
      <TextButton
        label={translate('plan.clear.action')}
        color="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={translate('plan.clear.title')}
          message={translate('plan.clear.message')}
          confirmLabel={translate('plan.clear.confirm')}
          onConfirm={clearPlan}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
