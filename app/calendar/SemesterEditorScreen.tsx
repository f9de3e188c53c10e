import type { ReactElement } from 'react';

import { MissingSemesterScreen } from '@/components/semesters/MissingSemesterScreen';
import { SemesterForm } from '@/components/semesters/SemesterForm';
import { useDocument } from '@/hooks/data/useDocuments';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/locales/translate';

export function SemesterEditorScreen(): ReactElement {
  const { semesterId } = useRouteParams<'SemesterEditor'>();
  const semester = useDocument('semesters', semesterId);
  if (semesterId && !semester) return <MissingSemesterScreen title={translate('semesters.edit')} />;
  return <SemesterForm key={semesterId} semester={semester} />;
}
