import { findOrphanedSlots } from '@/lib/schedule/orphans';
import type { PeriodSpan } from '@/types/calendar';

import type { CellPosition } from './cellPosition';
import { buildPreviewSlots, type SlotDraft, toSlotDraft } from './slotDrafts';
import { areSlotsEqual } from './slotOperations';
import type { TimetableSnapshot } from './timetableChanges';

/** Determines what a press on a cell does. */
export type EditorMode =
  | { kind: 'idle' }
  | { kind: 'sheet'; position: CellPosition }
  | { kind: 'brush'; copiedSlots: readonly SlotDraft[] }
  /** `canSwap` is false for an orphaned `source`, whose period cannot receive slots. */
  | { kind: 'move'; source: CellPosition; canSwap: boolean };

export interface EditorState {
  /** The version against which a save is checked and diffed. */
  base: TimetableSnapshot;
  /** The slots of `base`, or of a later save that `base` does not reflect yet. */
  savedSlots: readonly SlotDraft[];
  slots: readonly SlotDraft[];
  undoStack: readonly (readonly SlotDraft[])[];
  redoStack: readonly (readonly SlotDraft[])[];
  mode: EditorMode;
}

/** The part of the state that survives a restart of the app. */
export type EditorDraft = Pick<EditorState, 'base' | 'slots'>;

export const IDLE_MODE: EditorMode = { kind: 'idle' };

export function createEditorState(base: TimetableSnapshot): EditorState {
  const slots = base.slots.map(toSlotDraft);
  return { base, savedSlots: slots, slots, undoStack: [], redoStack: [], mode: IDLE_MODE };
}

/** Sets `slots` as one undoable step. Equal slots add no step. */
export function commitSlots(state: EditorState, slots: readonly SlotDraft[]): EditorState {
  if (areSlotsEqual(slots, state.slots)) return state;
  return { ...state, slots, undoStack: [...state.undoStack, state.slots], redoStack: [] };
}

export function restoreEditorState({ base, slots }: EditorDraft): EditorState {
  return commitSlots(createEditorState(base), slots);
}

export function hasUnsavedChanges({ slots, savedSlots }: EditorState): boolean {
  return !areSlotsEqual(slots, savedSlots);
}

/** True when a new slot's period was deleted during the edit. The rules refuse such a save. */
export function hasUnsavedOrphans(
  { base, slots }: EditorState,
  periods: readonly PeriodSpan[],
): boolean {
  const orphanedSlots = buildPreviewSlots(base.key, findOrphanedSlots(slots, periods));
  return orphanedSlots.some(({ id }) => !base.slots.some((baseSlot) => baseSlot.id === id));
}

/** False during an edit that `base` lacks: the save would overwrite a colleague's change. */
export function canReplaceBase(state: EditorState, base: TimetableSnapshot): boolean {
  if (state.mode.kind === 'sheet') return false;
  return !hasUnsavedChanges(state) || areSlotsEqual(state.slots, base.slots.map(toSlotDraft));
}

/** Keeps the undo history only when `base` holds the slots that are already shown. */
export function replaceBase(state: EditorState, base: TimetableSnapshot): EditorState {
  const nextState = createEditorState(base);
  if (areSlotsEqual(nextState.slots, state.slots))
    return { ...state, base, savedSlots: state.slots };
  return { ...nextState, mode: state.mode };
}

export function undoEdit(state: EditorState): EditorState {
  const slots = state.undoStack.at(-1);
  if (!slots) return state;
  return {
    ...state,
    slots,
    undoStack: state.undoStack.slice(0, -1),
    redoStack: [...state.redoStack, state.slots],
  };
}

export function redoEdit(state: EditorState): EditorState {
  const slots = state.redoStack.at(-1);
  if (!slots) return state;
  return {
    ...state,
    slots,
    undoStack: [...state.undoStack, state.slots],
    redoStack: state.redoStack.slice(0, -1),
  };
}
