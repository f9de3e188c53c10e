import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { findSemester } from '@/lib/calendar/dateStatus';
import { formatDate } from '@/lib/format/dates';
import { listIncludedCopies, previewWeeklyRepeat } from '@/lib/plans/planCopies';
import { addWeeks, isDateInRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { LessonPlan } from '@/types/teaching';

import { CopyPreviewList } from './CopyPreviewList';
import { SaveCopiesButton } from './SaveCopiesButton';

interface RepeatPlanSheetProps {
  plan: LessonPlan;
  onClose: () => void;
}

export function RepeatPlanSheet({ plan, onClose }: RepeatPlanSheetProps): ReactElement {
  const data = usePlanningData();
  const startDate = addWeeks(plan.date, 1);
  const endDate = findSemester(data.schedule, plan.date)?.endDate ?? plan.date;
  const [untilDate, setUntilDate] = useState<IsoDate | null>(endDate);
  const isValid = untilDate !== null && isDateInRange(untilDate, { startDate, endDate });
  const previews = isValid ? previewWeeklyRepeat(data, plan, untilDate) : [];
  const rangeError = translate('plans.repeat.dateRange', {
    startDate: formatDate(startDate),
    endDate: formatDate(endDate),
  });

  return (
    <Sheet
      title={translate('plans.repeat.action')}
      subtitle={translate('plans.repeat.hint', {
        subject: plan.subject,
        weekday: formatDate(plan.date, 'weekdayLong'),
      })}
      onClose={onClose}
      footer={<SaveCopiesButton copies={listIncludedCopies(previews)} onSaved={onClose} />}
    >
      {startDate > endDate ? (
        <Banner message={translate('plans.repeat.noWeeksLeft')} />
      ) : (
        <DateField
          label={translate('plans.repeat.until')}
          value={untilDate}
          onChange={setUntilDate}
          min={startDate}
          max={endDate}
          error={isValid ? undefined : rangeError}
        />
      )}
      <CopyPreviewList previews={previews} />
    </Sheet>
  );
}
