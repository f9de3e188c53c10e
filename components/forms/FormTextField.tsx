import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';

import { type BoundProps, useFieldBinding } from './useFieldBinding';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<Omit<TextFieldProps, 'ref' | 'onBlur'>, Values, Output>): ReactElement {
  const {
    valueProps: { focusRef, ...valueProps },
    onBlur,
  } = useFieldBinding(control, name);
  return <TextField {...fieldProps} {...valueProps} ref={focusRef} onBlur={onBlur} />;
}
