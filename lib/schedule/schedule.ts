import { memoize } from 'es-toolkit/function/memoize';

import type { DayPattern } from '@/lib/calendar/bells';
import { CALENDAR_COLLECTIONS, createCalendar } from '@/lib/calendar/calendar';
import type { SchoolData } from '@/types/collections';

import { createDayLessons } from './dayLessons';
import { createDocumentIndex } from './documentIndex';
import { createSlotSource, overrideTimetableSlots, type SlotSource } from './slotSource';
import type { Schedule } from './types';

export const SCHEDULE_COLLECTIONS = [
  ...CALENDAR_COLLECTIONS,
  'schoolClasses',
  'students',
  'staff',
  'slots',
] as const;

export type ScheduleData = SchoolData<(typeof SCHEDULE_COLLECTIONS)[number]>;

function getPatternKey({ semesterId, weekday, assignedScheduleIds }: DayPattern): string {
  return [semesterId, weekday, ...assignedScheduleIds].join('_');
}

/** `data` must not change afterwards: look-ups are computed on first use and then cached. */
export function createSchedule(data: ScheduleData): Schedule {
  return assembleSchedule(data, createSlotSource(data.slots));
}

function assembleSchedule(data: Omit<ScheduleData, 'slots'>, slotSource: SlotSource): Schedule {
  const calendar = createCalendar(data);
  const index = createDocumentIndex(data, slotSource);
  return {
    ...calendar,
    ...index,
    getDayLessons: memoize((pattern: DayPattern) => createDayLessons(calendar, index, pattern), {
      getCacheKey: getPatternKey,
    }),
    replaceTimetableSlots: (timetableId, slots) =>
      assembleSchedule(data, overrideTimetableSlots(slotSource, timetableId, slots)),
  };
}
