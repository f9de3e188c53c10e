import { formatWeekday } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { Weekday } from '@/types/primitives';

export interface CellPosition {
  weekday: Weekday;
  period: number;
}

export function getCellKey({ weekday, period }: CellPosition): string {
  return `${weekday}_${period}`;
}

export function isSamePosition(first: CellPosition, second: CellPosition): boolean {
  return first.weekday === second.weekday && first.period === second.period;
}

/** Example: "Monday, period 3". */
export function formatCellPosition({ weekday, period }: CellPosition): string {
  return translate('timetables.grid.position', { weekday: formatWeekday(weekday), period });
}
