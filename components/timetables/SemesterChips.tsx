import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { getSemesterOptions } from '@/lib/timetables/semesterOptions';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

interface SemesterChipsProps {
  semesters: readonly Semester[];
  value: string;
  onChange: (semesterId: string) => void;
}

export function SemesterChips({ semesters, ...choiceProps }: SemesterChipsProps): ReactElement {
  return (
    <ChipGroup
      {...choiceProps}
      isScrollable
      label={translate('timetables.semester')}
      options={getSemesterOptions(semesters)}
    />
  );
}
