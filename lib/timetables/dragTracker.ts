import { type CellFrame, findFrameAtPoint, type Point } from './cellFrames';
import type { EditorAction } from './editorReducer';

export interface CellDrag {
  source: CellFrame;
  /** Null while the pointer is outside the cells. */
  target: CellFrame | null;
}

interface DragListeners {
  onDragChange: (drag: CellDrag | null) => void;
  /** `offset` is the pointer's displacement since it went down. */
  onOffsetChange: (offset: Point) => void;
  onAction: (action: EditorAction) => void;
}

export interface DragTracker {
  isDragging: () => boolean;
  startDrag: (frames: readonly CellFrame[], origin: Point, isLongPress: boolean) => void;
  movePointer: (point: Point) => void;
  releasePointer: () => void;
  cancelDrag: () => void;
}

interface DragSession extends CellDrag {
  frames: readonly CellFrame[];
  origin: Point;
  /** Becomes false once the pointer leaves `source`. */
  isLongPress: boolean;
}

function getReleaseAction({ source, target, isLongPress }: DragSession): EditorAction | null {
  // A cell without slots has nothing to copy, so its long press counts as a slow press.
  if (isLongPress)
    return { type: source.isDraggable ? 'copyCell' : 'pressCell', position: source.position };
  if (!source.isDraggable || !target || target === source) return null;
  return { type: 'swapCells', source: source.position, target: target.position };
}

/** Converts the pointer positions of one gesture at a time into an editor action. */
export function createDragTracker({
  onDragChange,
  onOffsetChange,
  onAction,
}: DragListeners): DragTracker {
  let session: DragSession | null = null;

  function cancelDrag(): void {
    session = null;
    onDragChange(null);
  }

  return {
    isDragging: () => session?.source.isDraggable ?? false,
    startDrag: (frames, origin, isLongPress) => {
      const source = findFrameAtPoint(frames, origin);
      session = source && { frames, origin, source, target: source, isLongPress };
      onOffsetChange({ x: 0, y: 0 });
      if (source?.isDraggable) onDragChange({ source, target: source });
    },
    movePointer: (point) => {
      if (!session) return;
      const { frames, origin, source } = session;
      onOffsetChange({ x: point.x - origin.x, y: point.y - origin.y });
      const target = findFrameAtPoint(frames, point);
      if (target === session.target) return;
      session = { ...session, target, isLongPress: false };
      if (source.isDraggable) onDragChange({ source, target });
    },
    releasePointer: () => {
      const action = session && getReleaseAction(session);
      cancelDrag();
      if (action) onAction(action);
    },
    cancelDrag,
  };
}
