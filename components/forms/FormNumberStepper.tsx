import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NumberStepper, type NumberStepperProps } from '@/components/fields/NumberStepper';

import { type BoundProps, useFieldBinding } from './useFieldBinding';

export function FormNumberStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<NumberStepperProps, Values, Output>): ReactElement {
  const { valueProps } = useFieldBinding(control, name);
  return <NumberStepper {...fieldProps} {...valueProps} />;
}
