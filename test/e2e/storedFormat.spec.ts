import { DEVICE_ENTRIES, SERVER_DOCUMENTS, USER_ID } from '@/test/fixtures/format1';
import { createUnaffiliatedAccount, disconnectServer, expect, test } from '@/test/support/browser';
import { getCell } from '@/test/support/browser/timetableSteps';

const FORM_DRAFTS = [
  { path: '/record-editor?studentId=student1', label: 'What happened?', text: 'Draft record' },
  { path: '/plan-editor?planId=plan1', label: 'Activities', text: 'Draft activities' },
  { path: '/announcement-editor', label: 'Message', text: 'Draft body' },
  { path: '/students/student1/report', label: 'Summary', text: 'Draft summary' },
];

test('each kind of draft in storage format 1 opens in its editor', async ({ createPage }) => {
  const account = await createUnaffiliatedAccount();
  const entries = DEVICE_ENTRIES.map((entry) =>
    entry.map((text) => text.replaceAll(USER_ID, account.userId)),
  );
  const page = await createPage(account);
  await page.addInitScript((storedEntries) => {
    for (const [key, value] of storedEntries) localStorage.setItem(key, value);
  }, entries);
  await disconnectServer(page);

  for (const { path, label, text } of FORM_DRAFTS) {
    await page.goto(path);
    await expect(page.getByRole('textbox', { name: label })).toHaveValue(text);
  }
  const timetable = SERVER_DOCUMENTS.find(({ collection }) => collection === 'timetables');
  await page.goto(`/timetables/${timetable.id}`);
  await expect(getCell(page, 'Monday, period 1')).toContainText('Draft subject');
});
