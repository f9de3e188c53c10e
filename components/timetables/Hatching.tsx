import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

/** Fills its parent with diagonal stripes. */
export function Hatching(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={12} height={12} patternUnits="userSpaceOnUse">
            <Path
              d="M-3 3L3 -3M-3 15L15 -3M9 15L15 9"
              stroke={colors.borderStrong}
              strokeOpacity={0.65}
              strokeWidth={4}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
