import type { Page } from '@playwright/test';

import {
  capturePrinting,
  disconnectServer,
  expect,
  queryDocuments,
  readDocument,
  reconnectServer,
  test,
  testWithFunctions,
  updateDocument,
} from '@/test/support/browser';
import { getButton, getCell } from '@/test/support/browser/timetableSteps';
import { addStaffMember, toggleSlot, toggleStudents } from '@/test/support/browser/staffSteps';

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').tap();
  await getButton(page, name).tap();
}

async function renameStaffMember(page: Page, name: string) {
  await chooseMenuAction(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save').tap();
}

testWithFunctions(
  'acceptance 8: a slot assigned to a new staff member appears in their overview row',
  async ({ sampleSchool, openApp }) => {
    const { accounts, studentIds, timetableIds } = sampleSchool;
    const initialTimetable = await readDocument('timetables', timetableIds.ava);
    const page = await openApp(accounts.teacher, '/school');
    await page.getByRole('button', { name: 'Support staff 3 on duty today' }).tap();
    await addStaffMember(page, 'Lena Ortiz');
    await expect(page.getByText('No students yet')).toBeVisible();

    await toggleStudents(page, ['Ava Thompson', 'Theo Lindgren']);
    await toggleSlot(page, 'Tuesday, period 3', 'Ava Thompson');
    await getButton(page, 'Back').tap();

    const row = page.getByRole('button', { name: /^Lena Ortiz/ });
    await expect(row).toHaveAccessibleName(
      'Lena Ortiz. 40 min a week. Tuesday, period 3: Speech, Ava',
    );
    await expect(row).toContainText('3 Speech');
    await expect
      .poll(() => readDocument('timetables', timetableIds.ava))
      .toMatchObject({ version: initialTimetable!.version + 1 });
    const [staff] = await queryDocuments('staff', {
      schoolId: sampleSchool.schoolId,
      name: 'Lena Ortiz',
    });
    expect(staff!.studentIds).toEqual([studentIds.ava, studentIds.theo]);
    expect(
      await queryDocuments('slots', { timetableId: timetableIds.ava, weekday: 2, period: 3 }),
    ).toMatchObject([{ staffIds: [staff!.id] }]);
  },
);

test('a second lesson in one period warns and is then marked as a clash', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/staff');
  const row = page.getByRole('button', { name: /^Rosa Alvarez/ });
  await row.tap();
  await toggleSlot(page, 'Monday, period 2', 'Theo Lindgren');
  await page
    .getByRole('dialog', { name: 'Staff clash' })
    .getByRole('button', { name: 'Save anyway' })
    .tap();
  await getButton(page, 'Back').tap();

  await expect(row).toContainText('1 clash');
});

test('the day view names the staff who are free in each period', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/staff');
  await page.getByRole('tab', { name: 'One day' }).tap();

  await expect(page.getByRole('group', { name: 'Period 1' })).toContainText('Free: Rosa, Sam');
  await expect(page.getByRole('group', { name: 'Period 2' })).toContainText('No one is free');
});

test('after expiry the overview prints but offers no edit', async ({ sampleSchool, openApp }) => {
  await updateDocument('schools', sampleSchool.schoolId, { subscriptionStatus: 'expired' });
  const page = await openApp(sampleSchool.accounts.teacher, '/staff');
  await expect(getButton(page, 'Export')).toBeVisible();
  await expect(getButton(page, 'Add staff member')).toBeHidden();
  await getButton(page, 'Export').tap();
  const getPrintedHtml = await capturePrinting(page);
  await page.getByRole('button', { name: 'Print' }).tap();

  expect(await getPrintedHtml()).toMatch(/Keisha Brown.*Rosa Alvarez.*9:50 Math.*Sam Okafor/s);
});

testWithFunctions(
  'adding, assigning and renaming offline all reach the server',
  async ({ sampleSchool, openApp }) => {
    const { accounts, schoolId, studentIds } = sampleSchool;
    const page = await openApp(accounts.teacher, '/staff');
    await expect(page.getByText('Rosa Alvarez')).toBeVisible();
    await disconnectServer(page);
    await addStaffMember(page, 'Lena');
    await toggleStudents(page, ['Ava Thompson']);
    await renameStaffMember(page, 'Lena Ortiz');
    await reconnectServer(page);

    await expect
      .poll(() => queryDocuments('staff', { schoolId, name: 'Lena Ortiz' }))
      .toMatchObject([{ studentIds: [studentIds.ava] }]);
  },
);

