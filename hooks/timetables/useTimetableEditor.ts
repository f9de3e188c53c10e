import { type Dispatch, useEffect, useMemo, useReducer, useState } from 'react';

import { getTimetableId } from '@/lib/documents/ids';
import { type EditorAction, reduceEditorState } from '@/lib/timetables/editorReducer';
import {
  canReplaceBase,
  createEditorState,
  type EditorDraft,
  type EditorState,
  hasUnsavedChanges,
  hasUnsavedOrphans,
  restoreEditorState,
} from '@/lib/timetables/editorState';
import { listInheritableSlots } from '@/lib/timetables/inheritedSlots';
import { getTimetableKey, type TimetableOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Slot } from '@/types/timetable';

import { useDraft } from '../data/useDraft';
import { useSchedule } from '../schedule/useSchedule';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { useToast } from '../ui/useToast';
import { useSaveTimetable } from './useSaveTimetable';
import { useTimetableSnapshot } from './useTimetableSnapshot';

export interface TimetableEditor {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  /** The slots from which a student's timetable inherits. */
  classSlots: readonly Slot[];
  isDirty: boolean;
  isSaving: boolean;
  saveChanges: () => Promise<void>;
}

/** Follows the stored timetable until the first edit, and keeps unsaved edits as a draft. */
export function useTimetableEditor(owner: TimetableOwner, semesterId: string): TimetableEditor {
  const key = getTimetableKey(owner, semesterId);
  const snapshot = useTimetableSnapshot(key);
  const schedule = useSchedule();
  const classSlots = useMemo(
    () => listInheritableSlots(schedule, owner, semesterId),
    [schedule, owner, semesterId],
  );
  const saveTimetable = useSaveTimetable();
  const { showToast } = useToast();
  const { initialDraft, saveDraft, clearDraft } = useDraft<EditorDraft>(
    `timetable:${getTimetableId(key)}`,
  );
  const [state, dispatch] = useReducer(
    (current: EditorState, action: EditorAction) => reduceEditorState(current, action, classSlots),
    initialDraft,
    (draft) => (draft ? restoreEditorState(draft) : createEditorState(snapshot)),
  );
  const [isSaving, setIsSaving] = useState(false);
  const { base, slots } = state;
  const isDirty = hasUnsavedChanges(state);

  // During a save, `snapshot` shows an edit that is withdrawn if it cannot be stored.
  if (!isSaving && base !== snapshot && canReplaceBase(state, snapshot))
    dispatch({ type: 'replaceBase', base: snapshot });

  useDiscardGuard(isDirty, clearDraft);

  useEffect(() => {
    if (isDirty) saveDraft({ base, slots });
    else clearDraft();
  }, [isDirty, base, slots, saveDraft, clearDraft]);

  useEffect(() => {
    if (initialDraft) showToast(translate('timetables.editor.restored'), { tone: 'info' });
  }, [initialDraft, showToast]);

  async function saveChanges(): Promise<void> {
    if (hasUnsavedOrphans(state, schedule.getSemesterSettings(semesterId).periods)) {
      showToast(translate('timetables.orphans.blocksSave'), { tone: 'warning' });
      return;
    }
    setIsSaving(true);
    const isStored = await saveTimetable({ base, slots, ownerName: owner.name });
    setIsSaving(false);
    if (!isStored) return;
    dispatch({ type: 'markSaved', slots });
    showToast(translate('timetables.editor.saved'));
  }

  return { state, dispatch, classSlots, isDirty, isSaving, saveChanges };
}
