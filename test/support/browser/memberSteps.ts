import type { Page } from '@playwright/test';

import type { EmptySchool, SampleSchool } from '@/dev/seed';

import { getSchoolInstant } from './clock';
import { updateDocument } from './database';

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
