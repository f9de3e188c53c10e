import { shallow } from 'zustand/shallow';

import { CALENDAR_COLLECTIONS, createCalendar } from '@/lib/calendar/calendar';
import { createSchedule, SCHEDULE_COLLECTIONS } from '@/lib/schedule/schedule';
import type { CollectionName, SchoolData } from '@/types/collections';

import { selectSchoolData, type SyncState } from './sync/syncStore';

/** Returns a selector that calls `createIndex` again only after one of the collections changes. */
function createIndexSelector<Name extends CollectionName, Index>(
  collectionNames: readonly Name[],
  createIndex: (data: SchoolData<Name>) => Index,
): (state: SyncState) => Index {
  let cached: { data: SchoolData<Name>; index: Index } | undefined;
  return (state) => {
    const data = selectSchoolData(state, collectionNames);
    if (!cached || !shallow(cached.data, data)) cached = { data, index: createIndex(data) };
    return cached.index;
  };
}

export const selectCalendar = createIndexSelector(CALENDAR_COLLECTIONS, createCalendar);

export const selectSchedule = createIndexSelector(SCHEDULE_COLLECTIONS, createSchedule);
