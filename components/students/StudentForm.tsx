import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { Screen } from '@/components/ui/Screen';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useStudentActions } from '@/hooks/students/useStudentActions';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { getTimetableId } from '@/lib/documents/ids';
import { getStudentFormInput, studentSchema } from '@/lib/students/studentForm';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { StudentFields } from './StudentFields';

interface StudentFormProps {
  student: Student | undefined;
  /** After the save, opens the student's timetable in this semester. */
  timetableSemesterId?: string;
}

/** Edits `student`, or creates a student when it is undefined. */
export function StudentForm({ student, timetableSemesterId }: StudentFormProps): ReactElement {
  const [base] = useState(student);
  const [createdCount, setCreatedCount] = useState(0);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { readOnlyReason } = useWriteAccess(student);
  const { createStudent, updateStudent } = useStudentActions();
  const { control, handleSubmit, reset, formState } = useSchemaForm(
    studentSchema,
    getStudentFormInput(base),
  );
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeForm(ownerId: string): void {
    allowLeaving();
    if (!timetableSemesterId) return goBack();
    const timetableId = getTimetableId({
      semesterId: timetableSemesterId,
      ownerType: 'student',
      ownerId,
    });
    navigation.dispatch(StackActions.replace('TimetableEditor', { timetableId }));
  }

  const saveAndClose = handleSubmit(async (values) => {
    if (base) {
      if (await updateStudent(base, values)) closeForm(base.id);
      return;
    }
    const studentId = await createStudent(values);
    if (studentId) closeForm(studentId);
  });

  const saveAndReset = handleSubmit(async (values) => {
    if (!(await createStudent(values))) return;
    // Consecutive students usually share a grade and classes.
    reset({ ...values, name: '', category: '' });
    setCreatedCount(createdCount + 1);
  });

  const saveButtons = (
    <>
      <Button
        label={translate('students.editor.save')}
        isLoading={formState.isSubmitting}
        onPress={saveAndClose}
      />
      {!base && (
        <Button
          variant="text"
          label={translate('students.editor.saveAndAdd')}
          disabled={formState.isSubmitting}
          onPress={saveAndReset}
        />
      )}
    </>
  );
  return (
    <Screen
      title={translate(base ? 'students.edit' : 'students.add')}
      subtitle={base?.name}
      footer={
        readOnlyReason ? (
          <ReadOnlyLine message={translate(`students.readOnly.${readOnlyReason}`)} />
        ) : (
          saveButtons
        )
      }
    >
      {/* The key remounts the fields, which focuses the name again. */}
      <StudentFields key={createdCount} control={control} autoFocus={!base} />
    </Screen>
  );
}
