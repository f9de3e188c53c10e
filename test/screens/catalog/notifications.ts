import type { Page } from '@playwright/test';

import type { CatalogScreen } from '../screenCatalog';

async function enableReminders(page: Page): Promise<void> {
  await page.context().grantPermissions(['notifications']);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  const reminderSwitch = page.getByRole('switch', { name: 'Class-start reminders' });
  if (!(await reminderSwitch.isChecked())) await reminderSwitch.click();
}

/** Chromium denies every permission that is absent from the granted list. */
async function denyNotifications(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
}

export const screens: CatalogScreen[] = [
  {
    name: 'notifications',
    role: 'teacher',
    path: '/notifications',
    readyText: 'Next reminder',
    setUp: enableReminders,
  },
  {
    name: 'notifications-denied',
    role: 'aide',
    path: '/notifications',
    readyText: 'Notifications are turned off',
    setUp: denyNotifications,
  },
  { name: 'widgets', role: 'teacher', path: '/widgets', readyText: 'Room 106' },
  {
    name: 'widgets-weekly',
    role: 'teacher',
    path: '/widgets',
    readyText: 'This week',
    setUp: (page) => page.getByRole('tab', { name: 'Weekly' }).click(),
  },
];
