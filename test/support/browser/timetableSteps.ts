import { expect, type Locator, type Page } from '@playwright/test';

import { touchDriver } from './inputDrivers';

/** `position` is the start of the cell's accessible name, such as "Monday, period 2". */
export function getCell(page: Page, position: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${position}:`) });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function setCellSubject(
  page: Page,
  position: string,
  subject: string,
  driver = touchDriver,
): Promise<void> {
  await driver.pressControl(getCell(page, position));
  const sheet = page.getByRole('dialog', { name: position });
  await driver.fillField(sheet.getByLabel('Subject', { exact: true }), subject);
  await driver.pressControl(sheet.getByRole('button', { name: /^(Add|Done)$/ }));
  await expect(getCell(page, position)).toContainText(subject);
}

export async function saveTimetable(page: Page, driver = touchDriver): Promise<void> {
  const saveButton = getButton(page, 'Save timetable');
  await driver.pressControl(saveButton);
  await expect(saveButton).toBeDisabled();
  await expect(saveButton).not.toHaveAttribute('aria-busy', 'true');
}

export async function assignStaffToCell(page: Page, position: string, name: string): Promise<void> {
  await getCell(page, position).tap();
  await page.getByRole('button', { name: /^Support staff/ }).tap();
  await page.getByRole('checkbox', { name }).tap();
  await getButton(page.getByRole('dialog', { name: 'Support staff' }), 'Done').tap();
  await getButton(page.getByRole('dialog', { name: position }), 'Done').tap();
}
