import { keyBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { type CellPosition, getCellKey } from '@/lib/timetables/cellPosition';
import { describeCell, type GridCell } from '@/lib/timetables/gridCells';

import { CELL_RADIUS } from './gridMetrics';
import { WeekGridCell } from './WeekGridCell';
import { WeekGridLayout, type WeekGridLayoutProps } from './WeekGridLayout';

interface WeekGridProps extends Omit<WeekGridLayoutProps, 'renderCell'> {
  /** The filled cells. */
  cells: readonly GridCell[];
  onCellPress?: (position: CellPosition) => void;
  /** Selects the cells that call `onCellPress`. Defaults to the filled cells. */
  isCellPressable?: (cell: GridCell | undefined) => boolean;
}

/** A read-only week. */
export function WeekGrid({
  cells,
  onCellPress,
  isCellPressable = Boolean,
  ...layoutProps
}: WeekGridProps): ReactElement {
  const isWide = useIsWide();
  const cellsByKey = keyBy(cells, getCellKey);

  function renderCell(position: CellPosition): ReactElement {
    const cell = cellsByKey[getCellKey(position)];
    const label = describeCell(position, cell);
    const content = <WeekGridCell cell={cell} showsDetail={isWide} />;
    return onCellPress && isCellPressable(cell) ? (
      <Touchable aria-label={label} style={styles.cell} onPress={() => onCellPress(position)}>
        {content}
      </Touchable>
    ) : (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {content}
      </View>
    );
  }

  return <WeekGridLayout {...layoutProps} renderCell={renderCell} />;
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, borderRadius: CELL_RADIUS } });
