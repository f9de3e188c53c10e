import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { isTaughtBy, listTeacherIds } from '@/lib/access';
import type { CollectionName } from '@/types/collections';
import type { EpochMillis } from '@/types/primitives';
import type { Membership } from '@/types/school';

import type { Tables } from '../tables';
import type { Scope } from '../types';
import { createDocumentScope, createIncrementalScope } from './scopes';

/** The scopes that the device always keeps for a user. */
export interface ScopePlan {
  /** Needed to draw the school's settings, rosters and timetables. */
  coreScopes: Scope[];
  /** Goals, plans, evaluations and records. */
  historyScopes: Scope[];
  /** Ids of the classes and students whose slots are evicted last. */
  priorityOwnerIds: string[];
  /** Set for staff, who can tell an archived student only by the refusal of their scopes. */
  assignment?: {
    /** The elements of `coreScopes` that belong to an assigned student. */
    scopes: Scope[];
    /** Changes when one of the students is archived or restored. */
    updatedAt: EpochMillis;
  };
}

const SCHOOL_COLLECTIONS: CollectionName[] = [
  'memberships',
  'formerMembers',
  'semesters',
  'periodTimes',
  'bellSchedules',
  'calendarDays',
  'schoolClasses',
  'staff',
  'announcements',
];
const TIMETABLE_COLLECTIONS: CollectionName[] = ['slots', 'timetables'];
const STUDENT_COLLECTIONS: CollectionName[] = ['goals', 'goalEvaluations', 'records'];

function createScopes(collections: CollectionName[], fieldValues: Record<string, string>): Scope[] {
  return collections.map((collection) => createIncrementalScope(collection, fieldValues));
}

function planTeacherScopes(
  { schoolId, userId, role }: Membership,
  tables: Tables,
  semesterId: string | undefined,
): ScopePlan {
  const students = tables.students.documents.filter(
    (student) => !student.archived && isTaughtBy(student, userId),
  );
  const classes = tables.schoolClasses.documents.filter((schoolClass) =>
    isTaughtBy(schoolClass, userId),
  );
  // A plan's students can change but its author cannot, so plans are synced by author.
  const planAuthorIds = uniq([userId, ...students.flatMap(listTeacherIds)]);
  return {
    coreScopes: [
      ...createScopes(role === 'admin' ? ['students', 'inviteCodes'] : ['students'], { schoolId }),
      ...(semesterId ? createScopes(TIMETABLE_COLLECTIONS, { schoolId, semesterId }) : []),
    ],
    historyScopes: [
      ...planAuthorIds.map((authorId) =>
        createIncrementalScope('lessonPlans', { schoolId, authorId }),
      ),
      createIncrementalScope('lessonLogs', { schoolId, authorId: userId }),
      ...students.flatMap(({ id }) =>
        createScopes(STUDENT_COLLECTIONS, { schoolId, studentId: id }),
      ),
    ],
    priorityOwnerIds: compact([
      ...classes.map(({ id }) => id),
      ...students.flatMap((student) => [
        student.id,
        student.inclusiveClassId,
        student.specialClassId,
      ]),
    ]),
  };
}

function planStaffScopes(
  { schoolId, staffId }: Membership,
  tables: Tables,
  semesterId: string | undefined,
): ScopePlan {
  const staff = staffId ? tables.staff.byId.get(staffId) : undefined;
  const studentIds = staff?.studentIds ?? [];
  const studentScopes = studentIds.flatMap((ownerId) => [
    createDocumentScope('students', ownerId),
    ...(semesterId
      ? createScopes(TIMETABLE_COLLECTIONS, { schoolId, semesterId, ownerType: 'student', ownerId })
      : []),
  ]);
  const coreScopes = [...studentScopes];
  if (semesterId) {
    coreScopes.push(
      ...createScopes(TIMETABLE_COLLECTIONS, { schoolId, semesterId, ownerType: 'class' }),
    );
  }
  if (semesterId && staffId) {
    coreScopes.push({
      kind: 'snapshot',
      collection: 'slots',
      filters: [
        ['schoolId', '==', schoolId],
        ['semesterId', '==', semesterId],
        ['staffIds', 'array-contains', staffId],
      ],
    });
  }
  return {
    coreScopes,
    historyScopes: [],
    priorityOwnerIds: studentIds,
    assignment: staff && { scopes: studentScopes, updatedAt: staff.updatedAt },
  };
}

export function planScopes(userId: string, tables: Tables): ScopePlan {
  const membershipScope = createDocumentScope('memberships', userId);
  const member = tables.memberships.byId.get(userId);
  if (member?.status !== 'active')
    return { coreScopes: [membershipScope], historyScopes: [], priorityOwnerIds: [] };

  const { schoolId } = member;
  const semesterId = tables.semesters.documents.find((semester) => semester.active)?.id;
  const planRoleScopes = member.role === 'staff' ? planStaffScopes : planTeacherScopes;
  const rolePlan = planRoleScopes(member, tables, semesterId);
  return {
    ...rolePlan,
    coreScopes: [
      membershipScope,
      createDocumentScope('schools', schoolId),
      createDocumentScope('notificationPrefs', userId),
      ...createScopes(SCHOOL_COLLECTIONS, { schoolId }),
      createIncrementalScope('announcementReads', { schoolId, userId }),
      ...rolePlan.coreScopes,
    ],
  };
}

/** True when `member` may hold `scope` although it is not in their plan. */
export function canCacheScope(scope: Scope, member: Membership | undefined): boolean {
  if (member?.status !== 'active' || member.role === 'staff' || scope.kind === 'document')
    return false;
  const isAdminOnly =
    scope.collection === 'inviteCodes' || scope.collection === 'announcementReads';
  const isSameSchool = scope.filters.some(
    ([field, , value]) => field === 'schoolId' && value === member.schoolId,
  );
  return isSameSchool && (!isAdminOnly || member.role === 'admin');
}
