import { keyBy } from 'es-toolkit/array/keyBy';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCellDrag } from '@/hooks/timetables/drag/useCellDrag';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { type CellPosition, getCellKey, isSamePosition } from '@/lib/timetables/cellPosition';
import type { GridCell } from '@/lib/timetables/gridCells';
import { addUnresolvedCells } from '@/lib/timetables/timetableWeek';

import { WeekGridLayout, type WeekGridLayoutProps } from '../WeekGridLayout';
import { DraggedCell } from './DraggedCell';
import { EditableCell } from './EditableCell';

interface EditableGridProps extends Omit<WeekGridLayoutProps, 'renderCell'> {
  editor: TimetableEditor;
  cells: readonly GridCell[];
}

export function EditableGrid({ editor, cells, ...layoutProps }: EditableGridProps): ReactElement {
  const { state, dispatch, isSaving } = editor;
  const isWide = useIsWide();
  const { gesture, registerGrid, registerCell, drag, offset } = useCellDrag(dispatch);
  const { slots } = state;
  const cellsByKey = useMemo(
    () => keyBy(addUnresolvedCells(cells, slots), getCellKey),
    [cells, slots],
  );
  const filledCellKeys = useMemo(() => new Set(slots.map(getCellKey)), [slots]);
  const moveSource = state.mode.kind === 'move' ? state.mode.source : undefined;
  const highlightedPosition = drag ? drag.target?.position : moveSource;

  // Memoized, so that opening or closing a sheet does not render the grid.
  const renderCell = useCallback(
    (position: CellPosition): ReactElement => (
      <EditableCell
        position={position}
        cell={cellsByKey[getCellKey(position)]}
        isDraggable={filledCellKeys.has(getCellKey(position))}
        isDragged={drag !== null && isSamePosition(drag.source.position, position)}
        isHighlighted={
          highlightedPosition !== undefined && isSamePosition(highlightedPosition, position)
        }
        showsDetail={isWide}
        registerCell={registerCell}
        dispatch={dispatch}
      />
    ),
    [cellsByKey, filledCellKeys, drag, highlightedPosition, isWide, registerCell, dispatch],
  );

  return (
    <View ref={registerGrid} collapsable={false} style={isSaving && styles.locked}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <WeekGridLayout {...layoutProps} renderCell={renderCell} />
        </View>
      </GestureDetector>
      {drag && (
        <DraggedCell
          cell={cellsByKey[getCellKey(drag.source.position)]}
          frame={drag.source}
          offset={offset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
