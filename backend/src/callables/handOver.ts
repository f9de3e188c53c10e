import { minBy } from 'es-toolkit/array/minBy';
import { without } from 'es-toolkit/array/without';
import { Filter } from 'firebase-admin/firestore';

import type { SchoolData } from '@/types/collections';
import type { Role, TeacherOwned } from '@/types/primitives';
import type { Membership } from '@/types/school';

import { listMembers } from '../database/memberships';
import { querySchoolDocuments, type SchoolScope } from '../database/reads';
import { querySlots, type SlotSelection, updateSlots } from '../database/slots';
import { updateDocument } from '../database/writes';
import { RefusalError } from '../refusal';

interface HandOverRequest {
  member: Membership;
  /** Null when the membership ends. */
  nextRole: Role | null;
  successorId: string | null;
  /** Selects the longest-serving other administrator when `successorId` is null. */
  defaultsToAdmin?: boolean;
}

type Caseload = SchoolData<'students' | 'schoolClasses' | 'staff'> & SlotSelection;

const EMPTY_CASELOAD: Caseload = {
  students: [],
  schoolClasses: [],
  staff: [],
  slots: [],
  timetables: [],
};

/**
 * Transfers whatever `member` cannot hold in `nextRole`: the last administrator's role, their
 * caseload and their staff link. The caller writes the member's own membership. This function
 * writes, so call it after the transaction's other reads.
 */
export async function handOverResponsibilities(
  scope: SchoolScope,
  request: HandOverRequest,
): Promise<void> {
  const { member, nextRole } = request;
  const keepsCaseload = nextRole === 'admin' || nextRole === 'teacher';
  const [members, caseload] = await Promise.all([
    listMembers(scope),
    keepsCaseload ? EMPTY_CASELOAD : readCaseload(scope, member.userId),
  ]);

  const otherMembers = members.filter(({ userId }) => userId !== member.userId);
  const isLastAdmin = member.role === 'admin' && !otherMembers.some(({ role }) => role === 'admin');
  if (otherMembers.length === 0) throw new RefusalError('onlyMember');

  const successor = findSuccessor(otherMembers, request);
  if (isLastAdmin && !successor) throw new RefusalError('successorRequired');
  if (!isLastAdmin && successor?.role === 'staff') throw new RefusalError('notTeacher');
  const nextAdmin = isLastAdmin ? successor : undefined;

  const unlinkedUserIds = nextAdmin ? [member.userId, nextAdmin.userId] : [member.userId];
  const linkFilter = Filter.where('membershipId', 'in', unlinkedUserIds);
  for (const staff of await querySchoolDocuments(scope, 'staff', linkFilter)) {
    updateDocument(scope.transaction, 'staff', staff, { membershipId: null });
  }
  if (nextAdmin) {
    updateDocument(scope.transaction, 'memberships', nextAdmin, { role: 'admin', staffId: null });
  }
  transferCaseload(scope, caseload, member.userId, successor);
}

function findSuccessor(
  otherMembers: Membership[],
  { successorId, defaultsToAdmin }: HandOverRequest,
): Membership | undefined {
  if (successorId === null && defaultsToAdmin) {
    const admins = otherMembers.filter(({ role }) => role === 'admin');
    return minBy(admins, ({ joinedAt }) => joinedAt);
  }
  return otherMembers.find(({ userId }) => userId === successorId);
}

async function readCaseload(scope: SchoolScope, userId: string): Promise<Caseload> {
  const ownerFilter = Filter.where('ownerTeacherId', '==', userId);
  const coTeacherFilter = Filter.where('coTeacherIds', 'array-contains', userId);
  const teacherFilter = Filter.or(ownerFilter, coTeacherFilter);
  const [students, schoolClasses, staff, taughtSlots] = await Promise.all([
    querySchoolDocuments(scope, 'students', teacherFilter),
    querySchoolDocuments(scope, 'schoolClasses', teacherFilter),
    querySchoolDocuments(scope, 'staff', ownerFilter),
    querySlots(scope, Filter.where('teacherId', '==', userId)),
  ]);
  return { students, schoolClasses, staff, ...taughtSlots };
}

/** Needs `successor` only if the user owns a document; as a co-teacher they are just removed. */
function transferCaseload(
  { transaction }: SchoolScope,
  caseload: Caseload,
  userId: string,
  successor: Membership | undefined,
): void {
  function getNextOwnerId({ ownerTeacherId }: Pick<TeacherOwned, 'ownerTeacherId'>): string {
    if (ownerTeacherId !== userId) return ownerTeacherId;
    if (!successor) throw new RefusalError('successorRequired');
    return successor.userId;
  }

  for (const name of ['students', 'schoolClasses'] as const) {
    for (const document of caseload[name]) {
      const ownerTeacherId = getNextOwnerId(document);
      const coTeacherIds = without(document.coTeacherIds, userId, ownerTeacherId);
      updateDocument(transaction, name, document, { ownerTeacherId, coTeacherIds });
    }
  }
  for (const staff of caseload.staff) {
    updateDocument(transaction, 'staff', staff, { ownerTeacherId: getNextOwnerId(staff) });
  }
  // A slot without a named teacher becomes a lesson of its timetable's owners.
  updateSlots(transaction, caseload, userId, () => ({ teacherId: null }));
}
