import { listInvites } from '@/lib/members/inviteList';
import { parseRecipients, recipientsFormSchema } from '@/lib/members/recipients';
import { buildInviteCode } from '@/test/support/builders';
import { getFieldErrors } from '@/test/support/fieldErrors';

test('listInvites puts an active code before a newer revoked one', () => {
  const invites = [
    buildInviteCode({ createdAt: 2, expiresAt: 10, revoked: true }),
    buildInviteCode({ createdAt: 1, expiresAt: 10 }),
  ];
  expect(listInvites(invites, 5).map(({ state }) => state)).toEqual(['active', 'revoked']);
});

test.each([
  'ann@a.test, bo@b.test',
  ' ANN@a.test;\nbo@b.test; ann@a.test,',
  'Ann Lee <ann@a.test>, "Kim, Bo" <bo@b.test>',
  'Ann <ann@a.test> Bo <bo@b.test>',
  'ann@a.test Bo Kim <bo@b.test>',
])('parseRecipients reads both addresses from %j', (text) => {
  expect(parseRecipients(text)).toEqual(['ann@a.test', 'bo@b.test']);
});

test.each([
  ['no address', ' , ', 'Enter an e-mail address.'],
  ['a malformed address', 'ann@a.test, bo.b.test', '“bo.b.test” isn’t an e-mail address'],
  [
    '21 addresses',
    Array.from({ length: 21 }, (_, index) => `t${index}@a.test`).join(),
    '20 addresses',
  ],
])('a recipient list with %s is refused', (_description, recipients, expectedMessage) => {
  expect(getFieldErrors(recipientsFormSchema, { recipients }).recipients).toContain(
    expectedMessage,
  );
});
