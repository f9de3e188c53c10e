import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { FormDateField } from '@/components/forms/FormDateField';
import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSaveSemester } from '@/hooks/semesters/useSaveSemester';
import { useCrossFieldForm } from '@/hooks/ui/useCrossFieldForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useToast } from '@/hooks/ui/useToast';
import { summarizeBells } from '@/lib/periods/scheduleText';
import { createSemesterSchema, getSemesterInput } from '@/lib/semesters/semesterForm';
import { findCopySource } from '@/lib/semesters/semesterStatus';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { DeleteSemesterButton } from './DeleteSemesterButton';
import { SettingsSaveButton } from './SettingsSaveButton';

/** Edits `semester`, or creates a semester when it is undefined. */
export function SemesterForm({ semester }: { semester: Semester | undefined }): ReactElement {
  const [base] = useState(semester);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const calendar = useCalendar();
  const { showToast } = useToast();
  const { createSemester, updateSemester } = useSaveSemester();
  const otherSemesters = calendar.semesters.filter(({ id }) => id !== base?.id);
  const { control, handleSubmit, formState, values } = useCrossFieldForm(
    createSemesterSchema(otherSemesters),
    getSemesterInput(base),
  );
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const copySource = base ? undefined : findCopySource(calendar);

  function reportSaved(name: string): void {
    showToast(translate('semesters.editor.saved', { name }));
    allowLeaving();
  }

  const submitForm = handleSubmit(async (validValues) => {
    if (base) {
      if (!(await updateSemester(base, validValues))) return;
      reportSaved(validValues.name);
      goBack();
    } else {
      const semesterId = await createSemester(validValues);
      if (!semesterId) return;
      reportSaved(validValues.name);
      navigation.dispatch(StackActions.replace('SemesterCalendar', { semesterId }));
    }
  });

  function openSemesterList(): void {
    allowLeaving();
    // The deleted semester's calendar can be below this screen, so the whole stack is replaced.
    navigation.reset({
      routes: [{ name: 'Tabs', params: { screen: 'School' } }, { name: 'Semesters' }],
    });
  }

  return (
    <Screen
      title={translate(base ? 'semesters.edit' : 'semesters.add')}
      subtitle={base?.name}
      footer={
        <SettingsSaveButton
          label={translate('semesters.editor.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={translate('semesters.editor.name')}
          placeholder={translate('semesters.editor.namePlaceholder')}
          autoFocus={!base}
        />
        <FormDateField
          control={control}
          name="startDate"
          label={translate('semesters.dates.start')}
        />
        <FormDateField
          control={control}
          name="endDate"
          label={translate('semesters.dates.end')}
          min={values.startDate ?? undefined}
        />
      </Card>
      {copySource && (
        <ListCard>
          <FormSwitchRow
            control={control}
            name="copiesPeriods"
            label={translate('semesters.editor.copy', { name: copySource.name })}
            hint={summarizeBells(calendar.getSemesterSettings(copySource.id))}
            leading={<IconBox icon={Clock} tone="orange" size={38} />}
          />
        </ListCard>
      )}
      {base && <DeleteSemesterButton semester={base} onDeleted={openSemesterList} />}
    </Screen>
  );
}
