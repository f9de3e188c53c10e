import { expect, type Locator, type Page } from '@playwright/test';

/** `position` is the start of the cell's accessible name, such as "Monday, period 2". */
export function getCell(page: Page, position: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${position}:`) });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function setCellSubject(page: Page, position: string, subject: string): Promise<void> {
  await getCell(page, position).tap();
  const sheet = page.getByRole('dialog', { name: position });
  await sheet.getByLabel('Subject', { exact: true }).fill(subject);
  await sheet.getByRole('button', { name: /^(Add|Done)$/ }).tap();
  await expect(getCell(page, position)).toContainText(subject);
}

export async function saveTimetable(page: Page): Promise<void> {
  await getButton(page, 'Save timetable').tap();
  await expect(page.getByText('Timetable saved')).toBeVisible();
}

export async function assignStaffToCell(page: Page, position: string, name: string): Promise<void> {
  await getCell(page, position).tap();
  await page.getByRole('button', { name: /^Support staff/ }).tap();
  await page.getByRole('checkbox', { name }).tap();
  await getButton(page.getByRole('dialog', { name: 'Support staff' }), 'Done').tap();
  await getButton(page.getByRole('dialog', { name: position }), 'Done').tap();
}
