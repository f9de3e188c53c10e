import { range } from 'es-toolkit/math/range';

import { LIMITS } from '@/constants/limits';
import { formatGrade } from '@/lib/format/names';

export function getGradeOptions(): { value: number; label: string }[] {
  return range(LIMITS.highestGrade + 1).map((grade) => ({
    value: grade,
    label: formatGrade(grade),
  }));
}
