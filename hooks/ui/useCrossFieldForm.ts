import { useEffect } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { useFormValues } from './useFormValues';
import { type FormOptions, useSchemaForm } from './useSchemaForm';

export type CrossFieldForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  values: Input;
};

/**
 * A form whose schema compares fields. react-hook-form revalidates only the changed field, which
 * would leave a resolved error on another; this revalidates all of them.
 */
export function useCrossFieldForm<Input extends FieldValues, Output extends FieldValues>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  options?: FormOptions,
): CrossFieldForm<Input, Output> {
  const form = useSchemaForm(schema, defaultValues, options);
  const { control, trigger, formState } = form;
  const hasFailedSubmit = formState.isSubmitted && !formState.isSubmitSuccessful;
  const values = useFormValues(control);

  useEffect(() => {
    if (hasFailedSubmit) void trigger();
  }, [values, hasFailedSubmit, trigger]);

  return { ...form, values };
}
