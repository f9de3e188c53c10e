import { randomUUID } from 'node:crypto';

import { DEFAULT_NOTIFICATION_PREFS } from '@/constants/notificationPrefs';
import { LIMITS } from '@/constants/limits';
import { buildNotificationPref } from '@/test/support/builders';

import { getOutcome, readDocument, signIn, writeDocument } from './support/backend';

let user;
let token;

function readPrefs({ userId }) {
  return readDocument('notificationPrefs', userId);
}

beforeEach(() => {
  user = signIn();
  token = randomUUID();
});

test('a first registration creates the default preferences', async () => {
  await user.call('registerPushToken', { token });
  expect(await readPrefs(user)).toEqual({
    ...DEFAULT_NOTIFICATION_PREFS,
    pushToken: token,
    userId: user.userId,
    version: 1,
    editIds: [expect.any(String)],
    deleted: false,
    updatedAt: expect.anything(),
  });
});

test('a registration keeps the stored preferences', async () => {
  const prefs = buildNotificationPref({ userId: user.userId, changes: false });
  await writeDocument('notificationPrefs', prefs);
  await user.call('registerPushToken', { token });
  expect(await readPrefs(user)).toMatchObject({ pushToken: token, changes: false });
});

test('a token moves to the second account that registers it', async () => {
  const secondUser = signIn();
  await user.call('registerPushToken', { token });
  await secondUser.call('registerPushToken', { token });
  expect((await readPrefs(user)).pushToken).toBeNull();
  expect((await readPrefs(secondUser)).pushToken).toBe(token);
});

test('unregistering removes the token', async () => {
  await user.call('registerPushToken', { token });
  await user.call('unregisterPushToken', { token });
  expect((await readPrefs(user)).pushToken).toBeNull();
});

test('unregistering keeps the token of the user’s other device', async () => {
  await user.call('registerPushToken', { token });
  await user.call('unregisterPushToken', { token: randomUUID() });
  expect((await readPrefs(user)).pushToken).toBe(token);
});

test.each([
  [0, 'invalidArgument'],
  [LIMITS.pushTokenBytes, 'accepted'],
  [LIMITS.pushTokenBytes + 1, 'invalidArgument'],
])('a token of %i bytes is %s', async (length, expectedOutcome) => {
  const call = user.call('registerPushToken', { token: 'x'.repeat(length) });
  expect(await getOutcome(call)).toBe(expectedOutcome);
});
