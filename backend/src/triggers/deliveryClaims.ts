import { getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/constants/time';

/** Longer than the seven days for which Cloud Functions may redeliver an event. */
const CLAIM_TTL_MS = 8 * DAY_MS;

/** Triggers fire at least once. Resolves to true only for the first call with `deliveryId`. */
export async function claimDelivery(schoolId: string, deliveryId: string): Promise<boolean> {
  const expiresAt = Timestamp.fromMillis(Date.now() + CLAIM_TTL_MS);
  try {
    await getFirestore()
      .collection('deliveryClaims')
      .doc(deliveryId)
      .create({ schoolId, expiresAt });
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
