import {
  expect,
  getSchoolInstant,
  queryDocuments,
  readDocument,
  startTapCounter,
  test,
  testWithFunctions,
  TODAY,
} from '@/test/support/browser';
import {
  assignSchedule,
  saveCalendarEntry,
  submitSemesterForm,
} from '@/test/support/browser/calendarSteps';

const SPRING_SEMESTER = { name: 'Spring', startDate: '2027-01-05', endDate: '2027-05-28' };

test('putting a date on an existing schedule takes 5 taps from School', async ({
  sampleSchool,
  openApp,
}) => {
  const { semesterId } = sampleSchool;
  const page = await openApp(sampleSchool.accounts.admin, '/school');
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: 'Semesters' }).tap();
  await page.getByRole('button', { name: /Fall semester.*2026/ }).tap();
  await assignSchedule(page, 'Thursday, October 15', 'Short day');

  expect(await getTapCount()).toBe(5);
  await expect
    .poll(() => queryDocuments('calendarDays', { semesterId, startDate: '2026-10-15' }))
    .toMatchObject([{ endDate: '2026-10-15', bellScheduleId: expect.any(String) }]);
});

test('a day off counts its lesson plans and reaches a teacher’s open Today', async ({
  sampleSchool,
  openApp,
}) => {
  const planCount = sampleSchool.data.lessonPlans.filter(({ date }) => date === TODAY).length;
  const teacherPage = await openApp(sampleSchool.accounts.teacher, '/today');
  const page = await openApp(sampleSchool.accounts.admin, `/semesters/${sampleSchool.semesterId}`);
  await expect(teacherPage.getByText('Wednesday bells')).toBeVisible();

  await page.getByRole('button', { name: 'Wednesday, October 14' }).tap();
  await expect(page.getByText(`${planCount} lesson plans fall on Oct 14`)).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Snow day');
  await saveCalendarEntry(page);

  await expect(teacherPage.getByText('Snow day', { exact: true })).toBeVisible();
});

testWithFunctions(
  'the next semester starts from Today with a copy of the bells',
  async ({ sampleSchool, openApp }) => {
    const { schoolId } = sampleSchool;
    const now = getSchoolInstant('09:00', '2026-12-22');
    const page = await openApp(sampleSchool.accounts.admin, '/today', { now });
    await expect(page.getByText('Fall semester ended Friday, December 18')).toBeVisible();
    await page.getByRole('button', { name: 'Start next' }).tap();
    await submitSemesterForm(page, SPRING_SEMESTER);
    await page.getByRole('button', { name: 'Make active' }).tap();
    const dialog = page.getByRole('dialog', { name: 'Switch to Spring?' });
    await expect(dialog).toContainText('They’ll have no lessons until it starts on Jan 5, 2027.');
    await dialog.getByRole('button', { name: 'Make active' }).tap();
    await expect(page.getByText('Spring is now active')).toBeVisible();

    const activeSemesters = await queryDocuments('semesters', { schoolId, active: true });
    expect(activeSemesters).toMatchObject([SPRING_SEMESTER]);
    const semesterId = activeSemesters[0]?.id;
    expect(await queryDocuments('periodTimes', { semesterId })).toHaveLength(6);
    expect(await queryDocuments('bellSchedules', { semesterId })).toHaveLength(2);
    await page.goto('/today');
    await expect(page.getByText('Spring starts Tuesday, January 5')).toBeVisible();
  },
);

testWithFunctions(
  'a semester without timetables can be deleted',
  async ({ emptySchool, openApp }) => {
    const page = await openApp(emptySchool.accounts.admin, '/semester-editor');
    await submitSemesterForm(page, SPRING_SEMESTER);
    await page.getByRole('button', { name: 'Edit semester' }).tap();
    await page.getByRole('button', { name: 'Delete semester' }).tap();
    await page.getByRole('button', { name: 'Delete', exact: true }).tap();

    await expect(page.getByRole('heading', { name: 'Semesters' })).toBeVisible();
    await expect(page.getByText('No semesters yet')).toBeVisible();
    expect(await queryDocuments('semesters', { schoolId: emptySchool.schoolId })).toEqual([]);
  },
);

test('a date error clears when the other date resolves it', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.admin, '/semester-editor');
  await submitSemesterForm(page, { ...SPRING_SEMESTER, startDate: '2027-06-01' });
  const error = page.getByText('The last day is before the first day, Jun 1, 2027.');
  await expect(error).toBeVisible();

  await page.getByLabel('First day', { exact: true }).fill(SPRING_SEMESTER.startDate);
  await expect(error).toBeHidden();
});

test('shortening a semester removes the calendar entries outside it', async ({
  sampleSchool,
  openApp,
}) => {
  const { semesterId } = sampleSchool;
  const page = await openApp(
    sampleSchool.accounts.admin,
    `/semester-editor?semesterId=${semesterId}`,
  );
  await page.getByLabel('Last day', { exact: true }).fill('2026-11-13');
  await page.getByRole('button', { name: 'Save semester' }).tap();
  await expect(page.getByRole('dialog')).toContainText('Semester break: Nov 18 – Nov 20');
  await page.getByRole('button', { name: 'Save and update' }).tap();

  await expect
    .poll(() => queryDocuments('calendarDays', { semesterId, name: 'Semester break' }))
    .toEqual([]);
});

test('Today follows the school’s new time zone', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.admin, '/school-details');
  await page.getByLabel('School name').fill(' Guam Elementary ');
  await page.getByRole('button', { name: 'Time zone' }).tap();
  await page.getByLabel('Search', { exact: true }).fill('seoul');
  await page.getByRole('radio', { name: 'Asia / Seoul' }).tap();
  await page.getByRole('button', { name: 'Save school details' }).tap();

  await expect(page.getByRole('heading', { name: 'Good evening, Priya' })).toBeVisible();
  await expect
    .poll(() => readDocument('schools', sampleSchool.schoolId))
    .toMatchObject({ name: 'Guam Elementary', timeZone: 'Asia/Seoul' });
});
