import { type LoadStatus, useIsSchoolLoaded } from '../data/useScopes';
import { useCalendar } from '../schedule/useCalendar';
import { useSemesterTimetables } from './useSemesterTimetables';

/** Loads a semester's timetables. Offline, the stored part of the active semester counts as loaded. */
export function useTimetableLoadStatus(semesterId: string | undefined): LoadStatus {
  const isSchoolLoaded = useIsSchoolLoaded();
  const { activeSemester } = useCalendar();
  const status = useSemesterTimetables(semesterId === activeSemester?.id ? undefined : semesterId);
  return isSchoolLoaded ? status : 'loading';
}
