import { orderBy } from 'es-toolkit/array/orderBy';

import { getMonth } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';
import type { Goal, StudentRecord } from '@/types/teaching';

export type TimelineItem = { key: string; date: IsoDate } & (
  { kind: 'month' } | { kind: 'record'; record: StudentRecord } | { kind: 'milestone'; goal: Goal }
);

function listMilestoneItems(goals: readonly Goal[]): TimelineItem[] {
  return goals.flatMap((goal) =>
    goal.achievedDate ? [{ kind: 'milestone', key: goal.id, date: goal.achievedDate, goal }] : [],
  );
}

function listRecordItems(records: readonly StudentRecord[]): TimelineItem[] {
  return orderBy(records, ['createdAt'], ['desc']).map((record) => ({
    kind: 'record',
    key: record.id,
    date: record.date,
    record,
  }));
}

/** Returns the records and achieved goals by descending date, with a heading before each month. */
export function buildTimeline(
  records: readonly StudentRecord[],
  goals: readonly Goal[],
): TimelineItem[] {
  const items = orderBy(
    [...listMilestoneItems(goals), ...listRecordItems(records)],
    ['date'],
    ['desc'],
  );
  const timeline: TimelineItem[] = [];
  let previousMonth = '';
  for (const item of items) {
    const month = getMonth(item.date);
    if (month !== previousMonth) timeline.push({ kind: 'month', key: month, date: item.date });
    timeline.push(item);
    previousMonth = month;
  }
  return timeline;
}
