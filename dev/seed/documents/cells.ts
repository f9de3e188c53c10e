import { WEEKDAYS } from '@/constants/enums';

import type { Cell, ClassDefinition } from '../definitions';
import { REGULAR_PERIODS } from './semesters';

export const WEEK_CELLS: readonly Cell[] = WEEKDAYS.flatMap((weekday) =>
  REGULAR_PERIODS.map(({ number }) => ({ weekday, period: number })),
);

export function isSameCell(first: Cell, second: Cell): boolean {
  return first.weekday === second.weekday && first.period === second.period;
}

/** Returns an empty string when the class has no slot in `cell`. */
export function getClassSubject(schoolClass: ClassDefinition, cell: Cell): string {
  return schoolClass.subjectGrid[cell.period - 1]?.[cell.weekday - 1] ?? '';
}
