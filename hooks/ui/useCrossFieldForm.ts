import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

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
  // With `compute`, the result keeps its identity until a value changes.
  const values = useWatch({ control, compute: (input: Input) => ({ ...input }) });

  useEffect(() => {
    if (hasFailedSubmit) void trigger();
  }, [values, hasFailedSubmit, trigger]);

  return { ...form, values };
}
