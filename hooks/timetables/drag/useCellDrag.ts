import { type Dispatch, type RefCallback, useEffect, useMemo, useState } from 'react';
import { Animated, type View } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/ui/useHaptics';
import { type CellDrag, createDragTracker } from '@/lib/timetables/dragTracker';
import type { EditorAction } from '@/lib/timetables/editorReducer';

import { addBrowserScrollLock } from './browserScrollLock';
import { type CellRegistry, createCellRegistry } from './cellRegistry';
import { createDragGesture } from './dragGesture';

interface CellDragState {
  gesture: ComposedGesture;
  /** The ref callback of the view that contains the cells. */
  registerGrid: RefCallback<View>;
  registerCell: CellRegistry['registerCell'];
  drag: CellDrag | null;
  /** The dragged cell's displacement. It changes without a render. */
  offset: Animated.ValueXY;
}

/** Dispatches a swap for a drag between two cells, and a copy for a long press. */
export function useCellDrag(dispatch: Dispatch<EditorAction>): CellDragState {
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
  // The gesture holds the origin of the current touch, so its dependencies must not change.
  const gesture = useMemo(
    () => createDragGesture(tracker, registry.measureCells),
    [tracker, registry],
  );

  function registerGrid(view: View | null): () => void {
    registry.setGridView(view);
    return addBrowserScrollLock(view, tracker.isDragging);
  }

  const isDragging = drag !== null;
  useEffect(() => {
    if (isDragging) playHaptic('selection');
  }, [isDragging, playHaptic]);

  return { gesture, registerGrid, registerCell: registry.registerCell, drag, offset };
}
