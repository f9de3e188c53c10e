import { difference } from 'es-toolkit/array/difference';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import {
  addMinutes,
  getClockTime,
  getMinuteOfDay,
  getMinutesBetween,
  LAST_MINUTE_OF_DAY,
} from '@/lib/time/clockTimes';
import type { PeriodSpan } from '@/types/calendar';

import { DEFAULT_DAY_LAYOUT } from './generator';

/** False when the shift would move a time out of the day. */
export function canShiftPeriods(
  periods: readonly PeriodSpan[],
  firstNumber: number,
  offsetMinutes: number,
): boolean {
  return periods
    .filter(({ number }) => number >= firstNumber)
    .flatMap(({ start, end }) => [start, end])
    .map((time) => getMinuteOfDay(time) + offsetMinutes)
    .every((minute) => minute >= 0 && minute <= LAST_MINUTE_OF_DAY);
}

/** Moves period `firstNumber` and all later ones. A negative `offsetMinutes` moves them earlier. */
export function shiftPeriods(
  periods: readonly PeriodSpan[],
  firstNumber: number,
  offsetMinutes: number,
): PeriodSpan[] {
  return periods.map(({ number, start, end }) => {
    const minuteCount = number >= firstNumber ? offsetMinutes : 0;
    return { number, start: addMinutes(start, minuteCount), end: addMinutes(end, minuteCount) };
  });
}

export function getNextPeriodNumber(periods: readonly PeriodSpan[]): number {
  return (periods.at(-1)?.number ?? 0) + 1;
}

/** The unused numbers below the highest one of `periods`. */
export function listSkippedNumbers(periods: readonly PeriodSpan[]): number[] {
  const usedNumbers = periods.map(({ number }) => number);
  return difference(range(1, getNextPeriodNumber(periods)), usedNumbers);
}

function getShortestBreakMinutes(periods: readonly PeriodSpan[]): number {
  const breakLengths = periods.flatMap((period, index) => {
    const next = periods[index + 1];
    return next && next.start >= period.end ? [getMinutesBetween(period.end, next.start)] : [];
  });
  return Math.min(DEFAULT_DAY_LAYOUT.breakMinutes, ...breakLengths);
}

function createSpan(number: number, startMinute: number, endMinute: number): PeriodSpan {
  return {
    number,
    start: getClockTime(clamp(startMinute, 0, LAST_MINUTE_OF_DAY)),
    end: getClockTime(clamp(endMinute, 0, LAST_MINUTE_OF_DAY)),
  };
}

/** Proposes times for the new period `number` from the length and spacing of its neighbors. */
export function suggestPeriod(periods: readonly PeriodSpan[], number: number): PeriodSpan {
  const previous = periods.filter((period) => period.number < number).at(-1);
  const next = periods.find((period) => period.number > number);
  const breakMinutes = getShortestBreakMinutes(periods);

  if (previous) {
    const startMinute = getMinuteOfDay(previous.end) + breakMinutes;
    const endMinute = startMinute + getMinutesBetween(previous.start, previous.end);
    const latestEndMinute = next ? getMinuteOfDay(next.start) : LAST_MINUTE_OF_DAY;
    return createSpan(number, startMinute, Math.min(endMinute, latestEndMinute));
  }
  if (next) {
    const endMinute = getMinuteOfDay(next.start) - breakMinutes;
    return createSpan(number, endMinute - getMinutesBetween(next.start, next.end), endMinute);
  }
  const { firstBell, lessonMinutes } = DEFAULT_DAY_LAYOUT;
  return { number, start: firstBell, end: addMinutes(firstBell, lessonMinutes) };
}
