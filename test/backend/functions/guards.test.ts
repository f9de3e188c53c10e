import { createBackend } from '@/backend/src/createBackend';
import { CALLABLE_SCHEMAS } from '@/lib/callableSchemas';

import { getOutcome, mintCode, signIn } from './support/backend';
import { createSchool } from './support/school';
import { setUpSmtpServer } from './support/smtpServer';

const { smtp } = setUpSmtpServer();
const backend = createBackend({ smtp });

const getOwnership = ({ teacher }) => ({ ownerTeacherId: teacher.userId });
const addStaff = (school) => school.addStaff(getOwnership(school));

// Each entry creates an input that the callable accepts from the table's role.
const ADMIN_INPUTS = {
  renewSubscription: async () => ({ code: await mintCode() }),
  createInviteCode: () => ({ role: 'teacher', validDays: 7, maxUses: 1 }),
  revokeInviteCode: async (school) => ({ code: await school.addInvite() }),
  emailInviteCode: async (school) => ({
    code: await school.addInvite(),
    recipients: ['noor@cedar.test'],
  }),
  activateSemester: async (school) => ({ semesterId: await school.addSemester() }),
  deleteSemester: async (school) => ({ semesterId: await school.addSemester() }),
  changeMemberRole: ({ teacher }) => ({ userId: teacher.userId, role: 'admin', successorId: null }),
  removeMember: ({ teacher }) => ({ userId: teacher.userId, successorId: null }),
  withdrawAnnouncement: async (school) => ({ announcementId: await school.addAnnouncement() }),
  linkStaffAccount: async (school) => ({ staffId: await addStaff(school), userId: null }),
};
const TEACHER_INPUTS = {
  deleteClass: async (school) => ({ classId: await school.addClass(getOwnership(school)) }),
  setTeachers: async (school) => ({
    collection: 'students',
    id: await school.addStudent(getOwnership(school)),
    ownerTeacherId: school.admin.userId,
    coTeacherIds: [],
  }),
  assignStudents: async (school) => ({
    staffId: await addStaff(school),
    addedStudentIds: [await school.addStudent(getOwnership(school))],
    removedStudentIds: [],
    editId: 'edit1',
  }),
  renameStaff: async (school) => ({ staffId: await addStaff(school), name: 'Sam' }),
  removeStaff: async (school) => ({ staffId: await addStaff(school) }),
};
const INPUTS = { ...ADMIN_INPUTS, ...TEACHER_INPUTS, leaveSchool: () => ({ successorId: null }) };

const NAMES_ALLOWED_AFTER_EXPIRY = ['renewSubscription', 'removeMember', 'leaveSchool'];
const NAMES_WITHOUT_TARGET = ['renewSubscription', 'createInviteCode', 'leaveSchool'];

const listNamesExcept = (names) => Object.keys(INPUTS).filter((name) => !names.includes(name));
const getCaller = (name, school) => (name in ADMIN_INPUTS ? school.admin : school.teacher);

async function getCallOutcome(name, school, caller = getCaller(name, school)) {
  return getOutcome(caller.call(name, await INPUTS[name](school), backend));
}

describe.each(Object.keys(CALLABLE_SCHEMAS))('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    expect(await getOutcome(backend[name].run({ data: null }))).toBe('unauthenticated');
  });

  test.each([[{}], ['text'], [[]]])('refuses the input %j', async (input) => {
    expect(await getOutcome(signIn().call(name, input))).toBe('invalidArgument');
  });
});

test.each(Object.keys(INPUTS))('%s accepts a caller with the required role', async (name) => {
  expect(await getCallOutcome(name, await createSchool())).toBe('accepted');
});

test.each(Object.keys(ADMIN_INPUTS))('%s refuses a teacher', async (name) => {
  const school = await createSchool();
  expect(await getCallOutcome(name, school, school.teacher)).toBe('permissionDenied');
});

test.each(Object.keys(TEACHER_INPUTS))('%s refuses an owner whose role is staff', async (name) => {
  const school = await createSchool();
  const owner = await school.signInAs('staff');
  expect(await getCallOutcome(name, { ...school, teacher: owner })).toBe('permissionDenied');
});

test.each(Object.keys(TEACHER_INPUTS))('%s refuses a teacher who is no owner', async (name) => {
  const school = await createSchool();
  const caller = await school.signInAs('teacher');
  expect(await getCallOutcome(name, school, caller)).toBe('permissionDenied');
});

test.each(Object.keys(INPUTS))('%s refuses a removed administrator', async (name) => {
  const school = await createSchool();
  const caller = await school.signInAs('admin', { status: 'removed' });
  expect(await getCallOutcome(name, school, caller)).toBe('permissionDenied');
});

test.each(listNamesExcept(NAMES_WITHOUT_TARGET))('%s refuses another school', async (name) => {
  const [school, otherSchool] = await Promise.all([createSchool(), createSchool()]);
  expect(await getCallOutcome(name, school, otherSchool.admin)).toBe('notFound');
});

test.each(listNamesExcept(NAMES_ALLOWED_AFTER_EXPIRY))(
  '%s is refused after expiry',
  async (name) => {
    const school = await createSchool({ subscriptionEndsAt: Date.now() - 1 });
    expect(await getCallOutcome(name, school)).toBe('subscriptionExpired');
  },
);

test.each(NAMES_ALLOWED_AFTER_EXPIRY)('%s is accepted after expiry', async (name) => {
  const school = await createSchool({ subscriptionEndsAt: Date.now() - 1 });
  expect(await getCallOutcome(name, school)).toBe('accepted');
});

test('the status `expired` refuses a call before the end date', async () => {
  const school = await createSchool({ subscriptionStatus: 'expired' });
  expect(await getCallOutcome('createInviteCode', school)).toBe('subscriptionExpired');
});
