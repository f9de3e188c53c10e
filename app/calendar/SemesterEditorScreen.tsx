import type { ReactElement } from 'react';

import { MissingSemesterScreen } from '@/components/semesters/MissingSemesterScreen';
import { SemesterForm } from '@/components/semesters/SemesterForm';
import { useDocument } from '@/hooks/data/useDocuments';
import { useHasSchoolLoaded } from '@/hooks/data/useHasSchoolLoaded';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/locales/translate';

export function SemesterEditorScreen(): ReactElement {
  const { semesterId } = useRouteParams<'SemesterEditor'>();
  const semester = useDocument('semesters', semesterId);
  const hasSchoolLoaded = useHasSchoolLoaded();
  if (!hasSchoolLoaded || (semesterId && !semester))
    return <MissingSemesterScreen title={translate('semesters.edit')} />;
  return <SemesterForm key={semesterId} semester={semester} />;
}
