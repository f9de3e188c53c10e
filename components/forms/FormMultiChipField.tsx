import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MultiChipField, type MultiChipFieldProps } from '@/components/fields/ChipField';
import type { OptionValue } from '@/components/ui/options';

import { type BoundProps, useFieldBinding } from './useFieldBinding';

export function FormMultiChipField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<MultiChipFieldProps<OptionValue>, Values, Output>): ReactElement {
  const { valueProps } = useFieldBinding(control, name);
  return <MultiChipField {...fieldProps} {...valueProps} />;
}
