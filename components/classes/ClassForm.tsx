import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormChipField } from '@/components/forms/FormChipField';
import { FormPickerField } from '@/components/forms/FormPickerField';
import { FormTextField } from '@/components/forms/FormTextField';
import { ReadOnlyNotice } from '@/components/timetables/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useDocument, useDocuments } from '@/hooks/data/useDocuments';
import { useEdits } from '@/hooks/data/useEdits';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember } from '@/hooks/session/useSession';
import { useEnrolledStudents } from '@/hooks/timetables/useEnrolledStudents';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useToast } from '@/hooks/ui/useToast';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { buildCreate, buildUpdate } from '@/lib/documents/changes';
import { getTimetableId } from '@/lib/documents/ids';
import { getGradeOptions } from '@/lib/students/grades';
import { getLocationOptions } from '@/lib/timetables/locationOptions';
import { createClassSchema } from '@/lib/timetables/schemas';
import { translate } from '@/locales/translate';
import type { SchoolClass } from '@/types/roster';

import { ClassPeople } from './ClassPeople';
import { DeleteClassButton } from './DeleteClassButton';

interface ClassFormProps {
  /** The class as it was when the form opened. Undefined creates a class. */
  baseClass?: SchoolClass;
  /** After the save, opens the class's timetable in this semester. */
  timetableSemesterId?: string;
}

export function ClassForm({ baseClass, timetableSemesterId }: ClassFormProps): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { userId } = useMember();
  const { saveEdit, createId } = useEdits();
  const schoolClass = useDocument('schoolClasses', baseClass?.id) ?? baseClass;
  const otherClasses = useDocuments('schoolClasses').filter(({ id }) => id !== baseClass?.id);
  const students = useEnrolledStudents(baseClass?.id);
  const { canWrite, readOnlyReason } = useWriteAccess(schoolClass);
  const { control, handleSubmit, formState } = useSchemaForm(createClassSchema(otherClasses), {
    name: baseClass?.name ?? '',
    kind: baseClass?.kind ?? 'special',
    grade: baseClass?.grade ?? null,
  });
  const { isDirty, isSubmitting } = formState;
  const { allowLeaving } = useDiscardGuard(isDirty);
  // A student references a class by its kind, so the kind is fixed while the class has students.
  const isKindFixed = students.length > 0;
  const kindOptions = getLocationOptions().filter(
    ({ value }) => !isKindFixed || value === schoolClass?.kind,
  );

  function returnToList(): void {
    allowLeaving();
    navigation.navigate('Tabs', { screen: 'Timetables' }, { pop: true });
  }

  const submitForm = handleSubmit(async (values) => {
    const change = baseClass
      ? buildUpdate('schoolClasses', baseClass, values)
      : buildCreate('schoolClasses', createId(), {
          ...values,
          ownerTeacherId: userId,
          coTeacherIds: [],
        });
    const summary = translate('classes.editSummary', { name: values.name });
    if (!(await saveEdit({ summary, change }))) return;
    showToast(translate('classes.saved'));
    allowLeaving();
    if (!timetableSemesterId) return goBack();

    const timetableId = getTimetableId({
      semesterId: timetableSemesterId,
      ownerType: 'class',
      ownerId: change.id,
    });
    navigation.dispatch(StackActions.replace('TimetableEditor', { timetableId }));
  });

  return (
    <Screen
      title={translate(baseClass ? 'classes.edit' : 'classes.new')}
      subtitle={schoolClass?.name}
      footer={
        canWrite && (
          <Button label={translate('classes.save')} isLoading={isSubmitting} onPress={submitForm} />
        )
      }
    >
      {readOnlyReason && (
        <ReadOnlyNotice owner={schoolClass} reason={readOnlyReason} isDirty={isDirty} />
      )}
      {(canWrite || isDirty) && (
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={translate('classes.name')}
            placeholder={translate('classes.namePlaceholder')}
            autoComplete="off"
          />
          <FormChipField
            control={control}
            name="kind"
            label={translate('classes.kind')}
            hint={translate(isKindFixed ? 'classes.fixedKindHint' : 'classes.kindHint')}
            options={kindOptions}
          />
          <FormPickerField
            control={control}
            name="grade"
            label={translate('classes.grade')}
            hint={translate('classes.gradeHint')}
            options={getGradeOptions()}
          />
        </Card>
      )}
      {schoolClass && <ClassPeople schoolClass={schoolClass} students={students} />}
      {schoolClass && canWrite && (
        <DeleteClassButton
          schoolClass={schoolClass}
          hasStudents={students.length > 0}
          onDeleted={returnToList}
        />
      )}
    </Screen>
  );
}
