import type { Page } from '@playwright/test';

import { SEED_PASSWORD } from '@/dev/seed';
import { writeAccounts } from '@/dev/seed/writeSchool';

import type { Credentials } from './authState';
import { createUniqueId } from './database';
import { touchDriver } from './inputDrivers';

/** Creates an account that has no membership. */
export async function createUnaffiliatedAccount() {
  const userId = createUniqueId();
  const account = {
    userId,
    email: `${userId}@birch.test`,
    password: SEED_PASSWORD,
    displayName: 'Robin Lee',
    role: 'teacher',
  } as const;
  await writeAccounts([account]);
  return account;
}

export async function submitSignInForm(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Starts from Sign-in. */
export async function submitCreateAccountForm(
  page: Page,
  displayName: string,
  email: string,
  driver = touchDriver,
) {
  await driver.pressControl(page.getByRole('button', { name: 'Create an account' }));
  await driver.fillField(page.getByRole('textbox', { name: 'Your name' }), displayName);
  await driver.fillField(page.getByRole('textbox', { name: 'E-mail' }), email);
  await driver.fillField(page.getByRole('textbox', { name: 'Password' }), SEED_PASSWORD);
  await driver.pressControl(page.getByRole('button', { name: 'Create account' }));
}

export async function submitJoinForm(page: Page, code: string, driver = touchDriver) {
  await driver.fillField(
    page.getByRole('textbox', { name: 'Invitation or subscription code' }),
    code,
  );
  await driver.pressControl(page.getByRole('button', { name: 'Join school' }));
}
