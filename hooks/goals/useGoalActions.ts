import { useMemo } from 'react';

import { buildCreate, buildUpdate, type DocumentChange } from '@/lib/documents/changes';
import type { GoalContent } from '@/lib/goals/goalForm';
import { translate } from '@/locales/translate';
import { playHaptic } from '@/services/device/haptics';
import type { Fields } from '@/types/collections';
import type { Goal } from '@/types/teaching';

import { useDocumentsById } from '../data/useDocuments';
import { useEdits } from '../data/useEdits';
import { useSchoolDate } from '../schedule/useSchoolClock';
import { useDialog } from '../ui/useDialog';

interface ReopenDialogText {
  message: string;
  cancelLabel?: string;
}

interface GoalActions {
  /** Resolves to the new goal's id, or to null when the edit was not stored. */
  createGoal: (studentId: string, content: GoalContent) => Promise<string | null>;
  updateGoal: (baseGoal: Goal, fields: Partial<Fields<'goals'>>) => Promise<boolean>;
  setGoalStatus: (goal: Goal, status: Goal['status']) => Promise<boolean>;
  /** Reopens `goal` if the user confirms. */
  offerReopening: (goal: Goal, dialogText: ReopenDialogText) => Promise<void>;
}

export function useGoalActions(): GoalActions {
  const { saveEdit, createId } = useEdits();
  const { confirm } = useDialog();
  const studentsById = useDocumentsById('students');
  const today = useSchoolDate();

  return useMemo<GoalActions>(() => {
    function saveChange(studentId: string, change: DocumentChange): Promise<boolean> {
      const name = studentsById.get(studentId)?.name ?? '';
      return saveEdit({ summary: translate('goals.editSummaries.goal', { name }), change });
    }

    async function createGoal(studentId: string, content: GoalContent): Promise<string | null> {
      const change = buildCreate('goals', createId(), {
        ...content,
        studentId,
        status: 'active',
        achievedDate: null,
        teachingChanges: [],
        createdAt: Date.now(),
      });
      return (await saveChange(studentId, change)) ? change.id : null;
    }

    function updateGoal(baseGoal: Goal, fields: Partial<Fields<'goals'>>): Promise<boolean> {
      return saveChange(baseGoal.studentId, buildUpdate('goals', baseGoal, fields));
    }

    function setGoalStatus(goal: Goal, status: Goal['status']): Promise<boolean> {
      if (status === 'achieved') playHaptic('success');
      return updateGoal(goal, { status, achievedDate: status === 'achieved' ? today : null });
    }

    async function offerReopening(goal: Goal, dialogText: ReopenDialogText): Promise<void> {
      const isConfirmed = await confirm({
        ...dialogText,
        title: translate('goals.reopenPrompt.title'),
        confirmLabel: translate('goals.actions.reopen'),
      });
      if (isConfirmed) await setGoalStatus(goal, 'active');
    }

    return { createGoal, updateGoal, setGoalStatus, offerReopening };
  }, [saveEdit, createId, confirm, studentsById, today]);
}
