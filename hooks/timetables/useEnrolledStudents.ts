import { sortByName } from '@/lib/text/search';
import type { Student } from '@/types/roster';

import { useDocumentsBy } from '../data/useDocuments';

/** Includes archived students, because they also prevent the deletion of the class. */
export function useEnrolledStudents(classId: string | undefined): Student[] {
  const inclusiveStudents = useDocumentsBy('students', 'inclusiveClassId', classId);
  const specialStudents = useDocumentsBy('students', 'specialClassId', classId);
  return sortByName([...inclusiveStudents, ...specialStudents]);
}
