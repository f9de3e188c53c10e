import type { ReactElement } from 'react';

import { LessonFallback } from '@/components/lessons/LessonFallback';
import { StaffLessonView } from '@/components/lessons/StaffLessonView';
import { TeacherLessonView } from '@/components/lessons/TeacherLessonView';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useIsPlanningDataLoading } from '@/hooks/plans/useIsPlanningDataLoading';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { createDatedLesson } from '@/lib/lessons/datedLesson';
import { findLesson } from '@/lib/schedule/lessons';
import { isIsoDate } from '@/lib/time/dates';

export function LessonDetailScreen(): ReactElement {
  const { date, slotId } = useRouteParams<'LessonDetail'>();
  const { role } = useMember();
  const schedule = useSchedule();
  const isLoading = useIsPlanningDataLoading([date]);
  const scheduledLesson = isIsoDate(date) ? findLesson(schedule, date, slotId) : null;

  if (isLoading || !scheduledLesson) return <LessonFallback area="lessons" isLoading={isLoading} />;
  if (role === 'staff') return <StaffLessonView date={date} lesson={scheduledLesson} />;
  return (
    <TeacherLessonView
      key={`${date}/${slotId}`}
      lesson={createDatedLesson(date, scheduledLesson)}
    />
  );
}
