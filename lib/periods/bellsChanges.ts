import { differenceBy } from 'es-toolkit/array/differenceBy';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { LIMITS } from '@/constants/limits';
import type { SemesterSettings } from '@/lib/calendar/calendar';
import {
  buildCreate,
  buildDelete,
  buildTombstone,
  buildUpdate,
  type DocumentChange,
} from '@/lib/documents/changes';
import { getPeriodTimeId } from '@/lib/documents/ids';

import { type BellsDraft, createBellsDraft } from './bellsDraft';

/**
 * Writes every period number, used or not. The edit then replaces the whole set, so re-applying it
 * after a conflict cannot leave another administrator's period overlapping these.
 */
function buildPeriodChanges(
  semesterId: string,
  base: SemesterSettings,
  draft: BellsDraft,
): DocumentChange[] {
  if (isEqual(draft.periods, createBellsDraft(base).periods)) return [];
  return range(1, LIMITS.periodCount + 1).map((periodNumber) => {
    const id = getPeriodTimeId(semesterId, periodNumber);
    const basePeriod = base.periods.find(({ number }) => number === periodNumber);
    const period = draft.periods.find(({ number }) => number === periodNumber);
    if (basePeriod && period) return buildUpdate('periodTimes', basePeriod, period);
    if (basePeriod) return buildDelete('periodTimes', basePeriod);
    if (period) return buildCreate('periodTimes', id, { ...period, semesterId });
    return buildTombstone('periodTimes', id, { semesterId });
  });
}

function buildScheduleChanges(
  semesterId: string,
  base: SemesterSettings,
  draft: BellsDraft,
): DocumentChange[] {
  const baseDrafts = createBellsDraft(base).bellSchedules;
  const changedSchedules = differenceWith(draft.bellSchedules, baseDrafts, isEqual);
  const deletedSchedules = differenceBy(base.bellSchedules, draft.bellSchedules, ({ id }) => id);
  return [
    ...changedSchedules.map(({ id, ...fields }) => {
      const baseSchedule = base.bellSchedules.find((schedule) => schedule.id === id);
      return baseSchedule
        ? buildUpdate('bellSchedules', baseSchedule, fields)
        : buildCreate('bellSchedules', id, { ...fields, semesterId });
    }),
    ...deletedSchedules.map((schedule) => buildDelete('bellSchedules', schedule)),
  ];
}

/** The child changes of the semester edit that turns `base` into `draft`. */
export function buildBellsChanges(
  semesterId: string,
  base: SemesterSettings,
  draft: BellsDraft,
): DocumentChange[] {
  return [
    ...buildPeriodChanges(semesterId, base, draft),
    ...buildScheduleChanges(semesterId, base, draft),
  ];
}

/** The child changes that copy the periods and bell schedules of `source` to a new semester. */
export function buildBellsCopy(
  semesterId: string,
  source: SemesterSettings,
  createId: () => string,
): DocumentChange[] {
  const { periods, bellSchedules } = createBellsDraft(source);
  return buildBellsChanges(
    semesterId,
    { periods: [], bellSchedules: [], calendarDays: [] },
    { periods, bellSchedules: bellSchedules.map((schedule) => ({ ...schedule, id: createId() })) },
  );
}
