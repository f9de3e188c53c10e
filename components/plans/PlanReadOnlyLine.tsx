import type { ReactElement } from 'react';

import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

/** Explains why the user cannot change `plan`, or create one. Renders nothing when they can. */
export function PlanReadOnlyLine({ plan }: { plan?: LessonPlan }): ReactElement | null {
  const { readOnlyReason } = useWriteAccess(plan);
  const getMemberName = useMemberName();
  if (readOnlyReason === 'expired') return <ReadOnlyLine message={translate('plans.expired')} />;
  if (readOnlyReason === null || !plan) return null;
  return (
    <ReadOnlyLine
      message={translate('lessons.plan.readOnly', { name: getMemberName(plan.authorId) })}
    />
  );
}
