import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logError } from './logError';

export function playSaveHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => logError('impactAsync', error));
}
