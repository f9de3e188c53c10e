import { getTimetableId } from '@/lib/documents/ids';
import { planSemesterCopies, type SemesterCopy } from '@/lib/timetables/copyTimetables';
import type { TimetableSave } from '@/lib/timetables/timetableChanges';
import { getTimetableKey } from '@/lib/timetables/timetableOwners';

import { useDocumentsById } from '../data/useDocuments';
import type { LoadStatus } from '../data/useScopes';
import { useSchedule } from '../schedule/useSchedule';
import { useSaveTimetable } from './useSaveTimetable';
import { useSemesterTimetables } from './useSemesterTimetables';
import { useTaughtOwners } from './useTimetableOwners';

interface SemesterCopyState {
  loadStatus: LoadStatus;
  /** Empty until the source semester is loaded. */
  copies: SemesterCopy[];
  saveCopies: () => Promise<boolean>;
}

/** Copies the user's timetables. The caller keeps the target semester loaded. */
export function useSemesterCopy(
  sourceSemesterId: string,
  targetSemesterId: string,
): SemesterCopyState {
  const schedule = useSchedule();
  const owners = useTaughtOwners();
  const timetablesById = useDocumentsById('timetables');
  const saveTimetable = useSaveTimetable();
  const loadStatus = useSemesterTimetables(sourceSemesterId);
  const copies =
    loadStatus === 'loaded'
      ? planSemesterCopies(schedule, owners, { sourceSemesterId, targetSemesterId })
      : [];

  function buildSave({ owner, slots }: SemesterCopy): TimetableSave {
    const key = getTimetableKey(owner, targetSemesterId);
    const timetable = timetablesById.get(getTimetableId(key)) ?? null;
    return { base: { key, timetable, slots: [] }, slots, ownerName: owner.name };
  }

  return { loadStatus, copies, saveCopies: () => saveTimetable(...copies.map(buildSave)) };
}
