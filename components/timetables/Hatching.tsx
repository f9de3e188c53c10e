import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

const STRIPE_SPACING = 12;
/** At least the largest cell's width plus its height. */
const HATCHING_EXTENT = 600;

/** One path, because a `Pattern` in every cell is slow to mount and to paint. */
const STRIPES_PATH = range(0, HATCHING_EXTENT, STRIPE_SPACING)
  .map((offset) => `M-3 ${offset + 3}L${offset + 3} -3`)
  .join('');

/** Fills a grid cell with diagonal stripes. */
export function Hatching(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={STRIPES_PATH} stroke={colors.borderStrong} strokeOpacity={0.65} strokeWidth={4} />
    </Svg>
  );
}
