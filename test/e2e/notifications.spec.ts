import type { Page } from '@playwright/test';

import { expect, readDocument, test } from '@/test/support/browser';

/** Records each notification in `window.createdNotifications`. */
function recordNotifications() {
  window.createdNotifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.createdNotifications.push(this);
    }
  };
}

function listNotifications(page: Page) {
  return page.evaluate(() =>
    window.createdNotifications.map(({ title, body }) => ({ title, body })),
  );
}

test("a staff member's notification settings reach the server", async ({
  sampleSchool,
  openApp,
}) => {
  const { aide } = sampleSchool.accounts;
  const page = await openApp(aide, '/school', { permissions: ['notifications'] });

  await page.getByRole('button', { name: /^Notifications/ }).tap();
  await page.getByRole('switch', { name: 'Class-start reminders' }).tap();
  await page.getByRole('radio', { name: '15 min' }).tap();
  await page.getByRole('switch', { name: 'Schedule changes' }).tap();

  await expect
    .poll(() => readDocument('notificationPrefs', aide.userId))
    .toMatchObject({ classStart: true, leadMinutes: 15, changes: false, announcements: true });
});

test('a reminder fires at the displayed time and opens its lesson', async ({
  sampleSchool,
  createPage,
}) => {
  const page = await createPage(sampleSchool.accounts.teacher, { permissions: ['notifications'] });
  await page.addInitScript(recordNotifications);
  await page.goto('/notifications');
  await page.getByRole('switch', { name: 'Class-start reminders' }).tap();
  await expect(page.getByText('Next reminder: Today at 10:15 AM')).toBeVisible();

  await page.clock.fastForward('20:00');
  expect(await listNotifications(page)).toEqual([]);
  await page.clock.fastForward('05:00');
  await expect
    .poll(() => listNotifications(page))
    .toEqual([{ title: 'Speech', body: 'Starts at 10:25 AM · Room 106' }]);

  await page.evaluate(() => window.createdNotifications[0].dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'Speech' })).toBeVisible();
});

test('denied notifications disable the toggles until they are allowed', async ({
  emptySchool,
  openApp,
}) => {
  const page = await openApp(emptySchool.accounts.teacher, '/notifications', { permissions: [] });
  await expect(page.getByText('Notifications are turned off')).toBeVisible();
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(3);

  await page.context().grantPermissions(['notifications']);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));

  await expect(page.getByRole('switch', { disabled: false })).toHaveCount(3);
});
