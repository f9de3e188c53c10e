import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({
  gap = SPACING.gap,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap, alignItems: align, justifyContent: justify }, flex && styles.flex, style]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps): ReactElement {
  return <Column {...columnProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
