import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { findSemester } from '@/lib/calendar/dateStatus';
import { formatTimeRange } from '@/lib/format/times';
import { createDatedLesson, type DatedLesson, type PlanLink } from '@/lib/lessons/datedLesson';
import { formatPeriodName } from '@/lib/lessons/lessonLabels';
import type { Lesson } from '@/lib/schedule/types';
import { getUserDay } from '@/lib/schedule/userDay';
import { formatLessonDetails } from '@/lib/today/lessonText';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import { type PlanningData, resolvePlanLesson } from './planner';

export interface PeriodOption {
  /** The lesson's slot id, or the period number when `lesson` is null. */
  value: string | number;
  label: string;
  description: string;
  period: number;
  lesson: DatedLesson | null;
}

export interface PeriodSelection {
  options: PeriodOption[];
  selectedValue: PeriodOption['value'] | null;
}

function createLessonOption(date: IsoDate, lesson: Lesson): PeriodOption {
  return {
    value: lesson.slotId,
    label: `${formatPeriodName(lesson.period, lesson.periodLabel)} · ${lesson.subject}`,
    description: compact([formatTimeRange(lesson), formatLessonDetails(lesson, [])]).join(' · '),
    period: lesson.period,
    lesson: createDatedLesson(date, lesson),
  };
}

function createStandaloneOption(period: number, periodLabel?: string): PeriodOption {
  const description = translate('plans.editor.notOnTimetable');
  return {
    value: period,
    label: formatPeriodName(period, periodLabel),
    description,
    period,
    lesson: null,
  };
}

/** The user's lessons and free periods on `link.date`, always including the current selection. */
export function getPeriodSelection(data: PlanningData, link: PlanLink): PeriodSelection {
  const { schedule, user } = data;
  const { scheduled } = resolvePlanLesson(data, link);
  const { ownLessons } = getUserDay(schedule, user, link.date);
  const lessons = uniqBy(compact([...ownLessons, scheduled]), (lesson) => lesson.slotId);

  const semester = findSemester(schedule, link.date);
  const periodTimes = semester ? schedule.getSemesterSettings(semester.id).periods : [];
  const freePeriods = periodTimes
    .map(({ number }) => number)
    .filter((period) => lessons.every((lesson) => lesson.period !== period));
  const standalonePeriods = scheduled ? freePeriods : uniq(compact([...freePeriods, link.period]));

  const options = [
    ...lessons.map((lesson) => createLessonOption(link.date, lesson)),
    ...standalonePeriods.map((period) =>
      createStandaloneOption(period, periodTimes.find(({ number }) => number === period)?.label),
    ),
  ];
  return { options: sortBy(options, ['period']), selectedValue: scheduled?.slotId ?? link.period };
}
