import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { startDeviceSchedule } from '@/services/deviceSchedule/deviceSchedule';
import { sessionStore } from '@/services/session/sessionStore';
import { INITIAL_SYNC_STATE, syncStore } from '@/services/sync/syncStore';
import { STORAGE_PREFIX } from '@/services/sync/userStorage';
import { buildMembership } from '@/test/support/builders';
import {
  advancePastDebounce,
  emitAppState,
  MONDAY_MORNING,
  signInTeacher,
} from '@/test/support/deviceSchedule';
import { notificationCenter } from '@/test/support/fakeNotifications';
import { appGroupDefaults } from '@/test/support/fakeWidgetModules';
import { buildPeriodTimes } from '@/test/support/schedules';
import { setDocuments, setSignedInState } from '@/test/support/syncStore';

jest.mock('expo-constants', () => ({ expoConfig: require('@/app.config').default }));

const RETAINED_STATE = { reminderCount: 2, hasSnapshot: true };
const CLEARED_STATE = { reminderCount: 0, hasSnapshot: false };

async function readStoredSnapshot() {
  const json =
    Platform.OS === 'ios'
      ? appGroupDefaults.get('group.app.stepbell/widgetSnapshot')
      : await AsyncStorage.getItem(`${STORAGE_PREFIX}widgetSnapshot`);
  return JSON.parse(json ?? 'null');
}

async function readDeviceState() {
  await advancePastDebounce();
  return {
    reminderCount: notificationCenter.pendingRequests.size,
    hasSnapshot: (await readStoredSnapshot()) !== null,
  };
}

beforeAll(() => {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  startDeviceSchedule();
});

beforeEach(async () => {
  signInTeacher();
  await advancePastDebounce();
});

test('moving period 1 to 08:00 rewrites the stored snapshot', async () => {
  setDocuments('periodTimes', buildPeriodTimes('08:00-08:40 09:50-10:30'));
  await advancePastDebounce();
  const { weeks } = await readStoredSnapshot();
  expect(weeks[0].days[1].slots[0]).toMatchObject({ subject: 'Reading', start: '08:00' });
});

test('closing the app retains reminders and widgets', async () => {
  await emitAppState('background');
  expect(await readDeviceState()).toEqual(RETAINED_STATE);
});

test('sign-out clears reminders and widgets', async () => {
  sessionStore.setState({ account: null });
  expect(await readDeviceState()).toEqual(CLEARED_STATE);
});

test('leaving the school clears reminders and widgets', async () => {
  setDocuments('memberships', []);
  expect(await readDeviceState()).toEqual(CLEARED_STATE);
});

describe('at a cold start, reminders and widgets', () => {
  beforeEach(() => {
    sessionStore.setState(sessionStore.getInitialState());
    syncStore.setState(INITIAL_SYNC_STATE);
  });

  test('are retained while the session is being restored', async () => {
    expect(await readDeviceState()).toEqual(RETAINED_STATE);
  });

  test('are retained while the membership is unknown', async () => {
    sessionStore.setState({ isStarting: false, account: { userId: 'teacher1' } });
    syncStore.setState({ isOffline: true });
    expect(await readDeviceState()).toEqual(RETAINED_STATE);
  });

  test('are cleared when there is no session', async () => {
    sessionStore.setState({ isStarting: false });
    expect(await readDeviceState()).toEqual(CLEARED_STATE);
  });

  test('are cleared when the member was removed', async () => {
    setSignedInState('teacher1', { memberships: [buildMembership({ status: 'removed' })] });
    expect(await readDeviceState()).toEqual(CLEARED_STATE);
  });
});
