import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface StudentFilterSheetProps {
  students: readonly Student[];
  /** Null selects all students. */
  studentId: string | null;
  onChange: (studentId: string | null) => void;
  onClose: () => void;
}

const ALL_STUDENTS_VALUE = '';

export function StudentFilterSheet({
  students,
  studentId,
  onChange,
  onClose,
}: StudentFilterSheetProps): ReactElement {
  function selectOption(value: string): void {
    onChange(value === ALL_STUDENTS_VALUE ? null : value);
    onClose();
  }

  return (
    <OptionSheet
      role="radio"
      title={translate('today.filter.title')}
      options={[
        { value: ALL_STUDENTS_VALUE, label: translate('today.filter.everyone') },
        ...students.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      selectedValues={[studentId ?? ALL_STUDENTS_VALUE]}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
