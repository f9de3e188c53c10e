import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MultiSelectField, type MultiSelectFieldProps } from '@/components/fields/MultiSelectField';
import type { OptionValue } from '@/components/ui/options';

import { type BoundProps, useFieldBinding } from './useFieldBinding';

export function FormMultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<MultiSelectFieldProps<OptionValue>, Values, Output>): ReactElement {
  const { valueProps } = useFieldBinding(control, name);
  return <MultiSelectField {...fieldProps} {...valueProps} />;
}
