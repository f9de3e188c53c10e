import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useLessonLog, useLessonPlans, useStudentScores } from '@/hooks/lessons/useLessonState';
import { usePlansLoadStatus } from '@/hooks/plans/usePlansLoadStatus';
import { createDatedLesson } from '@/lib/lessons/datedLesson';
import { countScores } from '@/lib/lessons/scoring';
import type { Lesson } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

interface LessonStateBadgeProps {
  date: IsoDate;
  lesson: Lesson;
}

/** The planning and scoring state of a lesson card. Renders nothing for support staff. */
export function LessonStateBadge({ date, lesson }: LessonStateBadgeProps): ReactElement | null {
  const { canWrite } = useWriteAccess();
  const loadStatus = usePlansLoadStatus();
  const datedLesson = createDatedLesson(date, lesson);
  const [plan = null] = useLessonPlans(datedLesson);
  const log = useLessonLog(datedLesson);
  const studentScores = useStudentScores({ lesson: datedLesson, plan, log });
  const { goalCount, scoredCount } = countScores(studentScores);
  const isFullyScored = goalCount > 0 && scoredCount === goalCount;

  if (isFullyScored || log?.taught) {
    const label = translate(isFullyScored ? 'lessons.badge.scored' : 'lessons.badge.taught');
    return <Badge variant="surface" tone="success" icon={Check} label={label} />;
  }
  if (scoredCount > 0) {
    const label = translate('lessons.badge.partlyScored', { scoredCount, goalCount });
    return <Badge variant="surface" tone="brand" icon={Target} label={label} />;
  }
  if (plan && goalCount > 0) {
    const label = translate('lessons.badge.goalCount', { count: goalCount });
    return <Badge variant="surface" icon={Target} label={label} />;
  }
  if (plan) return <Badge variant="surface" label={translate('lessons.badge.planned')} />;
  if (!canWrite || loadStatus === 'loading') return null;
  return (
    <Badge variant="surface" tone="brand" icon={Plus} label={translate('lessons.badge.addPlan')} />
  );
}
