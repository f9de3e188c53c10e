import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';

const TWO_COLUMN_MIN_WIDTH = 350;
/** Applies in a narrow window, where `Tile` has less padding and a smaller title. */
const NARROW_TWO_COLUMN_MIN_WIDTH = 320;

function getColumnCount(scaledWidth: number, isNarrow: boolean): number {
  if (scaledWidth >= SIZES.contentWidth) return 3;
  const minWidth = isNarrow ? NARROW_TWO_COLUMN_MIN_WIDTH : TWO_COLUMN_MIN_WIDTH;
  return scaledWidth >= minWidth ? 2 : 1;
}

/** Each direct child takes one cell. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const cellPercent = Math.floor(10_000 / getColumnCount(width / fontScale, isNarrow)) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { width: `${cellPercent}%` }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.gap / 2 },
  cell: { padding: SPACING.gap / 2 },
});
