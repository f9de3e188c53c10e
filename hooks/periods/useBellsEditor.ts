import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { useEdits } from '@/hooks/data/useEdits';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import type { Calendar, SemesterSettings } from '@/lib/calendar/calendar';
import { buildUpdate } from '@/lib/documents/changes';
import { buildBellsChanges } from '@/lib/periods/bellsChanges';
import { applyDraft, type BellsDraft, createBellsDraft } from '@/lib/periods/bellsDraft';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

/** A draft, with the semester and settings from which it was derived. */
interface DraftState {
  semester: Semester;
  baseSettings: SemesterSettings;
  draft: BellsDraft;
}

export interface BellsEditor extends DraftState {
  /** The school's calendar as it would be after saving `draft`. */
  draftCalendar: Calendar;
  draftSettings: SemesterSettings;
  isDirty: boolean;
  isSaving: boolean;
  setDraft: (draft: BellsDraft) => void;
  /** Saves the whole draft as one edit. Resolves to false when it was not stored. */
  saveDraft: () => Promise<boolean>;
}

/** Follows the saved settings until the first change, whose base the version check then uses. */
export function useBellsEditor(currentSemester: Semester): BellsEditor {
  const calendar = useCalendar();
  const { saveEdit } = useEdits();
  const [changedState, setChangedState] = useState<DraftState | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const currentSettings = calendar.getSemesterSettings(currentSemester.id);
  const state = changedState ?? {
    semester: currentSemester,
    baseSettings: currentSettings,
    draft: createBellsDraft(currentSettings),
  };
  const { semester, baseSettings, draft } = state;
  const draftCalendar = applyDraft(calendar, semester, draft);

  function setDraft(nextDraft: BellsDraft): void {
    const isUnchanged = isEqual(nextDraft, createBellsDraft(baseSettings));
    setChangedState(isUnchanged ? null : { ...state, draft: nextDraft });
  }

  async function saveDraft(): Promise<boolean> {
    setIsSaving(true);
    const isSaved = await saveEdit({
      summary: translate('periods.summary', { name: semester.name }),
      change: buildUpdate('semesters', semester, {}),
      children: buildBellsChanges(semester.id, baseSettings, draft),
    });
    setIsSaving(false);
    if (isSaved) setChangedState(null);
    return isSaved;
  }

  return {
    ...state,
    draftCalendar,
    draftSettings: draftCalendar.getSemesterSettings(semester.id),
    isDirty: changedState !== null,
    isSaving,
    setDraft,
    saveDraft,
  };
}
