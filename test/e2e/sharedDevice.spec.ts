import type { Page } from '@playwright/test';

import {
  attachFile,
  countStoredFiles,
  disconnectServer,
  expect,
  readLocalStorage,
  reconnectServer,
  submitSignInForm,
  test,
} from '@/test/support/browser';
import {
  addRecord,
  getRecordCard,
  getRecordsPath,
  queryRecords,
  typeRecord,
} from '@/test/support/browser/recordSteps';
import { saveTimetable, setCellSubject } from '@/test/support/browser/timetableSteps';

const SEEDED_RECORD_TEXT = 'Paid 65 cents';
const NOTES_FILE = { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') };

async function openTab(page: Page, path: string) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

async function typeRecordWithFile(page: Page, text: string) {
  await typeRecord(page, text);
  await attachFile(page, 'Document', NOTES_FILE);
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
}

/** Starts from Account. */
async function confirmSignOut(page: Page, expectedWarning: string) {
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('dialog')).toContainText(expectedWarning);
  await page.getByRole('button', { name: 'Sign out anyway' }).tap();
}

async function expectNoStoredData(page: Page, userId: string) {
  await expect.poll(() => readLocalStorage(page)).not.toMatch(new RegExp(`${userId}|Mina`));
  await expect.poll(() => countStoredFiles(page, userId)).toBe(0);
}

test('two offline tabs each add a record, and both sync once', async ({
  sampleSchool,
  openApp,
}) => {
  const firstTab = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
  const secondTab = await openTab(firstTab, getRecordsPath(sampleSchool));
  const tabs = [firstTab, secondTab];
  for (const tab of tabs) await expect(getRecordCard(tab, SEEDED_RECORD_TEXT)).toBeVisible();
  await disconnectServer(firstTab);

  await addRecord(firstTab, 'From the first tab');
  await addRecord(secondTab, 'From the second tab');
  for (const tab of tabs) await expect(tab.getByRole('status')).toContainText('2 changes waiting');
  await reconnectServer(firstTab);

  for (const tab of tabs) await expect(tab.getByRole('status')).toHaveCount(0);
  for (const text of ['From the first tab', 'From the second tab'])
    await expect.poll(() => queryRecords(sampleSchool, text)).toMatchObject([{ version: 1 }]);
});

test('two offline tabs edit one timetable, and both edits are kept', async ({
  sampleSchool,
  openApp,
}) => {
  const timetableId = sampleSchool.timetableIds.sunflower;
  const firstTab = await openApp(sampleSchool.accounts.teacher, `/timetables/${timetableId}`);
  const secondTab = await openTab(firstTab, `/timetables/${timetableId}`);
  await setCellSubject(firstTab, 'Monday, period 1', 'Phonics');
  await setCellSubject(secondTab, 'Monday, period 2', 'Geometry');
  await disconnectServer(firstTab);

  await saveTimetable(firstTab);
  await saveTimetable(secondTab);
  await reconnectServer(firstTab);
  await secondTab.getByRole('button', { name: 'Reload', exact: true }).tap();

  const colleaguePage = await openApp(sampleSchool.accounts.admin, `/timetables/${timetableId}`);
  for (const page of [firstTab, secondTab, colleaguePage]) {
    await expect(page.getByText('Phonics', { exact: true })).toBeVisible();
    await expect(page.getByText('Geometry', { exact: true })).toBeVisible();
    await expect(page.getByText('Changed by someone else')).toHaveCount(0);
  }
});

test('a second account gets nothing of the first account’s data', async ({
  sampleSchool,
  emptySchool,
  openApp,
}) => {
  const { teacher } = sampleSchool.accounts;
  const page = await openApp(teacher, getRecordsPath(sampleSchool));
  await expect.poll(() => readLocalStorage(page)).toContain(SEEDED_RECORD_TEXT);
  await disconnectServer(page);
  await typeRecordWithFile(page, 'Queued text');
  await page.getByRole('button', { name: 'Save record' }).tap();
  await expect(getRecordCard(page, 'Queued text')).toBeVisible();
  expect(await countStoredFiles(page, teacher.userId)).toBe(1);

  await page.goto('/account');
  await confirmSignOut(page, '1 change');
  await expect(page).toHaveURL('/sign-in');
  await reconnectServer(page);
  await submitSignInForm(page, emptySchool.accounts.teacher);
  await page.getByRole('tab', { name: 'Students' }).tap();

  await expect(page.getByText('No students yet')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Mina|Dana|Not saved/);
  await expectNoStoredData(page, teacher.userId);
  expect(await queryRecords(sampleSchool, 'Queued text')).toEqual([]);
});

test('a sign-out warns about another tab’s draft and erases it', async ({
  sampleSchool,
  emptySchool,
  openApp,
}) => {
  const { teacher } = sampleSchool.accounts;
  const accountTab = await openApp(teacher, '/account');
  const editorTab = await openTab(accountTab, getRecordsPath(sampleSchool));
  await typeRecordWithFile(editorTab, 'Draft text');
  expect(await countStoredFiles(accountTab, teacher.userId)).toBe(1);

  await confirmSignOut(accountTab, '1 change');
  await expect(editorTab).toHaveURL('/sign-in');
  await submitSignInForm(accountTab, emptySchool.accounts.teacher);

  await expect(editorTab.getByRole('heading', { name: 'Good morning, Tom' })).toBeVisible();
  await expect(editorTab.locator('body')).not.toContainText(/Mina|Dana|Draft text/);
  await expectNoStoredData(editorTab, teacher.userId);
});
