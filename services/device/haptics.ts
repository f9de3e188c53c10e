import * as Haptics from 'expo-haptics';
import { noop } from 'es-toolkit/function/noop';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Rejections are ignored: a device without a haptic engine needs no feedback. */
export function playHaptic(effect: HapticEffect): void {
  HAPTIC_EFFECTS[effect]().catch(noop);
}
