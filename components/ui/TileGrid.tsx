import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

const TWO_COLUMN_MIN_WIDTH = 350;

function getColumnCount(scaledWidth: number): number {
  if (scaledWidth >= SIZES.contentWidth) return 3;
  return scaledWidth >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

/** Each direct child takes one cell. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellPercent = Math.floor(10_000 / getColumnCount(width / fontScale)) / 100;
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
