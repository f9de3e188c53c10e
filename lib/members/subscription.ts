import { isSubscriptionActive } from '@/lib/access';
import { getDaysBetween } from '@/lib/time/dates';
import { getZonedDateTime, type ZonedDateTime } from '@/lib/time/zones';
import type { EpochMillis } from '@/types/primitives';
import type { School } from '@/types/school';

const RENEWAL_NOTICE_DAYS = 30;

export interface SubscriptionSummary {
  state: 'active' | 'endingSoon' | 'expired';
  /** `subscriptionEndsAt` in the school's zone. */
  end: ZonedDateTime;
  /** Calendar days in the school's zone: 0 on the end date, and negative after it. */
  remainingDayCount: number;
}

export function summarizeSubscription(school: School, now: EpochMillis): SubscriptionSummary {
  const end = getZonedDateTime(school.subscriptionEndsAt, school.timeZone);
  const remainingDayCount = getDaysBetween(getZonedDateTime(now, school.timeZone).date, end.date);
  if (!isSubscriptionActive(school, now)) return { state: 'expired', end, remainingDayCount };
  const state = remainingDayCount <= RENEWAL_NOTICE_DAYS ? 'endingSoon' : 'active';
  return { state, end, remainingDayCount };
}

export function countFreeSeats({ seatLimit, seatCount }: School): number {
  return Math.max(0, seatLimit - seatCount);
}
