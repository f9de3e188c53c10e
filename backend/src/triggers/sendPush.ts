import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import { getFirestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/services/pushChannel';
import type { PushPayload } from '@/types/push';

import { getReference } from '../database/reads';
import { claimDelivery } from './deliveryClaims';

interface PushRequest {
  schoolId: string;
  deliveryId: string;
  userIds: string[];
  /** The notification preference that disables this push. */
  preference: 'announcements' | 'changes';
  payload: PushPayload;
}

/** Sends at most once per `deliveryId`. A user without stored preferences receives every push. */
export async function sendPush(
  pushSender: PushSender,
  { schoolId, deliveryId, userIds, preference, payload }: PushRequest,
): Promise<void> {
  if (userIds.length === 0) return;
  const preferences = await getFirestore().getAll(
    ...userIds.map((userId) => getReference('notificationPrefs', userId)),
  );
  const optedOutIds = preferences
    .filter((snapshot) => snapshot.get(preference) === false)
    .map((snapshot) => snapshot.id);
  const recipientIds = difference(uniq(userIds), optedOutIds);

  if (recipientIds.length > 0 && (await claimDelivery(schoolId, deliveryId))) {
    await pushSender.send(recipientIds, payload);
  }
}
