import { fireEvent, screen } from '@testing-library/react-native';

import { LinkAccountSheet } from '@/components/staff/detail/LinkAccountSheet';
import { StaffNameSheet } from '@/components/staff/StaffNameSheet';
import { buildMembership, buildStaff } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';

jest.mock('@/services/firebase/callables', () => ({ callFunction: jest.fn() }));

const memberships = [
  buildMembership({ role: 'admin' }),
  buildMembership({ userId: 'aide1', displayName: 'Rosa Díaz', role: 'staff' }),
];
const rosa = buildStaff({ name: 'Rosa Diaz' });

test('a new staff member can take the name of an unlinked account', async () => {
  startMemberSession({ memberships });
  renderWithUi(<StaffNameSheet onClose={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Rosa Díaz' }));
  expect(await screen.findByDisplayValue('Rosa Díaz')).toBeOnTheScreen();
});

test('a name that is already on the staff list is not suggested', () => {
  startMemberSession({ memberships, staff: [rosa] });
  renderWithUi(<StaffNameSheet onClose={jest.fn()} />);
  expect(screen.queryByRole('button', { name: 'Rosa Díaz' })).toBeNull();
});

test('Link account preselects the unlinked account with the same name', () => {
  startMemberSession({ memberships, staff: [rosa] });
  renderWithUi(<LinkAccountSheet staff={rosa} onClose={jest.fn()} />);
  expect(screen.getByRole('radio', { name: 'Rosa Díaz' })).toBeChecked();
});

test('Link account does not preselect an account with another name', () => {
  const sam = buildStaff({ name: 'Sam Okafor' });
  startMemberSession({ memberships, staff: [sam] });
  renderWithUi(<LinkAccountSheet staff={sam} onClose={jest.fn()} />);
  expect(screen.getByRole('radio', { name: 'No account' })).toBeChecked();
});
