import type { TeacherOwned } from '@/types/primitives';

import { getSeedId, getSeedIds, type SeedContext } from '../context';
import type { RosterDefinition, TimetableOwnerDefinition } from '../definitions';
import type { Drafts } from '../types';

function buildCommonFields(
  context: SeedContext,
  definition: TimetableOwnerDefinition,
): TeacherOwned & { id: string; name: string; grade: number } {
  return {
    id: getSeedId(context, definition.key),
    name: definition.name,
    grade: definition.grade,
    ownerTeacherId: getSeedId(context, definition.ownerKey),
    coTeacherIds: getSeedIds(context, definition.coTeacherKeys),
  };
}

export function buildRoster(
  context: SeedContext,
  { classes, students, staff }: RosterDefinition,
): Drafts<'schoolClasses' | 'students' | 'staff'> {
  return {
    schoolClasses: classes.map((schoolClass) => ({
      ...buildCommonFields(context, schoolClass),
      kind: schoolClass.kind,
    })),
    students: students.map((student) => ({
      ...buildCommonFields(context, student),
      inclusiveClassId: getSeedId(context, student.inclusiveClassKey),
      specialClassId: student.specialClassKey ? getSeedId(context, student.specialClassKey) : null,
      category: student.category,
      archived: false,
    })),
    staff: staff.map(({ key, name, ownerKey, memberKey, studentKeys }) => ({
      id: getSeedId(context, key),
      name,
      ownerTeacherId: getSeedId(context, ownerKey),
      membershipId: memberKey ? getSeedId(context, memberKey) : null,
      studentIds: getSeedIds(context, studentKeys),
    })),
  };
}
