import { useMemo, useState } from 'react';

import { isTaughtBy } from '@/lib/access';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentChange,
} from '@/lib/documents/changes';
import { getLessonEvaluationId } from '@/lib/documents/ids';
import { shouldOfferReopening, shouldPromptAchieved } from '@/lib/goals/achievement';
import type { EvaluationContent } from '@/lib/goals/historyForms';
import { translate } from '@/locales/translate';
import { playHaptic } from '@/services/device/haptics';
import { syncStore } from '@/services/sync/syncStore';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { useEdits } from '../data/useEdits';
import { useMember } from '../session/useSession';
import { useGoalActions } from './useGoalActions';

interface NewEvaluation extends Pick<GoalEvaluation, 'date' | 'level'> {
  comment?: string;
  lesson?: { period: number; subject: string };
}

/** Each function resolves to true when its edit is stored. */
export interface EvaluationActions {
  createEvaluation: (goal: Goal, evaluation: NewEvaluation) => Promise<boolean>;
  updateEvaluation: (base: GoalEvaluation, fields: Partial<EvaluationContent>) => Promise<boolean>;
  deleteEvaluation: (base: GoalEvaluation) => Promise<boolean>;
}

interface AchievedPromptState {
  /** While it is set, the caller renders `AchievedPrompt`. */
  promptGoalId: string | null;
  openPrompt: (goalId: string) => void;
  closePrompt: () => void;
}

function readEvaluations(goalId: string): GoalEvaluation[] {
  const { documents } = syncStore.getState().tables.goalEvaluations;
  return documents.filter((evaluation) => evaluation.goalId === goalId);
}

/** Writes evaluations, and follows a write with the achieved prompt or an offer to reopen the goal. */
export function useEvaluationActions(): EvaluationActions & AchievedPromptState {
  const { saveEdit, createId } = useEdits();
  const { offerReopening } = useGoalActions();
  const { userId } = useMember();
  const [promptGoalId, setPromptGoalId] = useState<string | null>(null);

  const actions = useMemo<EvaluationActions>(() => {
    async function saveChange(goalId: string, change: DocumentChange): Promise<boolean> {
      const { goals, students } = syncStore.getState().tables;
      const goal = goals.byId.get(goalId);
      const student = goal && students.byId.get(goal.studentId);
      const summary = translate('goals.editSummaries.evaluation', { name: student?.name ?? '' });
      const evaluationsBefore = readEvaluations(goalId);
      const isStored = await saveEdit({ summary, change });
      if (!isStored || !goal || !student || !isTaughtBy(student, userId)) return isStored;

      const evaluations = readEvaluations(goalId);
      const previous = evaluationsBefore.find(({ id }) => id === change.id);
      const savedEvaluation = evaluations.find(({ id }) => id === change.id);
      const isCommentOnly =
        previous?.level === savedEvaluation?.level && previous?.date === savedEvaluation?.date;
      if (isCommentOnly) return true;

      if (
        savedEvaluation &&
        shouldPromptAchieved({ goal, student, userId, savedEvaluation, evaluations })
      )
        setPromptGoalId(goalId);
      if (previous && shouldOfferReopening(goal, evaluationsBefore, evaluations)) {
        void offerReopening(goal, {
          message: translate('goals.reopenPrompt.levelLostMessage'),
          cancelLabel: translate('goals.reopenPrompt.keep'),
        });
      }
      return true;
    }

    return {
      createEvaluation: (goal, { date, level, comment = '', lesson }) => {
        const identity = { goalId: goal.id, date, authorId: userId };
        const id = lesson
          ? getLessonEvaluationId({ ...identity, period: lesson.period })
          : createId();
        const change = buildCreate('goalEvaluations', id, {
          ...identity,
          studentId: goal.studentId,
          level,
          comment,
          period: lesson?.period ?? null,
          subject: lesson?.subject ?? '',
          createdAt: Date.now(),
        });
        playHaptic('selection');
        return saveChange(goal.id, change);
      },
      updateEvaluation: (base, fields) => {
        playHaptic('selection');
        return saveChange(base.goalId, buildUpdate('goalEvaluations', base, fields));
      },
      deleteEvaluation: (base) => saveChange(base.goalId, buildDelete('goalEvaluations', base)),
    };
  }, [saveEdit, createId, offerReopening, userId]);

  return {
    ...actions,
    promptGoalId,
    openPrompt: setPromptGoalId,
    closePrompt: () => setPromptGoalId(null),
  };
}
