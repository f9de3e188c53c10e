import { keyBy } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCellDrag } from '@/hooks/timetables/drag/useCellDrag';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { type CellPosition, getCellKey, isSamePosition } from '@/lib/timetables/cellPosition';
import type { GridCell } from '@/lib/timetables/gridCells';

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
  const [gridView, setGridView] = useState<View | null>(null);
  const { gesture, registerCell, drag, offset } = useCellDrag(gridView, dispatch);
  const cellsByKey = keyBy(cells, getCellKey);
  const filledCellKeys = new Set(state.slots.map(getCellKey));
  const moveSource = state.mode.kind === 'move' ? state.mode.source : undefined;
  const highlightedPosition = drag ? drag.target?.position : moveSource;

  function renderCell(position: CellPosition): ReactElement {
    return (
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
    );
  }

  return (
    <View ref={setGridView} collapsable={false} style={isSaving && styles.locked}>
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
