import type { Page } from '@playwright/test';

import { getButton, getCell } from './timetableSteps';

/** Starts on the overview and ends on the new Staff Detail. */
export async function addStaffMember(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add staff member').tap();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save').tap();
}

export async function toggleStudents(page: Page, names: string[]): Promise<void> {
  await getButton(page, 'Assign students').tap();
  for (const name of names) await page.getByRole('checkbox', { name }).tap();
  await getButton(page, 'Save students').tap();
}

export async function toggleSlot(page: Page, position: string, ownerName: string): Promise<void> {
  await getCell(page, position).tap();
  await page.getByRole('checkbox', { name: ownerName }).tap();
  await getButton(page, 'Save lessons').tap();
}
