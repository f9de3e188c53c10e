import { type Dispatch, useEffect, useReducer, useState } from 'react';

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
import { translate } from '@/locales/translate';
import type { TimetableKey } from '@/types/timetable';

import { useDraft } from '../data/useDraft';
import { useCalendar } from '../schedule/useCalendar';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { useToast } from '../ui/useToast';
import { useSaveTimetable } from './useSaveTimetable';
import { useTimetableSnapshot } from './useTimetableSnapshot';

export interface TimetableEditor {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  isDirty: boolean;
  isSaving: boolean;
  saveChanges: () => Promise<void>;
}

/** Follows the stored timetable until the first edit, and keeps unsaved edits as a draft. */
export function useTimetableEditor(key: TimetableKey, ownerName: string): TimetableEditor {
  const snapshot = useTimetableSnapshot(key);
  const { periods } = useCalendar().getSemesterSettings(key.semesterId);
  const saveTimetable = useSaveTimetable();
  const { showToast } = useToast();
  const { initialDraft, saveDraft, clearDraft } = useDraft<EditorDraft>(
    `timetable:${getTimetableId(key)}`,
  );
  const [state, dispatch] = useReducer(reduceEditorState, initialDraft, (draft) =>
    draft ? restoreEditorState(draft) : createEditorState(snapshot),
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
    if (hasUnsavedOrphans(state, periods)) {
      showToast(translate('timetables.orphans.blocksSave'), { tone: 'warning' });
      return;
    }
    setIsSaving(true);
    const isStored = await saveTimetable({ base, slots, ownerName });
    setIsSaving(false);
    if (!isStored) return;
    dispatch({ type: 'markSaved', slots });
    showToast(translate('timetables.editor.saved'));
  }

  return { state, dispatch, isDirty, isSaving, saveChanges };
}
