import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { start } from '@/app/start';
import { startSession } from '@/services/session/startSession';
import {
  advancePastDebounce,
  MONDAY_MORNING,
  signInTeacher,
  TUESDAY_SLOTS,
} from '@/test/support/deviceSchedule';
import { notificationCenter, tapNotification } from '@/test/support/fakeNotifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'stepbell://', getLinkingURL: () => null }));
jest.mock('@/app/navigation/AreaPrefetcher', () => ({ AreaPrefetcher: () => null }));
jest.mock('@/app/plans/screens', () => {
  const { Text } = require('react-native');
  const { useRoute } = require('@react-navigation/native');
  return { LessonDetailScreen: () => <Text>{`Lesson ${useRoute().params.slotId}`}</Text> };
});
jest.mock('@/services/device/widgets/widgets', () => ({ homeScreenWidgets: null }));
jest.mock('@/services/session/startSession');

async function renderSignedInApp() {
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
  signInTeacher();
  render(<Root />);
  await screen.findByText(/Good morning/, { includeHiddenElements: true });
  await advancePastDebounce();
}

beforeAll(() => jest.useFakeTimers({ now: MONDAY_MORNING }));

beforeEach(() => {
  jest.mocked(startSession).mockClear();
  start({ settings: { firebase: {} }, services: {} });
});

test('running the entry point without a UI, as a widget update does, opens no session', () => {
  expect(startSession).not.toHaveBeenCalled();
});

test('a launch schedules the reminders', async () => {
  await renderSignedInApp();
  expect(notificationCenter.pendingRequests.size).toBe(2);
});

test('a reminder that launches the app opens its lesson', async () => {
  const target = { kind: 'lesson', date: '2026-09-15', slotId: TUESDAY_SLOTS[0].id };
  tapNotification({ content: { data: { target } } });
  await renderSignedInApp();
  expect(screen.getByText(`Lesson ${target.slotId}`)).toBeOnTheScreen();
});
