import { addWeeks } from '@/lib/time/dates';
import {
  attachFile,
  capturePrinting,
  downloadFile,
  expect,
  queryDocuments,
  startTapCounter,
  test,
  updateDocument,
} from '@/test/support/browser';
import { getLessonPath } from '@/test/support/browser/planSteps';
import { getRecordsPath } from '@/test/support/browser/recordSteps';

const getEditorPath = (school) => `/record-editor?studentId=${school.studentIds.mina}`;

test('acceptance 7: filtering by academic shows exactly 2 records', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/students');
  await page.getByRole('button', { name: 'Mina Kang' }).tap();
  await page.getByRole('tab', { name: 'Records' }).tap();
  await expect(page.getByRole('radio', { name: 'Behavior · 3' })).toBeVisible();

  await page.getByRole('radio', { name: 'Academic · 2' }).tap();
  await expect(page.getByRole('article')).toHaveText([/Paid 65 cents/, /Read 16 of 20/]);
  await expect(page.getByText('Goal achieved')).toHaveCount(0);
});

test('the printout holds only the filtered records', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
  const getPrintedHtml = await capturePrinting(page);
  await page.getByRole('button', { name: 'Filter by date' }).tap();
  await page.getByRole('button', { name: 'Last 7 days' }).tap();
  await expect(page.getByRole('article')).toHaveCount(2);
  await page.getByLabel('Search records').fill('SWING');
  await page.getByRole('button', { name: 'Print records' }).tap();

  const markup = await getPrintedHtml();
  expect(markup).toContain('Waited for the swing');
  expect(markup).not.toContain('Paid 65 cents');
});

test('only the author edits a record', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.coTeacher, getRecordsPath(sampleSchool));
  const menuButtons = page.getByRole('button', { name: 'Actions for the record' });
  await expect(menuButtons).toHaveCount(1);
  await menuButtons.tap();
  await page.getByRole('button', { name: 'Edit record' }).tap();
  await page.getByLabel('What happened?').fill('Corrected');
  await page.getByRole('button', { name: 'Save record' }).tap();
  await expect
    .poll(() => queryDocuments('records', { schoolId: sampleSchool.schoolId, text: 'Corrected' }))
    .toMatchObject([{ authorId: sampleSchool.accounts.coTeacher.userId, version: 2 }]);
});

test('a text record from Lesson Detail takes at most 4 taps', async ({ sampleSchool, openApp }) => {
  const lesson = { ...sampleSchool.mathLesson, date: addWeeks(sampleSchool.mathLesson.date, -1) };
  const page = await openApp(sampleSchool.accounts.teacher, getLessonPath(lesson));
  const getTapCount = await startTapCounter(page);
  await page.getByRole('button', { name: 'record for Mina Kang' }).tap();
  await expect(page.getByLabel('What happened?')).toBeFocused();
  await page.keyboard.type('Counted dimes');
  await page.getByRole('button', { name: 'Save record' }).tap();

  expect(await getTapCount()).toBeLessThanOrEqual(4);
  await expect
    .poll(() =>
      queryDocuments('records', { studentId: sampleSchool.studentIds.mina, text: 'Counted dimes' }),
    )
    .toMatchObject([{ date: lesson.date }]);
});

test('a draft survives a killed app', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getEditorPath(sampleSchool));
  await page.getByLabel('What happened?').fill('Half a sentence');
  const file = { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') };
  await attachFile(page, 'Document', file);
  await expect(page.getByRole('button', { name: file.name })).toBeVisible();
  await page.close();

  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto(getEditorPath(sampleSchool));
  await expect(reopenedPage.getByLabel('What happened?')).toHaveValue('Half a sentence');
  const download = await downloadFile(reopenedPage.getByRole('button', { name: file.name }));
  expect(download.buffer).toEqual(file.buffer);
});

test('typed text stays visible when the subscription expires', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, getEditorPath(sampleSchool));
  await page.getByLabel('What happened?').fill('Half a sentence');
  await updateDocument('schools', sampleSchool.schoolId, { subscriptionStatus: 'expired' });
  await expect(page.getByRole('button', { name: 'Save record' })).toHaveCount(0);
  await expect(page.getByLabel('What happened?')).toHaveValue('Half a sentence');
});
