import { formatCode } from '@/lib/codes';
import {
  createSubscriptionCode,
  createUnaffiliatedAccount,
  createUniqueId,
  disconnectServer,
  expect,
  queryDocuments,
  readDocument,
  readInbox,
  reconnectServer,
  submitJoinForm,
  testWithFunctions as test,
} from '@/test/support/browser';
import {
  expireSubscription,
  generateInviteCode,
  leaveSchool,
  openMemberAction,
  selectSuccessor,
} from '@/test/support/browser/memberSteps';

test('acceptance 1: a new user joins as a teacher with a generated code', async ({
  emptySchool,
  openApp,
}) => {
  const adminPage = await openApp(emptySchool.accounts.admin, '/invitation-codes');
  const code = await generateInviteCode(adminPage);
  const account = await createUnaffiliatedAccount();
  const teacherPage = await openApp(account);

  await submitJoinForm(teacherPage, formatCode(code));

  await expect(teacherPage.getByRole('heading', { name: 'Good morning, Robin' })).toBeVisible();
  expect(await readDocument('memberships', account.userId)).toMatchObject({
    schoolId: emptySchool.schoolId,
    role: 'teacher',
  });
  expect(await readDocument('inviteCodes', code)).toMatchObject({ uses: 1 });
  await expect(adminPage.getByText('1 of 1 used')).toBeVisible();
});

test('an invitation code is sent by e-mail', async ({ emptySchool, openApp }) => {
  const email = `${createUniqueId()}@birch.test`;
  const page = await openApp(emptySchool.accounts.admin, '/invitation-codes');
  const code = await generateInviteCode(page);

  await page.getByRole('button', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail addresses' }).fill(`Robin Lee <${email}>`);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect
    .poll(() => readInbox(email))
    .toMatchObject([{ text: expect.stringContaining(formatCode(code)) }]);
});

test('an invitation code is revoked', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.admin, '/invitation-codes');
  const code = await generateInviteCode(page);

  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();

  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  expect(await readDocument('inviteCodes', code)).toMatchObject({ revoked: true });
});

test("a removed teacher's students pass to the selected successor", async ({
  sampleSchool,
  openApp,
}) => {
  const { admin, teacher, coTeacher } = sampleSchool.accounts;
  const page = await openApp(admin, '/members');

  await openMemberAction(page, teacher.displayName, 'Remove from school');
  await selectSuccessor(page, coTeacher.displayName);
  await page.getByRole('button', { name: 'Remove member' }).click();

  await expect(page.getByText('3 of 15 seats used')).toBeVisible();
  expect(await queryDocuments('students', { ownerTeacherId: coTeacher.userId })).toHaveLength(7);
});

test('the last administrator names a successor before becoming a teacher', async ({
  emptySchool,
  openApp,
}) => {
  const { admin, teacher } = emptySchool.accounts;
  const page = await openApp(admin, '/members');
  await openMemberAction(page, admin.displayName, 'Change role');
  await page.getByRole('radio', { name: /^Teacher/ }).click();
  await page.getByRole('button', { name: 'Save role' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose who takes over first.');

  await selectSuccessor(page, teacher.displayName);
  await page.getByRole('button', { name: 'Save role' }).click();

  await expect(page).toHaveURL('/today');
  expect(await readDocument('memberships', admin.userId)).toMatchObject({ role: 'teacher' });
  expect(await readDocument('memberships', teacher.userId)).toMatchObject({ role: 'admin' });
});

test('a member who left and rejoined is listed again', async ({ emptySchool, openApp }) => {
  const { admin, teacher } = emptySchool.accounts;
  const teacherPage = await openApp(teacher, '/account');
  await leaveSchool(teacherPage);
  const adminPage = await openApp(admin, '/members');
  await adminPage.getByRole('button', { name: 'Invite' }).click();
  const code = await generateInviteCode(adminPage);
  await adminPage.goBack();

  await submitJoinForm(teacherPage, code);

  await expect(adminPage.getByRole('button', { name: teacher.displayName })).toBeVisible();
});

test('a member who moved to another school while the device was offline is not listed', async ({
  emptySchool,
  openApp,
}) => {
  const { admin, teacher } = emptySchool.accounts;
  const adminPage = await openApp(admin, '/members');
  const memberRow = adminPage.getByRole('button', { name: teacher.displayName });
  await expect(memberRow).toBeVisible();
  await disconnectServer(adminPage);
  const teacherPage = await openApp(teacher, '/account');
  await leaveSchool(teacherPage);
  await submitJoinForm(teacherPage, await createSubscriptionCode());
  await expect(teacherPage.getByRole('tab', { name: 'School' })).toBeVisible();

  await reconnectServer(adminPage);

  await expect(adminPage.getByText('2 of 10 seats used')).toBeVisible();
  await expect(memberRow).toBeHidden();
});

test('an administrator renews from the expired banner', async ({ emptySchool, openApp }) => {
  await expireSubscription(emptySchool.schoolId);
  const code = await createSubscriptionCode({ seatLimit: 25 });
  const page = await openApp(emptySchool.accounts.admin);

  await page.getByRole('button', { name: 'Renew' }).click();
  await page
    .getByRole('textbox', { name: 'Subscription code' })
    .fill(formatCode(code).toLowerCase());
  await page.getByRole('button', { name: 'Renew subscription' }).click();

  await expect(page.getByText('3 of 25 seats used')).toBeVisible();
  await expect(page.getByText('subscription has ended')).toHaveCount(0);
});
