import { planSuccession } from '@/lib/members/succession';
import {
  buildMembership,
  buildSchoolClass,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';

const admin = buildMembership({ userId: 'admin1', role: 'admin' });
const teacher = buildMembership({ userId: 'teacher1', role: 'teacher' });
const aide = buildMembership({ userId: 'aide1', role: 'staff' });
const members = [admin, teacher, aide];
const data = {
  students: [
    buildStudent({ coTeacherIds: ['admin1'] }),
    buildStudent({ id: 'student2', archived: true }),
  ],
  schoolClasses: [buildSchoolClass()],
  staff: [buildStaff()],
};

test.each([null, 'staff'] as const)('nextRole %s hands over all owned documents', (nextRole) => {
  const succession = planSuccession({ member: teacher, nextRole }, members, data);
  expect(succession.caseloadSummary).toBe('2 students, 1 class and 1 staff entry');
});

test('a promotion hands over nothing', () => {
  expect(
    planSuccession({ member: teacher, nextRole: 'admin' }, members, data).caseloadSummary,
  ).toBeNull();
});

test('a co-teacher hands over nothing', () => {
  expect(
    planSuccession({ member: admin, nextRole: null }, members, data).caseloadSummary,
  ).toBeNull();
});

test('support staff are not candidates for a caseload', () => {
  expect(planSuccession({ member: teacher, nextRole: null }, members, data).candidates).toEqual([
    admin,
  ]);
});

test("every other member is a candidate for the last administrator's role", () => {
  expect(planSuccession({ member: admin, nextRole: 'teacher' }, members, data)).toMatchObject({
    transfersAdminRole: true,
    candidates: [teacher, aide],
  });
});

test('the role is not transferred while another administrator remains', () => {
  const admins = [admin, buildMembership({ userId: 'admin2', role: 'admin' })];
  expect(planSuccession({ member: admin, nextRole: null }, admins, data).transfersAdminRole).toBe(
    false,
  );
});
