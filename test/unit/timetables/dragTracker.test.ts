import { createDragTracker } from '@/lib/timetables/dragTracker';

import { MONDAY, TUESDAY } from './fixtures';

const FRAMES = [
  { x: 0, y: 0, width: 50, height: 50, position: MONDAY, isDraggable: true },
  { x: 53, y: 0, width: 50, height: 50, position: TUESDAY, isDraggable: false },
];
const FILLED_POINT = { x: 25, y: 25 };
const EMPTY_POINT = { x: 75, y: 25 };

function trackGesture(origin: typeof FILLED_POINT, points: (typeof FILLED_POINT)[]) {
  const onAction = jest.fn();
  const tracker = createDragTracker({
    onAction,
    onDragChange: jest.fn(),
    onOffsetChange: jest.fn(),
  });
  tracker.startDrag(FRAMES, origin, true);
  points.forEach(tracker.movePointer);
  tracker.releasePointer();
  return onAction.mock.calls.flat();
}

test('a long press that stays in its cell copies it', () => {
  expect(trackGesture(FILLED_POINT, [{ x: 30, y: 28 }])).toEqual([
    { type: 'copyCell', position: MONDAY },
  ]);
});

test('a long press on an empty cell counts as a press', () => {
  expect(trackGesture(EMPTY_POINT, [])).toEqual([{ type: 'pressCell', position: TUESDAY }]);
});

test('a drop in the gap between cells targets the nearest cell', () => {
  expect(trackGesture(FILLED_POINT, [{ x: 52, y: 25 }])).toEqual([
    { type: 'swapCells', source: MONDAY, target: TUESDAY },
  ]);
});

test('a drop outside the grid does nothing', () => {
  expect(trackGesture(FILLED_POINT, [{ x: 25, y: 200 }])).toEqual([]);
});

test('a drag that returns to its source does nothing', () => {
  expect(trackGesture(FILLED_POINT, [EMPTY_POINT, FILLED_POINT])).toEqual([]);
});

test('a drag from an empty cell does nothing', () => {
  expect(trackGesture(EMPTY_POINT, [FILLED_POINT])).toEqual([]);
});
