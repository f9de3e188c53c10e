import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';

import { getPatternBells, type DayPattern } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import type { Slot } from '@/types/timetable';

import { createGroupLesson } from './groupLesson';
import { createGroupLookup } from './slotGroups';
import { findSourceSlot, getSlotGrade } from './slots';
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
  const heldSlots = listHeldSlots(calendar, index, pattern);
  const heldSlotsById = new Map(heldSlots.map((heldSlot) => [heldSlot.slot.id, heldSlot]));
  const slots = heldSlots.map(({ slot }) => slot);
  const staffedSlots = slots.filter((slot) => slot.staffIds.length > 0);
  const getGroup = createGroupLookup(index, heldSlots);
  const getGroupLesson = memoize((group: HeldSlot[]) => createGroupLesson(index, group));

  function getLessons(slotIds: readonly string[]): Lesson[] {
    const groups = compact(slotIds.map((slotId) => heldSlotsById.get(slotId))).map(getGroup);
    return sortLessons(uniq(groups).map(getGroupLesson));
  }

  function getStaffLessons(staffId: string): Lesson[] {
    const assignedSlots = staffedSlots.filter((slot) => slot.staffIds.includes(staffId));
    return getLessons(assignedSlots.map((slot) => slot.id));
  }

  return { pattern, slots, getLessons, getStaffLessons };
}
