import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStaffWeek } from '@/hooks/staff/useStaffWeek';
import { formatWeeklyHours } from '@/lib/staff/weekSummary';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { StaffWeekGrid } from './StaffWeekGrid';

interface OwnWeekSectionProps {
  staffId: string;
  semester: Semester;
}

export function OwnWeekSection({ staffId, semester }: OwnWeekSectionProps): ReactElement {
  const week = useStaffWeek(staffId, semester.id);
  if (week.lessons.length === 0)
    return (
      <EmptyState
        icon={CalendarDays}
        title={translate('staff.noLessons')}
        message={translate('staff.own.emptyMessage')}
      />
    );
  const label = translate('staff.own.week');
  return (
    <>
      <SectionLabel label={label} />
      <StaffWeekGrid label={label} week={week} semester={semester} />
      <AppText variant="caption" align="center">
        {formatWeeklyHours(week)}
      </AppText>
    </>
  );
}
