import { chunk } from 'es-toolkit/array/chunk';

import { WEEKDAYS } from '@/constants/enums';
import type { ToneName } from '@/constants/theme';
import { translate } from '@/locales/translate';
import type { EpochMillis } from '@/types/primitives';
import type { WidgetDay, WidgetPeriod, WidgetSlot, WidgetSnapshot } from '@/types/widgets';

// Selects what the Android widgets and the in-app preview display at an instant.
// targets/widgets/SnapshotEntry.swift is the iOS equivalent.

/** With more periods than this, a Weekly cell is too short for two lines. */
const MAX_TWO_LINE_PERIOD_COUNT = 7;

export interface FrameContent {
  title: string;
  detail: string;
  /** When not null, it replaces the widget's body. */
  message: string | null;
}

export interface TodayCapacity {
  rowCount: number;
  columnCount: number;
}

export interface TodayContent extends FrameContent {
  columns: WidgetSlot[][];
}

export interface WeeklyCell {
  text: string;
  tone: ToneName;
  maxLines: number;
}

export interface WeeklyColumn {
  day: WidgetDay;
  isToday: boolean;
  /** One cell for each period, or a single cell on a day without school. */
  cells: WeeklyCell[];
}

export interface WeeklyContent extends FrameContent {
  periods: WidgetPeriod[];
  columns: WeeklyColumn[];
}

export function containsInstant(
  { startsAt, endsAt }: WidgetDay | WidgetSlot,
  instant: EpochMillis,
): boolean {
  return startsAt <= instant && instant < endsAt;
}

function getUnavailableContent(snapshot: WidgetSnapshot | null, title: string): FrameContent {
  const message = translate(snapshot ? 'widgets.expired' : 'widgets.noTimetable');
  return { title, detail: '', message };
}

/** When the day's slots exceed the capacity, finished slots are omitted first. */
export function getTodayContent(
  snapshot: WidgetSnapshot | null,
  now: EpochMillis,
  { rowCount, columnCount }: TodayCapacity,
): TodayContent {
  const today = snapshot?.weeks
    .flatMap(({ days }) => days)
    .find((day) => containsInstant(day, now));
  if (!today) return { ...getUnavailableContent(snapshot, translate('common.today')), columns: [] };

  const { slots } = today;
  const capacity = rowCount * columnCount;
  const overflowCount = Math.max(0, slots.length - capacity);
  const finishedCount = slots.filter(({ endsAt }) => endsAt <= now).length;
  const startIndex = Math.min(finishedCount, overflowCount);
  const laterCount = overflowCount - startIndex;
  return {
    title: columnCount > 1 ? today.title : today.shortTitle,
    detail: laterCount > 0 ? translate('widgets.more', { count: laterCount }) : today.dateLabel,
    message: slots.length === 0 ? today.emptyMessage : null,
    columns: chunk(slots.slice(startIndex, startIndex + capacity), rowCount),
  };
}

function listWeeklyCells(day: WidgetDay, periods: WidgetPeriod[]): WeeklyCell[] {
  if (day.noSchoolLabel) return [{ text: day.noSchoolLabel, tone: 'neutral', maxLines: 2 }];
  return periods.map(({ number }) => {
    const slot = day.slots.find(({ period }) => period === number);
    const text = slot?.subject ?? '';
    // A single word is truncated rather than split across lines.
    const canWrap = text.includes(' ') && periods.length <= MAX_TWO_LINE_PERIOD_COUNT;
    return { text, tone: slot?.tone ?? 'neutral', maxLines: canWrap ? 2 : 1 };
  });
}

export function getWeeklyContent(snapshot: WidgetSnapshot | null, now: EpochMillis): WeeklyContent {
  const title = translate('widgets.thisWeek');
  const week = snapshot?.weeks.find(({ days }) => days.some((day) => containsInstant(day, now)));
  if (!week) return { ...getUnavailableContent(snapshot, title), periods: [], columns: [] };

  const { periods } = week;
  return {
    title,
    detail: week.dateLabel,
    message: periods.length === 0 ? translate('widgets.noLessonsThisWeek') : null,
    periods,
    columns: week.days.slice(0, WEEKDAYS.length).map((day) => ({
      day,
      isToday: containsInstant(day, now),
      cells: listWeeklyCells(day, periods),
    })),
  };
}
