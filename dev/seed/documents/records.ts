import { getInstant } from '@/lib/time/zones';
import type { IsoDate } from '@/types/primitives';

import { getItem } from '../arrays';
import { getSeedId, type SeedContext } from '../context';
import type { RecordDefinition } from '../definitions';
import type { Draft } from '../types';

export function buildRecords(
  context: SeedContext,
  definitions: readonly RecordDefinition[],
  schoolDates: readonly IsoDate[],
): Draft<'records'>[] {
  const pastDays = schoolDates
    .filter((date) => date < context.today)
    .map((date) => ({ date, createdAt: getInstant(date, '15:00', context.timeZone) }));

  return definitions.map(({ studentKey, authorKey, schoolDaysAgo, category, text }, index) => ({
    ...getItem(pastDays, -schoolDaysAgo),
    id: getSeedId(context, `record${index}`),
    studentId: getSeedId(context, studentKey),
    category,
    text,
    attachment: null,
    authorId: getSeedId(context, authorKey),
  }));
}
