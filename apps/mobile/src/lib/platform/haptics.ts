import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHapticFeedback(): void {
  // A device without a vibration motor rejects, which must not fail the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
