import * as v from 'valibot';

import { WEEKDAYS } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import type { SemesterSettings } from '@/lib/calendar/calendar';
import { findScheduleTie } from '@/lib/calendar/ties';
import { normalizeText } from '@/lib/text/search';
import { createIssueCheck, type FieldIssue } from '@/lib/validation/fieldIssue';
import { createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { Weekday } from '@/types/primitives';

import type { ScheduleDetails } from './bellsDraft';
import { describeTie } from './scheduleText';

export const RECURRENCES = ['dates', 'weekly', 'everyday'] as const;

type Recurrence = (typeof RECURRENCES)[number];

export interface ScheduleValues {
  name: string;
  recurrence: Recurrence;
  weekdays: Weekday[];
  grades: number[];
}

type ScheduleIssue = FieldIssue<ScheduleValues>;

function getRecurrence({ everyday, weekdays }: ScheduleDetails): Recurrence {
  if (everyday) return 'everyday';
  return weekdays.length > 0 ? 'weekly' : 'dates';
}

export function getScheduleValues(schedule: ScheduleDetails | undefined): ScheduleValues {
  if (!schedule) return { name: '', recurrence: 'dates', weekdays: [], grades: [] };
  const { name, weekdays, grades } = schedule;
  return { name, recurrence: getRecurrence(schedule), weekdays, grades };
}

export function getScheduleDetails(id: string, values: ScheduleValues): ScheduleDetails {
  const weekdays = WEEKDAYS.filter((weekday) => values.weekdays.includes(weekday));
  return {
    id,
    name: values.name,
    grades: [...values.grades].sort((first, second) => first - second),
    weekdays: values.recurrence === 'weekly' ? weekdays : [],
    everyday: values.recurrence === 'everyday',
  };
}

function findNameIssue(details: ScheduleDetails, settings: SemesterSettings): ScheduleIssue | null {
  const otherSchedules = settings.bellSchedules.filter(({ id }) => id !== details.id);
  const usedNames = [translate('periods.regular'), ...otherSchedules.map(({ name }) => name)];
  const name = usedNames.find(
    (usedName) => normalizeText(usedName) === normalizeText(details.name),
  );
  return name
    ? { field: 'name', message: translate('periods.schedule.nameTaken', { name }) }
    : null;
}

function findWeekdaysIssue({ recurrence, weekdays }: ScheduleValues): ScheduleIssue | null {
  if (recurrence !== 'weekly' || weekdays.length > 0) return null;
  return { field: 'weekdays', message: translate('periods.schedule.weekdaysRequired') };
}

function findTieIssue(details: ScheduleDetails, settings: SemesterSettings): ScheduleIssue | null {
  const tie = findScheduleTie(details, settings);
  return tie && { field: 'grades', message: describeTie(tie) };
}

/** Validates the new or edited schedule `id` against the other schedules of `settings`. */
export function createScheduleSchema(
  id: string,
  settings: SemesterSettings,
): v.GenericSchema<ScheduleValues> {
  return v.pipe(
    v.object({
      name: createRequiredTextSchema(
        LIMITS.shortTextLength,
        translate('periods.schedule.nameRequired'),
      ),
      recurrence: v.picklist(RECURRENCES),
      weekdays: v.array(v.picklist(WEEKDAYS)),
      grades: v.array(v.number()),
    }),
    createIssueCheck(findWeekdaysIssue),
    createIssueCheck((values) => {
      const details = getScheduleDetails(id, values);
      return findNameIssue(details, settings) ?? findTieIssue(details, settings);
    }),
  );
}
