import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';

/** Two fields side by side, or stacked when each would be too narrow for a full date. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Row wrap align="flex-start">
      <View style={styles.column}>{children[0]}</View>
      <View style={styles.column}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 160 } });
