import { claimDelivery } from '@/backend/src/triggers/deliveryClaims';
import { SERVER_DOCUMENTS, SUBSCRIPTION_CODE } from '@/test/fixtures/format1';

import { firestore, getOutcome, readDocument, redeemCode, signIn } from './support/backend';

async function writeFixture(collectionName: string) {
  const fixture = SERVER_DOCUMENTS.find(({ collection }) => collection === collectionName);
  await firestore.doc(fixture.path).set(fixture.fields);
  return fixture;
}

test('a subscription code in format 1 can be redeemed', async () => {
  await writeFixture('subscriptionCodes');

  const { schoolId } = await redeemCode(signIn(), SUBSCRIPTION_CODE);

  expect(await readDocument('schools', schoolId)).toMatchObject({
    name: 'Birch School',
    seatLimit: 10,
  });
});

test('a wrong code replaces an expired failure in format 1', async () => {
  const { id: userId, fields } = await writeFixture('redeemAttempts');

  expect(await getOutcome(redeemCode(signIn(userId), 'AAAAAAAA'))).toBe('codeNotFound');

  const { failureTimes } = await readDocument('redeemAttempts', userId);
  expect(failureTimes).toHaveLength(1);
  expect(failureTimes).not.toEqual(fields.failureTimes);
});

test('a delivery claim in format 1 prevents a second delivery', async () => {
  const { id: deliveryId, fields } = await writeFixture('deliveryClaims');

  expect(await claimDelivery(fields.schoolId, deliveryId)).toBe(false);
});
