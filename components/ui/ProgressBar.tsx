import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, RADII, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

export interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  tone?: ToneName;
}

interface ProgressBarProps extends ProgressProps {
  height?: number;
  trackColor?: ColorName;
}

/** Converts to a whole percentage from 0 to 100. NaN, as from 0 / 0, becomes 0. */
export function getPercent(fraction: number): number {
  return Math.round(clamp(fraction || 0, 0, 1) * 100);
}

export function ProgressBar({
  fraction,
  label,
  tone = 'brand',
  height = 8,
  trackColor,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = getPercent(fraction);
  const shape = { height, borderRadius: RADII.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: trackColor ? colors[trackColor] : tones[tone].fill }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}
