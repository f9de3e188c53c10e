import { useMemo } from 'react';

import { getTimetableId } from '@/lib/documents/ids';
import type { TimetableSnapshot } from '@/lib/timetables/timetableChanges';
import type { TimetableKey } from '@/types/timetable';

import { useDocument, useDocumentsBy } from '../data/useDocuments';

/** The timetable's current version on this device. It keeps its identity until that changes. */
export function useTimetableSnapshot(key: TimetableKey): TimetableSnapshot {
  const { semesterId, ownerType, ownerId } = key;
  const timetable = useDocument('timetables', getTimetableId(key)) ?? null;
  const slots = useDocumentsBy('slots', 'timetableId', getTimetableId(key));
  return useMemo(
    () => ({ key: { semesterId, ownerType, ownerId }, timetable, slots }),
    [semesterId, ownerType, ownerId, timetable, slots],
  );
}
