import {
  canReplaceBase,
  type EditorState,
  hasUnsavedChanges,
  hasUnsavedOrphans,
  restoreEditorState,
} from '@/lib/timetables/editorState';
import { parsePeriodSpans } from '@/test/support/schedules';

import {
  applyActions,
  buildDraft,
  buildSnapshot,
  buildState,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';

const math = buildDraft({ ...MONDAY, subject: 'Math' });
const art = buildDraft({ ...TUESDAY, subject: 'Art' });
const initialState = buildState([math, art]);
const editedState = applyActions(initialState, {
  type: 'swapCells',
  source: MONDAY,
  target: WEDNESDAY,
});

function getSubjectsByWeekday({ slots }: EditorState) {
  return Object.fromEntries(slots.map(({ weekday, subject }) => [weekday, subject]));
}

describe('editing', () => {
  test('a drop on an empty cell moves the slot', () => {
    expect(getSubjectsByWeekday(editedState)).toEqual({ 2: 'Art', 3: 'Math' });
  });

  test('a move to a filled cell swaps the slots', () => {
    const state = applyActions(
      initialState,
      { type: 'setMode', mode: { kind: 'move', source: MONDAY, canSwap: true } },
      { type: 'pressCell', position: TUESDAY },
    );
    expect(getSubjectsByWeekday(state)).toEqual({ 1: 'Art', 2: 'Math' });
  });

  test('the brush fills every pressed cell', () => {
    const state = applyActions(
      initialState,
      { type: 'copyCell', position: MONDAY },
      { type: 'pressCell', position: TUESDAY },
      { type: 'pressCell', position: WEDNESDAY },
    );
    expect(getSubjectsByWeekday(state)).toEqual({ 1: 'Math', 2: 'Math', 3: 'Math' });
  });

  test('an edit that changes nothing adds no undo step', () => {
    const state = applyActions(
      initialState,
      { type: 'copyCell', position: MONDAY },
      { type: 'pressCell', position: MONDAY },
    );
    expect(state.undoStack).toEqual([]);
  });

  test('an edit after undo clears the redo stack', () => {
    const state = applyActions(editedState, { type: 'undo' }, { type: 'replaceSlots', slots: [] });
    expect(state.redoStack).toEqual([]);
  });

  test('a draft restored from JSON has the unsaved slots', () => {
    const state = restoreEditorState(JSON.parse(JSON.stringify(editedState)));
    expect(state.slots).toEqual(editedState.slots);
    expect(hasUnsavedChanges(state)).toBe(true);
  });
});

describe('orphaned slots', () => {
  const periods = parsePeriodSpans('09:00-09:40');
  const orphan = buildDraft({ weekday: 5, period: 7 });

  test('an orphan cannot move to a filled cell', () => {
    const state = applyActions(
      buildState([math, orphan]),
      { type: 'setMode', mode: { kind: 'move', source: orphan, canSwap: false } },
      { type: 'pressCell', position: MONDAY },
    );
    expect(state.slots).toEqual([math, orphan]);
  });

  test('a stored orphan does not prevent a save', () => {
    expect(hasUnsavedOrphans(buildState([orphan]), periods)).toBe(false);
  });

  test('a new slot in a deleted period prevents a save', () => {
    const state = applyActions(initialState, { type: 'replaceSlots', slots: [orphan] });
    expect(hasUnsavedOrphans(state, periods)).toBe(true);
  });
});

describe('a newer stored version', () => {
  const colleagueSnapshot = buildSnapshot([art]);

  test('replaces the slots when there is no edit', () => {
    expect(canReplaceBase(initialState, colleagueSnapshot)).toBe(true);
    expect(
      applyActions(initialState, { type: 'replaceBase', base: colleagueSnapshot }).slots,
    ).toEqual([art]);
  });

  test('does not replace the base of unsaved edits', () => {
    expect(canReplaceBase(editedState, colleagueSnapshot)).toBe(false);
  });

  test('does not replace the base while the slot sheet is open', () => {
    const state = applyActions(initialState, { type: 'pressCell', position: MONDAY });
    expect(canReplaceBase(state, colleagueSnapshot)).toBe(false);
  });

  test('from a colleague clears the history, so that redo cannot revert it', () => {
    const state = applyActions(
      editedState,
      { type: 'undo' },
      { type: 'replaceBase', base: colleagueSnapshot },
      { type: 'redo' },
    );
    expect(state.slots).toEqual([art]);
  });

  test('from the user’s own save can still be undone', () => {
    const { slots } = editedState;
    const state = applyActions(
      editedState,
      { type: 'markSaved', slots },
      { type: 'replaceBase', base: buildSnapshot(slots) },
      { type: 'undo' },
    );
    expect(state.slots).toEqual([math, art]);
    expect(hasUnsavedChanges(state)).toBe(true);
  });
});
