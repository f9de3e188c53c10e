import type { OptionValue, SingleChoiceProps } from '@/components/ui/options';
import type { IsoDate } from '@/types/primitives';

import type { FieldProps } from './Field';

export interface ClearableProps {
  /** Makes the field optional: a clear button appears while it has a value. */
  onClear?: () => void;
  placeholder?: string;
}

export type SelectionFieldProps<Value extends OptionValue> = FieldProps &
  SingleChoiceProps<Value> &
  ClearableProps;

export interface TimeFieldProps extends FieldProps, ClearableProps {
  value: string | null;
  onChange: (value: string) => void;
  /** A narrow box for table rows. */
  compact?: boolean;
}

export interface DateFieldProps extends TimeFieldProps {
  /** Limits the calendar. A browser also accepts typed dates, so the schema must check the range. */
  min?: IsoDate;
  max?: IsoDate;
}

export interface DateTimeInputProps extends DateFieldProps {
  mode: 'date' | 'time';
}
