import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useScopes } from '@/hooks/data/useScopes';
import { formatDateRange } from '@/lib/format/dates';
import { type DateRange, isDateInRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

/** Says how many lesson plans, of all teachers, are dated from `startDate` to `endDate`. */
export function PlanCountBanner({ startDate, endDate }: DateRange): ReactElement {
  const dateRange = { startDate, endDate };
  const loadStatus = useScopes([{ collection: 'lessonPlans', ...dateRange }]);
  const count = useDocuments('lessonPlans').filter(({ date }) =>
    isDateInRange(date, dateRange),
  ).length;
  const dates = formatDateRange(dateRange);

  function getMessage(): string {
    if (loadStatus === 'loading') return translate('semesters.entry.plansLoading');
    if (loadStatus === 'unavailable') return translate('semesters.entry.plansUnavailable');
    return count > 0
      ? translate('semesters.entry.planCount', { count, dates })
      : translate('semesters.entry.noPlans', { dates });
  }

  return <Banner icon={NotebookPen} tone={count > 0 ? 'warning' : 'info'} message={getMessage()} />;
}
