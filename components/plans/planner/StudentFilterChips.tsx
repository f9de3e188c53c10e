import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { formatShortNames } from '@/lib/format/shortNames';
import type { PlannerDay } from '@/lib/plans/planner';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface StudentFilterChipsProps {
  days: readonly PlannerDay[];
  /** Null selects all students. */
  student: Student | null;
  onChange: (student: Student | null) => void;
}

const ALL_STUDENTS_VALUE = '';

/** Offers the user's own students and any other student in the lessons of `days`. */
export function StudentFilterChips({
  days,
  student,
  onChange,
}: StudentFilterChipsProps): ReactElement | null {
  const ownStudents = useOwnStudents();
  const lessonStudents = days.flatMap((day) => day.ownLessons).flatMap((lesson) => lesson.students);
  const students = sortByName(
    uniqBy(compact([...ownStudents, ...lessonStudents, student]), ({ id }) => id),
  );
  const isWeekEmpty = days.every((day) => day.entries.length === 0);
  if (isWeekEmpty || students.length === 0) return null;
  return (
    <ChipGroup
      isScrollable
      label={translate('plans.planner.studentFilter')}
      options={[
        { value: ALL_STUDENTS_VALUE, label: translate('plans.planner.everyone') },
        ...students.map((option) => ({
          value: option.id,
          label: formatShortNames([option], students),
        })),
      ]}
      value={student?.id ?? ALL_STUDENTS_VALUE}
      onChange={(studentId) => onChange(students.find(({ id }) => id === studentId) ?? null)}
    />
  );
}
