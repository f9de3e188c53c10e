import { range } from 'es-toolkit/math';
import { LIMITS } from '@/constants/limits';
import {
  buildAnnouncement,
  buildBellSchedule,
  buildGoal,
  buildMembership,
  buildPeriodTime,
  buildSchool,
  buildSchoolClass,
  buildSemester,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';
import { toTestDocument } from './documents';

/** User ids. `signedOut` sends no token. */
export const USERS = {
  owner: 'teacher1',
  coTeacher: 'coTeacher',
  otherTeacher: 'otherTeacher',
  admin: 'admin1',
  secondAdmin: 'secondAdmin',
  assignedStaff: 'assignedStaff',
  unassignedStaff: 'unassignedStaff',
  removedMember: 'removedMember',
  otherSchoolAdmin: 'otherSchoolAdmin',
  nonMember: 'nonMember',
  signedOut: 'signedOut',
};

export const ADMINS = [USERS.admin, USERS.secondAdmin];
export const OWNERS = [USERS.owner, USERS.coTeacher];
export const TEACHERS = [...OWNERS, USERS.otherTeacher, ...ADMINS];
export const MEMBERS = [...TEACHERS, USERS.assignedStaff, USERS.unassignedStaff];
export const STUDENT_READERS = [...TEACHERS, USERS.assignedStaff];

const coTeacherIds = [USERS.coTeacher];

const documentsByCollection = {
  schools: [buildSchool(), buildSchool({ schoolId: 'school2' })],
  memberships: [
    buildMembership({ userId: USERS.owner }),
    buildMembership({ userId: USERS.coTeacher }),
    buildMembership({ userId: USERS.otherTeacher }),
    buildMembership({ userId: USERS.admin, role: 'admin' }),
    buildMembership({ userId: USERS.secondAdmin, role: 'admin' }),
    buildMembership({ userId: USERS.assignedStaff, role: 'staff', staffId: 'staff1' }),
    buildMembership({ userId: USERS.unassignedStaff, role: 'staff', staffId: 'staff2' }),
    buildMembership({ userId: USERS.removedMember, role: 'admin', status: 'removed' }),
    buildMembership({ userId: USERS.otherSchoolAdmin, role: 'admin', schoolId: 'school2' }),
  ],
  semesters: [buildSemester(), buildSemester({ id: 'semester2', active: false })],
  periodTimes: range(1, LIMITS.periodCount + 1).map((number) => buildPeriodTime({ number })),
  bellSchedules: [buildBellSchedule()],
  schoolClasses: [
    buildSchoolClass({ id: 'specialClass', kind: 'special', coTeacherIds }),
    buildSchoolClass({ id: 'inclusiveClass', kind: 'inclusive', coTeacherIds }),
  ],
  students: [buildStudent({ coTeacherIds }), buildStudent({ id: 'student2', coTeacherIds })],
  staff: [
    buildStaff({ membershipId: USERS.assignedStaff, studentIds: ['student1'] }),
    buildStaff({ id: 'staff2', membershipId: USERS.unassignedStaff, studentIds: ['student2'] }),
  ],
  goals: [buildGoal(), buildGoal({ id: 'goal2' })],
  announcements: [buildAnnouncement()],
};

/** The documents that are stored at the start of each test. */
export const BASELINE = Object.entries(documentsByCollection).flatMap(([collection, documents]) =>
  documents.map((document) => toTestDocument(collection, document)),
);
