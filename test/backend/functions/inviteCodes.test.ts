import { createBackend } from '@/backend/src/createBackend';
import { formatCode } from '@/lib/codes';

import { getOutcome, readDocument, redeemCode, signIn } from './support/backend';
import { createSchool } from './support/school';
import { REJECTED_DOMAIN, setUpSmtpServer } from './support/smtpServer';

jest.mock('firebase-functions/logger');

const { smtp, emails } = setUpSmtpServer();
const emailBackend = createBackend({ smtp });

test('createInviteCode stores the role, uses and validity', async () => {
  const { schoolId, admin } = await createSchool();

  const { code } = await admin.call('createInviteCode', {
    role: 'staff',
    validDays: 7,
    maxUses: 3,
  });

  const invite = await readDocument('inviteCodes', code);
  expect(invite).toMatchObject({
    schoolId,
    code,
    role: 'staff',
    maxUses: 3,
    uses: 0,
    revoked: false,
  });
  expect(invite.expiresAt.toMillis() - invite.createdAt.toMillis()).toBe(7 * 86_400_000);
});

test('revokeInviteCode makes the code unusable', async () => {
  const { admin, addInvite } = await createSchool();
  const code = await addInvite();

  await admin.call('revokeInviteCode', { code });

  expect(await getOutcome(redeemCode(signIn(), code))).toBe('codeExpired');
});

test('getServerFeatures reports whether SMTP is configured', async () => {
  expect(await signIn().call('getServerFeatures', null)).toEqual({ hasEmail: false });
  expect(await signIn().call('getServerFeatures', null, emailBackend)).toEqual({ hasEmail: true });
});

describe('emailInviteCode', () => {
  async function emailInvite({
    recipients = ['ana@cedar.test'],
    backend = emailBackend,
    invite = {},
  }) {
    const { admin, addInvite } = await createSchool();
    const code = await addInvite(invite);
    const outcome = await getOutcome(admin.call('emailInviteCode', { code, recipients }, backend));
    return { code, outcome };
  }

  test('sends one message to each distinct address', async () => {
    await emailInvite({ recipients: ['ana@cedar.test', ' ANA@cedar.test', 'ben@cedar.test'] });
    expect(emails.map(({ recipients }) => recipients).sort()).toEqual([
      ['ana@cedar.test'],
      ['ben@cedar.test'],
    ]);
  });

  test('names the school and the code', async () => {
    const { code } = await emailInvite({});
    expect(emails[0].subject).toBe('Join Maple Grove Elementary on Stepbell');
    expect(emails[0].text).toContain(formatCode(code));
  });

  test('states the expiry in the school’s time zone', async () => {
    await emailInvite({ invite: { expiresAt: Date.UTC(2099, 0, 1, 2) } });
    expect(emails[0].text).toMatch(/December 31, 2098 at 9:00\sPM/);
  });

  test('refuses a revoked code', async () => {
    expect(await emailInvite({ invite: { revoked: true } })).toMatchObject({
      outcome: 'codeExpired',
    });
  });

  test('is unavailable without SMTP settings', async () => {
    expect(await emailInvite({ backend: createBackend({}) })).toMatchObject({
      outcome: 'emailUnavailable',
    });
  });

  test('reports a rejected address', async () => {
    expect(await emailInvite({ recipients: [`ana@${REJECTED_DOMAIN}`] })).toMatchObject({
      outcome: 'emailFailed',
    });
  });

  test('does not send credentials to a server without TLS', async () => {
    const backend = createBackend({ smtp: { ...smtp, auth: { user: 'user', pass: 'password' } } });
    expect(await emailInvite({ backend })).toMatchObject({ outcome: 'emailFailed' });
  });
});
