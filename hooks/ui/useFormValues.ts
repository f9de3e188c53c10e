import { type Control, type FieldValues, useWatch } from 'react-hook-form';

/** All values of a form. The result keeps its identity until a value changes. */
export function useFormValues<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
): Input {
  return useWatch({ control, compute: (input: Input) => ({ ...input }) });
}
