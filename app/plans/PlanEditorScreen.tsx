import type { ReactElement } from 'react';

import { LessonFallback } from '@/components/lessons/LessonFallback';
import { PlanEditor } from '@/components/plans/editor/PlanEditor';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { usePlanEditorSource } from '@/hooks/plans/usePlanEditorSource';

export function PlanEditorScreen(): ReactElement {
  const { source, isLoading } = usePlanEditorSource(useRouteParams<'PlanEditor'>());
  if (!source) return <LessonFallback area="plans" isLoading={isLoading} />;
  return <PlanEditor {...source} />;
}
