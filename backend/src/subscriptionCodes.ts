import { createHash } from 'node:crypto';

import {
  type DocumentReference,
  type Firestore,
  getFirestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { formatCode, normalizeCode } from '@/lib/codes';
import type { EpochMillis } from '@/types/primitives';
import type { School } from '@/types/school';

import { generateCode } from './generateCode';

export interface SubscriptionTerms {
  schoolName: string;
  seatLimit: number;
  endsAt: EpochMillis;
}

export interface SubscriptionCode extends SubscriptionTerms {
  /** The normalized code. It is not stored: the document id is its SHA-256 hash. */
  code: string;
  /** The school that redeemed the code, or null while it is unused. */
  schoolId: string | null;
}

type SubscriptionFields = Pick<
  School,
  'subscriptionCode' | 'subscriptionStatus' | 'subscriptionEndsAt' | 'seatLimit'
>;

function getCodeReference(firestore: Firestore, code: string): DocumentReference {
  const hash = createHash('sha256').update(code).digest('hex');
  return firestore.collection('subscriptionCodes').doc(hash);
}

/** Stores a new single-use code and returns it formatted. It cannot be recovered afterwards. */
export async function mintSubscriptionCode(
  firestore: Firestore,
  { schoolName, seatLimit, endsAt }: SubscriptionTerms,
): Promise<string> {
  const code = generateCode('subscription');
  await getCodeReference(firestore, code).create({
    schoolName,
    seatLimit,
    endsAt: Timestamp.fromMillis(endsAt),
    schoolId: null,
    createdAt: Timestamp.now(),
  });
  return formatCode(code);
}

export async function findSubscriptionCode(
  transaction: Transaction,
  text: string,
): Promise<SubscriptionCode | null> {
  const code = normalizeCode(text);
  const data = (await transaction.get(getCodeReference(getFirestore(), code))).data();
  if (!data) return null;
  const { schoolName, seatLimit, endsAt, schoolId } = data;
  return { code, schoolName, seatLimit, endsAt: endsAt.toMillis(), schoolId };
}

export function isSubscriptionCodeUsable({ schoolId, endsAt }: SubscriptionCode): boolean {
  return schoolId === null && Date.now() < endsAt;
}

/** Marks the code as used by `schoolId` and returns the fields to write to that school. */
export function consumeSubscriptionCode(
  transaction: Transaction,
  { code, endsAt, seatLimit }: SubscriptionCode,
  schoolId: string,
): SubscriptionFields {
  transaction.update(getCodeReference(getFirestore(), code), { schoolId });
  return {
    subscriptionCode: code.slice(-4),
    subscriptionStatus: 'active',
    subscriptionEndsAt: endsAt,
    seatLimit,
  };
}
