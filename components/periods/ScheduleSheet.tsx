import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { FormChipField } from '@/components/forms/FormChipField';
import { FormMultiChipField } from '@/components/forms/FormMultiChipField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { WEEKDAYS } from '@/constants/enums';
import { useCrossFieldForm } from '@/hooks/ui/useCrossFieldForm';
import { useDialog } from '@/hooks/ui/useDialog';
import type { SemesterSettings } from '@/lib/calendar/calendar';
import { formatWeekday } from '@/lib/format/dates';
import { formatShortGrade } from '@/lib/format/names';
import { findSchedule, type ScheduleDetails } from '@/lib/periods/bellsDraft';
import {
  createScheduleSchema,
  getScheduleDetails,
  getScheduleValues,
  RECURRENCES,
} from '@/lib/periods/scheduleForm';
import { countMarkedDates } from '@/lib/semesters/calendarEntries';
import { getGradeOptions } from '@/lib/students/grades';
import { translate } from '@/locales/translate';

interface ScheduleSheetProps {
  /** The id of a schedule in `settings`, or an unused id for a new schedule. */
  scheduleId: string;
  settings: SemesterSettings;
  onSubmit: (details: ScheduleDetails) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ScheduleSheet({
  scheduleId,
  settings,
  onSubmit,
  onDelete,
  onClose,
}: ScheduleSheetProps): ReactElement {
  const schedule = findSchedule(settings, scheduleId);
  const { confirm } = useDialog();
  const { control, handleSubmit, formState, values } = useCrossFieldForm(
    createScheduleSchema(scheduleId, settings),
    getScheduleValues(schedule),
  );

  const submitForm = handleSubmit((validValues) => {
    onSubmit(getScheduleDetails(scheduleId, validValues));
    onClose();
  });

  async function deleteSchedule(name: string): Promise<void> {
    const count = countMarkedDates(settings.calendarDays, scheduleId);
    const isConfirmed = await confirm({
      title: translate('periods.schedule.deleteTitle', { name }),
      message:
        count > 0
          ? translate('periods.schedule.deleteDatesMessage', { count })
          : translate('periods.schedule.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    onClose();
  }

  return (
    <Sheet
      title={translate(schedule ? 'periods.schedule.edit' : 'periods.schedule.add')}
      subtitle={schedule?.name ?? translate('periods.schedule.addHint')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={translate(schedule ? 'common.done' : 'periods.schedule.create')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('periods.schedule.name')}
        placeholder={translate('periods.schedule.namePlaceholder')}
      />
      <FormChipField
        control={control}
        name="recurrence"
        label={translate('periods.schedule.recurrence')}
        hint={values.recurrence === 'dates' ? translate('periods.schedule.datesHint') : undefined}
        options={RECURRENCES.map((value) => ({
          value,
          label: translate(`periods.schedule.${value}`),
        }))}
      />
      {values.recurrence === 'weekly' && (
        <FormMultiChipField
          control={control}
          name="weekdays"
          label={translate('periods.schedule.weekdays')}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
        />
      )}
      <FormMultiChipField
        control={control}
        name="grades"
        label={translate('periods.schedule.grades')}
        hint={translate('periods.schedule.gradesHint')}
        options={getGradeOptions().map(({ value }) => ({ value, label: formatShortGrade(value) }))}
      />
      {schedule && (
        <Button
          compact
          variant="danger"
          icon={Trash}
          label={translate('periods.schedule.delete')}
          onPress={() => deleteSchedule(schedule.name)}
        />
      )}
    </Sheet>
  );
}
