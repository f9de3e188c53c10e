import { randomUUID } from 'node:crypto';

import { generateCode } from '@/backend/src/generateCode';
import {
  buildAnnouncement,
  buildInviteCode,
  buildMembership,
  buildSchool,
  buildSchoolClass,
  buildSemester,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';

import { signIn, writeDocument } from './backend';

/** Creates a school whose only member is `admin`. Each `add…` method resolves to the new id. */
export async function createSoloSchool(overrides = {}) {
  const schoolId = randomUUID();
  const write = (name, document) => writeDocument(name, { ...document, schoolId });
  const createWriter = (name, build) => (fields) =>
    write(name, build({ id: randomUUID(), ...fields }));

  async function signInAs(role, fields = {}) {
    const user = signIn();
    await write('memberships', buildMembership({ userId: user.userId, role, ...fields }));
    return user;
  }

  await write('schools', buildSchool({ schoolId, ...overrides }));
  return {
    schoolId,
    admin: await signInAs('admin'),
    signInAs,
    write,
    addAnnouncement: createWriter('announcements', buildAnnouncement),
    addClass: createWriter('schoolClasses', buildSchoolClass),
    addSemester: createWriter('semesters', buildSemester),
    addStaff: createWriter('staff', buildStaff),
    addStudent: createWriter('students', buildStudent),
    addInvite: (fields) =>
      write('inviteCodes', buildInviteCode({ code: generateCode('invite'), ...fields })),
  };
}

/** Creates a school with two members, `admin` and `teacher`. */
export async function createSchool(overrides = {}) {
  const school = await createSoloSchool({ seatCount: 2, ...overrides });
  return { ...school, teacher: await school.signInAs('teacher') };
}

/** Adds a staff entry and a signed-in account that is linked to it. */
export async function addLinkedAide(school, staffFields = {}) {
  const staffId = randomUUID();
  const user = await school.signInAs('staff', { staffId });
  await school.addStaff({ id: staffId, membershipId: user.userId, ...staffFields });
  return { ...user, staffId };
}
