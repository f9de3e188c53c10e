import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipField, type ChipFieldProps } from '@/components/fields/ChipField';
import type { OptionValue } from '@/components/ui/options';

import { type BoundProps, useFieldBinding } from './useFieldBinding';

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<ChipFieldProps<OptionValue>, Values, Output>): ReactElement {
  const { valueProps } = useFieldBinding(control, name);
  return <ChipField {...fieldProps} {...valueProps} />;
}
