import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SelectField } from '@/components/fields/SelectField';
import type { SelectionFieldProps } from '@/components/fields/inputProps';
import type { OptionValue } from '@/components/ui/options';

import { type ClearableBoundProps, useFieldBinding } from './useFieldBinding';

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...fieldProps
}: ClearableBoundProps<SelectionFieldProps<OptionValue>, Values, Output>): ReactElement {
  const { valueProps, onClear } = useFieldBinding(control, name, { isClearable });
  return <SelectField onClear={onClear} {...fieldProps} {...valueProps} />;
}
