// Haptic feedback: light for keys and rows, medium for call controls, success and warning for outcomes.
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptic } from './haptics';

const FEEDBACK: Record<Haptic, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function haptic(kind: Haptic): void {
  FEEDBACK[kind]().catch(console.warn);
}
