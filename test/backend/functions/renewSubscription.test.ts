import { Timestamp } from 'firebase-admin/firestore';

import { getOutcome, mintCode, readDocument, redeemCode, signIn } from './support/backend';
import { createSchool } from './support/school';

const renew = (admin, code) => admin.call('renewSubscription', { code });

test('reactivates an expired school with the code’s seats and end date', async () => {
  const { schoolId, admin } = await createSchool({
    name: 'Oak Park',
    subscriptionStatus: 'expired',
  });
  const endsAt = Date.UTC(2101, 0, 1);
  const code = await mintCode({ seatLimit: 40, endsAt });

  expect(await renew(admin, code)).toEqual({ seatLimit: 40, subscriptionEndsAt: endsAt });
  expect(await readDocument('schools', schoolId)).toMatchObject({
    name: 'Oak Park',
    subscriptionStatus: 'active',
    subscriptionEndsAt: Timestamp.fromMillis(endsAt),
    subscriptionCode: code.slice(-4),
    seatLimit: 40,
    version: 1,
  });
});

test('accepts a repeated call', async () => {
  const { admin } = await createSchool();
  const code = await mintCode();
  const firstResult = await renew(admin, code);
  expect(await renew(admin, code)).toEqual(firstResult);
});

test('consumes the code', async () => {
  const code = await mintCode();
  await renew((await createSchool()).admin, code);
  expect(await getOutcome(renew((await createSchool()).admin, code))).toBe('codeExpired');
});

test.each([
  ['tooFewSeats', { seatLimit: 1 }],
  ['renewalEndsEarlier', { endsAt: Date.UTC(2098, 0, 1) }],
])('leaves the code unused after the refusal %s', async (reason, terms) => {
  const { admin } = await createSchool();
  const code = await mintCode(terms);

  expect(await getOutcome(renew(admin, code))).toBe(reason);
  expect(await getOutcome(redeemCode(signIn(), code))).toBe('accepted');
});
