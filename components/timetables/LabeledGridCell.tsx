import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { describeCell, type GridCell } from '@/lib/timetables/gridCells';

import { CELL_RADIUS } from './gridMetrics';
import { WeekGridCell } from './WeekGridCell';

interface LabeledGridCellProps {
  position: CellPosition;
  cell: GridCell | undefined;
  showsDetail: boolean;
  onPress?: () => void;
}

/** A cell with its accessible name. It is a button when `onPress` is set. */
export function LabeledGridCell({
  position,
  cell,
  showsDetail,
  onPress,
}: LabeledGridCellProps): ReactElement {
  const label = describeCell(position, cell);
  const content = <WeekGridCell cell={cell} showsDetail={showsDetail} />;
  return onPress ? (
    <Touchable aria-label={label} style={styles.cell} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, minWidth: 0, borderRadius: CELL_RADIUS } });
