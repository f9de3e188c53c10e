import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useOwnPlans } from '@/hooks/plans/useOwnPlans';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { listDayOffPlans } from '@/lib/plans/planFlags';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

interface DayOffPlansNoticeProps {
  /** Dates whose plans are already flagged on the screen. */
  excludedDates?: readonly IsoDate[];
}

/** Counts the user's upcoming plans on days off, and opens the planner at the earliest. */
export function DayOffPlansNotice({
  excludedDates = [],
}: DayOffPlansNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess();
  const calendar = useCalendar();
  const plans = useOwnPlans();
  const today = useSchoolDate();
  const dayOffPlans = useMemo(
    () => listDayOffPlans(calendar, plans, today),
    [calendar, plans, today],
  );
  const countedPlans = dayOffPlans.filter(({ date }) => !excludedDates.includes(date));
  const [firstPlan] = countedPlans;

  if (!firstPlan || !canWrite) return null;
  const params = { view: 'planner', date: firstPlan.date } as const;
  return (
    <Banner
      tone="warning"
      icon={CalendarOff}
      message={translate('plans.flags.notice', { count: countedPlans.length })}
      action={{
        label: translate('plans.flags.review'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Plans', params }, { pop: true }),
      }}
    />
  );
}
