import { playHaptic } from '@/services/device/haptics';

const hapticActions = { playHaptic };

export function useHaptics(): typeof hapticActions {
  return hapticActions;
}
