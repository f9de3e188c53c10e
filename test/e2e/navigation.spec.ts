import {
  disconnectServer,
  expect,
  submitSignInForm,
  test,
  updateDocument,
} from '@/test/support/browser';

test('a deep link survives sign-in', async ({ emptySchool, openApp }) => {
  const page = await openApp(null, '/pending-changes');

  await submitSignInForm(page, emptySchool.accounts.teacher);

  await expect(page).toHaveTitle('Pending changes · Stepbell');
  await expect(page).toHaveURL('/pending-changes');
});

test('Back from a deep link opens the tabs', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.teacher, '/pending-changes');
  await expect(page.getByText('Everything is saved')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();
});

test('the side rail opens a tab from a pushed screen', async ({ emptySchool, openApp }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await openApp(emptySchool.accounts.teacher, '/pending-changes', { viewport });

  await page.getByRole('tab', { name: 'School' }).click();

  await expect(page).toHaveURL('/school');
  await expect(page.getByRole('tab', { name: 'School', selected: true })).toBeVisible();
});

test('the side rail selects the tab of a deep-linked screen', async ({ emptySchool, openApp }) => {
  const viewport = { width: 1280, height: 800 };

  const page = await openApp(emptySchool.accounts.teacher, '/account', { viewport });

  await expect(page.getByText('Change your name')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'School', selected: true })).toBeVisible();
});

test('a suspended tab shows current data when it is refocused', async ({
  emptySchool,
  openApp,
}) => {
  const page = await openApp(emptySchool.accounts.teacher, '/school');
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expect(page).toHaveURL('/account');
  await page.clock.runFor(1000);
  await updateDocument('schools', emptySchool.schoolId, { name: 'Cedar Academy' });
  await expect(page.getByText('Cedar Academy').filter({ visible: true })).not.toHaveCount(0);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Cedar Academy' })).toBeVisible();
});

test('a start without the server shows the stored copy and the offline banner', async ({
  emptySchool,
  openApp,
}) => {
  const page = await openApp(emptySchool.accounts.teacher, '/school');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Cedar Hill School');

  await disconnectServer(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Cedar Hill School' })).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('an expired subscription shows its banner', async ({ emptySchool, openApp }) => {
  await updateDocument('schools', emptySchool.schoolId, { subscriptionStatus: 'expired' });

  const page = await openApp(emptySchool.accounts.teacher, '/school');

  await expect(page.getByText('Stepbell is read-only')).toBeVisible();
});

test('the side rail follows the browser history', async ({ emptySchool, openApp }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await openApp(emptySchool.accounts.teacher, '/', { viewport });
  await page.getByRole('tab', { name: 'School' }).click();
  await expect(page).toHaveURL('/school');

  await page.goBack();

  await expect(page).toHaveURL('/today');
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('a link that the role may not open falls back to Today', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.aide, '/student-editor');

  await expect(page).toHaveURL('/today');
});
