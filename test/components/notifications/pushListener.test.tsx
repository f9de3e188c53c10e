import { act, screen } from '@testing-library/react-native';

import { PushListener } from '@/components/notifications/PushListener';
import { setEnvironment } from '@/services/environment';
import type { PushReceiver } from '@/services/pushChannel';
import { buildNotificationPref } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';
import { setDocuments } from '@/test/support/syncStore';

const mockSaveEdit = jest.fn();

jest.mock('@/hooks/data/useEdits', () => ({ useEdits: () => ({ saveEdit: mockSaveEdit }) }));

async function renderListener(pushToken: string | null) {
  const onReceive = jest.fn<() => void, Parameters<PushReceiver['onReceive']>>(() => jest.fn());
  const pushChannel = { register: async () => pushToken, onReceive };
  setEnvironment({ settings: { firebase: {} }, services: { pushChannel } });
  renderWithUi(<PushListener />);
  await act(pushChannel.register);
  return pushChannel;
}

function setStoredToken(pushToken: string) {
  setDocuments('notificationPrefs', [buildNotificationPref({ pushToken })]);
}

beforeEach(() => {
  mockSaveEdit.mockClear();
  startMemberSession();
});

test('a new token is written over the default preferences', async () => {
  await renderListener('token1');
  expect(mockSaveEdit.mock.lastCall[0].change).toMatchObject({
    base: { changes: true, announcements: true, classStart: false, leadMinutes: 10 },
    fields: { pushToken: 'token1' },
  });
});

test('a channel without a token writes nothing', async () => {
  await renderListener(null);
  expect(mockSaveEdit).not.toHaveBeenCalled();
});

test('a token that another device stores later is not overwritten', async () => {
  setStoredToken('token1');
  await renderListener('token1');
  await act(async () => setStoredToken('token2'));
  expect(mockSaveEdit).not.toHaveBeenCalled();
});

test('a timetable message is shown as a pressable notice', async () => {
  const { onReceive } = await renderListener(null);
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
