import type { PeriodSpan } from '@/types/calendar';

/** A slot is orphaned when its period number is absent from its semester's `regularPeriods`. */
export function findOrphanedSlots<Item extends { period: number }>(
  slots: readonly Item[],
  regularPeriods: readonly Pick<PeriodSpan, 'number'>[],
): Item[] {
  const periodNumbers = new Set(regularPeriods.map((period) => period.number));
  return slots.filter((slot) => !periodNumbers.has(slot.period));
}
