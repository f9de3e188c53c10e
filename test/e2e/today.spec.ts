import {
  disconnectServer,
  expect,
  getSchoolInstant,
  test,
  updateDocument,
  waitForStoredCopy,
  buildStudentSchool,
} from '@/test/support/browser';

test('the current period and its minutes left follow the clock', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  const currentLesson = page.getByRole('button', { name: 'min left' });
  await expect(currentLesson).toContainText('Math');

  await page.clock.pauseAt(getSchoolInstant('10:42'));
  await expect(currentLesson).toContainText(/Speech\s*18 min left/);
});

test('a phone in Los Angeles on Monday evening shows Tuesday for a school in Seoul', async ({
  sampleSchool,
  openApp,
}) => {
  await updateDocument('schools', sampleSchool.schoolId, { timeZone: 'Asia/Seoul' });
  const page = await openApp(sampleSchool.accounts.teacher, '/', {
    timezoneId: 'America/Los_Angeles',
    now: Date.parse('2026-10-12T17:10:00-07:00'),
  });

  await expect(
    page.getByRole('tab', { name: 'Tuesday, October 13', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'min left' })).toContainText(/9:00\s*9:40/);
});

test("two students' different lessons in one period can both be opened", async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  await page.getByRole('button', { name: /Math.*Mina, Owen/ }).tap();
  await expect(page.getByRole('heading', { name: 'Math' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Ava, Theo are in 3-2 for Music, with Sam' }).tap();
  await expect(page.getByRole('heading', { name: 'Music' })).toBeVisible();
});

test("the filter shows only one student's day", async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  await page.getByRole('button', { name: 'Filter' }).tap();
  await page.getByRole('radio', { name: 'Theo Lindgren' }).tap();

  await expect(
    page.getByRole('button', { name: 'Theo is in 3-2 for Music, with Sam' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Math.*Mina, Owen/ })).toBeHidden();
});

test('a start with the server unreachable shows Today from the stored copy', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  const mathCard = page.getByRole('button', { name: /Math.*min left.*Mina, Owen/ });
  await expect(mathCard).toBeVisible();
  await waitForStoredCopy(page);
  await disconnectServer(page);
  await page.reload();

  await expect(mathCard).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('Create on an empty Today opens Timetables', async ({ seedSchool, openApp }) => {
  const { teacher } = await seedSchool(buildStudentSchool({ slots: [] }));
  const page = await openApp(teacher);
  await expect(page.getByText('No timetable yet')).toBeVisible();
  await page.getByRole('button', { name: 'Create', exact: true }).tap();

  await expect(page.getByRole('tab', { name: 'Timetables', selected: true })).toBeVisible();
});
