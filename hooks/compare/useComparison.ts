import { isTaughtBy } from '@/lib/access';
import { compareWeek, type Comparison } from '@/lib/compare/comparison';
import type { RootParamList } from '@/types/routes';

import { useDocuments } from '../data/useDocuments';
import { useIsSchoolLoaded } from '../data/useScopes';
import { useSchedule } from '../schedule/useSchedule';
import { useMember } from '../session/useSession';
import { useSemesterTimetables } from '../timetables/useSemesterTimetables';

export type NoComparisonReason =
  'loading' | 'noStudents' | 'noSelection' | 'studentNotFound' | 'noPeriods' | 'unavailable';

type ComparisonResult =
  | { comparison: Comparison; reason?: undefined }
  | { comparison?: undefined; reason: NoComparisonReason };

/** `semesterId` defaults to the active semester. */
export function useComparison({
  studentId,
  semesterId,
}: RootParamList['Compare']): ComparisonResult {
  const { userId } = useMember();
  const schedule = useSchedule();
  const students = useDocuments('students');
  const isSchoolLoaded = useIsSchoolLoaded();
  const semester = semesterId
    ? schedule.semesters.find(({ id }) => id === semesterId)
    : schedule.activeSemester;
  const loadStatus = useSemesterTimetables(semester?.id);

  if (!isSchoolLoaded) return { reason: 'loading' };
  if (!studentId)
    return { reason: students.every(({ archived }) => archived) ? 'noStudents' : 'noSelection' };
  const student = schedule.getStudent(studentId);
  if (!student) return { reason: 'studentNotFound' };
  if (!semester || schedule.getSemesterSettings(semester.id).periods.length === 0)
    return { reason: 'noPeriods' };
  if (loadStatus === 'loading') return { reason: 'loading' };
  // An incomplete copy still holds the active timetables of the user's own students.
  const isAlwaysStored = semester.active && isTaughtBy(student, userId);
  if (loadStatus === 'unavailable' && !isAlwaysStored) return { reason: 'unavailable' };
  return { comparison: compareWeek(schedule, student, semester) };
}
