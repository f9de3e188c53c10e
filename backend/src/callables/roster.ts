import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';
import { Filter } from 'firebase-admin/firestore';

import { isTaughtBy } from '@/lib/access';
import type { CallableInput } from '@/types/callables';

import { assertOwnerOrAdmin, runAuthorized, TEACHERS } from '../authorization';
import { findMember } from '../database/memberships';
import { querySchoolDocuments, requireSchoolDocument } from '../database/reads';
import { updateDocument, writeTombstone } from '../database/writes';
import { RefusalError } from '../refusal';

export function setTeachers(callerId: string, input: CallableInput<'setTeachers'>): Promise<void> {
  const { collection, id, ownerTeacherId } = input;
  const coTeacherIds = without(uniq(input.coTeacherIds), ownerTeacherId);

  return runAuthorized(callerId, TEACHERS, async (scope) => {
    const document = await requireSchoolDocument(scope, collection, id);
    assertOwnerOrAdmin(scope.caller, document);

    const members = await Promise.all(
      [ownerTeacherId, ...coTeacherIds].map((userId) => findMember(scope, userId)),
    );
    if (members.some((member) => !member || member.role === 'staff')) {
      throw new RefusalError('notTeacher');
    }
    updateDocument(scope.transaction, collection, document, { ownerTeacherId, coTeacherIds });
  });
}

/** Also deletes the class's timetables and slots, in every semester. */
export function deleteClass(
  callerId: string,
  { classId }: CallableInput<'deleteClass'>,
): Promise<void> {
  return runAuthorized(callerId, TEACHERS, async (scope) => {
    const schoolClass = await requireSchoolDocument(scope, 'schoolClasses', classId);
    if (!isTaughtBy(schoolClass, callerId)) throw new RefusalError('permissionDenied');

    const enrollmentFilter = Filter.or(
      Filter.where('inclusiveClassId', '==', classId),
      Filter.where('specialClassId', '==', classId),
    );
    const ownerFilter = Filter.and(
      Filter.where('ownerType', '==', 'class'),
      Filter.where('ownerId', '==', classId),
    );
    const [students, timetables, slots] = await Promise.all([
      querySchoolDocuments(scope, 'students', enrollmentFilter),
      querySchoolDocuments(scope, 'timetables', ownerFilter),
      querySchoolDocuments(scope, 'slots', ownerFilter),
    ]);
    if (students.length > 0) throw new RefusalError('classHasStudents');

    const { transaction } = scope;
    writeTombstone(transaction, 'schoolClasses', schoolClass);
    for (const timetable of timetables) writeTombstone(transaction, 'timetables', timetable);
    for (const slot of slots) writeTombstone(transaction, 'slots', slot);
  });
}
