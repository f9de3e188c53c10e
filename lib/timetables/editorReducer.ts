import type { CellPosition } from './cellPosition';
import {
  commitSlots,
  type EditorMode,
  type EditorState,
  IDLE_MODE,
  redoEdit,
  replaceBase,
  undoEdit,
} from './editorState';
import { relocateSlot } from './inheritedSlots';
import type { SlotContent, SlotDraft } from './slotDrafts';
import { listCellSlots, replaceCell, swapCells } from './slotOperations';
import type { TimetableSnapshot } from './timetableChanges';

export type EditorAction =
  | { type: 'pressCell'; position: CellPosition }
  | { type: 'copyCell'; position: CellPosition }
  | { type: 'replaceCell'; position: CellPosition; contents: readonly SlotContent[] }
  | { type: 'swapCells'; source: CellPosition; target: CellPosition }
  | { type: 'replaceSlots'; slots: readonly SlotDraft[] }
  | { type: 'setMode'; mode: EditorMode }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'markSaved'; slots: readonly SlotDraft[] }
  | { type: 'replaceBase'; base: TimetableSnapshot };

function resetMode(state: EditorState): EditorState {
  return { ...state, mode: IDLE_MODE };
}

/** The source cell of a pending move may hold other slots after an edit. */
function cancelMove(state: EditorState): EditorState {
  return state.mode.kind === 'move' ? resetMode(state) : state;
}

function pressCell(
  state: EditorState,
  position: CellPosition,
  classSlots: readonly SlotDraft[],
): EditorState {
  const { mode, slots } = state;
  if (mode.kind === 'brush') {
    const contents = mode.copiedSlots.map((slot) => relocateSlot(slot, position, classSlots));
    return commitSlots(state, replaceCell(slots, position, contents));
  }
  if (mode.kind !== 'move') return { ...state, mode: { kind: 'sheet', position } };

  const isTargetFilled = listCellSlots(slots, position).length > 0;
  if (isTargetFilled && !mode.canSwap) return state;
  return commitSlots(resetMode(state), swapCells(slots, mode.source, position, classSlots));
}

function copyCell(state: EditorState, position: CellPosition): EditorState {
  const copiedSlots = listCellSlots(state.slots, position);
  return copiedSlots.length > 0 ? { ...state, mode: { kind: 'brush', copiedSlots } } : state;
}

/** `classSlots` are the slots from which a student's timetable inherits. */
export function reduceEditorState(
  state: EditorState,
  action: EditorAction,
  classSlots: readonly SlotDraft[],
): EditorState {
  switch (action.type) {
    case 'pressCell':
      return pressCell(state, action.position, classSlots);
    case 'copyCell':
      return copyCell(state, action.position);
    case 'replaceCell':
      return commitSlots(
        cancelMove(state),
        replaceCell(state.slots, action.position, action.contents),
      );
    case 'swapCells':
      return commitSlots(
        cancelMove(state),
        swapCells(state.slots, action.source, action.target, classSlots),
      );
    case 'replaceSlots':
      return commitSlots(resetMode(state), action.slots);
    case 'setMode':
      return { ...state, mode: action.mode };
    case 'undo':
      return undoEdit(cancelMove(state));
    case 'redo':
      return redoEdit(cancelMove(state));
    case 'markSaved':
      return { ...resetMode(state), savedSlots: action.slots };
    case 'replaceBase':
      return replaceBase(state, action.base);
  }
}
