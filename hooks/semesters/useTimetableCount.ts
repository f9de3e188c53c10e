import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { useScopes } from '@/hooks/data/useScopes';

/** Null until the semester's timetables are loaded. Their slots are not requested. */
export function useTimetableCount(semesterId: string): number | null {
  const loadStatus = useScopes([{ collection: 'timetables', semesterId }]);
  const timetables = useDocumentsBy('timetables', 'semesterId', semesterId);
  return loadStatus === 'loaded' ? timetables.length : null;
}
