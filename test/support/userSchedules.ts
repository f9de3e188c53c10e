import type { UserSchedule } from '@/lib/schedule/publicLesson';
import type { ScheduleData } from '@/lib/schedule/schedule';

import { buildMembership, buildStudent } from './builders';
import { buildSchedule } from './schedules';

/** The schedule of a teacher whose only student is Mina Kang. */
export function buildUserSchedule(
  overrides: Partial<ScheduleData>,
  timeZone = 'UTC',
): UserSchedule {
  const students = overrides.students ?? [buildStudent()];
  return {
    schedule: buildSchedule({ ...overrides, students }),
    user: buildMembership(),
    timeZone,
    students,
  };
}
