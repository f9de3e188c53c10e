import type { ReactElement } from 'react';

import { LessonFallback } from '@/components/lessons/LessonFallback';
import { TeacherLessonView } from '@/components/lessons/TeacherLessonView';
import { useDocument } from '@/hooks/data/useDocuments';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useIsPlanningDataLoading } from '@/hooks/plans/useIsPlanningDataLoading';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { resolvePlanLesson } from '@/lib/plans/planner';

export function PlanDetailScreen(): ReactElement {
  const { planId } = useRouteParams<'PlanDetail'>();
  const plan = useDocument('lessonPlans', planId);
  const data = usePlanningData();
  const isLoading = useIsPlanningDataLoading(plan ? [plan.date] : []);
  const goBack = useGoBack();

  if (isLoading || !plan) return <LessonFallback area="plans" isLoading={isLoading} />;
  return (
    <TeacherLessonView
      key={planId}
      lesson={resolvePlanLesson(data, plan)}
      selectedPlan={plan}
      onPlanDeleted={goBack}
    />
  );
}
