import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import {
  buildMembership,
  buildNotificationPref,
  buildSchool,
  buildSlot,
  buildStudent,
} from './builders';
import { buildScheduleData } from './schedules';
import { setSignedInState } from './syncStore';

export const MONDAY_MORNING = Date.parse('2026-09-14T07:00Z');
export const TUESDAY_SLOTS = [
  buildSlot({ weekday: 2, period: 1, subject: 'Reading', room: 'Room 104' }),
  buildSlot({ weekday: 2, period: 2, subject: 'Math', room: 'Room 106' }),
];

/** Signs in a teacher who has `TUESDAY_SLOTS` and reminders 10 minutes before each. */
export function signInTeacher(overrides = {}) {
  setSignedInState('teacher1', {
    ...buildScheduleData({ students: [buildStudent()], slots: TUESDAY_SLOTS }),
    schools: [buildSchool({ timeZone: 'UTC' })],
    memberships: [buildMembership()],
    notificationPrefs: [buildNotificationPref()],
    ...overrides,
  });
}

/** Requires fake timers. */
export function advancePastDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

export function emitAppState(appState: AppStateStatus) {
  return act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener(appState);
    await jest.advanceTimersByTimeAsync(0);
  });
}
