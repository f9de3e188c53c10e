import { Platform } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';

import type { CellFrame, Point } from '@/lib/timetables/cellFrames';
import type { DragTracker } from '@/lib/timetables/dragTracker';

export const LONG_PRESS_DELAY_MS = 300;

const ACTIVATION_DISTANCE = 10;
const ACTIVATION_RANGE: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];

function isVerticalMovement(origin: Point, point: Point): boolean {
  return Math.abs(point.y - origin.y) > Math.abs(point.x - origin.x);
}

/**
 * A drag starts after a long press, a horizontal movement or, in a browser, any mouse movement.
 * A vertical swipe is left to the scroll view.
 */
export function createDragGesture(
  tracker: DragTracker,
  measureCells: () => CellFrame[],
): ComposedGesture {
  function createPan({ isLongPress }: { isLongPress: boolean }): PanGesture {
    // The event's translation excludes the activation distance, so positions are used instead.
    let origin: Point = { x: 0, y: 0 };
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        origin = { x, y };
      })
      .onStart((event) => {
        const isTouch = event.pointerType !== PointerType.MOUSE;
        if (isTouch && !isLongPress && isVerticalMovement(origin, event)) return;
        tracker.startDrag(measureCells(), origin, isLongPress);
      })
      .onUpdate(tracker.movePointer)
      .onEnd((event, isSuccessful) => {
        if (!isSuccessful) return tracker.cancelDrag();
        tracker.movePointer(event);
        tracker.releasePointer();
      });
  }

  const immediatePan = createPan({ isLongPress: false }).activeOffsetX(ACTIVATION_RANGE);
  return Gesture.Race(
    createPan({ isLongPress: true }).activateAfterLongPress(LONG_PRESS_DELAY_MS),
    Platform.OS === 'web'
      ? immediatePan.activeOffsetY(ACTIVATION_RANGE)
      : immediatePan.failOffsetY(ACTIVATION_RANGE),
  );
}
