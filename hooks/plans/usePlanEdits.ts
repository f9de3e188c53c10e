import { useDocumentsById } from '@/hooks/data/useDocuments';
import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { buildCreate, buildDelete, buildUpdate } from '@/lib/documents/changes';
import { formatDate } from '@/lib/format/dates';
import { buildCopyFields, type PlanCopy } from '@/lib/plans/planCopies';
import type { PlanFormOutput } from '@/lib/plans/planForm';
import { buildMoveFields, type PlanMove } from '@/lib/plans/planMoves';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

/** Each action resolves to whether its edits were stored. */
interface PlanEdits {
  savePlan: (values: PlanFormOutput, basePlan: LessonPlan | null) => Promise<boolean>;
  copyPlans: (copies: readonly PlanCopy[]) => Promise<boolean>;
  movePlans: (moves: readonly PlanMove[]) => Promise<boolean>;
  deletePlan: (plan: LessonPlan) => Promise<boolean>;
}

function formatEditSummary({ subject, date }: Pick<LessonPlan, 'subject' | 'date'>): string {
  return translate('plans.editSummary', { subject, date: formatDate(date) });
}

export function usePlanEdits(): PlanEdits {
  const { saveEdit, saveEdits, createId } = useEdits();
  const { userId } = useMember();
  const goalsById = useDocumentsById('goals');

  function savePlan(values: PlanFormOutput, basePlan: LessonPlan | null): Promise<boolean> {
    const fields = { ...values, lessonSubject: values.lessonSubject || values.subject };
    const change = basePlan
      ? buildUpdate('lessonPlans', basePlan, fields)
      : buildCreate('lessonPlans', createId(), { ...fields, authorId: userId });
    return saveEdit({ summary: formatEditSummary(values), change });
  }

  function copyPlans(copies: readonly PlanCopy[]): Promise<boolean> {
    return saveEdits(
      copies.map((copy) => {
        const fields = buildCopyFields(copy, userId, goalsById);
        return {
          summary: formatEditSummary(fields),
          change: buildCreate('lessonPlans', createId(), fields),
        };
      }),
    );
  }

  function movePlans(moves: readonly PlanMove[]): Promise<boolean> {
    return saveEdits(
      moves.map((move) => ({
        summary: formatEditSummary(move.plan),
        change: buildUpdate('lessonPlans', move.plan, buildMoveFields(move)),
      })),
    );
  }

  function deletePlan(plan: LessonPlan): Promise<boolean> {
    return saveEdit({ summary: formatEditSummary(plan), change: buildDelete('lessonPlans', plan) });
  }

  return { savePlan, copyPlans, movePlans, deletePlan };
}
