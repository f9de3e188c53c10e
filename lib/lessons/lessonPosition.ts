import { sortBy } from 'es-toolkit/array/sortBy';

import type { IsoDate } from '@/types/primitives';

/** A null `period` is ordered before all periods of its date. */
export interface LessonPosition {
  date: IsoDate;
  period: number | null;
}

export function isEarlierPosition(
  position: LessonPosition,
  otherPosition: LessonPosition,
): boolean {
  if (position.date !== otherPosition.date) return position.date < otherPosition.date;
  return (position.period ?? 0) < (otherPosition.period ?? 0);
}

/** Earliest first. */
export function sortByPosition<Item extends LessonPosition>(items: readonly Item[]): Item[] {
  return sortBy(items, ['date', (item) => item.period ?? 0]);
}
