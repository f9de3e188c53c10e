import {
  expect,
  queryDocuments,
  readDocument,
  test,
  testWithFunctions,
} from '@/test/support/browser';

async function selectMenuAction(page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name }).tap();
}

test('the list is narrowed by class and by name', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/students');
  const cards = page.getByRole('button', { name: /Grade \d/ });
  await expect(cards).toHaveCount(5);

  await page.getByRole('tab', { name: 'All' }).tap();
  await page.getByRole('button', { name: 'Filter by class' }).tap();
  await page.getByRole('radio', { name: '4-1' }).tap();
  await expect(cards).toHaveText([/José/, /Liam/, /Owen/, /Zoe/]);

  await page.getByLabel('Search students').fill('nunez');
  await expect(cards).toHaveText([/José Núñez.*Now: .*1 goal on track/]);
});

test('"Save and add another" keeps the grade and class', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/students');
  await page.getByRole('button', { name: 'Add student' }).tap();
  const nameField = page.getByLabel('Name', { exact: true });
  await nameField.fill('  <b>Al</b> & "Bo" ');
  await page.getByLabel('Grade', { exact: true }).selectOption({ label: 'Kindergarten' });
  await page.getByRole('button', { name: 'Special class' }).tap();
  await page.getByRole('radio', { name: 'Sunflower' }).tap();
  await page.getByRole('button', { name: 'Save and add another' }).tap();
  await expect(nameField).toHaveValue('');
  await nameField.fill('김하늘');
  await page.getByRole('button', { name: 'Save student' }).tap();

  await expect(page.getByRole('button', { name: '<b>Al</b> & "Bo" Kindergarten' })).toBeVisible();
  const { schoolId, classIds } = sampleSchool;
  await expect
    .poll(() =>
      queryDocuments('students', { schoolId, grade: 0, specialClassId: classIds.sunflower }),
    )
    .toHaveLength(2);
});

testWithFunctions(
  'an archived student leaves Today until restored',
  async ({ sampleSchool, openApp }) => {
    const studentId = sampleSchool.studentIds.ava;
    const page = await openApp(sampleSchool.accounts.teacher, `/students/${studentId}`);
    const todayPage = await openApp(sampleSchool.accounts.teacher, '/today');
    await expect(todayPage.getByText('Ava').first()).toBeVisible();

    await selectMenuAction(page, 'Archive student');
    await page.getByRole('button', { name: 'Archive', exact: true }).tap();
    await expect(todayPage.getByText('Ava')).toHaveCount(0);

    await page.getByRole('button', { name: 'Restore' }).tap();
    await expect(todayPage.getByText('Ava').first()).toBeVisible();
  },
);

test('the owner names a co-teacher', async ({ sampleSchool, openApp }) => {
  const { accounts, studentIds } = sampleSchool;
  const page = await openApp(accounts.teacher, `/students/${studentIds.owen}`);
  await selectMenuAction(page, 'Teachers');
  await page.getByRole('button', { name: 'Co-teachers' }).tap();
  await page.getByRole('checkbox', { name: 'Marcus Reed' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Save teachers' }).tap();
  await expect
    .poll(() => readDocument('students', studentIds.owen))
    .toMatchObject({ coTeacherIds: [accounts.coTeacher.userId] });
});

testWithFunctions(
  "an administrator hands over another teacher's student",
  async ({ sampleSchool, openApp }) => {
    const { accounts, studentIds } = sampleSchool;
    const page = await openApp(accounts.admin, `/students/${studentIds.owen}`);
    await selectMenuAction(page, 'Teachers');
    await page.getByRole('button', { name: 'Main teacher' }).tap();
    await page.getByRole('radio', { name: 'Marcus Reed' }).tap();
    await page.getByRole('button', { name: 'Save teachers' }).tap();
    await page.getByRole('button', { name: 'Hand over' }).tap();
    await expect
      .poll(() => readDocument('students', studentIds.owen))
      .toMatchObject({ ownerTeacherId: accounts.coTeacher.userId });
  },
);

test('support staff get the timetable from a link to the records', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.aide,
    `/students/${sampleSchool.studentIds.mina}?tab=records`,
  );
  await expect(page.getByRole('group', { name: 'The week of Mina Kang' })).toBeVisible();
  await expect(page.getByRole('tab', { name: /Goals|Records/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /More actions|Edit|Add/ })).toHaveCount(0);
});
