import type { ReactElement } from 'react';
import { Animated } from 'react-native';

import { createStyles } from '@/hooks/ui/createStyles';
import type { CellFrame } from '@/lib/timetables/cellFrames';
import type { GridCell } from '@/lib/timetables/gridCells';

import { CELL_RADIUS } from '../gridMetrics';
import { WeekGridCell } from '../WeekGridCell';

interface DraggedCellProps {
  cell: GridCell | undefined;
  frame: CellFrame;
  offset: Animated.ValueXY;
}

/** Large enough to remain visible around a fingertip. */
const DRAG_SCALE = 1.15;

export function DraggedCell({ cell, frame, offset }: DraggedCellProps): ReactElement {
  const styles = useStyles();
  const { x: left, y: top, width, height } = frame;
  const transform = [...offset.getTranslateTransform(), { scale: DRAG_SCALE }];
  return (
    <Animated.View aria-hidden style={[styles.cell, { left, top, width, height, transform }]}>
      <WeekGridCell cell={cell} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  cell: {
    position: 'absolute',
    borderRadius: CELL_RADIUS,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
