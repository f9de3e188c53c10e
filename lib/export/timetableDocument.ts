import { compact } from 'es-toolkit/array/compact';

import { getTimetableId } from '@/lib/documents/ids';
import { formatDateRange } from '@/lib/format/dates';
import { formatGrade } from '@/lib/format/names';
import { formatShortNames } from '@/lib/format/shortNames';
import { getPlacement } from '@/lib/schedule/placement';
import type { DocumentIndex, Schedule } from '@/lib/schedule/types';
import { getSubjectTone } from '@/lib/subjectTone';
import { type CellPosition, isSamePosition } from '@/lib/timetables/cellPosition';
import { findTimetableOwner } from '@/lib/timetables/timetableOwners';
import type { Semester } from '@/types/calendar';
import type { Slot, TimetableKey } from '@/types/timetable';

import type { GridDocument, GridEntry, GridMarker } from './gridDocument';
import { buildPeriodRows, listBellNotes } from './periodRows';

/** Omits the slot's note, because an export may be displayed in a classroom. */
export function buildSlotEntry(index: DocumentIndex, slot: Slot, marker?: GridMarker): GridEntry {
  const staffNames = formatShortNames(compact(slot.staffIds.map(index.getStaff)));
  return {
    title: slot.subject,
    detail: compact([slot.room, staffNames]).join(' · '),
    tone: getSubjectTone(slot.subject),
    marker,
  };
}

export function formatExportSubtitle(semester: Semester, grade: number): string {
  return [formatGrade(grade), semester.name, formatDateRange(semester, 'withYear')].join(' · ');
}

function listCellEntries(
  schedule: Schedule,
  key: TimetableKey,
  position: CellPosition,
): GridEntry[] {
  const student = key.ownerType === 'student' ? schedule.getStudent(key.ownerId) : undefined;
  const slots = student
    ? getPlacement(schedule, student, { ...position, semesterId: key.semesterId }).slots
    : schedule
        .getTimetableSlots(getTimetableId(key))
        .filter((slot) => isSamePosition(slot, position));
  return slots.map((slot) =>
    buildSlotEntry(schedule, slot, slots.length > 1 ? 'clash' : slot.location),
  );
}

/**
 * A class's week, or a student's week including the lessons inherited from their classes. Null
 * when the semester or the owner of `key` does not exist.
 */
export function buildTimetableDocument(schedule: Schedule, key: TimetableKey): GridDocument | null {
  const { semesterId } = key;
  const semester = schedule.semesters.find(({ id }) => id === semesterId);
  const owner = findTimetableOwner(schedule, key);
  if (!semester || !owner) return null;

  const bellContext = { calendar: schedule, semesterId, grade: owner.grade };
  const rows = buildPeriodRows(bellContext, (position) => listCellEntries(schedule, key, position));
  return {
    title: owner.name,
    subtitle: formatExportSubtitle(semester, owner.grade),
    grids: [{ rows }],
    notes: listBellNotes(bellContext),
    isSinglePage: true,
  };
}
