import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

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
      style={[{ gap, alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
