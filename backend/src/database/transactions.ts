import { getFirestore, type Timestamp, type Transaction } from 'firebase-admin/firestore';

/** Above the SDK's default of 5, because a whole staff meeting may redeem one code at once. */
const MAX_ATTEMPT_COUNT = 10;

export function runTransaction<Result>(
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(operation, { maxAttempts: MAX_ATTEMPT_COUNT });
}

/** Reads a consistent snapshot without taking locks. `readTime` defaults to the present. */
export function runReadOnlyTransaction<Result>(
  operation: (transaction: Transaction) => Promise<Result>,
  readTime?: Timestamp,
): Promise<Result> {
  return getFirestore().runTransaction(operation, { readOnly: true, readTime });
}
