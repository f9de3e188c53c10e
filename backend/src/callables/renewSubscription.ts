import { isSubscriptionActive } from '@/lib/access';
import type { CallableInput, CallableOutput } from '@/types/callables';

import { ADMINS, authorizeCaller } from '../authorization';
import { updateServerFields } from '../database/writes';
import { RefusalError } from '../refusal';
import {
  consumeSubscriptionCode,
  findSubscriptionCode,
  isSubscriptionCodeUsable,
} from '../subscriptionCodes';
import { runCodeAttempt } from './codeAttempts';

export function renewSubscription(
  callerId: string,
  input: CallableInput<'renewSubscription'>,
): Promise<CallableOutput<'renewSubscription'>> {
  return runCodeAttempt(callerId, async (transaction) => {
    const policy = { ...ADMINS, allowsExpiredSubscription: true };
    const { school } = await authorizeCaller(transaction, callerId, policy);
    const code = await findSubscriptionCode(transaction, input.code);
    if (!code) return null;

    const result = { subscriptionEndsAt: code.endsAt, seatLimit: code.seatLimit };
    const isReplay =
      code.schoolId === school.id &&
      code.endsAt === school.subscriptionEndsAt &&
      code.seatLimit === school.seatLimit &&
      isSubscriptionActive(school, Date.now());
    if (isReplay) return result;

    if (!isSubscriptionCodeUsable(code)) throw new RefusalError('codeExpired');
    if (code.endsAt < school.subscriptionEndsAt) throw new RefusalError('renewalEndsEarlier');
    if (code.seatLimit < school.seatCount) throw new RefusalError('tooFewSeats');

    const subscriptionFields = consumeSubscriptionCode(transaction, code, school.id);
    updateServerFields(transaction, 'schools', school.id, subscriptionFields);
    return result;
  });
}
