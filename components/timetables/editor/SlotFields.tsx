import { type ReactElement, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormChipField } from '@/components/forms/FormChipField';
import { FormMultiSelectField } from '@/components/forms/FormMultiSelectField';
import { FormSelectField } from '@/components/forms/FormSelectField';
import { FormTextField } from '@/components/forms/FormTextField';
import { LIMITS } from '@/constants/limits';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useTeacherOptions } from '@/hooks/members/useTeacherOptions';
import { sortByName } from '@/lib/text/search';
import { getLocationOptions } from '@/lib/timetables/locationOptions';
import type { SlotContent } from '@/lib/timetables/slotDrafts';
import { translate } from '@/locales/translate';

import { SuggestedTextField } from './SuggestedTextField';

interface SlotFieldsProps {
  control: Control<SlotContent>;
  recentSlots: readonly SlotContent[];
  onSubmit: () => void;
}

export function SlotFields(props: SlotFieldsProps): ReactElement {
  const { control } = props;
  const isInherited = useWatch({ control, name: 'inherited' });
  const staff = useDocuments('staff');
  const teacherOptions = useTeacherOptions();
  const staffOptions = useMemo(
    () => sortByName(staff).map(({ id, name }) => ({ value: id, label: name })),
    [staff],
  );

  return (
    <>
      {!isInherited && (
        <>
          <SuggestedTextField {...props} name="subject" />
          <FormChipField
            control={control}
            name="location"
            label={translate('timetables.slot.location')}
            options={getLocationOptions()}
          />
          <SuggestedTextField {...props} name="room" />
          <FormSelectField
            control={control}
            name="teacherId"
            label={translate('timetables.slot.teacher')}
            placeholder={translate('timetables.slot.teacherPlaceholder')}
            options={teacherOptions}
            isClearable
          />
        </>
      )}
      <FormMultiSelectField
        control={control}
        name="staffIds"
        label={translate('timetables.slot.staff')}
        placeholder={translate('common.none')}
        options={staffOptions}
        emptyMessage={translate('timetables.slot.staffEmpty')}
        maxCount={LIMITS.slotStaffCount}
      />
      <FormTextField
        control={control}
        name="note"
        label={translate('timetables.slot.note')}
        hint={translate('timetables.slot.noteHint')}
        multiline
      />
    </>
  );
}
