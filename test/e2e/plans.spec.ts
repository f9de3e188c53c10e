import type { SampleSchool } from '@/dev/seed';
import {
  capturePrinting,
  disconnectServer,
  expect,
  queryDocuments,
  readDocument,
  reconnectServer,
  renderPdf,
  startTapCounter,
  test,
  TODAY,
} from '@/test/support/browser';
import {
  choosePlanAction,
  getLessonPath,
  getPlannerCard,
  writeDayOff,
} from '@/test/support/browser/planSteps';
import type { LessonPlan } from '@/types/teaching';

const NEXT_WEDNESDAY = '2026-10-21';

function queryTeacherPlans(school: SampleSchool, filter: Partial<LessonPlan>) {
  return queryDocuments('lessonPlans', { authorId: school.accounts.teacher.userId, ...filter });
}

test('a lesson is planned from last time in 4 taps from Today', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  const unplannedCard = page.getByRole('button', { name: /Social skills Add plan/ });
  await expect(unplannedCard).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await unplannedCard.tap();
  await page.getByRole('button', { name: 'Plan this lesson' }).tap();
  await page.getByRole('button', { name: 'Start from last time' }).tap();
  await page.getByRole('button', { name: 'Save plan' }).tap();

  expect(await getTapCount()).toBe(4);
  await expect
    .poll(() => queryTeacherPlans(sampleSchool, { date: TODAY, period: 4 }))
    .toMatchObject([
      {
        subject: 'Social skills',
        activities: expect.stringContaining('Greeting circle'),
        goalIds: expect.arrayContaining([sampleSchool.goalIds.theoTurns]),
      },
    ]);
});

test('a week is copied offline in 4 taps from Today, and syncs once', async ({
  sampleSchool,
  openApp,
}) => {
  const initialPlans = await queryTeacherPlans(sampleSchool, {});
  const page = await openApp(sampleSchool.accounts.teacher);
  await expect(page.getByText('Add plan')).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await page.getByRole('tab', { name: 'Plans' }).tap();
  await page.getByRole('button', { name: 'Next week' }).tap();
  await disconnectServer(page);
  await page.getByRole('button', { name: 'Copy last week' }).tap();
  await page.getByRole('button', { name: 'Add 14 plans' }).tap();

  await expect(page.getByText('Week 8 · 14 of 24 planned')).toBeVisible();
  expect(await getTapCount()).toBe(4);
  await reconnectServer(page);
  await expect
    .poll(() => queryTeacherPlans(sampleSchool, {}))
    .toHaveLength(initialPlans.length + 14);
});

test('a draft survives a killed app', async ({ sampleSchool, openApp }) => {
  const path = `/plan-editor?date=${NEXT_WEDNESDAY}&slotId=${sampleSchool.mathLesson.slotId}`;
  const activities = 'Count out.'.repeat(30);
  const page = await openApp(sampleSchool.accounts.teacher, path);
  await page.getByLabel('Activities').fill(activities);

  await page.close();
  const restartedPage = await page.context().newPage();
  await restartedPage.goto(path);

  await expect(restartedPage.getByLabel('Activities')).toHaveValue(activities);
});

test('a goal written in the editor is linked to the plan', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, `/plan-editor?date=${NEXT_WEDNESDAY}`);
  await page.getByRole('button', { name: 'Period' }).tap();
  await page.getByRole('radio', { name: 'Period 2 · Math' }).tap();

  await page.getByRole('button', { name: 'New goal for Owen Baker' }).tap();
  await page.getByRole('dialog').getByRole('textbox').first().fill('Tells the time');
  await page.getByRole('button', { name: 'Save goal' }).tap();
  await page.getByRole('button', { name: 'Save plan' }).tap();

  await expect
    .poll(() => queryTeacherPlans(sampleSchool, { date: NEXT_WEDNESDAY }))
    .toHaveLength(1);
  const [goal] = await queryDocuments('goals', {
    studentId: sampleSchool.studentIds.owen,
    text: 'Tells the time',
  });
  expect(await queryTeacherPlans(sampleSchool, { date: NEXT_WEDNESDAY })).toMatchObject([
    { subject: 'Math', slotId: sampleSchool.mathLesson.slotId, goalIds: [goal?.id] },
  ]);
});

test('the editor refuses a second plan for one lesson', async ({ sampleSchool, openApp }) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    `/plan-editor?planId=${sampleSchool.mathLesson.planId}`,
  );

  await page.getByRole('button', { name: 'Change date' }).tap();
  await page.getByLabel('Date', { exact: true }).fill('2026-10-13');
  await page.getByRole('button', { name: 'Save plan' }).tap();

  await expect(page.getByRole('alert')).toContainText('You already have a plan for this lesson');
});

test('a weekly repeat skips days off', async ({ sampleSchool, openApp }) => {
  await writeDayOff(sampleSchool, NEXT_WEDNESDAY, 'Snow day');
  const page = await openApp(sampleSchool.accounts.teacher, getLessonPath(sampleSchool.mathLesson));

  await choosePlanAction(page, 'Repeat weekly');
  await page.getByLabel('Repeat until').fill('2026-10-28');
  await page.getByRole('button', { name: 'Add 1 plan' }).tap();

  await expect
    .poll(() => queryTeacherPlans(sampleSchool, { date: '2026-10-28' }))
    .toMatchObject([{ subject: 'Math', period: 2 }]);
});

test('a plan is found by search and duplicated to another lesson', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/plans');

  await page.getByRole('button', { name: 'Search plans' }).tap();
  await page.getByRole('textbox').fill('SHOP mina');
  await expect(page.getByRole('button', { name: 'Reading' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Oct 7, 2026' }).tap();
  await choosePlanAction(page, 'Duplicate to another lesson');
  await page
    .getByRole('group', { name: 'Friday, October 16' })
    .getByRole('checkbox', { name: 'Math' })
    .tap();
  await page.getByRole('button', { name: 'Add 1 plan' }).tap();

  await expect
    .poll(() => queryTeacherPlans(sampleSchool, { date: '2026-10-16', period: 2 }))
    .toMatchObject([{ activities: expect.stringContaining('Classroom shop') }]);
});

test('a plan on a new day off is flagged on Today and moves to the next lesson', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  await writeDayOff(sampleSchool, TODAY, 'Snow day');

  await expect(page.getByText('4 plans fall on a day off')).toBeVisible();
  await page.getByRole('button', { name: 'Review' }).tap();
  await page
    .getByRole('group', { name: 'Math' })
    .getByRole('button', { name: 'Move to next lesson' })
    .tap();

  await expect(getPlannerCard(page, 'Thursday, October 15', 'Math')).toContainText('Planned');
  await expect
    .poll(() => readDocument('lessonPlans', sampleSchool.mathLesson.planId))
    .toMatchObject({ date: '2026-10-15', period: 2 });
});

test("a day's printout has every plan, whatever the student filter shows", async ({
  sampleSchool,
  openApp,
}, testInfo) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/plans');
  await page.getByRole('radio', { name: 'Owen' }).tap();
  await expect(getPlannerCard(page, 'Wednesday, October 14', 'Reading')).toHaveCount(0);
  const getPrintedHtml = await capturePrinting(page);

  await page.getByRole('button', { name: 'Print Wednesday’s plans' }).tap();

  const { text } = await renderPdf(
    page,
    await getPrintedHtml(),
    'Letter',
    testInfo.outputPath('day.pdf'),
  );
  expect(text.match(/^Activities$/gm)).toHaveLength(4);
  expect(text).toContain('Counts coins up to one dollar');
});
