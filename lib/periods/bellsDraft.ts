import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { pick } from 'es-toolkit/object/pick';

import { type BellPeriod, listHeldPeriods } from '@/lib/calendar/bells';
import type { Calendar, SemesterSettings } from '@/lib/calendar/calendar';
import { getPeriodTimeId } from '@/lib/documents/ids';
import { translate } from '@/locales/translate';
import type { BellSchedule, PeriodSpan, Semester } from '@/types/calendar';

export type ScheduleDetails = Pick<
  BellSchedule,
  'id' | 'name' | 'grades' | 'weekdays' | 'everyday'
>;

export type ScheduleDraft = ScheduleDetails & Pick<BellSchedule, 'periods'>;

/** The editable content of a semester's regular periods and named bell schedules. */
export interface BellsDraft {
  /** Ordered by number. */
  periods: BellPeriod[];
  bellSchedules: ScheduleDraft[];
}

/** Selects the regular periods wherever a `scheduleId` is expected. */
export const REGULAR_SCHEDULE_ID = 'regular';

function pickSpan({ number, start, end }: PeriodSpan): PeriodSpan {
  return { number, start, end };
}

export function createBellsDraft({ periods, bellSchedules }: SemesterSettings): BellsDraft {
  return {
    periods: periods.map((period) => pick(period, ['number', 'label', 'start', 'end'])),
    bellSchedules: bellSchedules.map((schedule) =>
      pick(schedule, ['id', 'name', 'grades', 'weekdays', 'everyday', 'periods']),
    ),
  };
}

export function findSchedule(draft: BellsDraft, scheduleId: string): ScheduleDraft | undefined {
  return draft.bellSchedules.find(({ id }) => id === scheduleId);
}

export function getScheduleName(draft: BellsDraft, scheduleId: string): string {
  return findSchedule(draft, scheduleId)?.name ?? translate('periods.regular');
}

export function getSchedulePeriods(draft: BellsDraft, scheduleId: string): BellPeriod[] {
  const schedule = findSchedule(draft, scheduleId);
  return schedule ? listHeldPeriods(draft.periods, schedule.periods) : draft.periods;
}

function replaceSchedule(draft: BellsDraft, schedule: ScheduleDraft): BellsDraft {
  const bellSchedules = draft.bellSchedules.map((current) =>
    current.id === schedule.id ? schedule : current,
  );
  return { ...draft, bellSchedules };
}

export function setScheduleSpans(
  draft: BellsDraft,
  scheduleId: string,
  spans: readonly PeriodSpan[],
): BellsDraft {
  const schedule = findSchedule(draft, scheduleId);
  const labelsByNumber = new Map(draft.periods.map(({ number, label }) => [number, label]));
  if (!schedule) {
    const periods = spans.map((span) => ({
      ...pickSpan(span),
      label: labelsByNumber.get(span.number) ?? '',
    }));
    return { ...draft, periods: sortBy(periods, ['number']) };
  }

  // The spans of deleted regular periods are retained, so adding such a period back restores them.
  const retainedSpans = schedule.periods.filter(({ number }) => !labelsByNumber.has(number));
  const periods = unionBy(spans.map(pickSpan), retainedSpans, ({ number }) => number);
  return replaceSchedule(draft, { ...schedule, periods: sortBy(periods, ['number']) });
}

export function setPeriodLabel(draft: BellsDraft, periodNumber: number, label: string): BellsDraft {
  const periods = draft.periods.map((period) =>
    period.number === periodNumber ? { ...period, label } : period,
  );
  return { ...draft, periods };
}

/** Updates a schedule's details, or adds the schedule with a copy of the regular periods. */
export function upsertSchedule(draft: BellsDraft, details: ScheduleDetails): BellsDraft {
  const schedule = findSchedule(draft, details.id);
  if (schedule) return replaceSchedule(draft, { ...schedule, ...details });
  const newSchedule = { ...details, periods: draft.periods.map(pickSpan) };
  return { ...draft, bellSchedules: [...draft.bellSchedules, newSchedule] };
}

export function removeSchedule(draft: BellsDraft, scheduleId: string): BellsDraft {
  return { ...draft, bellSchedules: draft.bellSchedules.filter(({ id }) => id !== scheduleId) };
}

/** Returns `calendar` as it would be after saving `draft` in `semester`. */
export function applyDraft(calendar: Calendar, semester: Semester, draft: BellsDraft): Calendar {
  const metadata = {
    ...pick(semester, ['schoolId', 'updatedAt', 'deleted']),
    semesterId: semester.id,
  };
  const settings: SemesterSettings = {
    periods: draft.periods.map((period) => ({
      ...period,
      ...metadata,
      id: getPeriodTimeId(semester.id, period.number),
    })),
    bellSchedules: draft.bellSchedules.map((schedule) => ({ ...schedule, ...metadata })),
    calendarDays: calendar.getSemesterSettings(semester.id).calendarDays,
  };
  return {
    ...calendar,
    getSemesterSettings: (id) => (id === semester.id ? settings : calendar.getSemesterSettings(id)),
  };
}
