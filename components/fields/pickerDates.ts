import moment from 'moment';

import { CLOCK_TIME_FORMAT } from '@/lib/time/clockTimes';
import { ISO_DATE_FORMAT } from '@/lib/time/dates';

import type { DateTimeInputProps } from './inputProps';

// Values enter and leave the native pickers as local wall-clock time, so the device's zone cancels
// out. The reference date and time avoid daylight saving transitions.
const REFERENCE_DATE = '2021-01-15';
const REFERENCE_TIME = '12:00';
const DEFAULT_TIME = '09:00';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function createLocalDate(date: string, time: string): Date {
  return moment(`${date}T${time}`).toDate();
}

function getInitialDate({ value, min, max }: DateTimeInputProps): string {
  const date = value || moment().format(ISO_DATE_FORMAT);
  if (min && date < min) return min;
  if (max && date > max) return max;
  return date;
}

export function getPickerDates(props: DateTimeInputProps): PickerDates {
  const { mode, value, min, max } = props;
  if (mode === 'time') return { value: createLocalDate(REFERENCE_DATE, value || DEFAULT_TIME) };
  return {
    value: createLocalDate(getInitialDate(props), REFERENCE_TIME),
    minimumDate: min ? createLocalDate(min, '00:00') : undefined,
    maximumDate: max ? createLocalDate(max, '23:59') : undefined,
  };
}

export function serializePickerDate(date: Date, mode: DateTimeInputProps['mode']): string {
  return moment(date).format(mode === 'date' ? ISO_DATE_FORMAT : CLOCK_TIME_FORMAT);
}