testWithFunctions(
  'an administrator renames the entry of another teacher',
  async ({ sampleSchool, openApp }) => {
    const staffId = sampleSchool.staffIds.keisha;
    const page = await openApp(sampleSchool.accounts.admin, `/staff/${staffId}`);
    await renameStaffMember(page, 'Keisha Green');

    await expect.poll(() => readDocument('staff', staffId)).toMatchObject({ name: 'Keisha Green' });
  },
);

testWithFunctions(
  'removing a staff member returns to an overview without their row',
  async ({ sampleSchool, openApp }) => {
    const staffId = sampleSchool.staffIds.sam;
    const page = await openApp(sampleSchool.accounts.teacher, `/staff/${staffId}`);
    await chooseMenuAction(page, 'Remove staff member');
    await getButton(page, 'Remove').tap();

    await expect(page.getByRole('button', { name: /a week/ })).toHaveText([
      /Keisha Brown/,
      /Rosa Alvarez/,
    ]);
    expect(await readDocument('staff', staffId)).toBeNull();
  },
);

testWithFunctions(
  "unassigning a student removes them from the aide's stored copy",
  async ({ sampleSchool, openApp }) => {
    const aidePage = await openApp(sampleSchool.accounts.aide, '/students');
    const readAideStorage = () => aidePage.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readAideStorage).toContain('Owen Baker');

    const teacherPage = await openApp(
      sampleSchool.accounts.teacher,
      `/staff/${sampleSchool.staffIds.rosa}`,
    );
    await toggleStudents(teacherPage, ['Owen Baker']);

    await expect(aidePage.getByText('Owen Baker')).toBeHidden();
    await expect.poll(readAideStorage).not.toContain('Owen Baker');
    expect(await readAideStorage()).toContain('Mina Kang');
  },
);

testWithFunctions(
  "an archived student leaves the aide's stored copy until restored",
  async ({ sampleSchool, openApp }) => {
    const studentId = sampleSchool.studentIds.mina;
    const page = await openApp(sampleSchool.accounts.aide, '/students');
    const listShardKeys = async () =>
      (await page.evaluate(() => Object.keys(localStorage))).filter(
        (key) => key.includes(':shard:') && key.includes(studentId),
      );
    // The student, their timetable, its slots, and those of its slots that name the aide.
    const shardCount = 4;
    await expect.poll(listShardKeys).toHaveLength(shardCount);

    await updateDocument('students', studentId, { archived: true });
    await expect.poll(listShardKeys).toEqual([]);
    await expect(page.getByText('Owen Baker')).toBeVisible();

    await updateDocument('students', studentId, { archived: false });
    await expect.poll(listShardKeys).toHaveLength(shardCount);
    await expect(page.getByText('Mina Kang')).toBeVisible();
  },
);

testWithFunctions(
  'an unlinked aide is told whom to ask until an administrator links the account',
  async ({ sampleSchool, openApp }) => {
    const { accounts, staffIds } = sampleSchool;
    await updateDocument('memberships', accounts.aide.userId, { staffId: null });
    await updateDocument('staff', staffIds.rosa, { membershipId: null });
    const aidePage = await openApp(accounts.aide);
    await expect(aidePage.getByText('Ask Priya Shah to link it')).toBeVisible();

    const adminPage = await openApp(accounts.admin, `/staff/${staffIds.rosa}`);
    await getButton(adminPage, 'Link account').tap();
    await adminPage.getByRole('radio', { name: 'Rosa Alvarez' }).tap();
    await getButton(adminPage, 'Save link').tap();

    await expect(aidePage.getByRole('button', { name: /Math.*Mina, Owen/ })).toBeVisible();
    await expect(aidePage.getByText('Ask Priya Shah to link it')).toBeHidden();
  },
);

test('an aide opens a lesson from their own week in Timetables', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.aide, '/timetables');
  await getCell(page, 'Monday, period 2').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Math.*Mina, Owen/ })
    .tap();

  await expect(page).toHaveURL(/\/lessons\/2026-10-19\//);
});
