import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { isSubscriptionActive } from '@/lib/access';
import { getCodeKind, getInviteCodeState, normalizeCode } from '@/lib/codes';
import { getFormerMemberId } from '@/lib/documents/ids';
import { getNextRevision } from '@/lib/documents/metadata';
import type { CallableInput, CallableOutput } from '@/types/callables';

import { findActiveMembership } from '../database/memberships';
import { findDocument } from '../database/reads';
import {
  setDocument,
  updateDocument,
  updateServerFields,
  writeTombstone,
} from '../database/writes';
import { RefusalError } from '../refusal';
import {
  consumeSubscriptionCode,
  findSubscriptionCode,
  isSubscriptionCodeUsable,
} from '../subscriptionCodes';
import { runCodeAttempt } from './codeAttempts';

type RedeemRequest = CallableInput<'redeemCode'> & { userId: string };
type RedeemResult = CallableOutput<'redeemCode'>;

export function redeemCode(
  callerId: string,
  input: CallableInput<'redeemCode'>,
): Promise<RedeemResult> {
  const request = { ...input, userId: callerId };
  const redeem = getCodeKind(input.code) === 'invite' ? joinSchool : createSchool;
  return runCodeAttempt(callerId, (transaction) => redeem(transaction, request));
}

async function joinSchool(
  transaction: Transaction,
  request: RedeemRequest,
): Promise<RedeemResult | null> {
  const invite = await findDocument(transaction, 'inviteCodes', normalizeCode(request.code));
  if (!invite) return null;
  const { schoolId, role } = invite;
  const previousResult = await findPreviousResult(transaction, request.userId, schoolId);
  if (previousResult) return previousResult;

  const [school, formerMember] = await Promise.all([
    findDocument(transaction, 'schools', schoolId),
    findDocument(transaction, 'formerMembers', getFormerMemberId(schoolId, request.userId)),
  ]);
  const now = Date.now();
  const predatesDeparture = formerMember !== null && invite.createdAt <= formerMember.leftAt;
  if (!school || predatesDeparture || getInviteCodeState(invite, now) !== 'active') {
    throw new RefusalError('codeExpired');
  }
  if (!isSubscriptionActive(school, now)) throw new RefusalError('subscriptionExpired');
  if (school.seatCount >= school.seatLimit) throw new RefusalError('seatLimitReached');

  updateDocument(transaction, 'inviteCodes', invite, { uses: invite.uses + 1 });
  updateServerFields(transaction, 'schools', schoolId, { seatCount: school.seatCount + 1 });
  if (formerMember) writeTombstone(transaction, 'formerMembers', formerMember);
  createMembership(transaction, request, { schoolId, role });
  return { schoolId, role };
}

async function createSchool(
  transaction: Transaction,
  request: RedeemRequest,
): Promise<RedeemResult | null> {
  const code = await findSubscriptionCode(transaction, request.code);
  if (!code) return null;
  const previousResult = await findPreviousResult(transaction, request.userId, code.schoolId);
  if (previousResult) return previousResult;
  if (!isSubscriptionCodeUsable(code)) throw new RefusalError('codeExpired');

  const schoolId = randomUUID();
  setDocument(transaction, 'schools', schoolId, {
    ...consumeSubscriptionCode(transaction, code, schoolId),
    ...getNextRevision(null, randomUUID()),
    schoolId,
    name: code.schoolName,
    timeZone: request.timeZone,
    seatCount: 1,
    createdAt: Date.now(),
  });
  createMembership(transaction, request, { schoolId, role: 'admin' });
  return { schoolId, role: 'admin' };
}

/** Makes a repeated redemption a no-op, and refuses a member of any school but `schoolId`. */
async function findPreviousResult(
  transaction: Transaction,
  userId: string,
  schoolId: string | null,
): Promise<RedeemResult | null> {
  const membership = await findActiveMembership(transaction, userId);
  if (!membership) return null;
  if (membership.schoolId !== schoolId) throw new RefusalError('alreadyMember');
  return { schoolId, role: membership.role };
}

function createMembership(
  transaction: Transaction,
  { userId, displayName }: RedeemRequest,
  { schoolId, role }: RedeemResult,
): void {
  setDocument(transaction, 'memberships', userId, {
    schoolId,
    userId,
    displayName,
    role,
    status: 'active',
    staffId: null,
    joinedAt: Date.now(),
  });
}
