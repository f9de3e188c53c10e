import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSchoolClock, useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useUserDay } from '@/hooks/schedule/useUserDay';
import {
  buildGoal,
  buildPeriodTime,
  buildSchool,
  buildSemester,
  buildSlot,
  buildStudent,
} from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { setDocuments } from '@/test/support/syncStore';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-09-14T23:58:30+09:00') });
  startMemberSession({
    schools: [buildSchool({ timeZone: 'Asia/Seoul' })],
    semesters: [buildSemester()],
    periodTimes: [buildPeriodTime()],
    students: [buildStudent()],
  });
});

afterEach(() => {
  jest.useRealTimers();
});

test("useSchoolClock advances on the minute, in the school's zone", () => {
  const { result } = renderHook(useSchoolClock);
  act(() => jest.advanceTimersByTime(30_000));
  expect(result.current).toEqual({ date: '2026-09-14', time: '23:59' });
});

test('useSchoolClock updates on return to the foreground', () => {
  const { result } = renderHook(useSchoolClock);
  const handleAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  jest.setSystemTime(Date.parse('2026-09-15T07:00+09:00'));
  act(() => handleAppStateChange?.('active'));
  expect(result.current).toEqual({ date: '2026-09-15', time: '07:00' });
});

test('useSchoolDate does not re-render within a date', () => {
  const hookSpy = jest.fn(useSchoolDate);
  renderHook(hookSpy);
  act(() => jest.advanceTimersByTime(30_000));
  expect(hookSpy).toHaveBeenCalledTimes(1);
});

test("useSchoolDate changes at the school's midnight", () => {
  const { result } = renderHook(useSchoolDate);
  act(() => jest.advanceTimersByTime(90_000));
  expect(result.current).toBe('2026-09-15');
});

test('useSchedule returns one index to all components', () => {
  expect(renderHook(useSchedule).result.current).toBe(renderHook(useSchedule).result.current);
});

test('useSchedule keeps its index when an unrelated collection changes', () => {
  const { result } = renderHook(useSchedule);
  const initialSchedule = result.current;
  act(() => setDocuments('goals', [buildGoal()]));
  expect(result.current).toBe(initialSchedule);
});

test('useCalendar keeps its index when slots change', () => {
  const { result } = renderHook(useCalendar);
  const initialCalendar = result.current;
  act(() => setDocuments('slots', [buildSlot()]));
  expect(result.current).toBe(initialCalendar);
});

test('useUserDay includes a newly saved slot', () => {
  const { result } = renderHook(() => useUserDay('2026-09-14'));
  act(() => setDocuments('slots', [buildSlot({ subject: 'Speech' })]));
  expect(result.current.ownLessons).toMatchObject([{ subject: 'Speech' }]);
});
