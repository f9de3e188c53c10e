import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { useTextRecovery } from '../session/useTextRecovery';

export interface FormOptions {
  /** Set it when the caller stores the values as a draft, which then recovers the text. */
  hasDraft?: boolean;
}

/** Validates on submit and then on each change. `handleSubmit` receives the parsed output. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { hasDraft = false }: FormOptions = {},
): UseFormReturn<Input, unknown, Output> {
  // valibotResolver would skip the checks that compare fields while any field has an error.
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  useTextRecovery(form, !hasDraft);

  // `useForm` mutates one object, so memoized components would miss a new `formState`.
  const { formState } = form;
  return useMemo(() => ({ ...form, formState }), [form, formState]);
}
