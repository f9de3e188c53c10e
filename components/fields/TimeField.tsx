import type { ReactElement } from 'react';

import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';
import type { TimeFieldProps } from './inputProps';

/** The value is a `ClockTime`. */
export function TimeField(props: TimeFieldProps): ReactElement {
  return (
    <Field {...props}>
      <DateTimeInput {...props} mode="time" />
    </Field>
  );
}
