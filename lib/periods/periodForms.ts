import * as v from 'valibot';

import { createIssueCheck } from '@/lib/validation/fieldIssue';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTimeSchema,
} from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { PeriodSpan } from '@/types/calendar';

import { DEFAULT_DAY_LAYOUT, endsBeforeMidnight } from './generator';
import { canShiftPeriods } from './periodSpans';

const MIN_LESSON_MINUTES = 5;
const MAX_MINUTES = 240;
const MINUTES_UNIT_PATTERN = /m(in(ute)?s?)?\.?\s*$/i;

export const SHIFT_DIRECTIONS = ['earlier', 'later'] as const;

/** Parses typed minutes such as "45" or "45 min". Empty text is 0. */
function createMinutesSchema(min: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => Number(text.normalize('NFKC').replace(MINUTES_UNIT_PATTERN, ''))),
    createIntegerSchema(min, MAX_MINUTES),
  );
}

export const generatorSchema = v.config(
  v.pipe(
    v.object({
      firstBell: createTimeSchema(),
      periodCount: v.number(),
      lessonMinutes: createMinutesSchema(MIN_LESSON_MINUTES),
      breakMinutes: createMinutesSchema(0),
      periodsBeforeLunch: v.number(),
      lunchMinutes: createMinutesSchema(0),
    }),
    v.forward(
      v.check((layout) => endsBeforeMidnight(layout), translate('periods.errors.pastMidnight')),
      ['firstBell'],
    ),
  ),
  // A length that is out of range would also fail the midnight check.
  { abortPipeEarly: true },
);

export type GeneratorInput = v.InferInput<typeof generatorSchema>;

export function getGeneratorInput(periodCount: number): GeneratorInput {
  const { firstBell, lessonMinutes, breakMinutes, periodsBeforeLunch, lunchMinutes } =
    DEFAULT_DAY_LAYOUT;
  return {
    firstBell,
    periodCount,
    lessonMinutes: String(lessonMinutes),
    breakMinutes: String(breakMinutes),
    periodsBeforeLunch: periodsBeforeLunch < periodCount ? periodsBeforeLunch : 0,
    lunchMinutes: String(lunchMinutes),
  };
}

interface PeriodOptionsInput {
  label: string;
  direction: (typeof SHIFT_DIRECTIONS)[number];
  minutes: string;
}

interface PeriodOptions extends Omit<PeriodOptionsInput, 'minutes'> {
  minutes: number;
}

export function getShiftOffset({ direction, minutes }: PeriodOptions): number {
  return direction === 'earlier' ? -minutes : minutes;
}

export function createPeriodOptionsSchema(
  periods: readonly PeriodSpan[],
  periodNumber: number,
): v.GenericSchema<PeriodOptionsInput, PeriodOptions> {
  return v.pipe(
    v.object({
      label: createOptionalTextSchema(),
      direction: v.picklist(SHIFT_DIRECTIONS),
      minutes: createMinutesSchema(0),
    }),
    createIssueCheck<PeriodOptions>((options) =>
      canShiftPeriods(periods, periodNumber, getShiftOffset(options))
        ? null
        : { field: 'minutes', message: translate('periods.errors.pastMidnight') },
    ),
  );
}
