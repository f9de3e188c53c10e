import type { ReactElement } from 'react';

import type { OptionValue } from '@/components/ui/options';

import { Field } from './Field';
import type { SelectionFieldProps } from './inputProps';
import { PickerInput } from './PickerInput';

/** One choice from a short list. `SelectField` suits long lists. */
export function PickerField<Value extends OptionValue>(
  props: SelectionFieldProps<Value>,
): ReactElement {
  return (
    <Field {...props}>
      <PickerInput {...props} />
    </Field>
  );
}
