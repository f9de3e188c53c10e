import { compact, groupBy, sortBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { getPatternBells, type DayPattern } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import { normalizeText } from '@/lib/text/search';
import type { Slot } from '@/types/timetable';

import { createGroupLesson } from './groupLesson';
import { findSourceSlot, getSlotClassId, getSlotGrade } from './slots';
import type { DayLessons, DocumentIndex, HeldSlot, Lesson } from './types';

/** An unknown student counts as active, because staff cannot read every student. */
function hasActiveOwner(index: DocumentIndex, slot: Slot): boolean {
  return slot.ownerType === 'class'
    ? index.getClass(slot.ownerId) !== undefined
    : !index.getStudent(slot.ownerId)?.archived;
}

function listHeldSlots(calendar: Calendar, index: DocumentIndex, pattern: DayPattern): HeldSlot[] {
  const getGradeBells = memoize((grade: number | null) =>
    getPatternBells(calendar, pattern, grade),
  );

  return compact(
    index.getWeekdaySlots(pattern.semesterId, pattern.weekday).map((slot) => {
      const sourceSlot = findSourceSlot(index, slot);
      if (!sourceSlot || !hasActiveOwner(index, slot)) return null;
      const { bellSchedule, periods } = getGradeBells(getSlotGrade(index, sourceSlot));
      const period = periods.find(({ number }) => number === slot.period);
      return period ? { slot, sourceSlot, period, bellSchedule } : null;
    }),
  );
}

export function sortLessons(lessons: readonly Lesson[]): Lesson[] {
  return sortBy(lessons, ['start', 'slotId']);
}

export function createDayLessons(
  calendar: Calendar,
  index: DocumentIndex,
  pattern: DayPattern,
): DayLessons {
  const normalizeCached = memoize(normalizeText);
  const heldSlots = listHeldSlots(calendar, index, pattern);
  const heldSlotsById = new Map(heldSlots.map((heldSlot) => [heldSlot.slot.id, heldSlot]));
  const groupsByKey = groupBy(heldSlots, getGroupKey);
  const getGroupLesson = memoize((key: string) => createGroupLesson(index, groupsByKey[key] ?? []));
  const slots = heldSlots.map(({ slot }) => slot);
  const assignmentsByStaffId = groupBy(
    slots.flatMap((slot) => slot.staffIds.map((staffId) => ({ staffId, slotId: slot.id }))),
    ({ staffId }) => staffId,
  );

  /** Slots with equal keys are one group lesson. Normalized text contains no spaces. */
  function getGroupKey({ sourceSlot, period }: HeldSlot): string {
    const { location, subject, teacherId, ownerId } = sourceSlot;
    const room = normalizeCached(sourceSlot.room);
    const roomKey = room ? `room:${room}` : `class:${getSlotClassId(index, sourceSlot) ?? ownerId}`;
    return [period.start, period.end, location, normalizeCached(subject), teacherId, roomKey].join(
      ' ',
    );
  }

  function getLessons(slotIds: readonly string[]): Lesson[] {
    const groupKeys = compact(slotIds.map((slotId) => heldSlotsById.get(slotId))).map(getGroupKey);
    return sortLessons(uniq(groupKeys).map(getGroupLesson));
  }

  function getStaffLessons(staffId: string): Lesson[] {
    const assignments = assignmentsByStaffId[staffId] ?? [];
    return getLessons(assignments.map(({ slotId }) => slotId));
  }

  return { pattern, slots, getLessons, getStaffLessons };
}
