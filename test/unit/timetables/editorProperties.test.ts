import { sortBy, uniqBy } from 'es-toolkit/array';
import fc from 'fast-check';

import { hasUnsavedChanges } from '@/lib/timetables/editorState';
import { buildPreviewSlots, type SlotDraft, toSlotDraft } from '@/lib/timetables/slotDrafts';
import { swapCells } from '@/lib/timetables/slotOperations';
import { diffSlots } from '@/lib/timetables/timetableChanges';
import { assertProperty } from '@/test/support/properties';
import type { Slot } from '@/types/timetable';

import {
  actionsArbitrary,
  applyActions,
  buildState,
  draftsArbitrary,
  positionArbitrary,
  STUDENT_KEY,
} from './fixtures';

const editedStateArbitrary = fc
  .tuple(draftsArbitrary, actionsArbitrary)
  .map(([drafts, actions]) => applyActions(buildState(drafts), ...actions));

function normalizeSlots(slots: readonly SlotDraft[]) {
  return sortBy(slots.map(toSlotDraft), ['weekday', 'period', 'location']);
}

test('no sequence of actions gives two slots the same id', () => {
  assertProperty(
    fc.property(editedStateArbitrary, ({ slots }) => {
      expect(uniqBy(buildPreviewSlots(STUDENT_KEY, slots), ({ id }) => id)).toHaveLength(
        slots.length,
      );
    }),
  );
});

test('undoing every step restores the base slots', () => {
  assertProperty(
    fc.property(editedStateArbitrary, (state) => {
      const undoActions = state.undoStack.map(() => ({ type: 'undo' as const }));
      expect(normalizeSlots(applyActions(state, ...undoActions).slots)).toEqual(
        normalizeSlots(state.base.slots),
      );
    }),
  );
});

test('redo reverses undo', () => {
  assertProperty(
    fc.property(editedStateArbitrary, (state) => {
      fc.pre(state.undoStack.length > 0);
      expect(applyActions(state, { type: 'undo' }, { type: 'redo' }).slots).toEqual(state.slots);
    }),
  );
});

test('swapping two cells twice changes nothing', () => {
  assertProperty(
    fc.property(draftsArbitrary, positionArbitrary, positionArbitrary, (drafts, source, target) => {
      expect(swapCells(swapCells(drafts, source, target, []), source, target, [])).toEqual(drafts);
    }),
  );
});

test('applying the diff to the base yields the edited slots', () => {
  assertProperty(
    fc.property(editedStateArbitrary, ({ base, slots }) => {
      const slotsById = new Map<string, SlotDraft>(base.slots.map((slot) => [slot.id, slot]));
      for (const { id, fields } of diffSlots(base, slots)) {
        if (fields) slotsById.set(id, fields as SlotDraft);
        else slotsById.delete(id);
      }
      expect(normalizeSlots([...slotsById.values()])).toEqual(normalizeSlots(slots));
    }),
  );
});

test('the diff contains no unchanged slot', () => {
  assertProperty(
    fc.property(editedStateArbitrary, (state) => {
      const updates = diffSlots(state.base, state.slots).filter(
        ({ base, fields }) => base && fields,
      );
      for (const { base, fields } of updates)
        expect(toSlotDraft(fields as SlotDraft)).not.toEqual(toSlotDraft(base as Slot));
    }),
  );
});

test('there are unsaved changes exactly when the diff is not empty', () => {
  assertProperty(
    fc.property(editedStateArbitrary, (state) => {
      expect(hasUnsavedChanges(state)).toBe(diffSlots(state.base, state.slots).length > 0);
    }),
  );
});
