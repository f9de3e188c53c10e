import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { type Dispatch, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { CellRegistry } from '@/hooks/timetables/drag/cellRegistry';
import { LONG_PRESS_DELAY_MS } from '@/hooks/timetables/drag/dragGesture';
import { createStyles } from '@/hooks/ui/createStyles';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import type { EditorAction } from '@/lib/timetables/editorReducer';
import { describeCell, type GridCell } from '@/lib/timetables/gridCells';

import { CELL_RADIUS } from '../gridMetrics';
import { WeekGridCell } from '../WeekGridCell';

interface EditableCellProps {
  position: CellPosition;
  cell: GridCell | undefined;
  isDraggable: boolean;
  isDragged: boolean;
  isHighlighted: boolean;
  showsDetail: boolean;
  registerCell: CellRegistry['registerCell'];
  dispatch: Dispatch<EditorAction>;
}

/** Props are compared by value, so an edit renders only the cells that it changes. */
export const EditableCell = memo(function EditableCell({
  position,
  cell,
  isDraggable,
  isDragged,
  isHighlighted,
  showsDetail,
  registerCell,
  dispatch,
}: EditableCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      ref={(view) => (view ? registerCell(view, { position, isDraggable }) : undefined)}
      collapsable={false}
      style={styles.column}
    >
      <Touchable
        aria-label={describeCell(position, cell)}
        onPress={() => dispatch({ type: 'pressCell', position })}
        // The grid's gesture handles a long press. This handler only suppresses `onPress` after it.
        onLongPress={noop}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={[styles.cell, isDragged && styles.dragged]}
      >
        <WeekGridCell cell={cell} showsDetail={showsDetail} />
        {!cell && (
          <View aria-hidden style={styles.overlay}>
            <AppText variant="input" color="caption" allowFontScaling={false}>
              +
            </AppText>
          </View>
        )}
        {isHighlighted && <View style={[styles.overlay, styles.highlight]} />}
      </Touchable>
    </View>
  );
}, isEqual);

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1 },
  cell: { flexGrow: 1, borderRadius: CELL_RADIUS },
  dragged: { opacity: 0.35 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  highlight: { borderRadius: CELL_RADIUS, borderWidth: 2, borderColor: colors.primary },
}));
