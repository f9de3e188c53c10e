import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { isTaughtBy } from '@/lib/access';
import { getStaffWeek } from '@/lib/schedule/staffWeek';
import type { DocumentIndex, Schedule } from '@/lib/schedule/types';
import { sortByName } from '@/lib/text/search';
import { buildSection, type TimetableListItem } from '@/lib/timetables/listItems';
import { listStudentClasses } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Staff, Student } from '@/types/roster';
import type { Membership } from '@/types/school';

/** The active students that `member` may assign to staff, ordered by name. */
export function listAssignableStudents(
  students: readonly Student[],
  member: Membership,
): Student[] {
  const isPermitted = (student: Student): boolean =>
    member.role === 'admin' || isTaughtBy(student, member.userId);
  return sortByName(students.filter((student) => !student.archived && isPermitted(student)));
}

/** Ordered by name, excluding archived students. */
export function listAssignedStudents(index: DocumentIndex, staff: Staff): Student[] {
  const students = compact(staff.studentIds.map(index.getStudent));
  return sortByName(students.filter(({ archived }) => !archived));
}

/** The assigned students, then their classes and the classes in which `staff` has lessons. */
export function buildStaffListItems(
  schedule: Schedule,
  staff: Staff,
  semesterId: string,
): TimetableListItem[] {
  const { lessons } = getStaffWeek(schedule, staff.id, semesterId);
  const students = listAssignedStudents(schedule, staff);
  const classes = uniq([
    ...students.flatMap((student) => listStudentClasses(schedule, student)),
    ...compact(lessons.map(({ schoolClass }) => schoolClass)),
  ]);
  return [
    ...buildSection(students, translate('staff.own.students')),
    ...buildSection(sortByName(classes), translate('staff.own.classes')),
  ];
}
