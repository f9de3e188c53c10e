import type { ScheduleData } from '@/lib/schedule/schedule';
import { buildSchoolClass, buildStaff, buildStudent } from '@/test/support/builders';
import { buildClassSlot, buildSchedule } from '@/test/support/schedules';

export const MONDAY = '2026-09-14';
export const MONDAY_PERIOD_1 = { semesterId: 'semester1', weekday: 1, period: 1 } as const;

const classIds = { inclusiveClassId: 'inclusiveClass', specialClassId: 'specialClass' };
export const mina = buildStudent({ id: 'mina', name: 'Mina', ...classIds });
export const theo = buildStudent({ id: 'theo', name: 'Theo', ...classIds });

export const inclusiveMusic = buildClassSlot('inclusiveClass', {
  location: 'inclusive',
  subject: 'Music',
});
export const specialMath = buildClassSlot('specialClass', { location: 'special', subject: 'Math' });

/** `teacher1` owns Mina, Theo and their special class; `teacher2` owns their inclusive class. */
export function buildRosterSchedule(overrides: Partial<ScheduleData>) {
  return buildSchedule({
    schoolClasses: [
      buildSchoolClass({ id: 'inclusiveClass', kind: 'inclusive', ownerTeacherId: 'teacher2' }),
      buildSchoolClass({ id: 'specialClass', kind: 'special' }),
    ],
    students: [theo, mina],
    staff: [buildStaff({ id: 'rosa', name: 'Rosa' }), buildStaff({ id: 'sam', name: 'Sam' })],
    ...overrides,
  });
}
