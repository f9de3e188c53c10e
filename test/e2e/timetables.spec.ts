import { buildEmptySchool } from '@/dev/seed';
import { writeDocuments } from '@/dev/seed/writeSchool';
import {
  createSeedOptions,
  createUniqueId,
  disconnectServer,
  expect,
  getSchoolInstant,
  queryDocuments,
  readDocument,
  reconnectServer,
  test,
  testWithFunctions,
  updateDocument,
} from '@/test/support/browser';
import {
  assignStaffToCell,
  getButton,
  getCell,
  saveTimetable,
  setCellSubject,
} from '@/test/support/browser/timetableSteps';
import { buildSemester } from '@/test/support/builders';
import { buildPeriodTimes } from '@/test/support/schedules';

test('acceptance 3: a new Monday slot appears in the grid and on Today', async ({
  seedSchool,
  openApp,
}) => {
  const school = buildEmptySchool({ ...createSeedOptions(), withSemester: true });
  await seedSchool(school);
  const page = await openApp(school.accounts.teacher, '/timetables', {
    now: getSchoolInstant('08:30', '2026-10-12'),
  });

  await getButton(page, 'New timetable').tap();
  await page.getByRole('button', { name: /^New student/ }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Núñez, José');
  await page.getByLabel('Grade', { exact: true }).selectOption({ label: 'Grade 3' });
  await getButton(page, 'Save student').tap();
  await setCellSubject(page, 'Monday, period 2', 'Reading');
  await saveTimetable(page);

  await expect
    .poll(() => queryDocuments('slots', { schoolId: school.schoolId }))
    .toMatchObject([{ ownerType: 'student', weekday: 1, period: 2, subject: 'Reading' }]);
  await expect(getCell(page, 'Monday, period 2')).toHaveText('Reading');
  await getButton(page, 'Back').press('Enter');
  await page.getByRole('tab', { name: 'Today' }).tap();
  await expect(page.getByRole('button', { name: /Reading/ })).toBeVisible();
});

test('acceptance 10: an offline edit survives a restart and syncs once', async ({
  sampleSchool,
  openApp,
}) => {
  const timetableId = sampleSchool.timetableIds.sunflower;
  const initialVersion = (await readDocument('timetables', timetableId))?.version ?? 0;
  const page = await openApp(sampleSchool.accounts.teacher, `/timetables/${timetableId}`);
  await expect(getCell(page, 'Monday, period 1')).toHaveText('Reading');
  await disconnectServer(page);

  await setCellSubject(page, 'Monday, period 1', 'Phonics');
  await saveTimetable(page);
  const queueBanner = page.getByRole('status').filter({ hasText: '1 change' });
  await expect(queueBanner).toBeVisible();
  await page.reload();
  await expect(getCell(page, 'Monday, period 1')).toHaveText('Phonics');
  await expect(queueBanner).toBeVisible();
  await reconnectServer(page);

  await expect
    .poll(() => readDocument('slots', `${timetableId}_1_1`))
    .toMatchObject({ subject: 'Phonics' });
  await expect(queueBanner).toBeHidden();
  expect(await readDocument('timetables', timetableId)).toMatchObject({
    version: initialVersion + 1,
  });
});

test('acceptance 12: support staff open a timetable and find no edit controls', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.aide, '/timetables');
  await expect(page.getByRole('button', { name: /Grade \d ·/ })).toHaveText([
    /^Mina Kang/,
    /^Owen Baker/,
  ]);
  await expect(getButton(page, 'New timetable')).toBeHidden();

  await page.getByRole('button', { name: /^Mina Kang/ }).tap();
  await expect(page.getByText('For changes, ask Dana Whitfield or Marcus Reed.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Save|Undo|Redo|More actions|Start from/ }),
  ).toHaveCount(0);

  await getCell(page, 'Monday, period 2').tap();
  const sheet = page.getByRole('dialog', { name: 'Monday, period 2' });
  await expect(sheet).toContainText('Room 104');
  await expect(sheet.getByRole('textbox')).toHaveCount(0);
  await expect(sheet.getByRole('button', { name: /Done|Copy|Move|Delete/ })).toHaveCount(0);
});

