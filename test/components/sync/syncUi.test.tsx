import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { PendingChangesScreen } from '@/app/school/PendingChangesScreen';
import { SignOutLink } from '@/components/auth/SignOutLink';
import { RefusalToast } from '@/components/sync/RefusalToast';
import { SyncNoticesProvider } from '@/components/sync/SyncNoticesProvider';
import { Screen } from '@/components/ui/Screen';
import { sessionStore } from '@/services/session/sessionStore';
import { getAddressKey } from '@/services/sync/queue/writes';
import type { SyncEngine } from '@/services/sync/syncEngine';
import { INITIAL_SYNC_STATE, syncStore } from '@/services/sync/syncStore';
import type { Edit, RefusedEdit } from '@/services/sync/types';
import { buildStudent } from '@/test/support/builders';
import { renderWithUi } from '@/test/support/renderWithUi';

const mockSignOut = jest.fn();
jest.mock('@/hooks/session/useAuthActions', () => ({
  useAuthActions: () => ({ signOut: mockSignOut }),
}));
jest.mock('@/hooks/data/useWriteAccess', () => ({ useIsSubscriptionActive: () => true }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const engine = { reapplyEdit: jest.fn(), drafts: { countStoredDrafts: async () => 0 } };
const student = { ...buildStudent({ name: 'Mina' }) };
const edit: Edit = {
  id: 'edit-1',
  sequence: 1,
  summary: 'Student details',
  children: [],
  call: null,
  root: {
    collection: 'students',
    id: student.id,
    before: student,
    after: { ...student, name: 'Mina Kang' },
  },
};
const refusedEdit: RefusedEdit = {
  id: 'edit-2',
  sequence: 2,
  summary: 'Record',
  text: 'Read aloud',
  reason: 'permissionDenied',
};

function setConflict(serverFields: object) {
  const serverDocuments = { [getAddressKey(edit.root)]: { ...student, ...serverFields } };
  syncStore.setState({ edits: [edit], conflicts: [{ editIds: [edit.id], edit, serverDocuments }] });
}

function renderMemberScreen() {
  renderWithUi(
    <SyncNoticesProvider>
      <Screen title="Today" />
      <RefusalToast />
    </SyncNoticesProvider>,
  );
}

async function pressText(text: string) {
  await act(async () => fireEvent.press(screen.getByText(text)));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  syncStore.setState(INITIAL_SYNC_STATE);
  sessionStore.setState({ engine: engine as unknown as SyncEngine });
});

test('an online edit shows a banner only when it stays queued', () => {
  syncStore.setState({ edits: [edit] });
  renderMemberScreen();
  expect(screen.queryByText(/1 change/)).toBeNull();

  act(() => jest.advanceTimersByTime(8_000));

  expect(screen.getByText('Sending 1 change…')).toBeOnTheScreen();
});

test('the offline banner shows the queued count', () => {
  syncStore.setState({ edits: [edit], isOffline: true });
  renderMemberScreen();
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

test('Reload re-applies a conflict that has no overlaps', async () => {
  setConflict({ category: 'Autism' });
  renderMemberScreen();
  await pressText('Reload');
  expect(engine.reapplyEdit).toHaveBeenCalledWith(edit.id, []);
});

test('"Keep theirs" excludes that overlap from the re-applied edit', async () => {
  setConflict({ name: 'Mina K.' });
  renderWithUi(<PendingChangesScreen />);
  await pressText('Keep theirs');
  await pressText('Reload and apply');
  expect(engine.reapplyEdit).toHaveBeenCalledWith(edit.id, [`${getAddressKey(edit.root)}.name`]);
});

test('a new refusal shows the permission message', () => {
  renderMemberScreen();
  act(() => syncStore.setState({ refusedEdits: [refusedEdit] }));
  expect(screen.getByText(/don’t have permission/)).toBeOnTheScreen();
});

test('both the toast and the banner of a new refusal offer View', () => {
  renderMemberScreen();
  act(() => syncStore.setState({ refusedEdits: [refusedEdit] }));
  expect(screen.getAllByRole('button', { name: 'View' })).toHaveLength(2);
});

test('a refusal after the subscription expired names that cause', () => {
  renderMemberScreen();
  act(() =>
    syncStore.setState({
      refusedEdits: [{ ...refusedEdit, inferredReason: 'subscriptionExpired' }],
    }),
  );
  expect(screen.getByText(/subscription has ended/)).toBeOnTheScreen();
});

test('Copy writes the refused text to the clipboard', async () => {
  syncStore.setState({ refusedEdits: [refusedEdit] });
  renderWithUi(<PendingChangesScreen />);
  await pressText('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Read aloud');
});

test('sign-out with a queued edit waits for confirmation', async () => {
  syncStore.setState({ edits: [edit] });
  renderWithUi(<SignOutLink />);
  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText('Sign out and lose changes?');
  expect(mockSignOut).not.toHaveBeenCalled();

  await pressText('Sign out anyway');

  expect(mockSignOut).toHaveBeenCalledTimes(1);
});
