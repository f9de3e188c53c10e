import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/services/pushChannel';
import type { PushPayload } from '@/types/push';

import { getInboxPath, MESSAGE_COLLECTION } from './inbox';

/** Stores each message in the Firestore emulator, where the local receiver reads it. */
export const localPushSender: PushSender = {
  async send(userIds: string[], payload: PushPayload): Promise<void> {
    const firestore = getFirestore();
    const message = { payload: JSON.stringify(payload), sentAt: FieldValue.serverTimestamp() };
    await Promise.all(
      userIds.map((userId) =>
        firestore.doc(getInboxPath(userId)).collection(MESSAGE_COLLECTION).add(message),
      ),
    );
  },
};
