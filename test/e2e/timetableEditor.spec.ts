import type { Page } from '@playwright/test';

import {
  test as baseTest,
  expect,
  pauseClock,
  queryDocuments,
  readDocument,
  startTapCounter,
  updateDocument,
} from '@/test/support/browser';
import {
  getButton,
  getCell,
  saveTimetable,
  setCellSubject,
} from '@/test/support/browser/timetableSteps';
import { getCenter, startTouch } from '@/test/support/browser/touch';

const SUBJECTS = ['Reading', 'Math', 'Science', 'Art', 'Music', 'PE'];

const test = baseTest.extend<{ scrollableEditorPage: Page }>({
  // The short viewport makes the grid scrollable, so a drag competes with the scroll view.
  scrollableEditorPage: async ({ sampleSchool, openApp }, provide) => {
    const path = `/timetables/${sampleSchool.timetableIds.sunflower}`;
    const viewport = { width: 390, height: 600 };
    await provide(await openApp(sampleSchool.accounts.teacher, path, { viewport }));
  },
});

test('a new class gets a 30-slot week of six subjects in at most 55 taps', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/timetables');
  await getButton(page, 'New timetable').tap();
  await page.getByRole('button', { name: /^New class/ }).tap();
  await page.getByLabel('Class name').fill('Robin');
  await page.getByLabel('Grade', { exact: true }).selectOption({ label: 'Grade 2' });
  await getButton(page, 'Save class').tap();
  const getTapCount = await startTapCounter(page);

  for (const [index, subject] of SUBJECTS.entries()) {
    await getCell(page, `Monday, period ${index + 1}`).tap();
    await page.getByLabel('Subject', { exact: true }).tap();
    await page.keyboard.insertText(subject);
    await getButton(page, 'Add and copy').tap();
    for (const weekday of ['Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await getCell(page, `${weekday}, period ${index + 1}`).tap();
    await getButton(page, 'Done').tap();
  }
  await saveTimetable(page);

  expect(await getTapCount()).toBeLessThanOrEqual(55);
  const timetableId = page.url().split('/').at(-1) ?? '';
  await expect.poll(() => queryDocuments('slots', { timetableId })).toHaveLength(30);
  expect(await readDocument('timetables', timetableId)).toMatchObject({ version: 1 });
});

test.describe('by touch', () => {
  test('a vertical drag after a long press swaps two slots', async ({
    scrollableEditorPage: page,
  }) => {
    const drag = await startTouch(page, getCell(page, 'Monday, period 4'));
    await drag.holdTouch();
    await drag.moveTouch(getCell(page, 'Monday, period 1'));
    await drag.endTouch();

    await expect(getCell(page, 'Monday, period 1')).toHaveText('Writing');
    await expect(getCell(page, 'Monday, period 4')).toHaveText('Reading');
  });

  test('a horizontal drag moves a slot to an empty cell', async ({
    scrollableEditorPage: page,
  }) => {
    const drag = await startTouch(page, getCell(page, 'Friday, period 3'));
    await drag.moveTouch(getCell(page, 'Tuesday, period 3'));
    await drag.endTouch();

    await expect(getCell(page, 'Tuesday, period 3')).toHaveText('Writing');
    await expect(getCell(page, 'Friday, period 3')).toHaveAccessibleName(/empty/);
  });

  test('a long press copies a slot', async ({ scrollableEditorPage: page }) => {
    const longPress = await startTouch(page, getCell(page, 'Monday, period 2'));
    await longPress.holdTouch();
    await longPress.endTouch();
    await getCell(page, 'Tuesday, period 3').tap();

    await expect(getCell(page, 'Tuesday, period 3')).toHaveText('Math');
  });
});

test('a drag can start in the grid’s first frame', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/timetables');
  const classRow = page.getByRole('button', { name: /^Sunflower/ });
  await classRow.tap();
  await expect(getCell(page, 'Monday, period 1')).toHaveText('Reading');
  await getButton(page, 'Back').tap();
  await expect(classRow).toBeVisible();
  // A paused clock holds back animation frames, in which the gesture handler applies changes.
  await pauseClock(page);
  await classRow.tap();

  const drag = await startTouch(page, getCell(page, 'Monday, period 4'));
  await drag.holdTouch();
  await drag.moveTouch(getCell(page, 'Monday, period 1'));
  await drag.endTouch();
  await page.clock.resume();

  await expect(getCell(page, 'Monday, period 1')).toHaveText('Writing');
});

