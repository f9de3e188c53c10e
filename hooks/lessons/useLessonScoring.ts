import { compact } from 'es-toolkit/array/compact';
import { xor } from 'es-toolkit/array/xor';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import type { EvaluationActions } from '@/hooks/goals/useEvaluationActions';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useDialog } from '@/hooks/ui/useDialog';
import { type DatedLesson, isRecordable } from '@/lib/lessons/datedLesson';
import type { GoalScore, StudentScores } from '@/lib/lessons/scoring';
import { translate } from '@/locales/translate';
import type { Level } from '@/types/primitives';
import type { GoalEvaluation, LessonLog } from '@/types/teaching';

import { useLessonLogEdits } from './useLessonLogEdits';

export interface LessonScoring {
  /** Creates the lesson's evaluation of the goal, or corrects it. Resolves to whether it was stored. */
  saveScore: (score: GoalScore, fields: { level: Level; comment?: string }) => Promise<boolean>;
  /** Asks for confirmation when the evaluation has a comment. */
  clearScore: (evaluation: GoalEvaluation) => Promise<void>;
  /** Marking a student absent deletes their scores in this lesson, after confirmation. */
  toggleAbsence: (studentScores: StudentScores, studentName: string) => Promise<void>;
}

/** Null when the user cannot write, or `lesson` cannot be scored. */
export function useLessonScoring(
  lesson: DatedLesson,
  log: LessonLog | null,
  { createEvaluation, updateEvaluation, deleteEvaluation }: EvaluationActions,
): LessonScoring | null {
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess();
  const { saveLog } = useLessonLogEdits();
  const { confirm } = useDialog();
  const canScore = canWrite && isRecordable(lesson, today);

  function confirmClear(): Promise<boolean> {
    return confirm({
      title: translate('lessons.score.clearTitle'),
      message: translate('lessons.score.clearMessage'),
      confirmLabel: translate('lessons.score.clear'),
      isDestructive: true,
    });
  }

  function confirmAbsence(name: string, scoreCount: number): Promise<boolean> {
    return confirm({
      title: translate('lessons.absence.confirmTitle', { name }),
      message: translate('lessons.absence.confirmMessage', { count: scoreCount }),
      confirmLabel: translate('lessons.absence.confirm'),
    });
  }

  const saveScore = useLatestCallback<LessonScoring['saveScore']>(
    async ({ goal, evaluation }, fields) => {
      if (!canScore) return false;
      return evaluation
        ? updateEvaluation(evaluation, fields)
        : createEvaluation(goal, { ...fields, date: lesson.date, lesson });
    },
  );

  const clearScore = useLatestCallback<LessonScoring['clearScore']>(async (evaluation) => {
    if (evaluation.comment === '' || (await confirmClear())) await deleteEvaluation(evaluation);
  });

  const toggleAbsence = useLatestCallback<LessonScoring['toggleAbsence']>(
    async ({ studentId, isAbsent, scores }, studentName) => {
      if (!canScore) return;
      const evaluations = isAbsent ? [] : compact(scores.map((score) => score.evaluation));
      if (evaluations.length > 0 && !(await confirmAbsence(studentName, evaluations.length)))
        return;
      for (const evaluation of evaluations) {
        if (!(await deleteEvaluation(evaluation))) return;
      }
      await saveLog(lesson, log, {
        absentStudentIds: xor(log?.absentStudentIds ?? [], [studentId]),
      });
    },
  );

  return useMemo(
    () => (canScore ? { saveScore, clearScore, toggleAbsence } : null),
    [canScore, saveScore, clearScore, toggleAbsence],
  );
}
