import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMoveToNextLesson } from '@/hooks/plans/useMoveToNextLesson';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { getStandalonePlanFlag } from '@/lib/plans/planFlags';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

/** Explains why a standalone, untaught plan has no lesson, and offers to move it. */
export function PlanFlag({ plan }: { plan: LessonPlan }): ReactElement | null {
  const flag = getStandalonePlanFlag(useCalendar(), plan);
  const { canWrite } = useWriteAccess(plan);
  const moveToNextLesson = useMoveToNextLesson();
  if (!flag) return null;
  return (
    <Column gap={SPACING.small}>
      <Banner tone="warning" icon={CalendarOff} message={translate(`plans.flags.${flag}`)} />
      {canWrite && (
        <Button
          compact
          variant="secondary"
          icon={CalendarArrowDown}
          label={translate('plans.move.action')}
          onPress={() => moveToNextLesson(plan)}
        />
      )}
    </Column>
  );
}
