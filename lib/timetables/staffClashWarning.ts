import { compact } from 'es-toolkit/array';

import { formatWeekday } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import type { StaffClash } from '@/lib/schedule/staffWeek';
import type { DocumentIndex, Lesson } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';

const MAX_LISTED_CLASH_COUNT = 3;

function describeLesson({ subject, room, schoolClass, location }: Lesson): string {
  const locationText =
    compact([schoolClass?.name, room]).join(', ') || translate(`timetables.locations.${location}`);
  return translate('timetables.staffClash.lesson', { subject, location: locationText });
}

function describeStaffClash(index: DocumentIndex, { staffId, lessons }: StaffClash): string {
  const [earlierLesson, laterLesson] = lessons;
  return translate('timetables.staffClash.line', {
    name: index.getStaff(staffId)?.name ?? '',
    weekday: formatWeekday(laterLesson.weekday),
    time: formatTime(laterLesson.start),
    first: describeLesson(earlierLesson),
    second: describeLesson(laterLesson),
  });
}

/** One paragraph per clash, naming the staff member, the time and both locations. */
export function formatStaffClashWarning(
  index: DocumentIndex,
  clashes: readonly StaffClash[],
): string {
  const paragraphs = clashes
    .slice(0, MAX_LISTED_CLASH_COUNT)
    .map((clash) => describeStaffClash(index, clash));
  const omittedCount = clashes.length - paragraphs.length;
  if (omittedCount > 0)
    paragraphs.push(translate('timetables.staffClash.more', { count: omittedCount }));
  return paragraphs.join('\n\n');
}
