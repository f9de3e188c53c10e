import { countBy } from 'es-toolkit/array/countBy';
import { useMemo } from 'react';

import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { type LoadStatus, useScopes } from '@/hooks/data/useScopes';
import { filterRecords, isFilterActive, type RecordFilter } from '@/lib/records/recordFilter';
import { buildTimeline, type TimelineItem } from '@/lib/records/timeline';
import type { RecordCategory } from '@/types/teaching';

export type CategoryCounts = Partial<Record<RecordCategory | 'all', number>>;

interface RecordTimeline {
  timeline: TimelineItem[];
  /** The number of records in each category that match the dates and the query. */
  categoryCounts: CategoryCounts;
  loadStatus: LoadStatus;
}

export function useRecordTimeline(studentId: string, filter: RecordFilter): RecordTimeline {
  const loadStatus = useScopes([
    { collection: 'records', studentId },
    { collection: 'goals', studentId },
  ]);
  const records = useDocumentsBy('records', 'studentId', studentId);
  const goals = useDocumentsBy('goals', 'studentId', studentId);

  return useMemo(() => {
    const { categories, ...otherCriteria } = filter;
    const countedRecords = filterRecords(records, otherCriteria);
    const matchingRecords = filterRecords(countedRecords, { categories });
    return {
      timeline: buildTimeline(matchingRecords, isFilterActive(filter) ? [] : goals),
      categoryCounts: {
        all: countedRecords.length,
        ...countBy(countedRecords, ({ category }) => category),
      },
      loadStatus,
    };
  }, [records, goals, filter, loadStatus]);
}
