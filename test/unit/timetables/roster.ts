import type { ScheduleData } from '@/lib/schedule/schedule';
import { buildSchoolClass, buildStudent } from '@/test/support/builders';
import { buildSchedule } from '@/test/support/schedules';

export const inclusiveClass = buildSchoolClass({ id: 'general', name: '3-1', kind: 'inclusive' });
export const specialClass = buildSchoolClass({
  id: 'sunflower',
  name: 'Sunflower',
  kind: 'special',
});
export const mina = buildStudent({
  id: 'mina',
  name: 'Mina Kang',
  inclusiveClassId: 'general',
  specialClassId: 'sunflower',
});
export const jose = buildStudent({
  id: 'jose',
  name: 'Núñez, José',
  inclusiveClassId: null,
  specialClassId: null,
  ownerTeacherId: 'teacher2',
});

export function buildRosterSchedule(overrides: Partial<ScheduleData> = {}) {
  return buildSchedule({
    schoolClasses: [inclusiveClass, specialClass],
    students: [mina, jose],
    ...overrides,
  });
}
