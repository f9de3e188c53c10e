import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField } from '@/components/fields/DateField';
import type { DateFieldProps } from '@/components/fields/inputProps';

import { type ClearableBoundProps, useFieldBinding } from './useFieldBinding';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...fieldProps
}: ClearableBoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { valueProps, onClear } = useFieldBinding(control, name, { isClearable });
  return <DateField onClear={onClear} {...fieldProps} {...valueProps} />;
}
