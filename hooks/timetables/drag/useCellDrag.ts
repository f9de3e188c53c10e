import { type Dispatch, useEffect, useMemo, useState } from 'react';
import { Animated, type View } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/ui/useHaptics';
import { type CellDrag, createDragTracker } from '@/lib/timetables/dragTracker';
import type { EditorAction } from '@/lib/timetables/editorReducer';

import { type CellRegistry, createCellRegistry } from './cellRegistry';
import { createDragGesture } from './dragGesture';
import { useBrowserScrollLock } from './useBrowserScrollLock';

interface CellDragState {
  gesture: ComposedGesture;
  registerCell: CellRegistry['registerCell'];
  drag: CellDrag | null;
  /** The dragged cell's displacement. It changes without a render. */
  offset: Animated.ValueXY;
}

/** Dispatches a swap for a drag between the cells of `gridView`, and a copy for a long press. */
export function useCellDrag(
  gridView: View | null,
  dispatch: Dispatch<EditorAction>,
): CellDragState {
  const { playHaptic } = useHaptics();
  const [registry] = useState(createCellRegistry);
  const [offset] = useState(() => new Animated.ValueXY());
  const [drag, setDrag] = useState<CellDrag | null>(null);

  const tracker = useMemo(
    () =>
      createDragTracker({
        onDragChange: setDrag,
        onOffsetChange: (point) => offset.setValue(point),
        onAction: (action) => {
          playHaptic('impact');
          dispatch(action);
        },
      }),
    [offset, dispatch, playHaptic],
  );
  const gesture = useMemo(
    () => createDragGesture(tracker, () => (gridView ? registry.measureCells(gridView) : [])),
    [tracker, registry, gridView],
  );
  useBrowserScrollLock(gridView, tracker.isDragging);

  const isDragging = drag !== null;
  useEffect(() => {
    if (isDragging) playHaptic('selection');
  }, [isDragging, playHaptic]);

  return { gesture, registerCell: registry.registerCell, drag, offset };
}
