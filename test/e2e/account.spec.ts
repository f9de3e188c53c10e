import type { Page } from '@playwright/test';

import {
  expect,
  readDocument,
  submitSignInForm,
  testWithFunctions as test,
} from '@/test/support/browser';
import { fillAnnouncement, FIRE_DRILL } from '@/test/support/browser/announcementSteps';
import { removeNonAdminMembers, selectSuccessor } from '@/test/support/browser/memberSteps';

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('support staff change their display name', async ({ emptySchool, openApp }) => {
  const { aide } = emptySchool.accounts;
  const page = await openApp(aide, '/account');

  await page.getByRole('button', { name: 'Change your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Nina Núñez ');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Nina Núñez')).toBeVisible();
  expect(await readDocument('memberships', aide.userId)).toMatchObject({
    displayName: 'Nina Núñez',
  });
});

test('leaving erases an unsynced edit from the device after a warning', async ({
  emptySchool,
  openApp,
}) => {
  const { admin, teacher } = emptySchool.accounts;
  const page = await openApp(admin, '/announcement-editor');
  // Blocks only Firestore's commits, so the edit stays queued while callables still work.
  await page.route(/documents:commit/, (route) => route.abort());
  await fillAnnouncement(page);
  await page.getByRole('button', { name: 'Post announcement' }).click();
  await page.getByRole('tab', { name: 'School' }).click();
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  expect(await readDeviceStorage(page)).toContain(FIRE_DRILL.title);

  await page.getByRole('button', { name: 'Leave the school' }).click();
  await selectSuccessor(page, teacher.displayName);
  await page.getByRole('button', { name: 'Leave school' }).click();
  await expect(page.getByText('1 change hasn’t reached your school yet')).toBeVisible();
  await page.getByRole('button', { name: 'Leave anyway' }).click();

  await expect(page.getByText('You left Cedar Hill School')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Join your school' })).toBeVisible();
  const storedText = await readDeviceStorage(page);
  expect(storedText).not.toContain(FIRE_DRILL.title);
  expect(storedText).not.toContain('Cedar Hill School');
});

test('deleting the account erases the device and prevents sign-in', async ({
  emptySchool,
  openApp,
}) => {
  const { teacher } = emptySchool.accounts;
  const page = await openApp(teacher, '/account');
  await expect.poll(() => readDeviceStorage(page)).toContain('Cedar Hill School');

  await page.getByRole('button', { name: 'Delete your account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(teacher.userId);
  await submitSignInForm(page, teacher);
  await expect(page.getByText('That e-mail and password don’t match')).toBeVisible();
});

test('the only member deletes the school by typing its name', async ({ emptySchool, openApp }) => {
  await removeNonAdminMembers(emptySchool);
  const page = await openApp(emptySchool.accounts.admin, '/account');

  await page.getByRole('button', { name: 'Delete your account' }).click();
  await page.getByRole('textbox', { name: 'to confirm' }).fill('cedar hill school');
  await page.getByRole('button', { name: 'Delete account and school' }).click();

  await expect(page).toHaveURL('/sign-in');
  expect(await readDocument('schools', emptySchool.schoolId)).toBeNull();
});
