import { partition } from 'es-toolkit/array/partition';

import { isTaughtBy } from '@/lib/access';
import { createSearchMatcher, sortByName } from '@/lib/text/search';
import type { Student } from '@/types/roster';

export const STUDENT_VIEWS = ['mine', 'all', 'archived'] as const;

export type StudentView = (typeof STUDENT_VIEWS)[number];

export interface StudentFilter {
  view: StudentView;
  query: string;
  classId: string | null;
}

function isInView(student: Student, view: StudentView, userId: string): boolean {
  if (view === 'archived') return student.archived;
  return !student.archived && (view === 'all' || isTaughtBy(student, userId));
}

export function filterStudents(
  students: readonly Student[],
  { view, query, classId }: StudentFilter,
  userId: string,
): Student[] {
  const matchesQuery = createSearchMatcher(query);
  return students.filter(
    (student) =>
      isInView(student, view, userId) &&
      (classId === null || [student.inclusiveClassId, student.specialClassId].includes(classId)) &&
      matchesQuery(student.name),
  );
}

/** The students of `userId`, then all others, each ordered by name. */
export function sortOwnStudentsFirst(students: readonly Student[], userId: string): Student[] {
  return partition(sortByName(students), (student) => isTaughtBy(student, userId)).flat();
}
