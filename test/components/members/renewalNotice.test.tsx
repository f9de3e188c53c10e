import { screen } from '@testing-library/react-native';

import { RenewalNotice } from '@/components/subscription/RenewalNotice';
import { buildSchool } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';

function renderNotice(endDate: string) {
  const subscriptionEndsAt = Date.parse(`${endDate}T23:59Z`);
  startMemberSession({ schools: [buildSchool({ timeZone: 'UTC', subscriptionEndsAt })] });
  renderWithUi(<RenewalNotice />);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-10-01T09:00Z') }));

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-10-31', /ends in 30 days/],
  ['2026-10-02', /ends tomorrow/],
  ['2026-10-01', /ends today/],
])('an end date of %s shows %s', (endDate, expectedText) => {
  renderNotice(endDate);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an end date in 31 days shows no notice', () => {
  renderNotice('2026-11-01');
  expect(screen.queryByText('Renew')).toBeNull();
});
