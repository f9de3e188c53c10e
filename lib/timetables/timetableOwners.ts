import { compact } from 'es-toolkit/array/compact';

import { getTimetableId } from '@/lib/documents/ids';
import { formatGrade } from '@/lib/format/names';
import type { DocumentIndex } from '@/lib/schedule/types';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { SchoolData } from '@/types/collections';
import type { SchoolClass, Student } from '@/types/roster';
import type { Slot, TimetableKey } from '@/types/timetable';

/** The class or student to which a timetable belongs. */
export type TimetableOwner = SchoolClass | Student;

export function isSchoolClass(owner: TimetableOwner): owner is SchoolClass {
  return 'kind' in owner;
}

export function getOwnerType(owner: TimetableOwner): TimetableKey['ownerType'] {
  return isSchoolClass(owner) ? 'class' : 'student';
}

/** Classes, unless `owners` holds only students. */
export function getDefaultOwnerType(owners: readonly TimetableOwner[]): TimetableKey['ownerType'] {
  return owners.length > 0 && !owners.some(isSchoolClass) ? 'student' : 'class';
}

export function getTimetableKey(owner: TimetableOwner, semesterId: string): TimetableKey {
  return { semesterId, ownerType: getOwnerType(owner), ownerId: owner.id };
}

export function getOwnerTimetableId(owner: TimetableOwner, semesterId: string): string {
  return getTimetableId(getTimetableKey(owner, semesterId));
}

export function getOwnerSlots(
  index: DocumentIndex,
  owner: TimetableOwner,
  semesterId: string,
): readonly Slot[] {
  return index.getTimetableSlots(getOwnerTimetableId(owner, semesterId));
}

export function findTimetableOwner(
  index: DocumentIndex,
  { ownerType, ownerId }: TimetableKey,
): TimetableOwner | undefined {
  return ownerType === 'class' ? index.getClass(ownerId) : index.getStudent(ownerId);
}

/** Classes and then students, each ordered by name. Archived students are excluded. */
export function listTimetableOwners({
  schoolClasses,
  students,
}: SchoolData<'schoolClasses' | 'students'>): TimetableOwner[] {
  return [
    ...sortByName(schoolClasses),
    ...sortByName(students.filter((student) => !student.archived)),
  ];
}

export function listStudentClasses(index: DocumentIndex, student: Student): SchoolClass[] {
  return compact([student.inclusiveClassId, student.specialClassId].map(index.getClass));
}

/** Examples: "Special class · Grade 3" and "Grade 3 · 3-1 · Sunflower". */
export function describeOwner(index: DocumentIndex, owner: TimetableOwner): string {
  const parts = isSchoolClass(owner)
    ? [translate(`timetables.locations.${owner.kind}`), formatGrade(owner.grade)]
    : [formatGrade(owner.grade), ...listStudentClasses(index, owner).map(({ name }) => name)];
  return parts.join(' · ');
}
