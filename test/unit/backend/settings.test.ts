import { readSmtpSettings } from '@/backend/src/settings';

const ENVIRONMENT = { SMTP_HOST: 'smtp.cedar.test', SMTP_FROM: 'office@cedar.test' };

test('e-mail is disabled without SMTP_HOST', () => {
  expect(readSmtpSettings({ SMTP_HOST: '' })).toBeUndefined();
});

test('the port defaults to 587', () => {
  expect(readSmtpSettings(ENVIRONMENT)).toEqual({
    host: 'smtp.cedar.test',
    from: 'office@cedar.test',
    port: 587,
  });
});

test('the port and credentials are read', () => {
  const environment = {
    ...ENVIRONMENT,
    SMTP_PORT: '465',
    SMTP_USER: 'office',
    SMTP_PASSWORD: 'password',
  };
  expect(readSmtpSettings(environment)).toMatchObject({
    port: 465,
    auth: { user: 'office', pass: 'password' },
  });
});

test.each([
  [{ SMTP_FROM: '' }, 'SMTP_FROM'],
  [{ SMTP_PORT: 'smtp' }, 'SMTP_PORT'],
  [{ SMTP_USER: 'office' }, 'SMTP_PASSWORD'],
])('%j throws an error that names %s', (variables, name) => {
  expect(() => readSmtpSettings({ ...ENVIRONMENT, ...variables })).toThrow(name);
});
