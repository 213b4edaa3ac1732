import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { OnboardingActions } from './OnboardingActions';
import { OnboardingPage } from './OnboardingPage';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { translate } from '../../lib/i18n';

interface PermissionStepProps {
  topic: 'nearby' | 'alerts';
  icon: LucideIcon;
  requestPermission: () => Promise<void>;
  onComplete: () => void;
}

/** Explains a permission before the system prompt. Any answer, or skipping, completes the step. */
export function PermissionStep({
  topic,
  icon,
  requestPermission,
  onComplete,
}: PermissionStepProps): ReactNode {
  const request = useAsyncAction(() => requestPermission().then(onComplete));
  return (
    <>
      <OnboardingPage topic={topic} icon={icon} />
      <OnboardingActions
        mainAction={{
          label: translate(`onboarding.${topic}.allow`),
          isBusy: request.isRunning,
          onPress: request.run,
        }}
        skipLabel={translate('onboarding.notNow')}
        onSkip={onComplete}
      />
    </>
  );
}
