import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import { formatDate, formatWeekday } from '@/lib/format/dates';
import { formatShortGrade } from '@/lib/format/names';
import { formatTime, formatTimeRange } from '@/lib/format/times';
import { getPeriodTitle } from '@/lib/periods/periodTitle';
import { conflicts } from '@/locales/en/conflicts';
import { translate } from '@/locales/translate';
import type { PeriodSpan } from '@/types/calendar';
import type { Weekday } from '@/types/primitives';

export type FieldName = keyof typeof conflicts.fields;
export type FieldValues = Record<string, unknown>;

/** Display names of the documents that a field can reference. */
export type NamesById = ReadonlyMap<string, string>;

/** The fields that users edit, in display order. */
export const FIELD_NAMES = Object.keys(conflicts.fields) as FieldName[];

const ENUM_FIELDS = ['location', 'kind', 'status', 'area', 'category'];
const ENUM_VALUES = Object.keys(conflicts.values) as (keyof typeof conflicts.values)[];

export function isEmptyValue(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : (value ?? '') === '';
}

function formatScalar(field: string, text: string, namesById: NamesById): string {
  if (/Ids?$/.test(field)) return namesById.get(text) || translate('conflicts.unknownName');
  if (/^date$|Date$|Until$/.test(field)) return formatDate(text, 'withYear');
  if (field === 'start' || field === 'end') return formatTime(text);
  if (field === 'grade' || field === 'grades') return formatShortGrade(Number(text));
  if (field === 'weekdays') return formatWeekday(Number(text) as Weekday);

  const enumValue = ENUM_VALUES.find((value) => value === text);
  return enumValue && ENUM_FIELDS.includes(field)
    ? translate(`conflicts.values.${enumValue}`)
    : text;
}

function formatPeriod(period: PeriodSpan & { label?: string }): string {
  return translate('fields.labeledValue', {
    label: getPeriodTitle(period),
    value: formatTimeRange(period),
  });
}

export function formatValue(field: string, value: unknown, namesById: NamesById): string {
  if (isEmptyValue(value)) return translate('conflicts.empty');
  if (typeof value === 'boolean') return translate(value ? 'conflicts.yes' : 'conflicts.no');
  if (field === 'periods') return (value as PeriodSpan[]).map(formatPeriod).join('\n');
  if (Array.isArray(value)) {
    const separator = value.some(isPlainObject) ? '\n' : ', ';
    return value.map((item) => formatValue(field, item, namesById)).join(separator);
  }
  if (isPlainObject(value))
    return formatFields(value, listFilledFields(value), namesById).join(', ');
  return formatScalar(field, String(value), namesById);
}

export function listFilledFields(values: FieldValues): FieldName[] {
  return FIELD_NAMES.filter((field) => !isEmptyValue(values[field]));
}

/** Returns a `Label: value` string for each of `fields`. */
export function formatFields(
  values: FieldValues,
  fields: readonly FieldName[],
  namesById: NamesById,
): string[] {
  return fields.map((field) =>
    translate('fields.labeledValue', {
      label: translate(`conflicts.fields.${field}`),
      value: formatValue(field, values[field], namesById),
    }),
  );
}
