import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { formatDate } from '@/lib/format/dates';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import { findMoveOptions, type MoveOptions, type PlanMove } from '@/lib/plans/planMoves';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

import { usePlanEdits } from './usePlanEdits';
import { usePlanningData } from './usePlanningData';

/** Returns a function that moves a plan. It asks how only when the next lesson has a plan. */
export function useMoveToNextLesson(): (plan: LessonPlan) => Promise<void> {
  const data = usePlanningData();
  const today = useSchoolDate();
  const { movePlans } = usePlanEdits();
  const { choose } = useDialog();
  const { showToast } = useToast();

  async function chooseMoves({ directMove, shiftMoves }: MoveOptions): Promise<PlanMove[]> {
    const laterPlanCount = shiftMoves.length - 1;
    if (laterPlanCount === 0) return [directMove];
    const date = formatDate(directMove.target.date, 'withWeekday');
    const choice = await choose({
      title: translate('plans.move.occupiedTitle', { subject: directMove.target.subject }),
      message: translate('plans.move.occupiedMessage', { count: laterPlanCount }),
      choices: [
        { value: 'shift', label: translate('plans.move.shift', { count: laterPlanCount }) },
        { value: 'direct', label: translate('plans.move.direct', { date }) },
      ],
    });
    if (choice === null) return [];
    return choice === 'shift' ? shiftMoves : [directMove];
  }

  return async (plan) => {
    const options = findMoveOptions(data, plan, today);
    if (!options) {
      showToast(translate('plans.move.noLesson', { subject: plan.lessonSubject }), {
        tone: 'warning',
      });
      return;
    }
    const moves = await chooseMoves(options);
    const [firstMove] = moves;
    if (firstMove && (await movePlans(moves)))
      showToast(
        translate('plans.move.moved', { position: formatLessonPosition(firstMove.target) }),
      );
  };
}
