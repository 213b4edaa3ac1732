import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { runDetached } from '../logging';

export function playLightHaptic(): void {
  runDetached('impactAsync', impactAsync(ImpactFeedbackStyle.Light));
}
