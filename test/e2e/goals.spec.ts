import {
  disconnectServer,
  expect,
  queryDocuments,
  readDocument,
  reconnectServer,
  test,
  TODAY,
} from '@/test/support/browser';
import { addEvaluation, chooseGoalAction, getGoalPath } from '@/test/support/browser/goalSteps';

test('acceptance 6: levels 2 then 4 give two points, a rate of 100% and the achieved prompt', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    getGoalPath(sampleSchool, 'avaGreeting'),
  );
  await expect(page.getByText('No evaluations yet')).toBeVisible();

  await addEvaluation(page, 2);
  await addEvaluation(page, 4);

  const prompt = page.getByRole('dialog', { name: 'Goal reached!' });
  await expect(prompt).toContainText('1 of the last 2 at Independent');
  await prompt.getByRole('button', { name: 'Keep tracking' }).tap();
  await expect(page.getByRole('progressbar', { name: 'Achievement rate' })).toHaveText('100%');
  await expect(page.getByTestId('chart-points')).toHaveAttribute('d', /^(M[^M]+){2}$/);
  await expect
    .poll(() => queryDocuments('goalEvaluations', { goalId: sampleSchool.goalIds.avaGreeting }))
    .toHaveLength(2);
});

test('a goal that is written, scored and achieved offline syncs once', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    `/students/${sampleSchool.studentIds.owen}?tab=goals`,
  );
  await page.getByRole('button', { name: 'New goal' }).tap();
  await page.getByLabel('Goal', { exact: true }).fill('Tells the time');
  await disconnectServer(page);

  await page.getByLabel('Baseline (optional)').selectOption({ label: '0, Not yet' });
  await page.getByRole('button', { name: 'Save goal' }).tap();
  await page.getByRole('button', { name: 'Tells the time' }).tap();
  await addEvaluation(page, 4);
  await page.getByRole('dialog').getByRole('button', { name: 'Mark achieved' }).tap();
  await reconnectServer(page);

  const queryGoals = () =>
    queryDocuments('goals', { studentId: sampleSchool.studentIds.owen, text: 'Tells the time' });
  await expect
    .poll(queryGoals)
    .toMatchObject([
      { status: 'achieved', achievedDate: TODAY, baseline: { level: 0 }, version: 2 },
    ]);
  const [goal] = await queryGoals();
  expect(await queryDocuments('goalEvaluations', { goalId: goal?.id })).toMatchObject([
    { level: 4, date: TODAY, version: 1 },
  ]);
});

test('the caseload overview marks a ready goal achieved and offers the next goal', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/plans?view=goals');

  await page.getByRole('button', { name: 'Mark achieved' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark achieved' }).tap();
  await page.getByRole('button', { name: 'Write the next goal' }).tap();
  await page.getByLabel('Goal', { exact: true }).fill('Invites a peer to play');
  await page.getByRole('button', { name: 'Save goal' }).tap();

  await expect
    .poll(() =>
      queryDocuments('goals', {
        studentId: sampleSchool.studentIds.theo,
        text: 'Invites a peer to play',
      }),
    )
    .toMatchObject([{ area: 'social', status: 'active' }]);
  expect(await readDocument('goals', sampleSchool.goalIds.theoTurns)).toMatchObject({
    status: 'achieved',
  });
});

test('correcting an achieved goal’s 4 offers to reopen it', async ({ sampleSchool, openApp }) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    getGoalPath(sampleSchool, 'minaSightWords'),
  );

  await page.getByRole('button', { name: 'very proud of it' }).tap();
  await page.getByRole('radio', { name: '3, Verbal cue' }).tap();
  await page.getByRole('button', { name: 'Save evaluation' }).tap();
  await page
    .getByRole('dialog', { name: 'Reopen this goal?' })
    .getByRole('button', { name: 'Reopen goal' })
    .tap();

  await expect
    .poll(() => readDocument('goals', sampleSchool.goalIds.minaSightWords))
    .toMatchObject({ status: 'active', achievedDate: null });
});

test('deleting the latest evaluation updates the rate', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getGoalPath(sampleSchool, 'theoTurns'));

  await page.getByRole('button', { name: 'Passed the dice' }).tap();
  await page.getByRole('button', { name: 'Delete evaluation' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByRole('progressbar', { name: 'Achievement rate' })).toHaveText('75%');
  await expect
    .poll(() => queryDocuments('goalEvaluations', { goalId: sampleSchool.goalIds.theoTurns }))
    .toHaveLength(6);
});

test('a teaching change is marked on the chart and restarts the pace', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    getGoalPath(sampleSchool, 'theoBlends'),
  );

  await page.getByRole('button', { name: 'Note a change' }).tap();
  await page.getByLabel('What changed?').fill('Letter tiles');
  await page.getByRole('button', { name: 'Save change' }).tap();

  await expect(
    page.getByRole('img', { name: 'Teaching change on Oct 14: Letter tiles' }),
  ).toBeVisible();
  await expect(page.getByText('Not scored since the change')).toBeVisible();
  await expect
    .poll(() => readDocument('goals', sampleSchool.goalIds.theoBlends))
    .toMatchObject({ teachingChanges: [{ date: TODAY, note: 'Letter tiles' }] });
});

test('tapping a point shows its level, comment, author and lesson', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, getGoalPath(sampleSchool, 'minaHelp'));

  // The transparent touch surface covers the point, which fails Playwright's hit-target check.
  await page.getByTestId('chart-emphasized-point').tap({ force: true });

  await expect(page.getByRole('group', { name: 'Selected evaluation' })).toHaveText(
    /1, Physical help.*Tired after the fire drill.*Dana Whitfield · Math, period 2/,
  );
});

test('a copied goal keeps its wording and starts without a baseline', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, getGoalPath(sampleSchool, 'avaSounds'));

  await chooseGoalAction(page, 'Copy to another student');
  await page.getByRole('radio', { name: 'Owen Baker' }).tap();
  await page.getByRole('button', { name: 'Save goal' }).tap();

  await expect
    .poll(() =>
      queryDocuments('goals', { studentId: sampleSchool.studentIds.owen, area: 'communication' }),
    )
    .toMatchObject([{ baseline: null, levelLabels: expect.arrayContaining(['In conversation']) }]);
});

test('another teacher’s 4 is saved without the achieved prompt', async ({
  sampleSchool,
  openApp,
}) => {
  const { coTeacher } = sampleSchool.accounts;
  const page = await openApp(coTeacher, getGoalPath(sampleSchool, 'avaGreeting'));

  await addEvaluation(page, 4);

  await expect
    .poll(() => queryDocuments('goalEvaluations', { goalId: sampleSchool.goalIds.avaGreeting }))
    .toMatchObject([{ level: 4, authorId: coTeacher.userId }]);
  await expect(page.getByRole('button', { name: 'Mark achieved' })).toBeHidden();
});
