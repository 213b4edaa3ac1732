import { useNavigation } from '@react-navigation/native';

import { useFollowEvent } from './useFollowEvent';
import { useEnqueueAction } from './useMember';
import { useRuntime } from './useRuntime';
import { playLightHaptic } from '../device/haptics';
import type { MemberIntent } from '../navigation/routes';

/** Returns a function that performs an intent for a member, and opens Sign In with it for a guest. */
export function usePerformIntent(): (intent: MemberIntent) => void {
  const navigation = useNavigation();
  const { stores } = useRuntime();
  const enqueueAction = useEnqueueAction();
  const followEvent = useFollowEvent();

  return (intent) => {
    // Read at call time, because Sign In calls this function straight after it succeeds.
    if (stores.member.getState().userId === null) {
      return navigation.navigate('SignIn', { intent });
    }
    switch (intent.type) {
      case 'saveBar':
        playLightHaptic();
        return enqueueAction(intent);
      case 'followEvent':
        playLightHaptic();
        return followEvent(intent.eventId);
      case 'writeReview':
        return navigation.navigate('ReviewEditor', { barId: intent.barId });
    }
  };
}
