import { startDeviceSchedule } from '@/services/deviceSchedule/deviceSchedule';
import { sessionStore } from '@/services/session/sessionStore';
import { buildGoal, buildMembership, buildNotificationPref } from '@/test/support/builders';
import {
  advancePastDebounce,
  emitAppState,
  MONDAY_MORNING,
  signInTeacher,
  TUESDAY_SLOTS,
} from '@/test/support/deviceSchedule';
import {
  fakeNotificationsModule,
  notificationCenter,
  PERMISSIONS,
} from '@/test/support/fakeNotifications';
import { buildDayOff, buildPeriodTimes } from '@/test/support/schedules';
import { setDocuments } from '@/test/support/syncStore';

const { scheduleNotificationAsync } = fakeNotificationsModule;

function listPendingTimes() {
  const requests = [...notificationCenter.pendingRequests.values()];
  return requests.map(({ trigger }) => new Date(trigger.date).toISOString().slice(5, 16)).sort();
}

beforeAll(() => {
  jest.useFakeTimers();
  startDeviceSchedule();
});

beforeEach(async () => {
  jest.setSystemTime(MONDAY_MORNING);
  notificationCenter.permission = PERMISSIONS.granted;
  signInTeacher();
  await emitAppState('active');
  await advancePastDebounce();
  scheduleNotificationAsync.mockClear();
});

test('schedules a notification for each lesson', () => {
  expect(listPendingTimes()).toEqual(['09-15T08:50', '09-15T09:40']);
});

test.each([
  ["Tuesday's period 2 is deleted", 'slots', TUESDAY_SLOTS.slice(0, 1), ['09-15T08:50']],
  [
    'period 1 moves to 08:00',
    'periodTimes',
    buildPeriodTimes('08:00-08:40 09:50-10:30'),
    ['09-15T07:50', '09-15T09:40'],
  ],
  ['Tuesday becomes a day off', 'calendarDays', [buildDayOff('2026-09-15')], []],
  [
    'the lead time changes',
    'notificationPrefs',
    [buildNotificationPref({ leadMinutes: 5 })],
    ['09-15T08:55', '09-15T09:45'],
  ],
  [
    'reminders are turned off',
    'notificationPrefs',
    [buildNotificationPref({ classStart: false })],
    [],
  ],
  ['the member is removed', 'memberships', [buildMembership({ status: 'removed' })], []],
])('reschedules when %s', async (_description, collection, documents, expectedTimes) => {
  setDocuments(collection, documents);
  await advancePastDebounce();
  expect(listPendingTimes()).toEqual(expectedTimes);
});

test('a return to the foreground reschedules without duplicates', async () => {
  await emitAppState('active');
  await advancePastDebounce();
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(listPendingTimes()).toHaveLength(2);
});

test('a return to the foreground moves the 7-day window', async () => {
  jest.setSystemTime(Date.parse('2026-09-17T07:00Z'));
  await emitAppState('active');
  await advancePastDebounce();
  expect(listPendingTimes()).toEqual(['09-22T08:50', '09-22T09:40']);
});

test('consecutive changes cause one update', async () => {
  setDocuments('slots', [...TUESDAY_SLOTS]);
  await jest.advanceTimersByTimeAsync(500);
  setDocuments('slots', TUESDAY_SLOTS.slice(0, 1));
  await advancePastDebounce();
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a change to an unrelated collection causes no update', async () => {
  setDocuments('goals', [buildGoal()]);
  await advancePastDebounce();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a debounced update runs immediately when the app enters the background', async () => {
  setDocuments('slots', TUESDAY_SLOTS.slice(0, 1));
  await emitAppState('background');
  expect(listPendingTimes()).toEqual(['09-15T08:50']);
});

test('sign-out cancels the reminders and a debounced update', async () => {
  setDocuments('slots', TUESDAY_SLOTS.slice(0, 1));
  sessionStore.setState({ account: null });
  await advancePastDebounce();
  expect(listPendingTimes()).toEqual([]);
});

test('sign-out during a native write leaves no reminder', async () => {
  setDocuments('slots', TUESDAY_SLOTS.slice(0, 1));
  jest.advanceTimersByTime(1_000);
  sessionStore.setState({ account: null });
  await advancePastDebounce();
  expect(listPendingTimes()).toEqual([]);
});

test('sign-out dismisses delivered notifications', async () => {
  notificationCenter.deliveredRequests.push({ content: { title: 'Reading' } });
  sessionStore.setState({ account: null });
  await advancePastDebounce();
  expect(notificationCenter.deliveredRequests).toEqual([]);
});
