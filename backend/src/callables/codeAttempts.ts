import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { LIMITS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { EpochMillis } from '@/types/primitives';

import { runTransaction } from '../database/transactions';
import { RefusalError } from '../refusal';

const WINDOW_MS = LIMITS.failedRedeemWindowMinutes * MINUTE_MS;

export function getAttemptsReference(userId: string): DocumentReference {
  return getFirestore().collection('redeemAttempts').doc(userId);
}

/**
 * Runs `attempt` under the caller's limit on wrong codes. `attempt` returns null for an unknown
 * code instead of throwing, so that the transaction commits the recorded failure.
 */
export async function runCodeAttempt<Result>(
  callerId: string,
  attempt: (transaction: Transaction) => Promise<Result | null>,
): Promise<Result> {
  const reference = getAttemptsReference(callerId);

  const result = await runTransaction(async (transaction) => {
    const failureTimes: EpochMillis[] =
      (await transaction.get(reference)).get('failureTimes') ?? [];
    const now = Date.now();
    const recentTimes = failureTimes.filter((time) => now - time < WINDOW_MS);
    if (recentTimes.length >= LIMITS.failedRedeemCount) throw new RefusalError('tooManyAttempts');

    const attemptResult = await attempt(transaction);
    if (attemptResult === null) transaction.set(reference, { failureTimes: [...recentTimes, now] });
    return attemptResult;
  });

  if (result === null) throw new RefusalError('codeNotFound');
  return result;
}