test('two co-teachers, one offline, lose nothing and choose only in the shared cell', async ({
  sampleSchool,
  openApp,
}) => {
  const { accounts, classIds, timetableIds } = sampleSchool;
  const timetableId = timetableIds.sunflower;
  await updateDocument('schoolClasses', classIds.sunflower, {
    coTeacherIds: [accounts.coTeacher.userId],
  });
  const offlinePage = await openApp(accounts.teacher, `/timetables/${timetableId}`);
  const readSubjects = async () =>
    (await queryDocuments('slots', { timetableId, period: 6 })).map(({ subject }) => subject);

  await setCellSubject(offlinePage, 'Monday, period 6', 'Music');
  await disconnectServer(offlinePage);
  await setCellSubject(offlinePage, 'Tuesday, period 6', 'Cooking');
  await saveTimetable(offlinePage);
  const onlinePage = await openApp(accounts.coTeacher, `/timetables/${timetableId}`);
  await setCellSubject(onlinePage, 'Tuesday, period 6', 'Garden');
  await setCellSubject(onlinePage, 'Wednesday, period 6', 'Library');
  await saveTimetable(onlinePage);
  await expect.poll(readSubjects).toEqual(['Garden', 'Library']);
  await reconnectServer(offlinePage);

  await getButton(offlinePage, 'Reload').tap();
  await expect(offlinePage.getByRole('radiogroup')).toHaveAccessibleName('Tuesday, period 6');
  await offlinePage.getByRole('radio', { name: /Keep theirs/ }).tap();
  await getButton(offlinePage, 'Reload and apply').tap();

  await expect.poll(readSubjects).toEqual(['Music', 'Garden', 'Library']);
});

test('a staff clash warns with who, when and where, and does not block the save', async ({
  sampleSchool,
  openApp,
}) => {
  const timetableId = sampleSchool.timetableIds.sunflower;
  const page = await openApp(sampleSchool.accounts.teacher, `/timetables/${timetableId}`);

  await assignStaffToCell(page, 'Monday, period 1', 'Keisha Brown');
  await getButton(page, 'Save timetable').tap();
  const warning = page.getByRole('dialog', { name: 'Staff clash' });
  await expect(warning).toContainText(
    /Keisha Brown.*Monday at 9:00.*Bluebird, Room 108.*Sunflower, Room 104/,
  );
  await getButton(warning, 'Save anyway').tap();

  await expect
    .poll(() => readDocument('slots', `${timetableId}_1_1`))
    .toMatchObject({ staffIds: [sampleSchool.staffIds.keisha] });
});

test('a teacher copies all their timetables into the next semester in one step', async ({
  sampleSchool,
  openApp,
}) => {
  const { schoolId, classIds, studentIds } = sampleSchool;
  const semesterId = createUniqueId();
  await writeDocuments({
    semesters: [
      buildSemester({
        id: semesterId,
        schoolId,
        name: 'Spring semester',
        startDate: '2027-01-11',
        endDate: '2027-05-28',
        active: false,
      }),
    ],
    periodTimes: buildPeriodTimes(
      '09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10',
      semesterId,
    ).map((period) => ({ ...period, schoolId })),
  });
  const page = await openApp(sampleSchool.accounts.teacher, '/timetables');

  await getButton(page, 'Choose semester').tap();
  await page.getByRole('radio', { name: /Spring semester/ }).tap();
  await getButton(page, 'Copy from an earlier semester').tap();
  await getButton(page, 'Copy 8 timetables').tap();

  const { sunflower, class31, class32 } = classIds;
  const { mina, owen, theo, ava, jose } = studentIds;
  await expect
    .poll(
      async () =>
        new Set((await queryDocuments('timetables', { semesterId })).map(({ ownerId }) => ownerId)),
    )
    .toEqual(new Set([sunflower, class31, class32, mina, owen, theo, ava, jose]));
});

testWithFunctions(
  'a class can be deleted only once it has no students',
  async ({ sampleSchool, openApp }) => {
    const { classIds, studentIds } = sampleSchool;
    const page = await openApp(sampleSchool.accounts.teacher, '/timetables');
    await getButton(page, 'Edit class 3-2').tap();
    await expect(page.getByText('A class can be deleted once it has no students.')).toBeVisible();

    for (const studentId of [studentIds.theo, studentIds.ava])
      await updateDocument('students', studentId, { inclusiveClassId: null });
    await getButton(page, 'Delete class').tap();
    await getButton(page, 'Delete').tap();

    await expect(page.getByText('Class deleted')).toBeVisible();
    expect(await readDocument('schoolClasses', classIds.class32)).toBeNull();
  },
);
