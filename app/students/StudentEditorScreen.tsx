import type { ReactElement } from 'react';

import { MissingStudentScreen } from '@/components/students/MissingStudentScreen';
import { StudentForm } from '@/components/students/StudentForm';
import { useDocument } from '@/hooks/data/useDocuments';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export function StudentEditorScreen(): ReactElement {
  const { studentId, timetableSemesterId } = useRouteParams<'StudentEditor'>();
  const student = useDocument('students', studentId);
  if (studentId && !student) return <MissingStudentScreen />;
  return (
    <StudentForm key={studentId} student={student} timetableSemesterId={timetableSemesterId} />
  );
}
