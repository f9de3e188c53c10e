import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TimeField } from '@/components/fields/TimeField';
import type { TimeFieldProps } from '@/components/fields/inputProps';

import { type ClearableBoundProps, useFieldBinding } from './useFieldBinding';

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...fieldProps
}: ClearableBoundProps<TimeFieldProps, Values, Output>): ReactElement {
  const { valueProps, onClear } = useFieldBinding(control, name, { isClearable });
  return <TimeField onClear={onClear} {...fieldProps} {...valueProps} />;
}
