import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getWeekdayBells } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import { normalizeText } from '@/lib/text/search';
import { getMinutesBetween } from '@/lib/time/clockTimes';
import type { CellPosition } from '@/lib/timetables/cellPosition';

import type { Comparison } from './comparison';

const SETTINGS = ['inclusive', 'pulledOut', 'clash'] as const;

export type Setting = (typeof SETTINGS)[number];

export interface SettingTotal {
  setting: Setting;
  periodCount: number;
  minuteCount: number;
  /** The rounded share of the student's scheduled minutes, from 0 to 100. */
  percent: number;
}

export interface MissedSubject {
  subject: string;
  missedCount: number;
  /** The subject's periods in the inclusive grid, missed or not. */
  periodCount: number;
  missedMinuteCount: number;
}

/** Adds each cell's length under its weekday's bells, and drops cells whose period is not held. */
function selectHeldCells<Cell extends CellPosition>(
  calendar: Calendar,
  { semester, student }: Comparison,
  cells: readonly Cell[],
): (Cell & { minuteCount: number })[] {
  return cells.flatMap((cell) => {
    const { periods } = getWeekdayBells(calendar, semester.id, cell.weekday, student.grade);
    const span = periods.find(({ number }) => number === cell.period);
    return span ? [{ ...cell, minuteCount: getMinutesBetween(span.start, span.end) }] : [];
  });
}

function sumMinutes(cells: readonly { minuteCount: number }[]): number {
  return sumBy(cells, ({ minuteCount }) => minuteCount);
}

/** The totals of a typical week. `clash` is included only when there is one. */
export function listSettingTotals(calendar: Calendar, comparison: Comparison): SettingTotal[] {
  const placements = selectHeldCells(calendar, comparison, comparison.placements);
  const weekMinuteCount = sumMinutes(placements.filter(({ status }) => status !== 'free'));
  return SETTINGS.map((setting) => {
    const settingPlacements = placements.filter(({ status }) => status === setting);
    const minuteCount = sumMinutes(settingPlacements);
    const percent = minuteCount === 0 ? 0 : Math.round((minuteCount / weekMinuteCount) * 100);
    return { setting, periodCount: settingPlacements.length, minuteCount, percent };
  }).filter(({ setting, periodCount }) => setting !== 'clash' || periodCount > 0);
}

/** The inclusive subjects that the student is pulled out of, most missed minutes first. */
export function listMissedSubjects(calendar: Calendar, comparison: Comparison): MissedSubject[] {
  const lessons = selectHeldCells(calendar, comparison, comparison.grids.inclusive.cells).flatMap(
    ({ slot, ...cell }) =>
      slot ? [{ ...cell, subject: slot.subject, key: normalizeText(slot.subject) }] : [],
  );
  const missedLessons = lessons.filter(({ marker }) => marker === 'shaded');
  const missedSubjects = uniqBy(missedLessons, ({ key }) => key).map(({ subject, key }) => {
    const missedSubjectLessons = missedLessons.filter((lesson) => lesson.key === key);
    return {
      subject,
      missedCount: missedSubjectLessons.length,
      periodCount: lessons.filter((lesson) => lesson.key === key).length,
      missedMinuteCount: sumMinutes(missedSubjectLessons),
    };
  });
  return orderBy(missedSubjects, ['missedMinuteCount', 'subject'], ['desc', 'asc']);
}
