import type { Page } from '@playwright/test';

import {
  test as baseTest,
  disconnectServer,
  expect,
  readLocalStorage,
  submitSignInForm,
  truncateStoredEntries,
  waitForStoredCopy,
} from '@/test/support/browser';
import {
  addRecord,
  getRecordCard,
  getRecordsPath,
  typeRecord,
} from '@/test/support/browser/recordSteps';

const SEEDED_RECORD_TEXT = 'Paid 65 cents';

const test = baseTest.extend<{ recordsPage: Page }>({
  recordsPage: async ({ sampleSchool, openApp }, provide) => {
    const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
    await waitForStoredCopy(page);
    await expect.poll(() => readLocalStorage(page)).toContain(SEEDED_RECORD_TEXT);
    await provide(page);
  },
});

async function expectRecoveredText(page: Page, text: string) {
  await page.goto('/pending-changes');
  await expect(page.getByText('A change that couldn’t be read')).toBeVisible();
  await expect(page.getByText(text)).toBeVisible();
}

for (const section of ['account', 'scope', 'shard']) {
  test(`damaged ${section} entries are restored from the server`, async ({ recordsPage }) => {
    await truncateStoredEntries(recordsPage, `:${section}`);

    await recordsPage.reload();

    await expect(getRecordCard(recordsPage, SEEDED_RECORD_TEXT)).toBeVisible();
  });
}

test('a damaged queued edit shows its text under "Not saved"', async ({ recordsPage }) => {
  await disconnectServer(recordsPage);
  await addRecord(recordsPage, 'Said "hello" to Zoë');

  await truncateStoredEntries(recordsPage, ':edit:');

  await expectRecoveredText(recordsPage, 'Said "hello" to Zoë');
});

test('a damaged draft shows its text under "Not saved"', async ({ recordsPage }) => {
  await typeRecord(recordsPage, 'Half a sentence');

  await truncateStoredEntries(recordsPage, ':draft:');

  await expectRecoveredText(recordsPage, 'Half a sentence');
});

test('a damaged sign-in asks for a new one and keeps the draft', async ({
  sampleSchool,
  recordsPage,
}) => {
  await typeRecord(recordsPage, 'Half a sentence');
  const editorUrl = recordsPage.url();
  await truncateStoredEntries(recordsPage, 'firebase:authUser');

  await recordsPage.goto('/');
  await submitSignInForm(recordsPage, sampleSchool.accounts.teacher);
  await expect(recordsPage.getByRole('heading', { name: 'Good morning, Dana' })).toBeVisible();
  await recordsPage.goto(editorUrl);

  await expect(recordsPage.getByLabel('What happened?')).toHaveValue('Half a sentence');
});
