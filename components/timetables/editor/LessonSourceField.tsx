import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/fields/ChipField';
import type { Option } from '@/components/ui/options';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { SlotContent } from '@/lib/timetables/slotDrafts';
import { translate } from '@/locales/translate';
import type { LocationType } from '@/types/primitives';
import type { Slot } from '@/types/timetable';

type LessonSource = LocationType | 'own';

interface LessonSourceFieldProps {
  form: UseFormReturn<SlotContent>;
  classSlots: readonly Slot[];
}

/** Chooses between a student's own lesson and one that is inherited from `classSlots`. */
export function LessonSourceField({ form, classSlots }: LessonSourceFieldProps): ReactElement {
  const { getClass } = useSchedule();
  const [isInherited, location] = useWatch({
    control: form.control,
    name: ['inherited', 'location'],
  });
  const options: Option<LessonSource>[] = [
    { value: 'own', label: translate('timetables.slot.ownLesson') },
    ...classSlots.map((slot) => ({
      value: slot.location,
      label: translate('timetables.slot.classLesson', {
        subject: slot.subject,
        name: getClass(slot.ownerId)?.name ?? '',
      }),
    })),
  ];

  function selectSource(source: LessonSource): void {
    form.setValue('inherited', source !== 'own', { shouldDirty: true });
    if (source !== 'own') form.setValue('location', source, { shouldDirty: true });
  }

  return (
    <ChipField
      label={translate('timetables.slot.source')}
      hint={isInherited ? translate('timetables.slot.inheritedHint') : undefined}
      options={options}
      value={isInherited ? location : 'own'}
      onChange={selectSource}
    />
  );
}