test('a vertical swipe on the grid scrolls and moves no slot', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    `/timetables/${sampleSchool.timetableIds.sunflower}`,
    { viewport: { width: 390, height: 500 } },
  );
  const firstCell = getCell(page, 'Monday, period 1');
  const initialCenter = await getCenter(firstCell);
  // A paused clock keeps a slow machine from turning the swipe into a long press.
  await pauseClock(page);

  const swipe = await startTouch(page, getCell(page, 'Monday, period 4'));
  await swipe.moveTouch(firstCell);
  await swipe.endTouch();
  await page.clock.resume();

  await expect.poll(async () => (await getCenter(firstCell)).y).toBeLessThan(initialCenter.y - 50);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('by mouse, a drag moves a slot and a long press copies it', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    `/timetables/${sampleSchool.timetableIds.sunflower}`,
  );

  await getCell(page, 'Friday, period 1').dragTo(getCell(page, 'Friday, period 6'), { steps: 8 });
  await expect(getCell(page, 'Friday, period 6')).toHaveText('Reading');

  await getCell(page, 'Tuesday, period 5').hover();
  await page.mouse.down();
  await page.clock.runFor(600);
  await page.mouse.up();
  await getCell(page, 'Friday, period 1').click();
  await expect(getCell(page, 'Friday, period 1')).toHaveText('Art');
});

test('unsaved edits are dropped only after "Discard changes?"', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/timetables');
  const classRow = page.getByRole('button', { name: /^Sunflower/ });
  await classRow.tap();
  await setCellSubject(page, 'Monday, period 6', 'Music');

  await page.goBack();
  await getButton(page.getByRole('dialog', { name: 'Discard changes?' }), 'Keep editing').tap();
  await expect(page).toHaveURL(new RegExp(sampleSchool.timetableIds.sunflower));
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(getCell(page, 'Monday, period 6')).toHaveText('Music');

  await getButton(page, 'Back').press('Enter');
  await getButton(page, 'Discard').tap();
  await page.getByRole('tab', { name: 'Timetables' }).tap();
  await classRow.tap();
  await expect(getCell(page, 'Monday, period 6')).toHaveAccessibleName(/empty/);
});

test('a student’s cell holds one slot per location', async ({ sampleSchool, openApp }) => {
  const timetableId = sampleSchool.timetableIds.mina;
  const page = await openApp(sampleSchool.accounts.teacher, `/timetables/${timetableId}`);

  await getCell(page, 'Friday, period 6').tap();
  await page.getByRole('radio', { name: 'PE with 3-1' }).tap();
  await getButton(page, 'Add').tap();
  await getCell(page, 'Friday, period 6').tap();
  await getButton(page, 'Add a lesson in the other location').tap();
  await page.getByLabel('Subject', { exact: true }).fill('spe');
  await getButton(page.getByRole('group', { name: 'Recent subjects' }), 'Speech').tap();
  await getButton(page, 'Add').tap();
  await expect(getCell(page, 'Friday, period 6')).toHaveAccessibleName(/PE, Speech, clash/);
  await saveTimetable(page);

  await expect
    .poll(() => queryDocuments('slots', { timetableId, weekday: 5, period: 6 }))
    .toMatchObject([
      { location: 'inclusive', inherited: true },
      { location: 'special', subject: 'Speech' },
    ]);
});

test('orphaned slots stay in the tray until they are moved or deleted', async ({
  sampleSchool,
  openApp,
}) => {
  const timetableId = sampleSchool.timetableIds.sunflower;
  await updateDocument('periodTimes', `${sampleSchool.semesterId}_5`, { deleted: true });
  const page = await openApp(sampleSchool.accounts.teacher, '/timetables');
  await page.getByRole('button', { name: /^Sunflower.*4 orphaned/ }).tap();

  await getButton(page, 'Move the lesson of Tuesday, period 5').tap();
  await getCell(page, 'Tuesday, period 6').tap();
  await getButton(page, 'Delete the lesson of Thursday, period 5').tap();
  await saveTimetable(page);

  await expect
    .poll(() => queryDocuments('slots', { timetableId, subject: 'Art' }))
    .toMatchObject([{ weekday: 2, period: 6 }]);
  await expect(
    page.getByRole('group', { name: 'Orphaned lessons' }).getByText('Life skills'),
  ).toHaveCount(2);
});
