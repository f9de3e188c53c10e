import { formatDate } from '@/lib/format/dates';
import type { UserDayStatus } from '@/lib/schedule/userDay';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

export type NoSchoolStatus = Exclude<UserDayStatus, { kind: 'schoolDay' }>;

function formatSemesterStart({ name, startDate }: Semester): string {
  return translate('today.empty.semesterStarts', { name, date: formatDate(startDate, 'long') });
}

function formatSemesterEnd({ name, endDate }: Semester): string {
  return translate('today.empty.semesterEnded', { name, date: formatDate(endDate, 'long') });
}

export function describeNoSchool(status: NoSchoolStatus): { title: string; message: string } {
  switch (status.kind) {
    case 'dayOff':
      return { title: status.name, message: translate('today.empty.dayOffHint') };
    case 'weekend':
      return {
        title: translate('today.empty.weekend'),
        message: translate('today.empty.dayOffHint'),
      };
    case 'noSemesters':
      return {
        title: translate('today.empty.noTimetable'),
        message: translate('today.empty.noSemesterHint'),
      };
    case 'beforeSemesters':
      return {
        title: formatSemesterStart(status.nextSemester),
        message: translate('today.empty.beforeSemesterHint'),
      };
    case 'betweenSemesters':
      return {
        title: translate('today.empty.betweenSemesters'),
        message: formatSemesterStart(status.nextSemester),
      };
    case 'afterSemesters':
      return {
        title: formatSemesterEnd(status.previousSemester),
        message: translate('today.empty.afterSemesterHint'),
      };
    case 'inactiveSemester':
      return {
        title: translate('today.empty.inactiveSemester', { name: status.semester.name }),
        message: translate('today.empty.inactiveSemesterHint'),
      };
  }
}
