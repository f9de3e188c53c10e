import { uniq } from 'es-toolkit/array/uniq';

import type { Lesson } from '@/lib/schedule/types';

/** The named teacher, or else the owners of the special class and students whose slots form `lesson`. */
export function listLessonTeacherIds({
  teacherId,
  schoolClass,
  students,
  slots,
}: Lesson): string[] {
  if (teacherId !== null) return [teacherId];
  const owners = schoolClass?.kind === 'special' ? [schoolClass, ...students] : students;
  const slotOwners = owners.filter(({ id }) =>
    slots.some((slot) => !slot.inherited && slot.ownerId === id),
  );
  return uniq(slotOwners.map((owner) => owner.ownerTeacherId));
}
