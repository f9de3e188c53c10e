import type { ReactElement } from 'react';

import { PeriodTimesEditor } from '@/components/periods/PeriodTimesEditor';
import { MissingSemesterScreen } from '@/components/semesters/MissingSemesterScreen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useHasSchoolLoaded } from '@/hooks/data/useHasSchoolLoaded';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { findDefaultSemester } from '@/lib/semesters/semesterStatus';
import { translate } from '@/locales/translate';

export function PeriodTimesScreen(): ReactElement {
  const { semesterId } = useRouteParams<'PeriodTimes'>();
  const defaultSemester = findDefaultSemester(useCalendar());
  const semester = useDocument('semesters', semesterId ?? defaultSemester?.id);
  const hasSchoolLoaded = useHasSchoolLoaded();
  if (!hasSchoolLoaded || !semester)
    return <MissingSemesterScreen title={translate('periods.title')} />;
  return <PeriodTimesEditor key={semesterId} semester={semester} />;
}
