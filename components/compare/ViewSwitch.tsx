import type { ReactElement } from 'react';

import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { WeekdayPills } from '@/components/ui/WeekdayPills';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { getWeekday } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { Weekday } from '@/types/primitives';

interface ViewSwitchProps {
  /** Null selects the whole week. */
  weekday: Weekday | null;
  onChange: (weekday: Weekday | null) => void;
}

const VIEWS = ['week', 'day'] as const;
const MONDAY: Weekday = 1;

export function ViewSwitch({ weekday, onChange }: ViewSwitchProps): ReactElement {
  const initialWeekday = getWeekday(useSchoolDate()) ?? MONDAY;
  return (
    <>
      <SegmentedTabs
        variant="header"
        label={translate('compare.view.label')}
        options={VIEWS.map((view) => ({ value: view, label: translate(`compare.view.${view}`) }))}
        value={weekday ? 'day' : 'week'}
        onChange={(view) => onChange(view === 'day' ? initialWeekday : null)}
      />
      {weekday && <WeekdayPills value={weekday} onChange={onChange} />}
    </>
  );
}
