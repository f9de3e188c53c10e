import type { SampleSchool } from '@/dev/seed';
import {
  disconnectServer,
  expect,
  queryDocuments,
  reconnectServer,
  startTapCounter,
  test,
  TODAY,
  updateDocument,
} from '@/test/support/browser';
import { getLessonPath, getLevelButton } from '@/test/support/browser/planSteps';

const COINS_GOAL = 'Counts coins up to one dollar';
const HELP_GOAL = 'Asks for help with a full sentence';
const ADDITION_GOAL = 'Adds two-digit numbers';

function queryTodayEvaluations({ schoolId }: SampleSchool) {
  return queryDocuments('goalEvaluations', { schoolId, date: TODAY });
}

function queryTodayLogs({ schoolId }: SampleSchool) {
  return queryDocuments('lessonLogs', { schoolId, date: TODAY });
}

test('three goals are scored offline in 4 taps from Today, and sync once', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  const mathCard = page.getByRole('button', { name: /Math.*Mina, Owen/ });
  await expect(mathCard).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await mathCard.tap();
  await expect(page.getByRole('radiogroup')).toHaveCount(3);
  await disconnectServer(page);
  await getLevelButton(page, COINS_GOAL, 3).tap();
  await getLevelButton(page, HELP_GOAL, 2).tap();
  await getLevelButton(page, ADDITION_GOAL, 0).tap();
  await expect(
    page.getByText('Offline · 3 changes waiting').filter({ visible: true }),
  ).toBeVisible();
  expect(await getTapCount()).toBe(4);

  await page.reload();
  await expect(page.getByText('Goals · 3 of 3 scored')).toBeVisible();
  await reconnectServer(page);
  await expect
    .poll(() => queryTodayEvaluations(sampleSchool))
    .toMatchObject([3, 2, 0].map((level) => ({ level, period: 2, subject: 'Math', version: 1 })));
});

test('a second tap corrects a score, and Clear deletes it', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getLessonPath(sampleSchool.mathLesson));

  await getLevelButton(page, HELP_GOAL, 3).tap();
  await getLevelButton(page, HELP_GOAL, 2).tap();
  await expect(page.getByText('Model or gesture · up from 1')).toBeVisible();
  await expect.poll(() => queryTodayEvaluations(sampleSchool)).toMatchObject([{ level: 2 }]);

  await page.getByRole('button', { name: `Clear the score for ${HELP_GOAL}` }).tap();
  await expect.poll(() => queryTodayEvaluations(sampleSchool)).toEqual([]);
});

test('a 4 saved with a comment opens the achieved prompt', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getLessonPath(sampleSchool.mathLesson));

  await page.getByRole('button', { name: `Comment on ${COINS_GOAL}` }).tap();
  await page.getByRole('radio', { name: '4, Independent' }).tap();
  await page.getByRole('textbox', { name: 'Comment' }).fill('No reminders');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('button', { name: 'Mark achieved' })).toBeVisible();
  await expect
    .poll(() => queryTodayEvaluations(sampleSchool))
    .toMatchObject([{ level: 4, comment: 'No reminders' }]);
});

test('a taught lesson stores its reflection, and an absence instead of a level', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, getLessonPath(sampleSchool.mathLesson));
  await getLevelButton(page, ADDITION_GOAL, 1).tap();

  await page.getByRole('checkbox', { name: 'Owen Baker: Absent' }).tap();
  await page.getByRole('button', { name: 'Mark absent' }).tap();
  await expect(page.getByText('Goals · 0 of 2 scored')).toBeVisible();
  await page.getByRole('button', { name: 'Mark as taught' }).tap();
  await page.getByLabel('Reflection (optional)').fill('Fewer pennies');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as taught' }).tap();

  await expect
    .poll(() => queryTodayLogs(sampleSchool))
    .toMatchObject([
      {
        taught: true,
        reflection: 'Fewer pennies',
        absentStudentIds: [sampleSchool.studentIds.owen],
      },
    ]);
  expect(await queryTodayEvaluations(sampleSchool)).toEqual([]);
});

test("a record takes the lesson's student and date, in at most 4 taps", async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher);
  await page.getByRole('tab', { name: 'Tuesday, October 13' }).tap();
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: /Math.*Mina, Owen/ }).tap();
  await page.getByRole('button', { name: 'Add a record for Owen Baker' }).tap();
  await page.getByLabel('What happened?').fill('Helped Mina');
  await page.getByRole('button', { name: 'Save record' }).tap();

  expect(await getTapCount()).toBeLessThanOrEqual(4);
  await expect
    .poll(() =>
      queryDocuments('records', { studentId: sampleSchool.studentIds.owen, text: 'Helped Mina' }),
    )
    .toMatchObject([{ date: '2026-10-13' }]);
});

test('a future lesson lists its goals without level buttons', async ({ sampleSchool, openApp }) => {
  const path = getLessonPath({ ...sampleSchool.mathLesson, date: '2026-10-21' });
  const page = await openApp(sampleSchool.accounts.teacher, path);

  await expect(page.getByText(COINS_GOAL)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test("a co-teacher's plan is read-only", async ({ sampleSchool, openApp }) => {
  const page = await openApp(
    sampleSchool.accounts.coTeacher,
    getLessonPath(sampleSchool.mathLesson),
  );

  await expect(page.getByText(/^Classroom shop/)).toBeVisible();
  await expect(page.getByText('Only Dana Whitfield can change this plan.')).toBeVisible();
  await page.getByRole('button', { name: 'More actions' }).tap();
  await expect(page.getByRole('button', { name: 'Print plan' })).toBeVisible();
  await expect(page.getByText(/^(Edit|Move|Delete)/)).toHaveCount(0);
});

test('an expired subscription removes the controls', async ({ sampleSchool, openApp }) => {
  await updateDocument('schools', sampleSchool.schoolId, { subscriptionStatus: 'expired' });
  const page = await openApp(sampleSchool.accounts.teacher, getLessonPath(sampleSchool.mathLesson));

  await expect(page.getByText(COINS_GOAL)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Edit|Mark as taught|Add a record/ })).toHaveCount(
    0,
  );
});

test('support staff see only the time, room and people', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.aide, getLessonPath(sampleSchool.mathLesson));

  await expect(page.getByText('35 min · Wednesday bells')).toBeVisible();
  await expect(page.getByText('Room 104', { exact: true })).toBeVisible();
  await expect(page.getByText('Mina Kang · Owen Baker')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});
