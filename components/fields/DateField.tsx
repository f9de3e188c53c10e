import type { ReactElement } from 'react';

import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';
import type { DateFieldProps } from './inputProps';

/** The value is an `IsoDate`. */
export function DateField(props: DateFieldProps): ReactElement {
  return (
    <Field {...props}>
      <DateTimeInput {...props} mode="date" />
    </Field>
  );
}
