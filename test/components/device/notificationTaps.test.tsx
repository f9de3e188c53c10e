import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NotificationTapListener } from '@/components/notifications/NotificationTapListener';
import { PushListener } from '@/components/notifications/PushListener';
import { startDeviceSchedule } from '@/services/deviceSchedule/deviceSchedule';
import { setEnvironment } from '@/services/environment';
import {
  advancePastDebounce,
  emitAppState,
  MONDAY_MORNING,
  signInTeacher,
  TUESDAY_SLOTS,
} from '@/test/support/deviceSchedule';
import { notificationCenter, PERMISSIONS, tapNotification } from '@/test/support/fakeNotifications';
import { renderWithUi } from '@/test/support/renderWithUi';

const LESSON_ROUTE_TEXT = `LessonDetail 2026-09-15 ${TUESDAY_SLOTS[0].id}`;
const ANNOUNCEMENT_PAYLOAD = {
  title: 'New announcement',
  body: 'Meeting about Mina Kang',
  target: { kind: 'announcement', announcementId: 'announcement1' },
};

const Stack = createNativeStackNavigator();
const pushChannel = { register: async () => null, onReceive: jest.fn(() => jest.fn()) };

function RouteText({ route }) {
  return <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;
}

function renderNavigator() {
  return renderWithUi(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {['Tabs', 'LessonDetail', 'AnnouncementDetail'].map((name) => (
          <Stack.Screen key={name} name={name} component={RouteText} />
        ))}
      </Stack.Navigator>
      <NotificationTapListener />
      <PushListener />
    </>,
  );
}

function tapFirstReminder() {
  const [firstRequest] = notificationCenter.pendingRequests.values();
  act(() => tapNotification(firstRequest));
}

function receivePush(payload) {
  const [handler] = pushChannel.onReceive.mock.lastCall;
  return act(() => handler(payload));
}

beforeAll(() => {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  setEnvironment({ settings: { firebase: {} }, services: { pushChannel } });
  startDeviceSchedule();
});

beforeEach(async () => {
  Object.assign(notificationCenter, { permission: PERMISSIONS.granted, deliveredRequests: [] });
  signInTeacher();
  await emitAppState('active');
  await advancePastDebounce();
});

test('tapping a reminder opens its lesson', () => {
  renderNavigator();
  tapFirstReminder();
  expect(screen.getByText(LESSON_ROUTE_TEXT)).toBeOnTheScreen();
});

test('a handled tap is not repeated when the navigator mounts again', () => {
  tapFirstReminder();
  renderNavigator().unmount();
  renderNavigator();
  expect(screen.queryByText(LESSON_ROUTE_TEXT)).toBeNull();
});

test('acceptance 9: a push becomes a system notification that opens the announcement', async () => {
  renderNavigator();
  await receivePush(ANNOUNCEMENT_PAYLOAD);
  act(() => tapNotification(notificationCenter.deliveredRequests[0]));
  expect(screen.getByText('AnnouncementDetail announcement1')).toBeOnTheScreen();
});

test("a system notification omits a student's name from an announcement's title", async () => {
  renderNavigator();
  await receivePush(ANNOUNCEMENT_PAYLOAD);
  expect(notificationCenter.deliveredRequests).toMatchObject([
    { content: { body: 'Meeting about …' } },
  ]);
});

test('a push becomes a toast when notifications are denied', async () => {
  notificationCenter.permission = PERMISSIONS.denied;
  await emitAppState('active');
  renderNavigator();
  await receivePush(ANNOUNCEMENT_PAYLOAD);
  expect(screen.getByText('Meeting about Mina Kang')).toBeOnTheScreen();
});
