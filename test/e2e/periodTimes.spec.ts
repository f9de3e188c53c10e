import { buildEmptySchool } from '@/dev/seed';
import {
  createSeedOptions,
  expect,
  queryDocuments,
  startTapCounter,
  test,
} from '@/test/support/browser';
import { generateDefaultPeriods, savePeriodTimes } from '@/test/support/browser/calendarSteps';
import { formatPeriodSpans } from '@/test/support/schedules';

const DEFAULT_TIMES = '09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10 13:00-13:40 13:50-14:30';

async function readPeriodTimes({
  schoolId,
  semesterId,
}: {
  schoolId: string;
  semesterId: string | null;
}) {
  const periods = await queryDocuments('periodTimes', { schoolId });
  return formatPeriodSpans(periods.filter((period) => period.semesterId === semesterId));
}

test('six periods from the generator’s defaults take 4 taps from School', async ({
  seedSchool,
  openApp,
}) => {
  const school = buildEmptySchool({ ...createSeedOptions(), withSemester: true });
  await seedSchool({ ...school, data: { ...school.data, periodTimes: [] } });
  const page = await openApp(school.accounts.admin, '/school');
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: 'Period times' }).tap();
  await generateDefaultPeriods(page);
  await savePeriodTimes(page);

  expect(await getTapCount()).toBe(4);
  await expect.poll(() => readPeriodTimes(school)).toBe(DEFAULT_TIMES);
});

test('an overlap blocks the save until the later periods are shifted', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.admin, '/period-times');
  await page.getByLabel('Period 4 ends').fill('13:15');
  await page.getByRole('button', { name: 'Save period times' }).tap();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Period 5' })).toContainText(
    'Overlaps period 4, which ends at 1:15 PM.',
  );

  await page.getByRole('button', { name: 'Label or shift period 5' }).tap();
  await page.getByLabel('By how many minutes').fill('15');
  await page.getByRole('button', { name: 'Apply' }).tap();
  await savePeriodTimes(page);

  await expect
    .poll(() => readPeriodTimes(sampleSchool))
    .toBe('09:00-09:40 09:50-10:30 10:40-11:20 11:30-13:15 13:15-13:55 14:05-14:45');
});

test('a deleted period orphans its slots until it is added back', async ({
  sampleSchool,
  openApp,
}) => {
  const { semesterId, data } = sampleSchool;
  const slots = data.slots.filter((slot) => slot.semesterId === semesterId && slot.period === 5);
  const page = await openApp(sampleSchool.accounts.admin, '/period-times');
  const fifthPeriodLesson = page.getByRole('button', { name: /^12:30.*Social skills/ });

  await page.getByRole('button', { name: 'Delete period 5' }).tap();
  await expect(page.getByText(`${slots.length} timetable slots will be orphaned`)).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await savePeriodTimes(page);
  await expect.poll(() => readPeriodTimes(sampleSchool)).not.toContain('13:00-13:40');
  await expect(page.getByText('Wednesday bells')).toBeVisible();
  await expect(fifthPeriodLesson).toBeHidden();

  await page.goto('/period-times');
  await page.getByRole('button', { name: 'Add period 5' }).tap();
  await savePeriodTimes(page);
  await expect(fifthPeriodLesson).toBeVisible();
});

test('concurrent edits of adjacent periods do not merge into an overlap', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.admin, '/period-times');
  const otherPage = await openApp(sampleSchool.accounts.admin, '/period-times');
  await page.getByLabel('Period 6 ends').fill('15:00');
  await otherPage.getByLabel('Period 6 ends').waitFor();
  await otherPage.getByRole('button', { name: 'Add period' }).tap();
  await savePeriodTimes(otherPage);
  await expect.poll(() => readPeriodTimes(sampleSchool)).toContain('14:40-15:20');

  await savePeriodTimes(page);
  await page.getByRole('button', { name: 'Reload', exact: true }).tap();
  await expect(page.getByRole('radio', { name: 'Keep theirs' })).toContainText(
    'Period 7: 2:40 PM – 3:20 PM',
  );
  await page.getByRole('button', { name: 'Reload and apply' }).tap();

  await expect.poll(() => readPeriodTimes(sampleSchool)).toMatch(/13:50-15:00$/);
});

test('deleting a bell schedule takes it off its dates', async ({ sampleSchool, openApp }) => {
  const { semesterId } = sampleSchool;
  const page = await openApp(sampleSchool.accounts.admin, `/semesters/${semesterId}`);
  await expect(page.getByRole('button', { name: 'Friday, October 23, Short day' })).toBeVisible();
  await page.getByRole('button', { name: 'Period times' }).tap();
  await page.getByRole('radio', { name: 'Short day' }).tap();
  await page.getByRole('button', { name: 'Edit bell schedule' }).tap();
  await page.getByRole('button', { name: 'Delete schedule' }).tap();
  await expect(page.getByText('It comes off 1 date on the calendar')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await savePeriodTimes(page);

  await expect(page.getByRole('button', { name: 'Friday, October 23', exact: true })).toBeVisible();
  await expect
    .poll(() => queryDocuments('bellSchedules', { semesterId }))
    .toMatchObject([{ name: 'Wednesday' }]);
});

test('the preview shows unsaved times for the chosen date', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.admin, '/period-times');
  await page.getByRole('radio', { name: 'Short day' }).tap();
  await page.getByLabel('Period 1 starts').fill('08:45');
  await page.getByRole('button', { name: 'What rings when' }).tap();
  await page.getByLabel('Date', { exact: true }).fill(sampleSchool.shortDayDate);
  await page.getByLabel('Grade', { exact: true }).selectOption({ label: 'Kindergarten' });

  await expect(page.getByRole('dialog').getByText('8:45 AM – 9:30 AM')).toBeVisible();
});
