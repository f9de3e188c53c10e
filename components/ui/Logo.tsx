import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO_COLORS } from '@/constants/theme';

export function Logo({ size = 88 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Rect width={88} height={88} rx={28} fill={LOGO_COLORS.tile} />
        <Circle cx={44} cy={22} r={3} fill={LOGO_COLORS.bell} />
        <Path d="M33.5 43v-8a10.5 10.5 0 0 1 21 0v8z" fill={LOGO_COLORS.bell} />
        <Rect x={27.5} y={41.5} width={33} height={12} rx={1.5} fill={LOGO_COLORS.bell} />
        <Rect x={21.5} y={50.5} width={45} height={10} rx={1.5} fill={LOGO_COLORS.bell} />
        <Path d="M38 63h12a6 6 0 0 1-12 0z" fill={LOGO_COLORS.clapper} />
      </Svg>
    </View>
  );
}
