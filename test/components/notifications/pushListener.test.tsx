import { act, screen } from '@testing-library/react-native';

import { PushListener } from '@/components/notifications/PushListener';
import { setEnvironment } from '@/services/environment';
import type { PushReceiver } from '@/services/pushChannel';
import { registerDevice } from '@/services/session/pushRegistration';
import { syncStore } from '@/services/sync/syncStore';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';

jest.mock('@/services/session/pushRegistration', () => ({ registerDevice: jest.fn() }));

function renderListener() {
  const onReceive = jest.fn<() => void, Parameters<PushReceiver['onReceive']>>(() => jest.fn());
  const pushChannel = { register: jest.fn(), unregister: jest.fn(), onReceive };
  setEnvironment({ settings: { firebase: {} }, services: { pushChannel } });
  renderWithUi(<PushListener />);
  return pushChannel;
}

beforeEach(() => {
  jest.clearAllMocks();
  startMemberSession();
});

test('the device is registered once it is online', () => {
  syncStore.setState({ isOffline: true });
  renderListener();
  expect(registerDevice).not.toHaveBeenCalled();

  act(() => syncStore.setState({ isOffline: false }));

  expect(registerDevice).toHaveBeenCalledWith('teacher1');
});

test('a timetable message is shown as a pressable notice', async () => {
  const { onReceive } = renderListener();
  const target = { kind: 'timetable', timetableId: 'timetable1' } as const;
  await act(async () =>
    onReceive.mock.lastCall?.[0]({
      title: 'Schedule changed',
      body: 'One lesson changed.',
      target,
    }),
  );
  expect(screen.getByRole('button', { name: /Schedule changed/ })).toBeOnTheScreen();
});
