import * as v from 'valibot';

import { renewalFormSchema } from '@/lib/members/renewalForm';
import { summarizeSubscription } from '@/lib/members/subscription';
import { buildSchool } from '@/test/support/builders';
import { getFieldErrors } from '@/test/support/fieldErrors';

const school = buildSchool({
  timeZone: 'Asia/Seoul',
  subscriptionEndsAt: Date.parse('2026-12-01T08:00+09:00'),
});

test.each([
  ['2026-10-31T23:59+09:00', 'active', 31],
  ['2026-11-01T00:00+09:00', 'endingSoon', 30],
  ['2026-12-01T07:59+09:00', 'endingSoon', 0],
  ['2026-12-01T08:00+09:00', 'expired', 0],
])('at %s the state is %s with %i days left', (now, state, remainingDayCount) => {
  expect(summarizeSubscription(school, Date.parse(now))).toMatchObject({
    state,
    remainingDayCount,
  });
});

test('the status "expired" overrides a future end date', () => {
  const summary = summarizeSubscription(
    { ...school, subscriptionStatus: 'expired' },
    Date.parse('2026-09-01'),
  );
  expect(summary.state).toBe('expired');
});

test('a renewal code is normalized', () => {
  expect(v.parse(renewalFormSchema, { code: ' abcd efgh-jkmn–2345 ' }).code).toBe(
    'ABCDEFGHJKMN2345',
  );
});

test('an invitation code is refused as a renewal code', () => {
  expect(getFieldErrors(renewalFormSchema, { code: 'ABCD-2345' }).code).toContain('16');
});
