import { WEEKDAYS } from '@/constants/enums';
import { formatDateRange } from '@/lib/format/dates';
import { formatShortTime } from '@/lib/format/times';
import { getStaffWeek, type StaffWeek } from '@/lib/schedule/staffWeek';
import type { Lesson, Schedule } from '@/lib/schedule/types';
import { formatWeeklyHours, isClashingLesson, narrowLessonToStaff } from '@/lib/staff/weekSummary';
import { getSubjectTone } from '@/lib/subjectTone';
import { isSamePosition } from '@/lib/timetables/cellPosition';
import { formatLessonDetails, getLessonTitle } from '@/lib/today/lessonText';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { Staff } from '@/types/roster';

import type { GridDocument, GridEntry, GridRow } from './gridDocument';
import { buildPeriodRows, listBellNotes } from './periodRows';

function buildLessonEntry(week: StaffWeek, lesson: Lesson): GridEntry {
  const title = getLessonTitle(lesson);
  return {
    title: `${formatShortTime(lesson.start)} ${title}`,
    detail: formatLessonDetails(narrowLessonToStaff(lesson, week.staffId), []),
    tone: getSubjectTone(title),
    marker: isClashingLesson(week, lesson) ? 'clash' : undefined,
  };
}

function buildStaffRow(staff: Staff, week: StaffWeek): GridRow {
  return {
    label: staff.name,
    detail: formatWeeklyHours(week),
    cells: WEEKDAYS.map((weekday) =>
      week.lessons
        .filter((lesson) => lesson.weekday === weekday)
        .map((lesson) => buildLessonEntry(week, lesson)),
    ),
  };
}

/** One row per staff member. */
export function buildStaffOverviewDocument(
  schedule: Schedule,
  staffMembers: readonly Staff[],
  semester: Semester,
): GridDocument {
  const rows = staffMembers.map((staff) =>
    buildStaffRow(staff, getStaffWeek(schedule, staff.id, semester.id)),
  );
  return {
    title: translate('staff.title'),
    subtitle: [semester.name, formatDateRange(semester, 'withYear')].join(' · '),
    grids: [{ rows }],
  };
}

/** One row per period. */
export function buildStaffWeekDocument(
  schedule: Schedule,
  staff: Staff,
  semester: Semester,
): GridDocument {
  const week = getStaffWeek(schedule, staff.id, semester.id);
  const bellContext = { calendar: schedule, semesterId: semester.id, grade: null };
  const rows = buildPeriodRows(bellContext, (position) =>
    week.lessons
      .filter((lesson) => isSamePosition(lesson, position))
      .map((lesson) => buildLessonEntry(week, lesson)),
  );
  return {
    title: staff.name,
    subtitle: [semester.name, formatWeeklyHours(week)].join(' · '),
    grids: [{ rows }],
    notes: listBellNotes(bellContext),
    isSinglePage: true,
  };
}
