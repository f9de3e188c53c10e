import { clamp } from 'es-toolkit/math/clamp';
import { range as listIntegers } from 'es-toolkit/math/range';

import { formatDate } from '@/lib/format/dates';
import {
  addMonths,
  addWeeks,
  getDaysBetween,
  getMonth,
  getWeekStart,
  isDateInRange,
} from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';

import type { NumberedChange } from '../history';
import type { ChartScale } from './scale';

/** Text centered on `x`. */
export interface ChartLabel {
  text: string;
  x: number;
}

export interface DateLabel extends ChartLabel {
  isTarget: boolean;
}

export interface ChangeMarker {
  change: NumberedChange;
  x: number;
  /** Null when even the change's number would overlap the previous label. */
  label: ChartLabel | null;
}

/** An estimate for 12-point text, because a pure function cannot measure a font. */
const CHARACTER_WIDTH = 7;
const DATE_LABEL_GAP = 18;
const MAX_WEEKLY_LABEL_DAYS = 45;
const MAX_YEARLESS_LABEL_DAYS = 300;
const MIN_NOTE_LENGTH = 8;
const MAX_NOTE_LENGTH = 22;

export function truncateLabel(text: string, maxLength: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  if (characters.length <= maxLength) return characters.join('');
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

function getLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

/** Centers `text` as close to `x` as the interval from `minX` to `maxX` allows. */
function createLabel(text: string, x: number, minX: number, maxX: number): ChartLabel {
  const halfWidth = getLabelWidth(text) / 2;
  return { text, x: clamp(x, minX + halfWidth, maxX - halfWidth) };
}

function getLabelGap(first: ChartLabel, second: ChartLabel): number {
  return (
    Math.abs(first.x - second.x) - (getLabelWidth(first.text) + getLabelWidth(second.text)) / 2
  );
}

/** Mondays in a short range, and the first days of months in a long one. */
function listTickDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  if (dayCount <= MAX_WEEKLY_LABEL_DAYS)
    return listIntegers(Math.ceil(dayCount / 7)).map((index) =>
      addWeeks(getWeekStart(startDate), index + 1),
    );
  const monthStep = Math.ceil(dayCount / 365);
  return listIntegers(12).map((index) =>
    addMonths(`${getMonth(startDate)}-01`, (index + 1) * monthStep),
  );
}

/** Labels the target, the ends of the range, and then as many ticks as fit. */
export function layOutDateLabels(
  { range, bounds, getX }: ChartScale,
  targetDate: IsoDate,
): DateLabel[] {
  const dayCount = getDaysBetween(range.startDate, range.endDate);
  const format = dayCount > MAX_YEARLESS_LABEL_DAYS ? 'withYear' : 'short';
  const candidateDates = [
    targetDate,
    range.startDate,
    range.endDate,
    ...listTickDates(range.startDate, dayCount),
  ];
  const labels: DateLabel[] = [];
  for (const date of candidateDates.filter((candidate) => isDateInRange(candidate, range))) {
    const label = createLabel(formatDate(date, format), getX(date), bounds.left, bounds.right);
    if (labels.every((other) => getLabelGap(label, other) >= DATE_LABEL_GAP))
      labels.push({ ...label, isTarget: date === targetDate });
  }
  return labels;
}

/** A marker is labeled with its note where its neighbors leave room, and otherwise with its number. */
export function layOutChangeMarkers(
  { bounds, getX }: ChartScale,
  changes: readonly NumberedChange[],
): ChangeMarker[] {
  const markers: ChangeMarker[] = [];
  for (const [index, change] of changes.entries()) {
    const x = getX(change.date);
    const previousChange = changes[index - 1];
    const nextChange = changes[index + 1];
    const minX = previousChange
      ? (getX(previousChange.date) + x + CHARACTER_WIDTH) / 2
      : bounds.left;
    const maxX = nextChange ? (x + getX(nextChange.date) - CHARACTER_WIDTH) / 2 : bounds.right;
    const noteLength = Math.min(MAX_NOTE_LENGTH, Math.floor((maxX - minX) / CHARACTER_WIDTH));
    const label =
      noteLength >= MIN_NOTE_LENGTH
        ? createLabel(truncateLabel(change.note, noteLength), x, minX, maxX)
        : { text: String(change.number), x };
    const hasRoom = markers.every((other) => !other.label || getLabelGap(label, other.label) >= 0);
    markers.push({ change, x, label: hasRoom ? label : null });
  }
  return markers;
}
