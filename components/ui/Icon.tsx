import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName, ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'caption',
  tone,
}: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={tone ? tones[tone].accent : colors[color]} />
    </View>
  );
});
