import { keyBy } from 'es-toolkit/array/keyBy';
import type { ReactElement } from 'react';

import { useIsWide } from '@/hooks/ui/useIsWide';
import { type CellPosition, getCellKey } from '@/lib/timetables/cellPosition';
import type { GridCell } from '@/lib/timetables/gridCells';

import { LabeledGridCell } from './LabeledGridCell';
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
    const isPressable = onCellPress && isCellPressable(cell);
    return (
      <LabeledGridCell
        position={position}
        cell={cell}
        showsDetail={isWide}
        onPress={isPressable ? () => onCellPress(position) : undefined}
      />
    );
  }

  return <WeekGridLayout {...layoutProps} renderCell={renderCell} />;
}
