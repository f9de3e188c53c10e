import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';

import { RecordForm } from '@/components/records/RecordForm';
import { MissingStudentScreen } from '@/components/students/MissingStudentScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useRetainedDocument } from '@/hooks/data/useRetainedDocument';
import { useScopes } from '@/hooks/data/useScopes';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { isIsoDate } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

export function RecordEditorScreen(): ReactElement {
  const { studentId, recordId, date } = useRouteParams<'RecordEditor'>();
  const today = useSchoolDate();
  const student = useDocument('students', studentId);
  const loadStatus = useScopes(student ? [{ collection: 'records', studentId }] : []);
  const record = useRetainedDocument('records', recordId);

  if (!student) return <MissingStudentScreen />;
  if (!recordId) {
    const defaultDate = date && isIsoDate(date) ? date : today;
    return <RecordForm key={studentId} student={student} record={null} defaultDate={defaultDate} />;
  }
  if (record?.studentId === studentId) {
    return <RecordForm key={recordId} student={student} record={record} defaultDate={today} />;
  }
  return (
    <Screen title={translate('records.edit')} subtitle={student.name}>
      {loadStatus === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={FileSearch}
          title={translate('records.notFound.title')}
          message={translate(
            loadStatus === 'loaded' ? 'records.notFound.message' : 'records.unavailable',
          )}
        />
      )}
    </Screen>
  );
}
