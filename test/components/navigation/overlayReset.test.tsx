import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useOverlayReset } from '@/app/navigation/useOverlayReset';
import { Sheet } from '@/components/ui/Sheet';
import { useSchool, useSessionStatus } from '@/hooks/session/useSession';
import { useDialog } from '@/hooks/ui/useDialog';
import { sessionStore } from '@/services/session/sessionStore';
import { buildMembership } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';
import { setDocuments } from '@/test/support/syncStore';

function SchoolName() {
  return <Text>{useSchool().name}</Text>;
}

function MemberScreen() {
  const { confirm } = useDialog();
  useOverlayReset();
  return (
    <Sheet title="Mina Kang" onClose={jest.fn()}>
      <SchoolName />
      <Text onPress={() => confirm({ title: 'Archive Mina Kang?', confirmLabel: 'Yes' })}>
        Archive
      </Text>
    </Sheet>
  );
}

function SessionSwitch() {
  return useSessionStatus() === 'member' ? <MemberScreen /> : <Text>Guest screen</Text>;
}

beforeEach(() => {
  startMemberSession();
  renderWithUi(<SessionSwitch />);
});

test('a removal while a sheet reads the school shows the guest screen', () => {
  act(() => {
    setDocuments('memberships', [buildMembership({ status: 'removed' })]);
    setDocuments('schools', []);
  });
  expect(screen.getByText('Guest screen')).toBeOnTheScreen();
});

test('a sign-out closes an open dialog', () => {
  fireEvent.press(screen.getByText('Archive'));
  act(() => sessionStore.setState({ account: null }));
  expect(screen.queryByText('Archive Mina Kang?')).toBeNull();
});
