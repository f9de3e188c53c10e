import { useMemo } from 'react';

import { isTaughtBy } from '@/lib/access';
import { listTimetableOwners, type TimetableOwner } from '@/lib/timetables/timetableOwners';

import { useSchoolData } from '../data/useDocuments';
import { useMember } from '../session/useSession';

const OWNER_COLLECTIONS = ['schoolClasses', 'students'] as const;

export function useTimetableOwners(): TimetableOwner[] {
  const data = useSchoolData(OWNER_COLLECTIONS);
  return useMemo(() => listTimetableOwners(data), [data]);
}

/** The classes and students that the user owns or co-teaches. */
export function useTaughtOwners(): TimetableOwner[] {
  const { schoolClasses, students } = useSchoolData(OWNER_COLLECTIONS);
  const { userId } = useMember();
  return useMemo(
    () =>
      listTimetableOwners({
        schoolClasses: schoolClasses.filter((schoolClass) => isTaughtBy(schoolClass, userId)),
        students: students.filter((student) => isTaughtBy(student, userId)),
      }),
    [schoolClasses, students, userId],
  );
}
