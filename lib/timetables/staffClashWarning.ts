import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getTimetableId } from '@/lib/documents/ids';
import { formatWeekday } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import { findTimetableStaffClashes, type StaffClash } from '@/lib/schedule/staffWeek';
import type { DocumentIndex, Lesson, Schedule } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';

import { buildPreviewSlots } from './slotDrafts';
import type { TimetableSave } from './timetableChanges';

const MAX_LISTED_CLASH_COUNT = 3;

/** The staff clashes that the saved timetables would have after all of `saves`. */
export function findSaveClashes(schedule: Schedule, saves: readonly TimetableSave[]): StaffClash[] {
  const previewSchedule = saves.reduce(
    (preview, { base: { key }, slots }) =>
      preview.replaceTimetableSlots(getTimetableId(key), buildPreviewSlots(key, slots)),
    schedule,
  );
  return uniqBy(
    saves.flatMap(({ base }) => findTimetableStaffClashes(previewSchedule, base.key)),
    ({ staffId, lessons }) => [staffId, ...lessons.map(({ slotId }) => slotId)].join(),
  );
}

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
