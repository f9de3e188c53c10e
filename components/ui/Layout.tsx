import { memoize } from 'es-toolkit/function/memoize';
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

type FlexValues = [gap: number, align: ColumnProps['align'], justify: ColumnProps['justify']];

/** Registered styles, because react-native-web compiles an inline style on every render. */
const getFlexStyle = memoize(
  ([gap, alignItems, justifyContent]: FlexValues) =>
    StyleSheet.create({ flex: { gap, alignItems, justifyContent } }).flex,
  { getCacheKey: String },
);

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
      style={[getFlexStyle([gap, align, justify]), flex && styles.flex, style]}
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
