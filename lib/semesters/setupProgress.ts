import type { Calendar } from '@/lib/calendar/calendar';
import type { InviteCode, Membership } from '@/types/school';

import { findDefaultSemester } from './semesterStatus';

type SetupStep = 'semester' | 'periods' | 'invite';

/** Maps each set-up step to whether it is complete. */
export function getSetupProgress(
  calendar: Calendar,
  members: readonly Membership[],
  inviteCodes: readonly InviteCode[],
): Record<SetupStep, boolean> {
  const semester = findDefaultSemester(calendar);
  const teacherCount = members.filter(({ role }) => role !== 'staff').length;
  return {
    semester: calendar.activeSemester !== null,
    periods: semester !== undefined && calendar.getSemesterSettings(semester.id).periods.length > 0,
    invite: teacherCount > 1 || inviteCodes.some(({ role }) => role === 'teacher'),
  };
}
