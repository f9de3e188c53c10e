import { randomUUID } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { DEFAULT_NOTIFICATION_PREFS } from '@/constants/notificationPrefs';
import { getNextRevision } from '@/lib/documents/metadata';
import type { CallableInput } from '@/types/callables';

import { encodeFields } from '../database/encoding';
import { findDocument, getReference } from '../database/reads';
import { runTransaction } from '../database/transactions';

/** A token identifies one device, so it belongs only to the account that registered it last. */
export function registerPushToken(
  callerId: string,
  { token }: CallableInput<'registerPushToken'>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const prefs = await findDocument(transaction, 'notificationPrefs', callerId);
    if (prefs?.pushToken === token) return;
    await clearToken(transaction, token);

    const reference = getReference('notificationPrefs', callerId);
    if (prefs) {
      transaction.update(reference, encodeFields({ pushToken: token }));
    } else {
      const metadata = { ...getNextRevision(null, randomUUID()), deleted: false };
      const fields = { ...DEFAULT_NOTIFICATION_PREFS, userId: callerId, pushToken: token };
      transaction.set(reference, encodeFields({ ...metadata, ...fields }));
    }
  });
}

export function unregisterPushToken(
  _callerId: string,
  { token }: CallableInput<'unregisterPushToken'>,
): Promise<void> {
  return runTransaction((transaction) => clearToken(transaction, token));
}

async function clearToken(transaction: Transaction, token: string): Promise<void> {
  const { docs } = await transaction.get(
    getFirestore().collection('notificationPrefs').where('pushToken', '==', token),
  );
  for (const { ref } of docs) transaction.update(ref, encodeFields({ pushToken: null }));
}
