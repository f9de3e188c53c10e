import fc from 'fast-check';

import { LOCATION_TYPES } from '@/constants/enums';
import { getCellKey } from '@/lib/timetables/cellPosition';
import { type EditorAction, reduceEditorState } from '@/lib/timetables/editorReducer';
import { createEditorState, type EditorState } from '@/lib/timetables/editorState';
import { buildPreviewSlots, type SlotDraft, toSlotDraft } from '@/lib/timetables/slotDrafts';
import type { TimetableSnapshot } from '@/lib/timetables/timetableChanges';
import { buildSlot, buildTimetable } from '@/test/support/builders';
import type { Weekday } from '@/types/primitives';
import type { TimetableKey } from '@/types/timetable';

export const STUDENT_KEY: TimetableKey = {
  semesterId: 'semester1',
  ownerType: 'student',
  ownerId: 'student1',
};
export const MONDAY = { weekday: 1, period: 1 } as const;
export const TUESDAY = { weekday: 2, period: 1 } as const;
export const WEDNESDAY = { weekday: 3, period: 1 } as const;

export function buildDraft(overrides: Partial<SlotDraft>) {
  return toSlotDraft(buildSlot(overrides));
}

export function buildSnapshot(drafts: readonly SlotDraft[]): TimetableSnapshot {
  return {
    key: STUDENT_KEY,
    timetable: buildTimetable(STUDENT_KEY),
    slots: buildPreviewSlots(STUDENT_KEY, drafts),
  };
}

export function buildState(drafts: readonly SlotDraft[]) {
  return createEditorState(buildSnapshot(drafts));
}

export function applyActions(state: EditorState, ...actions: EditorAction[]) {
  return actions.reduce((current, action) => reduceEditorState(current, action, []), state);
}

/** A small grid makes actions on the same cell likely. */
export const positionArbitrary = fc.record({
  weekday: fc.constantFrom<Weekday>(1, 2, 3),
  period: fc.integer({ min: 1, max: 2 }),
});

const draftArbitrary = fc
  .tuple(
    positionArbitrary,
    fc.constantFrom(...LOCATION_TYPES),
    fc.constantFrom('Math', 'Art', 'PE'),
  )
  .map(([position, location, subject]) => buildDraft({ ...position, location, subject }));

export const draftsArbitrary = fc.uniqueArray(draftArbitrary, {
  selector: (draft) => getCellKey(draft) + draft.location,
});

export const actionsArbitrary: fc.Arbitrary<EditorAction[]> = fc.array(
  fc.oneof(
    fc.record({ type: fc.constantFrom('pressCell', 'copyCell'), position: positionArbitrary }),
    fc.record({
      type: fc.constant('swapCells'),
      source: positionArbitrary,
      target: positionArbitrary,
    }),
    fc.record({
      type: fc.constant('replaceCell'),
      position: positionArbitrary,
      contents: fc.uniqueArray(draftArbitrary, { selector: ({ location }) => location }),
    }),
    fc.record({ type: fc.constant('replaceSlots'), slots: draftsArbitrary }),
    fc.record({
      type: fc.constant('setMode'),
      mode: fc.record({
        kind: fc.constant('move'),
        source: positionArbitrary,
        canSwap: fc.boolean(),
      }),
    }),
    fc.record({ type: fc.constantFrom('undo', 'redo') }),
  ),
  { maxLength: 30, size: 'max' },
);
