import { formatCode } from '@/lib/codes';
import {
  createSubscriptionCode,
  createUnaffiliatedAccount,
  expect,
  readDocument,
  SCHOOL_TIME_ZONE,
  submitJoinForm,
  test,
  testWithFunctions,
  updateDocument,
} from '@/test/support/browser';

testWithFunctions(
  'a subscription code in lower case with spaces creates the school',
  async ({ openApp }) => {
    const account = await createUnaffiliatedAccount();
    const code = await createSubscriptionCode({ schoolName: 'Birch School' });
    const page = await openApp(account);

    await submitJoinForm(page, ` ${formatCode(code).toLowerCase().replace('-', '  ')} `);

    await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();
    const membership = await readDocument('memberships', account.userId);
    expect(membership).toMatchObject({ role: 'admin', displayName: account.displayName });
    expect(await readDocument('schools', membership!.schoolId)).toMatchObject({
      name: 'Birch School',
      timeZone: SCHOOL_TIME_ZONE,
    });
  },
);

testWithFunctions(
  'acceptance 2: an expired code shows "Code expired" and creates no membership',
  async ({ sampleSchool, openApp }) => {
    const account = await createUnaffiliatedAccount();
    const page = await openApp(account);

    await submitJoinForm(page, sampleSchool.inviteCodes.expired);

    await expect(page.getByRole('alert')).toContainText('Code expired');
    expect(await readDocument('memberships', account.userId)).toBeNull();
  },
);

testWithFunctions(
  'an unknown code shows "Code not found" and stays in its field',
  async ({ openApp }) => {
    const page = await openApp(await createUnaffiliatedAccount());

    await submitJoinForm(page, 'abcd-234');

    await expect(page.getByRole('alert')).toContainText('Code not found');
    await expect(page.getByRole('textbox', { name: 'code' })).toHaveValue('abcd-234');
  },
);

testWithFunctions('a full school shows "Seat limit reached"', async ({ sampleSchool, openApp }) => {
  await updateDocument('schools', sampleSchool.schoolId, { seatLimit: 4, seatCount: 4 });
  const page = await openApp(await createUnaffiliatedAccount());

  await submitJoinForm(page, sampleSchool.inviteCodes.openTeacher);

  await expect(page.getByRole('alert')).toContainText('Seat limit reached');
});

test('a removed member sees the reason on Join School', async ({ emptySchool, openApp }) => {
  const { teacher } = emptySchool.accounts;
  const page = await openApp(teacher, '/school');
  await expect(page.getByRole('heading', { name: 'Cedar Hill School' })).toBeVisible();

  await updateDocument('memberships', teacher.userId, { status: 'removed' });

  await expect(page.getByText('You were removed from your school')).toBeVisible();
});
