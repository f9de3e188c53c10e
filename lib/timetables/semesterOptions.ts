import { orderBy } from 'es-toolkit/array/orderBy';

import { formatDateRange } from '@/lib/format/dates';
import type { Semester } from '@/types/calendar';

interface SemesterOption {
  value: string;
  label: string;
  description: string;
}

/** The latest semester comes first. */
export function getSemesterOptions(semesters: readonly Semester[]): SemesterOption[] {
  return orderBy(semesters, ['startDate'], ['desc']).map((semester) => ({
    value: semester.id,
    label: semester.name,
    description: formatDateRange(semester, 'withYear'),
  }));
}
