import type { Calendar } from '@/lib/calendar/calendar';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

export type SemesterStatus = 'active' | 'upcoming' | 'inactive' | 'ended';

export function getSemesterStatus(semester: Semester, today: IsoDate): SemesterStatus {
  if (semester.active) return 'active';
  if (today < semester.startDate) return 'upcoming';
  return today > semester.endDate ? 'ended' : 'inactive';
}

/** The semester that settings open by default: the active one, or else the latest. */
export function findDefaultSemester({ activeSemester, semesters }: Calendar): Semester | undefined {
  return activeSemester ?? semesters.at(-1);
}

/** The earliest semester that has not ended by `today`. */
export function findUnfinishedSemester(
  { semesters }: { semesters: readonly Semester[] },
  today: IsoDate,
): Semester | undefined {
  return semesters.find(({ endDate }) => endDate >= today);
}

/** The semester that Timetables opens: the active one until it ends, and then its successor. */
export function findTimetableSemester(
  semesters: readonly Semester[],
  today: IsoDate,
): Semester | undefined {
  const activeSemester = semesters.find(({ active }) => active);
  if (activeSemester && activeSemester.endDate >= today) return activeSemester;
  return findUnfinishedSemester({ semesters }, today) ?? activeSemester ?? semesters.at(-1);
}

/** The latest semester that has periods. */
export function findCopySource(calendar: Calendar): Semester | undefined {
  return calendar.semesters
    .filter(({ id }) => calendar.getSemesterSettings(id).periods.length > 0)
    .at(-1);
}
