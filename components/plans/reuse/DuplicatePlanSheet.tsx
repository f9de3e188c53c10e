import { xorBy } from 'es-toolkit/array/xorBy';
import { type ReactElement, useState } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import { useIsPlanningDataLoading } from '@/hooks/plans/useIsPlanningDataLoading';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { getEntryKey, getPlannerDay, type PlannerEntry } from '@/lib/plans/planner';
import { getWeekDates } from '@/lib/time/dates';
import { getDefaultDate } from '@/lib/today/defaultDate';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

import { WeekNavigator } from '../WeekNavigator';
import { SaveCopiesButton } from './SaveCopiesButton';
import { TargetDayOptions } from './TargetDayOptions';

interface DuplicatePlanSheetProps {
  plan: LessonPlan;
  onClose: () => void;
}

export function DuplicatePlanSheet({ plan, onClose }: DuplicatePlanSheetProps): ReactElement {
  const data = usePlanningData();
  const defaultDate = getDefaultDate(data.schedule, useSchoolDate());
  const [date, setDate] = useState(plan.date > defaultDate ? plan.date : defaultDate);
  const [selectedEntries, setSelectedEntries] = useState<PlannerEntry[]>([]);
  const dates = getWeekDates(date);
  const isLoading = useIsPlanningDataLoading(dates);

  return (
    <Sheet
      title={translate('plans.duplicate.title')}
      subtitle={translate('plans.duplicate.hint', { subject: plan.subject })}
      onClose={onClose}
      footer={
        <SaveCopiesButton
          copies={selectedEntries.map(({ lesson }) => ({ source: plan, target: lesson }))}
          disabledLabel={translate('plans.duplicate.choose')}
          onSaved={onClose}
        />
      }
    >
      <WeekNavigator date={date} onDateChange={setDate} />
      {isLoading ? (
        <LoadingState />
      ) : (
        dates.map((dayDate) => (
          <TargetDayOptions
            key={dayDate}
            day={getPlannerDay(data, dayDate)}
            selectedKeys={selectedEntries.map(getEntryKey)}
            onToggle={(entry) => setSelectedEntries(xorBy(selectedEntries, [entry], getEntryKey))}
          />
        ))
      )}
    </Sheet>
  );
}
