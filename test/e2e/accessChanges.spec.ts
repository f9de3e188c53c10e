import type { Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';
import {
  test as baseTest,
  disconnectServer,
  expect,
  readLocalStorage,
  reconnectServer,
  updateDocument,
} from '@/test/support/browser';
import { getGoalPath } from '@/test/support/browser/goalSteps';
import { expireSubscription } from '@/test/support/browser/memberSteps';
import {
  addRecord,
  getRecordCard,
  getRecordsPath,
  queryRecords,
  typeRecord,
} from '@/test/support/browser/recordSteps';

const TYPED_TEXT = 'Asked for a break, unprompted';
const SEEDED_RECORD_TEXT = 'Paid 65 cents';

/** Each fixture is the teacher's page, in a state in which the server lacks `TYPED_TEXT`. */
const test = baseTest.extend<Record<'draftPage' | 'sheetPage' | 'queuePage', Page>>({
  draftPage: async ({ sampleSchool, openApp }, provide) => {
    const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
    await expect.poll(() => readLocalStorage(page)).toContain(SEEDED_RECORD_TEXT);
    await typeRecord(page, TYPED_TEXT);
    await provide(page);
  },
  sheetPage: async ({ sampleSchool, openApp }, provide) => {
    const path = getGoalPath(sampleSchool, 'minaCoins');
    const page = await openApp(sampleSchool.accounts.teacher, path);
    await page.getByRole('button', { name: 'Add evaluation' }).tap();
    await page.getByRole('textbox', { name: 'Comment' }).fill(TYPED_TEXT);
    await provide(page);
  },
  queuePage: async ({ sampleSchool, openApp }, provide) => {
    const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
    await expect(getRecordCard(page, SEEDED_RECORD_TEXT)).toBeVisible();
    await disconnectServer(page);
    await addRecord(page, TYPED_TEXT);
    await provide(page);
  },
});

function updateTeacher({ accounts }: SampleSchool, fields) {
  return updateDocument('memberships', accounts.teacher.userId, fields);
}

async function expectTextUnderNotSaved(page: Page) {
  const alerts = page.getByRole('alert');
  await expect(alerts.filter({ hasText: 'Not saved: 1 change' })).toBeVisible();
  // The last alert is the toast while it covers the banner.
  await alerts.getByRole('button', { name: 'View' }).last().tap();
  await expect(page.getByRole('heading', { name: 'Pending changes' })).toBeVisible();
  await expect(page.getByText(TYPED_TEXT, { exact: true })).toBeVisible();
}

test.describe('when the subscription expires', () => {
  test('a draft turns read-only and survives a restart', async ({ sampleSchool, draftPage }) => {
    await expireSubscription(sampleSchool.schoolId);
    await expect(draftPage.getByText('so changes can’t be saved')).toBeVisible();
    await expect(draftPage.getByRole('button', { name: 'Save record' })).toBeHidden();

    await draftPage.reload();

    await expect(draftPage.getByLabel('What happened?')).toHaveValue(TYPED_TEXT);
  });

  test('a sheet turns read-only and keeps its text', async ({ sampleSchool, sheetPage }) => {
    await expireSubscription(sampleSchool.schoolId);

    const sheet = sheetPage.getByRole('dialog', { name: 'Add evaluation' });
    await expect(sheet).toContainText('subscription');
    await expect(sheet.getByRole('button', { name: 'Save evaluation' })).toBeHidden();
    await expect(sheet.getByRole('textbox', { name: 'Comment' })).toHaveValue(TYPED_TEXT);
  });

  test('a queued edit moves to "Not saved"', async ({ sampleSchool, queuePage }) => {
    await expireSubscription(sampleSchool.schoolId);
    await reconnectServer(queuePage);

    await expectTextUnderNotSaved(queuePage);
    await expect(queuePage.getByText('has ended, so changes can’t be saved').first()).toBeVisible();
    expect(await queryRecords(sampleSchool, TYPED_TEXT)).toEqual([]);
  });
});

test.describe('when a teacher becomes support staff', () => {
  test('a draft moves to "Not saved"', async ({ sampleSchool, draftPage }) => {
    await updateTeacher(sampleSchool, { role: 'staff' });

    await expectTextUnderNotSaved(draftPage);
    await expect.poll(() => readLocalStorage(draftPage)).not.toContain(SEEDED_RECORD_TEXT);
  });

  test('a sheet’s text moves to "Not saved"', async ({ sampleSchool, sheetPage }) => {
    await updateTeacher(sampleSchool, { role: 'staff' });

    await expectTextUnderNotSaved(sheetPage);
  });

  test('a queued edit moves to "Not saved"', async ({ sampleSchool, queuePage }) => {
    await updateTeacher(sampleSchool, { role: 'staff' });
    await reconnectServer(queuePage);
    // The refusal can precede the role change, which resets the navigation to Today.
    await expect(queuePage.getByText('Your account isn’t linked yet')).toBeVisible();

    await expectTextUnderNotSaved(queuePage);
    expect(await queryRecords(sampleSchool, TYPED_TEXT)).toEqual([]);
  });
});

test('a promotion is announced and keeps a draft', async ({ sampleSchool, draftPage }) => {
  const editorUrl = draftPage.url();
  await updateTeacher(sampleSchool, { role: 'admin' });
  await expect(draftPage.getByText('Your role is now Administrator')).toBeVisible();

  await draftPage.goto(editorUrl);

  await expect(draftPage.getByLabel('What happened?')).toHaveValue(TYPED_TEXT);
});

test.describe('when the member is removed', () => {
  const ERASURE_NOTICE = 'your drafts and anything you were still typing were erased';

  test('a draft and the copy are erased with a notice', async ({ sampleSchool, draftPage }) => {
    await updateTeacher(sampleSchool, { status: 'removed' });

    await expect(draftPage.getByText(ERASURE_NOTICE)).toBeVisible();
    for (const text of [TYPED_TEXT, SEEDED_RECORD_TEXT, 'Mina'])
      await expect.poll(() => readLocalStorage(draftPage)).not.toContain(text);
  });

  test('a sheet and its discard prompt close with a notice', async ({
    sampleSchool,
    sheetPage,
  }) => {
    await sheetPage.getByRole('button', { name: 'Close' }).tap();
    await expect(sheetPage.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();

    await updateTeacher(sampleSchool, { status: 'removed' });

    await expect(sheetPage.getByText(ERASURE_NOTICE)).toBeVisible();
    await expect(sheetPage.getByRole('dialog')).toHaveCount(0);
  });

  test('a queued edit shows under "Not saved"', async ({ sampleSchool, queuePage }) => {
    await updateTeacher(sampleSchool, { status: 'removed' });
    await reconnectServer(queuePage);

    await expect(queuePage.getByText('You were removed from your school')).toBeVisible();
    await expect(queuePage.getByText(TYPED_TEXT, { exact: true })).toBeVisible();
    expect(await queryRecords(sampleSchool, TYPED_TEXT)).toEqual([]);
  });
});
