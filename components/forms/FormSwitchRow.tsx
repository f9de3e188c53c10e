import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '@/components/fields/SwitchRow';

import { type BoundProps, useFieldBinding } from './useFieldBinding';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<SwitchRowProps, Values, Output>): ReactElement {
  const { valueProps } = useFieldBinding(control, name);
  return <SwitchRow {...fieldProps} {...valueProps} />;
}
