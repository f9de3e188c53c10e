import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from '@/dev/settings';
import {
  createUniqueId,
  disconnectServer,
  expect,
  reconnectServer,
  submitCreateAccountForm,
  submitSignInForm,
  test,
} from '@/test/support/browser';

async function fetchAuthEmails() {
  const host = EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes;
}

test('a sign-in persists over a reload', async ({ emptySchool, openApp }) => {
  const { email, password } = emptySchool.accounts.teacher;
  const page = await openApp(null);
  await submitSignInForm(page, { email: ` ${email.toUpperCase()} `, password });
  await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();
});

test('Retry after a refusal submits the corrected password', async ({ emptySchool, openApp }) => {
  const { email, password } = emptySchool.accounts.teacher;
  const page = await openApp(null);
  await submitSignInForm(page, { email, password: 'incorrect' });
  await expect(page.getByRole('alert')).toContainText('That e-mail and password don’t match');

  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();
});

test('Retry signs in once the server is reachable', async ({ emptySchool, openApp }) => {
  const page = await openApp(null);
  await disconnectServer(page);
  await submitSignInForm(page, emptySchool.accounts.teacher);
  await expect(page.getByRole('alert')).toContainText('Can’t reach Stepbell');

  await reconnectServer(page);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();
});

test('a new account opens Join School with its name filled in', async ({ openApp }) => {
  const page = await openApp(null);

  await submitCreateAccountForm(page, 'Robin Lee', `${createUniqueId()}@birch.test`);

  await expect(page.getByRole('heading', { name: 'Join your school' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Robin Lee');
});

test('Reset password sends a reset link', async ({ emptySchool, openApp }) => {
  const { email } = emptySchool.accounts.teacher;
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send reset link' }).click();

  await expect(page.getByText('Check your inbox')).toBeVisible();
  expect(await fetchAuthEmails()).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('Reset password does not reveal that an address has no account', async ({ openApp }) => {
  const page = await openApp(null, '/reset-password');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${createUniqueId()}@birch.test`);
  await page.getByRole('button', { name: 'Send reset link' }).click();

  await expect(page.getByText('Check your inbox')).toBeVisible();
});

test('Google sign-in exchanges the ID token for an account', async ({ openApp }) => {
  const email = `${createUniqueId()}@birch.test`;
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Google name').fill('José Núñez');
  await page.getByLabel('Google address').fill(email);
  await page.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('José Núñez');
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test('a sign-out persists over a reload', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.teacher, '/account');
  await expect(page.getByRole('heading', { name: 'Account', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
