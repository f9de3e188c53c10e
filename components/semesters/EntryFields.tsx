import type { ReactElement } from 'react';

import { ChipField } from '@/components/fields/ChipField';
import { DateField } from '@/components/fields/DateField';
import { FieldPair } from '@/components/fields/FieldPair';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import type { CrossFieldForm } from '@/hooks/ui/useCrossFieldForm';
import type { EntryInput, EntryValues } from '@/lib/semesters/entryForm';
import { clampDate } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { BellSchedule, Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { PlanCountBanner } from './PlanCountBanner';

interface EntryFieldsProps {
  form: CrossFieldForm<EntryInput, EntryValues>;
  semester: Semester;
  bellSchedules: readonly BellSchedule[];
}

/** The option value that stands for a null `bellScheduleId`. */
const DAY_OFF_OPTION = '';

export function EntryFields({ form, semester, bellSchedules }: EntryFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { bellScheduleId, startDate, endDate } = form.values;
  const scheduleField = useFieldBinding(control, 'bellScheduleId').valueProps;
  const startDateField = useFieldBinding(control, 'startDate').valueProps;
  const isDayOff = bellScheduleId === null;

  function changeStartDate(date: IsoDate): void {
    startDateField.onChange(date);
    // A single date stays single, and a range is never reversed.
    if (!endDate || endDate === startDate || endDate < date) setValue('endDate', date);
  }

  return (
    <>
      <ChipField
        {...scheduleField}
        label={translate('semesters.entry.kind')}
        hint={bellSchedules.length === 0 ? translate('semesters.entry.noSchedulesHint') : undefined}
        options={[
          { value: DAY_OFF_OPTION, label: translate('semesters.entry.dayOff') },
          ...bellSchedules.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={bellScheduleId ?? DAY_OFF_OPTION}
        onChange={(value) => scheduleField.onChange(value === DAY_OFF_OPTION ? null : value)}
      />
      <FormTextField
        control={control}
        name="name"
        label={translate(isDayOff ? 'semesters.entry.name' : 'semesters.entry.occasion')}
        placeholder={isDayOff ? translate('semesters.entry.namePlaceholder') : undefined}
      />
      <FieldPair>
        <DateField
          {...startDateField}
          label={translate('semesters.dates.start')}
          min={semester.startDate}
          max={semester.endDate}
          onChange={changeStartDate}
        />
        <FormDateField
          control={control}
          name="endDate"
          label={translate('semesters.dates.end')}
          min={startDate ?? semester.startDate}
          max={semester.endDate}
        />
      </FieldPair>
      {isDayOff && startDate && endDate && startDate <= endDate && (
        <PlanCountBanner
          startDate={clampDate(startDate, semester)}
          endDate={clampDate(endDate, semester)}
        />
      )}
    </>
  );
}
