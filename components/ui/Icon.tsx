import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
    <Glyph
      aria-hidden
      size={size}
      color={tone ? tones[tone].accent : colors[color]}
      style={styles.icon}
    />
  );
});

// A browser's `svg` element lacks these defaults of a view.
const styles = StyleSheet.create({ icon: { position: 'relative', flexShrink: 0 } });
