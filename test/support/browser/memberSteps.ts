import type { Page } from '@playwright/test';

import type { EmptySchool, SampleSchool } from '@/dev/seed';
import { normalizeCode } from '@/lib/codes';

import { getSchoolInstant } from './clock';
import { updateDocument } from './database';
import { touchDriver } from './inputDrivers';

/** Starts from Members. */
export async function openMemberAction(page: Page, memberName: string, actionName: string) {
  await page.getByRole('button', { name: memberName }).click();
  await page.getByRole('button', { name: actionName }).click();
}

export async function selectSuccessor(page: Page, memberName: string) {
  await page.getByRole('button', { name: /Hand over to|New administrator/ }).click();
  await page.getByRole('radio', { name: memberName }).click();
}

/** The end precedes both the browser's clock and the server's. */
export function expireSubscription(schoolId: string) {
  return updateDocument('schools', schoolId, {
    subscriptionEndsAt: getSchoolInstant('18:00', '2026-10-01'),
  });
}

export async function removeNonAdminMembers({ accounts }: EmptySchool | SampleSchool) {
  for (const { userId, role } of Object.values(accounts)) {
    if (role !== 'admin') await updateDocument('memberships', userId, { status: 'removed' });
  }
}

/** Starts from Invitation codes with no open code. Returns the displayed code in its stored form. */
export async function generateInviteCode(page: Page, driver = touchDriver) {
  await driver.pressControl(page.getByRole('button', { name: 'New code' }));
  await driver.pressControl(page.getByRole('button', { name: 'Generate code' }));
  return normalizeCode(await page.getByText(/^\w{4}-\w{4}$/).innerText());
}

/** Starts from Account, for a member who needs no successor. */
export async function leaveSchool(page: Page) {
  await page.getByRole('button', { name: 'Leave the school' }).click();
  await page.getByRole('button', { name: 'Leave school' }).click();
  await page.getByText('You left').waitFor();
}
