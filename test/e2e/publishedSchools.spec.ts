import type { Page } from '@playwright/test';

import { WEEKDAYS } from '@/constants/enums';
import { buildEmptySchool, type EmptySchool } from '@/dev/seed';
import { writeDocuments } from '@/dev/seed/writeSchool';
import {
  createSeedOptions,
  expect,
  getSchoolInstant,
  queryDocuments,
  test,
  testWithFunctions,
} from '@/test/support/browser';
import {
  addBellSchedule,
  assignSchedule,
  fillPeriodTimes,
  generateDefaultPeriods,
  markDaysOff,
  savePeriodTimes,
  submitSemesterForm,
} from '@/test/support/browser/calendarSteps';
import { buildSchoolClass } from '@/test/support/builders';
import {
  BAYLESS_CALENDAR,
  BAYLESS_SEMESTER,
  GRIFFITHS_SCHOOL,
  KOREAN_SCHOOL,
} from '@/test/support/publishedSchools';
import { buildClassSlot } from '@/test/support/schedules';

/** Gives the teacher a class of each grade, with the subject "Level N" in every cell. */
async function writeGradeClasses(school: EmptySchool, grades: number[]) {
  const { schoolId } = school;
  const [semester] = await queryDocuments('semesters', { schoolId });
  const metadata = { schoolId, updatedAt: Date.now() };
  const ownerTeacherId = school.accounts.teacher.userId;
  const schoolClasses = grades.map((grade) =>
    buildSchoolClass({
      ...metadata,
      id: `${schoolId}-${grade}`,
      kind: 'special',
      grade,
      ownerTeacherId,
    }),
  );
  const slots = schoolClasses.flatMap(({ id, grade }) => {
    const fields = { ...metadata, semesterId: semester?.id, subject: `Level ${grade}` };
    return WEEKDAYS.flatMap((weekday) =>
      [1, 2, 3, 4, 5, 6].map((period) => buildClassSlot(id, { ...fields, weekday, period })),
    );
  });
  await writeDocuments({ schoolClasses, slots });
}

async function expectLessonTimes(page: Page, grades: number[], expectedTimes: string) {
  for (const grade of grades) {
    const cards = page.getByRole('button', { name: `Level ${grade}` });
    const expectedPrefixes = expectedTimes
      .split(' ')
      .map((span) => new RegExp(`^${span.replace('-', '')}`));
    await expect(cards, `grade ${grade}`).toHaveText(expectedPrefixes);
  }
}

function selectWeekday(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

testWithFunctions(
  'Griffiths’ bells on Bayless’s calendar give the published times on Today',
  async ({ emptySchool, openApp }) => {
    const now = getSchoolInstant('07:00', '2024-10-15');
    const page = await openApp(emptySchool.accounts.admin, '/today', { now });

    await test.step('start the semester from the checklist', async () => {
      await page.getByRole('button', { name: 'Start a semester' }).tap();
      await submitSemesterForm(page, BAYLESS_SEMESTER);
      await page.getByRole('button', { name: 'Make active' }).tap();
      await expect(page.getByText('Active', { exact: true })).toBeVisible();
    });

    await test.step('enter the bells', async () => {
      await page.getByRole('button', { name: /^Period times/ }).tap();
      await generateDefaultPeriods(page);
      await fillPeriodTimes(page, GRIFFITHS_SCHOOL.periodTimes);
      for (const schedule of GRIFFITHS_SCHOOL.bellSchedules) await addBellSchedule(page, schedule);
      await savePeriodTimes(page);
    });

    await test.step('enter the calendar', async () => {
      await assignSchedule(page, 'Thursday, October 17', 'Minimum day');
      for (const daysOff of BAYLESS_CALENDAR.calendarDays) await markDaysOff(page, daysOff);
      await expect(page.getByText('82 school days')).toBeVisible();
    });

    await writeGradeClasses(emptySchool, [6, 7, 8]);
    const teacherPage = await openApp(emptySchool.accounts.teacher, '/today', { now });

    await test.step('a regular day', async () => {
      await expectLessonTimes(
        teacherPage,
        [6, 7],
        '7:55-8:49 8:53-9:55 10:15-11:09 11:13-12:07 12:41-1:35 1:44-2:38',
      );
      await expectLessonTimes(
        teacherPage,
        [8],
        '7:55-8:49 8:53-9:55 10:15-11:09 11:43-12:37 12:41-1:35 1:44-2:38',
      );
    });

    await test.step('a Wednesday', async () => {
      await selectWeekday(teacherPage, 'Wed');
      await expectLessonTimes(
        teacherPage,
        [6, 7, 8],
        '7:55-8:32 8:36-9:21 9:41-10:18 10:22-10:59 11:03-11:40 12:14-12:51',
      );
    });

    await test.step('a minimum day', async () => {
      await selectWeekday(teacherPage, 'Thu');
      await expect(teacherPage.getByText('Thursday · Minimum day bells')).toBeVisible();
      await expectLessonTimes(
        teacherPage,
        [6, 7, 8],
        '7:55-8:33 8:37-9:21 9:25-10:03 10:22-11:00 11:04-11:42 11:46-12:24',
      );
    });

    await test.step('a day off', async () => {
      await selectWeekday(teacherPage, 'Fri');
      await expect(teacherPage.getByText('No school on this day.')).toBeVisible();
      await expect(teacherPage.getByRole('button', { name: 'Level' })).toHaveCount(0);
    });
  },
);

test('the Korean school’s bells give each grade its times on Today', async ({
  seedSchool,
  openApp,
}) => {
  const school = buildEmptySchool({ ...createSeedOptions(), withSemester: true });
  await seedSchool(school);
  await writeGradeClasses(school, [1, 2, 3, 4, 5, 6]);

  const page = await openApp(school.accounts.admin, '/period-times');
  await fillPeriodTimes(page, KOREAN_SCHOOL.periodTimes);
  for (const schedule of KOREAN_SCHOOL.bellSchedules) await addBellSchedule(page, schedule);
  await page.getByRole('radio', { name: 'Grades 1–2' }).tap();
  await page.getByRole('button', { name: 'Delete period 6' }).tap();
  await savePeriodTimes(page);

  const teacherPage = await openApp(school.accounts.teacher, '/today');
  await expectLessonTimes(
    teacherPage,
    [1, 2],
    '9:00-9:40 9:50-10:30 10:40-11:20 11:30-12:10 12:50-1:30',
  );
  await expectLessonTimes(
    teacherPage,
    [3, 4],
    '8:55-9:35 9:45-10:25 10:35-11:15 11:25-12:05 12:15-12:55 1:35-2:15',
  );
  await expectLessonTimes(
    teacherPage,
    [5, 6],
    '9:00-9:40 9:50-10:30 10:40-11:20 11:30-12:10 1:00-1:40 1:50-2:30',
  );
});
