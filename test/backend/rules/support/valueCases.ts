import { range } from 'es-toolkit/math';
import { HIGHEST_LEVEL } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { createIds, type TestFields } from './documents';

/** A value that the rules deny, and the nearest value that they allow. */
export type ValueCase = [description: string, invalidValue: unknown, validValue: unknown];

export function getTextCases(maxLength: number): ValueCase[] {
  return [
    [`more than ${maxLength} characters`, 'x'.repeat(maxLength + 1), 'x'.repeat(maxLength)],
    ['a map', {}, 'x'],
  ];
}

export function getIntegerCases(minimum: number, maximum: number): ValueCase[] {
  return [
    [`less than ${minimum}`, minimum - 1, minimum],
    [`more than ${maximum}`, maximum + 1, maximum],
    ['a fraction', minimum + 0.5, minimum],
    ['a numeric string', String(minimum), minimum],
  ];
}

export function getEnumCases(values: readonly unknown[]): ValueCase[] {
  return values.map((value) => [`an unknown value instead of ${value}`, 'unknown', value]);
}

export function getIdListCases(maxCount: number): ValueCase[] {
  return [
    [`more than ${maxCount} ids`, createIds(maxCount + 1), createIds(maxCount)],
    ['a string', 'id', ['id']],
    ['a numeric element', [1], ['1']],
    ['an empty element', [''], []],
  ];
}

export function getNullableCases(cases: ValueCase[]): ValueCase[] {
  return [...cases, ['false instead of null', false, null]];
}

/** Applies the cases of each key to `validMap`, and adds cases for its exact keys. */
export function getMapCases(
  validMap: TestFields,
  casesByKey: Record<string, ValueCase[]>,
): ValueCase[] {
  const keyCases = Object.entries(casesByKey).flatMap(([key, cases]) =>
    cases.map(([description, invalidValue, validValue]): ValueCase => [
      `${description} as ${key}`,
      { ...validMap, [key]: invalidValue },
      { ...validMap, [key]: validValue },
    ]),
  );
  return [...keyCases, ['an unknown key', { ...validMap, unknown: 1 }, validMap]];
}

/** Applies `elementCases` at index 0 and the first of them at every index. Adds length cases. */
export function getListCases(
  validElement: unknown,
  maxCount: number,
  elementCases: ValueCase[],
): ValueCase[] {
  const fullList = Array.from({ length: maxCount }, () => validElement);
  const applyAtIndex = (
    [description, invalidValue, validValue]: ValueCase,
    index: number,
  ): ValueCase => [
    `${description} at index ${index}`,
    fullList.with(index, invalidValue),
    fullList.with(index, validValue),
  ];
  return [
    [`more than ${maxCount} elements`, [...fullList, validElement], fullList],
    ['an empty map', {}, fullList],
    ['a string', 'x'.repeat(maxCount), fullList],
    ...elementCases.map((elementCase) => applyAtIndex(elementCase, 0)),
    ...range(1, maxCount).map((index) => applyAtIndex(elementCases[0]!, index)),
  ];
}

export const NON_EMPTY: ValueCase = ['an empty string', '', 'x'];
export const SHORT_TEXT = getTextCases(LIMITS.shortTextLength);
export const MEDIUM_TEXT = getTextCases(LIMITS.mediumTextLength);
export const LONG_TEXT = getTextCases(LIMITS.longTextLength);
export const NAME = [...SHORT_TEXT, NON_EMPTY];
export const GRADE = getIntegerCases(0, LIMITS.highestGrade);
export const LEVEL = getIntegerCases(0, HIGHEST_LEVEL);
export const PERIOD_NUMBER = getIntegerCases(1, LIMITS.periodCount);
export const BOOLEAN: ValueCase[] = [
  ['a string', 'true', true],
  ['null', null, false],
];
export const TIMESTAMP: ValueCase[] = [['a string', '2026-09-14', new Date('2026-09-14')]];
export const RANDOM_ID: ValueCase[] = [
  ['an underscore', 'a_1', 'a-1'],
  ['more than 128 characters', 'x'.repeat(129), 'x'.repeat(128)],
];
export const DATE: ValueCase[] = [
  ['month 13', '2026-13-01', '2026-12-01'],
  ['day 32', '2026-10-32', '2026-10-31'],
  ['a date with a time', '2026-09-14T09:00', '2026-09-14'],
];
export const PERIOD_SPAN: Record<string, ValueCase[]> = {
  number: PERIOD_NUMBER,
  start: [
    ['minute 60', '08:60', '08:59'],
    ['the end time', '09:40', '09:39'],
  ],
  end: [
    ['hour 24', '24:00', '23:59'],
    ['an unpadded hour', '9:40', '09:40'],
  ],
};
